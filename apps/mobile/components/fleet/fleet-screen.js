import { routes } from '@tachomira/contract';
import { Roster } from '../roster';
import { DriverDetail } from './driver-detail';
import { AddDriverSheet } from './driver-form';
import { DriverRow } from './driver-row';

const DRIVERS = {
    area: 'fleet',
    icon: 'users',
    listRoute: routes.listDrivers,
    filters: ['overdue', 'due_soon', 'infractions'],
    retiredFilter: 'left',
    screen: 'Driver',
    idParam: 'driverId',
    paramsFor: { infractions: { tab: 'infractions' } },
    Row: DriverRow,
    Detail: DriverDetail,
    AddSheet: AddDriverSheet,
};

export default function FleetScreen(props) {
    return <Roster kind={DRIVERS} {...props} />;
}
