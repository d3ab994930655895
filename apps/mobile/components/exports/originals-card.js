import { useTranslation } from 'react-i18next';
import { StatRow, StatTile, useFormat } from '../design-system';
import { DownloadButton } from './download-button';
import { MissingDays } from './missing-days';
import { StepCard, StepStatus } from './step-card';

export function OriginalsCard({ scope, preview, missing }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { cardFiles, vehicleFiles, sizeBytes } = preview;
    const hasFiles = cardFiles + vehicleFiles > 0;

    return (
        <StepCard
            icon="archive"
            text={t('exports.originals.text')}
            title={t('exports.originals.title')}
        >
            {hasFiles ? (
                <StatRow>
                    {!scope.vehicleId && (
                        <StatTile
                            compact
                            label={t('exports.originals.cardFiles')}
                            value={format.number(cardFiles)}
                        />
                    )}
                    {!scope.driverId && (
                        <StatTile
                            compact
                            label={t('exports.originals.vehicleFiles')}
                            value={format.number(vehicleFiles)}
                        />
                    )}
                    <StatTile
                        compact
                        label={t('exports.originals.size')}
                        value={format.fileSize(sizeBytes)}
                    />
                </StatRow>
            ) : (
                <StepStatus>{t('exports.originals.none')}</StepStatus>
            )}
            {(hasFiles || missing.items.length > 0) && (
                <MissingDays list={missing} />
            )}
            <DownloadButton
                disabled={!hasFiles}
                request={{ kind: 'originals', ...scope }}
                variant="primary"
            >
                {t('exports.originals.download')}
            </DownloadButton>
        </StepCard>
    );
}
