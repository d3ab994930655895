import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { ListRow, RowCard } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DeadlineRow, RetiredBanner, downloadedText } from '../roster';

/** Both deadlines and the days that no file holds, each leading to its remedy. */
export function VehicleStatus({ vehicle, setParams }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { id, plate, deletedAt, lastCalibration, missingDays } = vehicle;
    const [download, calibration] = vehicle.deadlines;
    const opens = (sheet) => () => setParams({ sheet });

    if (deletedAt) {
        return (
            <RetiredBanner
                id={id}
                name={plate}
                route={routes.restoreVehicle}
                title={t('vehicles.retired.since', {
                    date: format.date(deletedAt),
                })}
            />
        );
    }
    return (
        <RowCard>
            <DeadlineRow
                deadline={download}
                note={downloadedText(vehicle.lastVuDownload, { t, format })}
                onPress={opens('download')}
            />
            <DeadlineRow
                deadline={calibration}
                note={
                    lastCalibration &&
                    t('vehicles.calibrated', {
                        date: format.date(lastCalibration),
                    })
                }
                onPress={opens('calibration')}
            />
            {missingDays > 0 && (
                <ListRow
                    icon="circle-dashed"
                    onPress={opens('missing')}
                    subtitle={t('vehicles.missing.between')}
                    title={t('vehicles.missing.count', { count: missingDays })}
                    tone="soon"
                />
            )}
        </RowCard>
    );
}
