import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';

/** The way into Inspection, as an entry of an ActionMenu. */
export function useInspectionAction(scope) {
    const { t } = useTranslation();
    const open = useOpenScreen();

    return {
        icon: 'clipboard-check',
        title: t('exports.open'),
        subtitle: t('exports.openHint'),
        onPress: () => open('Inspection', scope),
    };
}
