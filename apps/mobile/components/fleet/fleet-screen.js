import { routes } from '@tachomira/contract';
import { Button } from '../design-system';
import { useInspectionAction } from '../exports/use-inspection-action';
import { Roster } from '../roster';
import { DriverDetail } from './driver-detail';
import { AddDriverSheet } from './driver-form';
import { DriverRow } from './driver-row';
import { infractionsSince } from './infraction-range';

const DRIVERS = {
    area: 'fleet',
    icon: 'users',
    listRoute: routes.listDrivers,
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
    const { icon, title, onPress } = useInspectionAction();
    const inspection = (
        <Button icon={icon} onPress={onPress} size="sm" variant="secondary">
            {title}
        </Button>
    );

    return <Roster footer={inspection} kind={DRIVERS} {...props} />;
}
