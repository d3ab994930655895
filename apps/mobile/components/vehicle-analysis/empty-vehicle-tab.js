import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { EmptyRange } from '../analysis';
import { Button, EmptyState } from '../design-system';

/** Why a tab has no rows. With no record in the range, "Nothing to explain" would promise too much. */
export function EmptyVehicleTab({ tab, report, onChange }) {
    const { t } = useTranslation();
    const open = useOpenScreen();

    if (!report.recordedUntil) {
        return (
            <EmptyState
                icon="truck"
                message={t('vehicleAnalysis.empty.noDataMessage')}
                title={t('vehicleAnalysis.empty.noData')}
            >
                <Button icon="upload" onPress={() => open('Upload')}>
                    {t('analysis.empty.upload')}
                </Button>
            </EmptyState>
        );
    }
    if (report.days.length === 0)
        return <EmptyRange onChange={onChange} report={report} />;
    if (tab === 'drivers') {
        return (
            <EmptyState
                icon="id-card"
                title={t('vehicleAnalysis.drivers.none')}
                tone="neutral"
            />
        );
    }
    return (
        <EmptyState
            icon="circle-check"
            message={t('vehicleAnalysis.empty.questionsMessage')}
            title={t('vehicleAnalysis.empty.questions')}
            tone="ok"
        />
    );
}
