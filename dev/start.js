import { relative } from 'node:path';
import { buildServer } from '@tachomira/server/build-server.js';
import { connectDatabase } from '@tachomira/server/database/connect.js';
import { migrate } from '@tachomira/server/database/migrate.js';
import { createMailer } from '@tachomira/server/mailer.js';
import { EUROPEAN_ROOTS } from '@tachomira/tachograph/verify';
import getPort from 'get-port';
import { writeFilesToTry } from './demo/files-to-try.js';
import { LOGINS } from './demo/fleet.js';
import { seedDemo } from './demo/index.js';
import { startMailCatcher } from './mail-catcher.js';
import { startMetro } from './metro.js';
import { DATABASE_URL, ensureDatabase } from './testing/database.js';
import { devWebApp } from './web-app.js';
import { TEST_ROOTS } from './writer/index.js';

await ensureDatabase(DATABASE_URL).catch((error) => {
    console.error(
        `PostgreSQL cannot be reached: ${error.message || error.code}.`,
    );
    console.error(
        'Start it, or set DATABASE_URL=postgres://user:password@host:5432/tachomira_dev',
    );
    process.exit(1);
});

const host = '127.0.0.1';
const port = Number(process.env.PORT) || (await getPort({ host, port: 3000 }));
const sftpPort =
    Number(process.env.SFTP_PORT) || (await getPort({ host, port: 2222 }));
const url = `http://${host}:${port}`;

const database = connectDatabase(DATABASE_URL);
await migrate(database);
const mail = await startMailCatcher({
    onMail: ({ to, subject, text }) =>
        console.log(`\nMail to ${to}: ${subject}\n${text}`),
});
const metro = await startMetro();
process.on('exit', metro.stop);

const server = await buildServer({
    ...devWebApp(metro.url),
    database,
    mailer: createMailer({
        smtpUrl: mail.url,
        from: 'Tachomira <mail@example.com>',
    }),
    publicUrl: url,
    sftp: { host, port: sftpPort },
    roots: [...EUROPEAN_ROOTS, ...TEST_ROOTS],
    logLevel: 'warn',
});
await server.listen({ host, port });

async function seedOnce() {
    const anyone = await database
        .selectFrom('users')
        .select('id')
        .executeTakeFirst();
    if (!anyone) await seedDemo({ url });
}
const seeding = seedOnce();

async function stop() {
    await seeding;
    await metro.stop();
    await server.close();
    await Promise.all([database.destroy(), mail.stop()]);
    process.exit();
}
new Promise((resolve) =>
    process.on('SIGINT', resolve).on('SIGTERM', resolve),
).then(stop);

console.log('Bundling the app. The first time takes a minute or so.');
const [folder] = await Promise.all([
    writeFilesToTry(),
    seeding,
    metro.bundle(),
]);

const { manager, driver } = LOGINS;
console.log(`
Tachomira is at ${url}

  Manager        ${manager.email}  password: ${manager.password}
  Driver         ${driver.email}   password: ${driver.password}
  Files to try   ${relative(process.cwd(), folder)}
  SFTP drop      sftp://${host}:${sftpPort}  (add a source in Settings, Remote sources)

Mail is printed here. Ctrl-C stops everything.`);
