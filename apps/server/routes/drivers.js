import { routes } from '@tachomira/contract';
import { managers, members } from '../policies/roles.js';
import {
    createDriver,
    markDriverLeft,
    renewDriverInvite,
    restoreDriver,
    updateDriver,
} from '../services/fleet/edit-drivers.js';
import { getDriver, listDrivers } from '../services/fleet/list-drivers.js';

export default [
    {
        route: routes.listDrivers,
        policy: managers,
        handler: (context, { caller, query }) =>
            listDrivers(context, caller, query),
    },
    {
        route: routes.createDriver,
        policy: managers,
        handler: (context, { caller, body }) =>
            createDriver(context, caller, body),
    },
    {
        route: routes.getDriver,
        policy: members,
        handler: (context, { caller, params }) =>
            getDriver(context, caller, params.id),
    },
    {
        route: routes.updateDriver,
        policy: managers,
        handler: (context, { caller, params, body }) =>
            updateDriver(context, caller, params.id, body),
    },
    {
        route: routes.markDriverLeft,
        policy: managers,
        handler: (context, { caller, params }) =>
            markDriverLeft(context, caller, params.id),
    },
    {
        route: routes.restoreDriver,
        policy: managers,
        handler: (context, { caller, params }) =>
            restoreDriver(context, caller, params.id),
    },
    {
        route: routes.renewDriverInvite,
        policy: managers,
        handler: (context, { caller, params }) =>
            renewDriverInvite(context, caller, params.id),
    },
];
