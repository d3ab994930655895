import { routes } from '@tachomira/contract';
import { Roster } from '../roster';
import { VehicleDetail } from './vehicle-detail';
import { AddVehicleSheet } from './vehicle-form';
import { VehicleRow } from './vehicle-row';

const VEHICLES = {
    area: 'vehicles',
    noun: 'vehicles.vehicle',
    icon: 'truck',
    listRoute: routes.listVehicles,
    recordRoute: routes.getVehicle,
    filters: ['overdue', 'due_soon', 'missing_days'],
    retiredFilter: 'deleted',
    screen: 'Vehicle',
    idParam: 'vehicleId',
    Row: VehicleRow,
    Detail: VehicleDetail,
    AddSheet: AddVehicleSheet,
};

export default function VehiclesScreen(props) {
    return <Roster kind={VEHICLES} {...props} />;
}
