import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import Fastify from 'fastify';
import { api } from './http/api.js';
import { hangUpOnEndlessBody, releaseConnections } from './http/connections.js';
import { handleClientError, handleError } from './http/handle-error.js';
import { RequestLog, loggerOptions } from './http/logging.js';
import { securityHeaders } from './http/security-headers.js';
import { jobs } from './jobs/index.js';
import { createJobQueue } from './jobs/queue.js';

const MAX_JSON_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 120_000;

const systemClock = { now: () => new Date() };

/**
 * The whole server, over the parts that an entry point hands in. Jobs run while
 * it listens, and so does the SFTP drop when `sftp` gives its `host` and `port`.
 */
export async function buildServer({
    database,
    mailer,
    publicUrl,
    clock = systemClock,
    roots,
    webApp,
    sftp,
    trustProxy = false,
    logLevel = 'info',
    logStream,
    sentryDsn,
    contentSecurityPolicy,
    requestTimeout = REQUEST_TIMEOUT_MS,
}) {
    const server = Fastify({
        logger: loggerOptions(logLevel, logStream),
        logController: new RequestLog(),
        frameworkErrors: handleError,
        clientErrorHandler: handleClientError,
        return503OnClosing: false,
        trustProxy,
        bodyLimit: MAX_JSON_BYTES,
        requestTimeout,
        connectionTimeout: requestTimeout,
        http: {
            headersTimeout: Math.ceil(requestTimeout / 6),
            connectionsCheckingInterval: Math.ceil(requestTimeout / 60),
        },
    });

    const { log } = server;
    const context = { database, mailer, publicUrl, clock, roots, log };
    context.jobs = createJobQueue(context, jobs);
    server.decorate('context', context);

    server.addHook('onReady', () => context.jobs.start());
    server.addHook('onClose', () => context.jobs.stop());
    server.addHook('preClose', async () => releaseConnections(server.server));
    if (sftp) {
        const { createSftpDrop } =
            await import('./services/remote/sftp/drop.js');
        context.sftpDrop = createSftpDrop(context, sftp);
        server.addHook('onReady', context.sftpDrop.start);
        server.addHook('preClose', context.sftpDrop.stop);
    }
    server.addHook('onResponse', hangUpOnEndlessBody);
    server.setErrorHandler(handleError);

    await server.register(
        helmet,
        securityHeaders({ publicUrl, sentryDsn, contentSecurityPolicy }),
    );
    await server.register(compress, {
        encodings: ['br', 'gzip'],
        customTypes: /^(text|font)\/|json|javascript/,
        globalDecompression: false,
    });
    await server.register(api, { prefix: '/api', context });
    if (webApp) await server.register(webApp);
    return server;
}
