import { routes } from '@tachomira/contract';
import { visibleDriver, visibleVehicle } from '../policies/records.js';
import { managers, members } from '../policies/roles.js';
import {
    listDriverEvents,
    listVehicleEvents,
} from '../services/events/list-events.js';

export default [
    {
        route: routes.listDriverEvents,
        policy: members,
        async handler(context, { caller, params, query }) {
            const driver = await visibleDriver(context, caller, params.id);
            return listDriverEvents(context, caller.company, driver, query);
        },
    },
    {
        route: routes.listVehicleEvents,
        policy: managers,
        async handler(context, { caller, params, query }) {
            const vehicle = await visibleVehicle(context, caller, params.id);
            return listVehicleEvents(context, caller.company, vehicle, query);
        },
    },
];
