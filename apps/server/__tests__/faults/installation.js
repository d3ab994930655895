import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';
import { startMailCatcher } from '@tachomira/dev/mail-catcher.js';
import {
    createClient,
    createTestDatabase,
} from '@tachomira/dev/testing/index.js';
import { connectDatabase } from '../../database/connect.js';

const SERVER_FOLDER = join(import.meta.dirname, '../..');
const PATIENCE_MS = 60_000;

/** Resolves to the first truthy result of `check`, or fails after a minute. */
export async function eventually(check) {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    while (!signal.aborted) {
        const result = await check();
        if (result) return result;
        await setTimeout(20);
    }
    assert.fail(`Never came true: ${check}`);
}

/** The same signed-in person, calling another process. */
export const via = ({ url }, client) => createClient(url, client);

function launch(script, env) {
    const child = spawn(process.execPath, [join(SERVER_FOLDER, script)], {
        env,
    });
    const output = [];
    for (const stream of [child.stdout, child.stderr]) {
        createInterface(stream).on('line', (line) => output.push(line));
    }
    let isRunning = true;
    const exit = once(child, 'close').then(([code, signal]) => {
        isRunning = false;
        return code ?? signal;
    });

    return {
        output,
        exit,
        kill(signal) {
            child.kill(signal);
            return exit;
        },
        logged: (pattern) =>
            eventually(() => {
                const match = output.join('\n').match(pattern);
                assert.ok(match || isRunning, output.join('\n'));
                return match?.[0];
            }),
    };
}

/** A database and a mail server of its own, on which to run production's processes. */
export async function createInstallation() {
    const { url: databaseUrl, drop } = await createTestDatabase();
    // One connection, so that a test can cut all others and keep its own.
    const database = connectDatabase(databaseUrl, { poolSize: 1 });
    const mail = await startMailCatcher();
    const processes = [];

    function run(script) {
        const started = launch(script, {
            DATABASE_URL: databaseUrl,
            DATABASE_POOL_SIZE: '6',
            PUBLIC_URL: 'https://tachomira.test',
            SMTP_URL: mail.url,
            MAIL_FROM: 'mail@tachomira.test',
            PORT: '0',
        });
        processes.push(started);
        return started;
    }

    return {
        databaseUrl,
        database,
        mail,

        /** What `npm start` runs. */
        async start() {
            const server = run('index.js');
            const url = await server.logged(/http:\/\/127\.0\.0\.1:\d+/);
            return { ...server, url };
        },

        /** What `npm run rebuild-data` runs. */
        async rebuild() {
            const { exit, output } = run('rebuild.js');
            assert.equal(await exit, 0, output.join('\n'));
        },

        async remove() {
            await Promise.all(processes.map(({ kill }) => kill('SIGKILL')));
            await Promise.all([database.destroy(), mail.stop()]);
            await drop();
        },
    };
}
