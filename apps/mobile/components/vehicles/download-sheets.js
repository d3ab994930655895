import { daysBetween } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../lib/connection';
import {
    Banner,
    FactRow,
    ListRow,
    Rows,
    Text,
    useFormat,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DownloadSheet } from '../roster';

export function VehicleDownloadSheet({ vehicle, onClose }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const [download] = vehicle.deadlines;

    return (
        <DownloadSheet
            deadline={download}
            eyebrow={vehicle.plate}
            onClose={onClose}
            title={t('vehicles.download.title')}
        >
            <Text tone="muted">{t('vehicles.download.duty')}</Text>
            {vehicle.lastVuDownload && (
                <Rows>
                    <FactRow
                        label={t('fleet.lastDownload')}
                        value={format.dateTime(vehicle.lastVuDownload)}
                    />
                </Rows>
            )}
        </DownloadSheet>
    );
}

export function MissingDaysSheet({ vehicle, onClose }) {
    const { t } = useTranslation();
    const format = useFormat();
    const lacksDates = !useIsOnline() && !vehicle.missingPeriods;

    return (
        <DownloadSheet
            eyebrow={vehicle.plate}
            onClose={onClose}
            title={t('vehicles.missing.title')}
        >
            <Text tone="muted">{t('vehicles.missing.remedy')}</Text>
            {lacksDates && (
                <Banner icon="wifi-off" tone="soon">
                    {t('errors.offline')}
                </Banner>
            )}
            <Rows>
                {vehicle.missingPeriods?.map(({ from, to }) => (
                    <ListRow
                        icon="calendar"
                        key={from}
                        title={format.range(from, to)}
                        trailing={
                            <Text variant="caption">
                                {t('vehicles.missing.days', {
                                    count: daysBetween(from, to) + 1,
                                })}
                            </Text>
                        }
                    />
                ))}
            </Rows>
        </DownloadSheet>
    );
}
