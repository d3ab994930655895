import { useTranslation } from 'react-i18next';
import { Badge } from '../design-system';

const LOOKS = {
    minor: { tone: 'soon', icon: 'triangle-alert' },
    serious: { tone: 'bad', icon: 'triangle-alert' },
    very_serious: { tone: 'bad', icon: 'circle-alert' },
};

export function SeverityBadge({ severity }) {
    const { t } = useTranslation();
    return (
        <Badge {...LOOKS[severity]}>{t(`rules.severity.${severity}`)}</Badge>
    );
}
