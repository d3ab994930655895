import { buildServer } from '@tachomira/server/build-server.js';
import { connectDatabase } from '@tachomira/server/database/connect.js';
import { migrate } from '@tachomira/server/database/migrate.js';
import { createMailer } from '@tachomira/server/mailer.js';
import { EUROPEAN_ROOTS } from '@tachomira/tachograph/verify';
import { startMailCatcher } from '../mail-catcher.js';
import { TEST_ROOTS } from '../writer/index.js';
import { createTestClock } from './clock.js';
import { createTestDatabase } from './database.js';

/**
 * The real server on a free port, with a database, mail catcher and clock of its own.
 * For a second server, hand in the first one's `databaseUrl`, `mail` and `clock`.
 * `sftp` is true, or `{ limits }`, for the SFTP drop on `sftpPort`.
 * Other options go to `buildServer`.
 */
export async function startTestServer({
    now,
    sftp,
    poolSize = 4,
    ...given
} = {}) {
    const ownDatabase = given.databaseUrl ? null : await createTestDatabase();
    const ownMail = given.mail ? null : await startMailCatcher();
    const {
        databaseUrl = ownDatabase.url,
        mail = ownMail,
        clock = createTestClock(now),
        ...options
    } = given;
    const database = connectDatabase(databaseUrl, { poolSize });
    let server;

    async function stop() {
        await server?.close();
        await database.destroy();
        await ownMail?.stop();
        await ownDatabase?.drop();
    }

    /** Queues the named jobs, then runs all that wait. */
    async function runJobs(...names) {
        for (const name of names) await server.context.jobs.send(name);
        await server.context.jobs.drain();
    }

    try {
        await migrate(database);
        server = await buildServer({
            database,
            clock,
            mailer: createMailer({
                smtpUrl: mail.url,
                from: 'Tachomira <mail@tachomira.test>',
            }),
            publicUrl: 'http://tachomira.test',
            logLevel: 'warn',
            roots: [...EUROPEAN_ROOTS, ...TEST_ROOTS],
            sftp: sftp && { host: '127.0.0.1', port: 0, ...sftp },
            ...options,
        });
        const url = await server.listen({ host: '127.0.0.1', port: 0 });
        const { context } = server;
        return {
            url,
            sftpPort: context.sftpDrop?.address().port,
            databaseUrl,
            database,
            context,
            clock,
            mail,
            runJobs,
            stop,
        };
    } catch (error) {
        await stop();
        throw error;
    }
}
