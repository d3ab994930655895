import { routes } from '@tachomira/contract';
import { managers } from '../policies/roles.js';
import {
    createVehicle,
    deleteVehicle,
    restoreVehicle,
    updateVehicle,
} from '../services/fleet/edit-vehicles.js';
import { getVehicle, listVehicles } from '../services/fleet/list-vehicles.js';

export default [
    {
        route: routes.listVehicles,
        policy: managers,
        handler: (context, { caller, query }) =>
            listVehicles(context, caller, query),
    },
    {
        route: routes.createVehicle,
        policy: managers,
        handler: (context, { caller, body }) =>
            createVehicle(context, caller, body),
    },
    {
        route: routes.getVehicle,
        policy: managers,
        handler: (context, { caller, params }) =>
            getVehicle(context, caller, params.id),
    },
    {
        route: routes.updateVehicle,
        policy: managers,
        handler: (context, { caller, params, body }) =>
            updateVehicle(context, caller, params.id, body),
    },
    {
        route: routes.deleteVehicle,
        policy: managers,
        handler: (context, { caller, params }) =>
            deleteVehicle(context, caller, params.id),
    },
    {
        route: routes.restoreVehicle,
        policy: managers,
        handler: (context, { caller, params }) =>
            restoreVehicle(context, caller, params.id),
    },
];
