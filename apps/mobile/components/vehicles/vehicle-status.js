import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { StatRow } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { DeadlineTile, RetiredBanner, StatusTile } from '../roster';

/** Both deadlines and the days that no file holds, each leading to its remedy. */
export function VehicleStatus({ vehicle, setParams }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const { id, plate, deletedAt, missingDays } = vehicle;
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
        <StatRow>
            <DeadlineTile deadline={download} onPress={opens('download')} />
            <DeadlineTile
                deadline={calibration}
                onPress={opens('calibration')}
            />
            {missingDays > 0 && (
                <StatusTile
                    icon="circle-dashed"
                    onPress={opens('missing')}
                    text={t('vehicles.missing.between')}
                    title={t('vehicles.missing.count', { count: missingDays })}
                    tone="soon"
                />
            )}
        </StatRow>
    );
}
