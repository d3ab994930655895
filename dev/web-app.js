import { join } from 'node:path';
import proxy from '@fastify/http-proxy';
import { staticWebApp } from '@tachomira/server/web-app.js';
import { simulatedCardRoute } from './card-simulator/route.js';

export const EXPORT_FOLDER = join(import.meta.dirname, 'dist');

/**
 * The server options that serve the dev app: live from Metro, or else as exported.
 * Metro's hot reloading evaluates code, which the content security policy forbids.
 */
export function devWebApp(metroUrl, folder = EXPORT_FOLDER) {
    return {
        contentSecurityPolicy: metroUrl ? false : undefined,
        async webApp(server) {
            await server.register(simulatedCardRoute);
            await (metroUrl
                ? server.register(proxy, {
                      upstream: metroUrl,
                      websocket: true,
                  })
                : server.register(staticWebApp(folder)));
        },
    };
}
