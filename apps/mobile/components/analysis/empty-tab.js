import { useTranslation } from 'react-i18next';
import { Button, EmptyState, useFormat } from '../design-system';
import { NoCardData } from '../home/card-actions';
import { lastRecordedDays } from './ranges';

export function EmptyRange({ report, onChange }) {
    const { t } = useTranslation();
    const format = useFormat(report.timeZone);
    const latest = lastRecordedDays(report);

    return (
        <EmptyState
            icon="calendar"
            message={t('analysis.empty.rangeMessage', {
                date: format.fullDate(latest.to),
            })}
            title={t('analysis.empty.range')}
        >
            <Button onPress={() => onChange(latest)}>
                {t('analysis.empty.showLatest')}
            </Button>
        </EmptyState>
    );
}

/** Why a tab has no rows. With no record in the range, "No infractions" would promise too much. */
export function EmptyTab({ tab, report, isFile, onChange }) {
    const { t } = useTranslation();

    if (!report.recordedUntil) {
        return isFile ? (
            <EmptyState
                icon="file-text"
                message={t('analysis.empty.fileMessage')}
                title={t('analysis.empty.file')}
            />
        ) : (
            <NoCardData message={t('analysis.empty.noDataMessage')} />
        );
    }
    if (report.days.length === 0) {
        return <EmptyRange onChange={onChange} report={report} />;
    }
    if (tab === 'gaps') {
        return (
            <EmptyState
                icon="circle-check"
                message={t('analysis.empty.gapsMessage')}
                title={t('analysis.empty.gaps')}
                tone="ok"
            />
        );
    }
    if (report.gaps.some(({ ruleCodes }) => ruleCodes.length > 0)) {
        return (
            <EmptyState
                icon="circle-dashed"
                message={t('analysis.empty.unconfirmedMessage')}
                title={t('analysis.empty.unconfirmed')}
                tone="soon"
            >
                <Button
                    onPress={() => onChange({ tab: 'gaps' })}
                    variant="secondary"
                >
                    {t('analysis.empty.showGaps')}
                </Button>
            </EmptyState>
        );
    }
    return (
        <EmptyState
            icon="shield-check"
            message={t('analysis.empty.infractionsMessage')}
            title={t('analysis.empty.infractions')}
            tone="ok"
        />
    );
}
