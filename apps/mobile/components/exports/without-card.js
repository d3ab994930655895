import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Button } from '../design-system';
import { StepCard } from './step-card';

export function WithoutCard({ scope: { vehicleId, from, to } }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const params = { vehicleId, from, to, tab: 'explain' };

    return (
        <StepCard
            icon="truck"
            text={t('exports.withoutCard.text')}
            title={t('exports.withoutCard.title')}
        >
            <Button
                icon="arrow-right"
                onPress={() => open(vehicleId ? 'Vehicle' : 'Vehicles', params)}
                variant="secondary"
            >
                {vehicleId
                    ? t('exports.withoutCard.openOne')
                    : t('exports.withoutCard.open')}
            </Button>
        </StepCard>
    );
}
