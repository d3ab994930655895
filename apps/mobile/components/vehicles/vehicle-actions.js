import { routes } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import { useInspectionAction } from '../exports/use-inspection-action';
import { ActionMenu, RetireSheet } from '../roster';
import { DetailsSheet } from './details-sheet';
import { MissingDaysSheet, VehicleDownloadSheet } from './download-sheets';
import { CalibrationSheet, EditVehicleSheet } from './vehicle-form';

export function VehicleActions({
    vehicle,
    params: { sheet, from, to },
    setParams,
}) {
    const { t } = useTranslation();
    const { id, plate, deletedAt } = vehicle;
    const opens = (name) => () => setParams({ sheet: name });
    const onClose = opens(undefined);
    const inspection = useInspectionAction({ vehicleId: id, from, to });

    const actions = [
        {
            icon: 'info',
            title: t('vehicles.details'),
            onPress: opens('details'),
        },
        { icon: 'pencil', title: t('vehicles.edit'), onPress: opens('edit') },
        !deletedAt && {
            icon: 'wrench',
            title: t('vehicles.calibration.title'),
            onPress: opens('calibration'),
        },
        inspection,
        !deletedAt && {
            icon: 'trash-2',
            tone: 'bad',
            title: t('vehicles.retire.action'),
            onPress: opens('delete'),
        },
    ];

    return (
        <>
            <ActionMenu actions={actions} title={plate} />
            {sheet === 'details' && (
                <DetailsSheet onClose={onClose} vehicle={vehicle} />
            )}
            {sheet === 'edit' && (
                <EditVehicleSheet onClose={onClose} vehicle={vehicle} />
            )}
            {sheet === 'calibration' && (
                <CalibrationSheet onClose={onClose} vehicle={vehicle} />
            )}
            {sheet === 'download' && (
                <VehicleDownloadSheet onClose={onClose} vehicle={vehicle} />
            )}
            {sheet === 'missing' && (
                <MissingDaysSheet onClose={onClose} vehicle={vehicle} />
            )}
            {sheet === 'delete' && (
                <RetireSheet
                    area="vehicles"
                    id={id}
                    name={plate}
                    onClose={onClose}
                    route={routes.deleteVehicle}
                />
            )}
        </>
    );
}
