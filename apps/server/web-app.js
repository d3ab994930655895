import staticFiles from '@fastify/static';
import { notFound } from './errors.js';

/** Expo puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@]/;
const ASSET_PATH = /^\/(_expo|assets)\//;

const isScreen = ({ method, url }) =>
    ['GET', 'HEAD'].includes(method) && !ASSET_PATH.test(url);

/** Serves the exported web app. Any path that is no file is one of its screens. */
export const staticWebApp = (folder) => async (server) => {
    await server.register(staticFiles, {
        root: folder,
        // The build writes a .br and a .gz beside each large file.
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
            response.setHeader('vary', 'accept-encoding');
            response.setHeader(
                'cache-control',
                HASHED_NAME.test(path)
                    ? 'public, max-age=31536000, immutable'
                    : 'no-cache',
            );
        },
    });

    server.setNotFoundHandler(async (request, reply) => {
        if (!isScreen(request)) throw notFound();
        return reply.sendFile('index.html');
    });
};
