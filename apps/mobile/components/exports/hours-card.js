import { useTranslation } from 'react-i18next';
import { DownloadButton } from './download-button';
import { StepCard } from './step-card';

export function HoursCard({ scope }) {
    const { t } = useTranslation();

    return (
        <StepCard
            icon="file-spreadsheet"
            text={t('exports.hours.text')}
            title={t('exports.hours.title')}
        >
            <DownloadButton request={{ kind: 'hours', ...scope }}>
                {t('exports.hours.download')}
            </DownloadButton>
        </StepCard>
    );
}
