import { routes } from '@tachomira/contract';
import { visibleVehicle } from '../policies/records.js';
import { managers } from '../policies/roles.js';
import { analyseVehicle } from '../services/vehicle-analysis/vehicle-analysis.js';
import {
    createVehicleNote,
    deleteVehicleNote,
} from '../services/vehicle-analysis/vehicle-notes.js';

export default [
    {
        route: routes.getVehicleAnalysis,
        policy: managers,
        async handler(context, { caller, params, query }) {
            const vehicle = await visibleVehicle(context, caller, params.id);
            return analyseVehicle(context, caller.company, vehicle, query);
        },
    },
    {
        route: routes.createVehicleNote,
        policy: managers,
        handler: (context, { caller, params, body }) =>
            createVehicleNote(context, caller, params.id, body),
    },
    {
        route: routes.deleteVehicleNote,
        policy: managers,
        handler: (context, { caller, params }) =>
            deleteVehicleNote(context, caller, params.id),
    },
];
