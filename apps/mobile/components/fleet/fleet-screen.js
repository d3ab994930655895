import { routes } from '@tachomira/contract';
import { Roster } from '../roster';
import { DriverDetail } from './driver-detail';
import { AddDriverSheet } from './driver-form';
import { DriverRow } from './driver-row';
import { infractionsSince } from './infraction-range';

const DRIVERS = {
    area: 'fleet',
    noun: 'fleet.driver',
    icon: 'users',
    listRoute: routes.listDrivers,
    recordRoute: routes.getDriver,
    filters: ['overdue', 'due_soon', 'infractions'],
    retiredFilter: 'left',
    screen: 'Driver',
    idParam: 'driverId',
    paramsFor: {
        infractions: ({ oldestOpenInfraction: oldest }, format) =>
            oldest && infractionsSince(oldest, format),
    },
    Row: DriverRow,
    Detail: DriverDetail,
    AddSheet: AddDriverSheet,
};

export default function FleetScreen(props) {
    return <Roster kind={DRIVERS} {...props} />;
}
