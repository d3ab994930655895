import { routes } from '@tachomira/contract';
import { isAnswering } from '../database/ping.js';
import { ApiError } from '../errors.js';
import { anyone } from '../policies/roles.js';

export default [
    {
        route: routes.health,
        policy: anyone,
        // Many uptime monitors ask with HEAD.
        options: { exposeHeadRoute: true },
        async handler({ database }) {
            if (await isAnswering(database)) return { status: 'ok' };
            throw new ApiError(503, 'unavailable');
        },
    },
    {
        route: routes.getOpenApi,
        policy: anyone,
        handler: (context, { server }) => server.swagger(),
    },
];
