import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { routes } from '@tachomira/contract';
import {
    createClient,
    createTestDatabase,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { sql } from 'kysely';
import { staticWebApp } from '../web-app.js';
import { exchange } from './raw-request.js';

const ENTRY = join(import.meta.dirname, '../index.js');
const SCRIPT = `app-${'0a'.repeat(16)}.js`;

const folder = await mkdtemp(join(tmpdir(), 'tachomira-web-'));
await writeFile(join(folder, 'index.html'), '<title>Tachomira</title>');
await writeFile(join(folder, SCRIPT), 'start();'.repeat(1000));

const logs = [];
const server = await startTestServer({
    webApp: staticWebApp(folder),
    logLevel: 'info',
    logStream: { write: (line) => logs.push(line) },
});
after(() => Promise.all([server.stop(), rm(folder, { recursive: true })]));

const visitor = createClient(server.url);

test('every screen address gives the web app, under a strict content policy', async () => {
    for (const path of ['/', '/fleet/12?tab=files']) {
        const page = await fetch(server.url + path);
        assert.equal(await page.text(), '<title>Tachomira</title>');
        assert.equal(page.headers.get('cache-control'), 'no-cache');
        assert.match(
            page.headers.get('content-security-policy'),
            /script-src 'self';/,
        );
    }
});

test('a path that leaves the folder, or that no file can have, is no fault', async () => {
    for (const path of ['/..%2f..%2fpackage.json', '/a%00b', '/%E0%A4%A']) {
        assert.equal((await fetch(server.url + path)).status, 400, path);
    }
    assert.equal(
        (await fetch(`${server.url}/${'x'.repeat(5000)}`)).status,
        200,
    );
});

test('scripts are compressed and cached for good, and a missing one is 404', async () => {
    const script = await fetch(`${server.url}/${SCRIPT}`, {
        headers: { 'accept-encoding': 'br' },
    });
    assert.equal((await script.text()).length, 8000);
    assert.equal(script.headers.get('content-encoding'), 'br');
    assert.match(script.headers.get('cache-control'), /immutable/);
    assert.equal((await fetch(`${server.url}/_expo/old.js`)).status, 404);
});

test('a script that the build compressed is sent as it is', async () => {
    await writeFile(join(folder, 'built.js'), 'start();'.repeat(1000));
    await writeFile(
        join(folder, 'built.js.br'),
        brotliCompressSync('built();'),
    );
    const script = await fetch(`${server.url}/built.js`, {
        headers: { 'accept-encoding': 'gzip, deflate, br' },
    });
    assert.equal(await script.text(), 'built();');
    assert.match(script.headers.get('content-type'), /javascript/);
    assert.match(script.headers.get('vary'), /accept-encoding/);
});

test('a browser that leaves in the middle of a script is no error', async () => {
    await writeFile(join(folder, 'large.js'), randomBytes(2e6).toString('hex'));
    const logged = logs.length;
    await exchange(
        server,
        'GET /large.js HTTP/1.1\r\nHost: a\r\nAccept-Encoding: gzip\r\n\r\n',
    );
    // By the end of a whole download, the server has noticed the first one go.
    await (await fetch(`${server.url}/large.js`)).text();

    const errors = logs.slice(logged).filter((line) => JSON.parse(line).err);
    assert.deepEqual(errors, []);
});

test('health also answers HEAD', async () => {
    const { status } = await fetch(`${server.url}/api/health`, {
        method: 'HEAD',
    });
    assert.equal(status, 200);
});

test('the OpenAPI document describes every route', async () => {
    const { paths } = await visitor.call(routes.getOpenApi);
    for (const { method, path, status, body, parts } of Object.values(routes)) {
        const operation =
            paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()];
        assert.ok(operation.responses[status], path);
        if (body || parts) assert.ok(operation.requestBody, path);
    }
});

test('logs hold no secret and no personal data', async () => {
    const manager = await signUpManager(server);
    await manager.call(routes.listDrivers, { query: { q: 'Kowalski' } });
    const refused = await sql`select ${'Kowalski'}::int`
        .execute(server.database)
        .catch((error) => error);
    for (const err of [
        refused,
        new Error(`550 <${manager.email}> is unknown`),
    ]) {
        server.context.log.error({ err }, 'Failed');
        server.context.log.error(err);
    }

    assert.ok(logs.some((line) => JSON.parse(line).route === '/api/drivers'));
    for (const text of [
        manager.email,
        manager.password,
        manager.token,
        'Kowalski',
    ]) {
        assert.ok(!logs.join().includes(text), text);
    }
});

test('health is 503 without the database, and recovers from cut connections', async (t) => {
    const { url: databaseUrl, drop } = await createTestDatabase();
    const own = await startTestServer({ databaseUrl, logLevel: 'silent' });
    t.after(own.stop);
    const health = async () =>
        (await createClient(own.url).send(routes.health)).status;

    await sql`
        select pg_terminate_backend(pid, 5000) from pg_stat_activity
        where datname = ${new URL(databaseUrl).pathname.slice(1)}
    `.execute(server.database);
    const afterCut = await health();
    await drop();
    assert.deepEqual([afterCut, await health()], [200, 503]);
});

test('several servers can start at once on an empty database', async () => {
    const { url: databaseUrl, drop } = await createTestDatabase();
    const starts = await Promise.allSettled(
        [1, 2, 3].map(() => startTestServer({ databaseUrl, poolSize: 2 })),
    );
    await Promise.all(starts.map(({ value }) => value?.stop()));
    await drop();
    assert.deepEqual(
        starts.flatMap(({ reason }) => reason ?? []),
        [],
    );
});

test('production names each missing setting', () => {
    const { status, stderr } = spawnSync(process.execPath, [ENTRY], {
        env: { PUBLIC_URL: 'https://tachomira.test', SMTP_URL: '' },
        encoding: 'utf8',
    });
    assert.equal(status, 1);
    assert.deepEqual(stderr.match(/\w+(?= is missing)/g), [
        'DATABASE_URL',
        'SMTP_URL',
        'MAIL_FROM',
    ]);
});
