import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { parentPort } from 'node:worker_threads';
import { buildServer } from './build-server.js';
import { connectDatabase } from './database/connect.js';
import { migrate } from './database/migrate.js';
import { createMailer } from './mailer.js';
import { readSettings } from './settings.js';
import { staticWebApp } from './web-app.js';

// The production server with its real parts. index.js runs it, and says when to stop.

const WEB_APP_FOLDER = join(import.meta.dirname, '../mobile/dist');
const SHUTDOWN_TIMEOUT_MS = 25_000;

function refuseToStart(problems) {
    console.error(['Tachomira cannot start.', ...problems].join('\n  '));
    process.exit(1);
}

async function start(settings) {
    const database = connectDatabase(settings.DATABASE_URL, {
        poolSize: settings.DATABASE_POOL_SIZE,
    });
    await migrate(database);

    const isBuilt = existsSync(join(WEB_APP_FOLDER, 'index.html'));
    const server = await buildServer({
        database,
        mailer: createMailer({
            smtpUrl: settings.SMTP_URL,
            from: settings.MAIL_FROM,
        }),
        webApp: isBuilt ? staticWebApp(WEB_APP_FOLDER) : undefined,
        sftp: settings.SFTP_PORT !== undefined && {
            host: settings.SFTP_HOST ?? settings.HOST,
            port: settings.SFTP_PORT,
        },
        publicUrl: settings.PUBLIC_URL,
        trustProxy: settings.TRUST_PROXY,
        logLevel: settings.LOG_LEVEL,
        sentryDsn: settings.SENTRY_DSN,
    });
    if (!isBuilt) server.log.warn('Serving the API only: run npm run build');
    await server.listen({ host: settings.HOST, port: settings.PORT });

    return async function stop() {
        server.log.info('Finishing open requests and jobs');
        setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS).unref();
        await server.close();
        await database.destroy();
    };
}

const { settings, problems } = readSettings(process.env);
if (problems) refuseToStart(problems);

// Until the server listens, it has nothing to finish.
let stop = () => process.exit(1);
parentPort.once('message', () => stop());
stop = await start(settings).catch((error) =>
    refuseToStart([error.message || error.code]),
);
