import { routes } from '@tachomira/contract';
import contentDisposition from 'content-disposition';
import { notAllowed } from '../errors.js';
import { linkHolder } from '../policies/exports.js';
import { isManager, managers, members } from '../policies/roles.js';
import { prepareHours } from '../services/exports/hours.js';
import { createLink } from '../services/exports/links.js';
import { listMissingDays } from '../services/exports/missing-days.js';
import {
    prepareOriginals,
    previewOriginals,
} from '../services/exports/originals.js';
import { listUnexplained } from '../services/exports/unexplained.js';
import { prepareStatements } from '../services/statements/print.js';

/**
 * `prepare` refuses what it must, and gives `{ name, type, open }`.
 * The work starts only with `open()`, which gives `{ body, length? }`.
 */
const EXPORTS = {
    originals: {
        route: routes.exportOriginals,
        policy: managers,
        prepare: prepareOriginals,
    },
    hours: {
        route: routes.exportHours,
        policy: managers,
        prepare: prepareHours,
    },
    statements: {
        route: routes.exportStatements,
        policy: members,
        prepare: prepareStatements,
    },
};

/** A link allows no more than the export's own route does. */
function prepareLinked(context, caller, { kind, ...query }) {
    const { route, policy, prepare } = EXPORTS[kind];
    if (policy === managers && !isManager(caller)) throw notAllowed();
    return prepare(context, caller, route.query.parse(query));
}

async function send(reply, { name, type, open }) {
    const { body, length } = await open();
    reply.type(type).header('content-disposition', contentDisposition(name));
    if (length) reply.header('content-length', length);
    // A browser lists a download once it has the headers, and the first byte can take a while.
    reply.raw.once('pipe', () => reply.raw.flushHeaders());
    return body;
}

export default [
    ...Object.values(EXPORTS).map(({ route, policy, prepare }) => ({
        route,
        policy,
        handler: async (context, { caller, query }, reply) =>
            send(reply, await prepare(context, caller, query)),
    })),
    {
        route: routes.previewOriginals,
        policy: managers,
        handler: (context, { caller, query }) =>
            previewOriginals(context, caller, query),
    },
    {
        route: routes.listMissingDays,
        policy: managers,
        handler: (context, { caller, query }) =>
            listMissingDays(context, caller, query),
    },
    {
        route: routes.listUnexplained,
        policy: managers,
        handler: (context, { caller, query }) =>
            listUnexplained(context, caller, query),
    },
    {
        route: routes.createDownloadLink,
        policy: members,
        async handler(context, { caller, body }) {
            // Refused now, while the app can still say why.
            const { name, type } = await prepareLinked(context, caller, body);
            const token = await createLink(context, caller, body);
            return { path: `/api/downloads/${token}`, name, type };
        },
    },
    {
        route: routes.followDownloadLink,
        policy: linkHolder,
        options: { schema: { security: [] } },
        handler: async (context, { caller }, reply) =>
            send(reply, await prepareLinked(context, caller, caller.download)),
    },
];
