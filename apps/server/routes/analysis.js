import { routes } from '@tachomira/contract';
import { visibleFile } from '../policies/files.js';
import { visibleDriver } from '../policies/records.js';
import { members } from '../policies/roles.js';
import {
    analyseDriver,
    describeTimeline,
} from '../services/analysis/driver-analysis.js';
import { analyseFile } from '../services/analysis/file-analysis.js';
import {
    createGapNote,
    deleteGapNote,
} from '../services/analysis/gap-notes.js';

export default [
    {
        route: routes.getDriverAnalysis,
        policy: members,
        async handler(context, { caller, params, query }) {
            const driver = await visibleDriver(context, caller, params.id);
            return analyseDriver(context, caller.company, driver, query);
        },
    },
    {
        route: routes.getDriverTimeline,
        policy: members,
        async handler(context, { caller, params }) {
            const driver = await visibleDriver(context, caller, params.id);
            return describeTimeline(context, caller.company, driver);
        },
    },
    {
        route: routes.getFileAnalysis,
        policy: members,
        async handler(context, { caller, params, query }) {
            const file = await visibleFile(context, caller, params.id);
            return analyseFile(context, caller, file, query);
        },
    },
    {
        route: routes.createGapNote,
        policy: members,
        handler: (context, { caller, params, body }) =>
            createGapNote(context, caller, params.id, body),
    },
    {
        route: routes.deleteGapNote,
        policy: members,
        handler: (context, { caller, params }) =>
            deleteGapNote(context, caller, params.id),
    },
];
