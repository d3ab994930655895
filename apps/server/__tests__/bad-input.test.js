import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { after, afterEach, test } from 'node:test';
import { errorReply, routes } from '@tachomira/contract';
import {
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { createI18n } from '@tachomira/locales';
import { writeCursor } from '../database/paging.js';
import { NOW, createSampleCompany } from './sample-company.js';

const faults = [];
const server = await startTestServer({
    now: NOW,
    logLevel: 'error',
    logStream: { write: (line) => faults.push(line) },
});
after(() => server.stop());
afterEach(() => assert.deepEqual(faults.splice(0), []));

const english = createI18n('en');

const BAD_VALUES = [
    'a\0b',
    '\ud800',
    "'; drop table users; --\r\n<script>",
    '9'.repeat(19),
    'x'.repeat(3000),
    '',
    '2027-02-30',
    '0000-01-01',
    '0000-01-01T00:00:00Z',
    '9999-12-31T23:59:59-23:00',
    -1,
    1e30,
    null,
    [{}],
];

function assertHandled({ status, body }, what) {
    assert.ok(
        status < 500 && faults.length === 0,
        `${what} gave ${status} ${faults}`,
    );
    if (status < 400) return;
    const { code, fields = {} } = errorReply.parse(body).error;
    for (const key of [code, ...Object.values(fields)]) {
        assert.ok(english.exists(`errors.${key}`), `${key} has no text`);
    }
}

test('no value in any field of any route causes a fault', async () => {
    const { manager, requestFor } = await createSampleCompany(server);

    async function spoil(route, part, name, value) {
        const request = requestFor(route);
        request[part][name] =
            part === 'body' ? value : String(value).toWellFormed();
        const what = `${route.method} ${route.path} with ${name} ${JSON.stringify(value).slice(0, 40)}`;
        assertHandled(await manager.send(route, request), what);
    }

    for (const route of Object.values(routes)) {
        for (const part of ['params', 'query', 'body']) {
            for (const name of Object.keys(route[part]?.shape ?? {})) {
                await Promise.all(
                    BAD_VALUES.map((value) => spoil(route, part, name, value)),
                );
            }
        }
    }
});

test('a cursor that we did not write is refused', async () => {
    const manager = await signUpManager(server);
    const cursors = [
        '%',
        ...[null, ['a\0', '1'], ['no date', '1'], { calibration: -1 }].map(
            writeCursor,
        ),
    ];
    for (const route of [
        routes.listDrivers,
        routes.listVehicles,
        routes.listDeadlines,
    ]) {
        for (const cursor of cursors) {
            const { body } = await manager.send(route, { query: { cursor } });
            assert.deepEqual(body.error.fields, { cursor: 'invalid' });
        }
    }
});

test('a malformed or oversized request gets an error in the usual shape', async () => {
    const manager = await signUpManager(server);
    const post = (type, text) =>
        manager.send(routes.createDriver, {
            headers: { 'content-type': type },
            body: Buffer.from(text),
        });
    const get = (path) => manager.send({ method: 'GET', path });

    for (const [status, reply] of [
        [400, await post('application/json', '{"fullName":')],
        [400, await post('application/json', '{"__proto__":{}}')],
        [
            400,
            await post('application/json', '['.repeat(1e5) + ']'.repeat(1e5)),
        ],
        [400, await post('application/xml', '<a/>')],
        [400, await post('multipart/form-data', 'no boundary')],
        [413, await post('application/json', `"${'x'.repeat(300_000)}"`)],
        [400, await get('/drivers/%E0%A4%A')],
        [404, await get('/no-such-route')],
    ]) {
        assert.equal(reply.status, status);
        assertHandled(reply);
    }
});

test('a request that never ends is cut off', async (t) => {
    const { databaseUrl, mail } = server;
    const impatient = await startTestServer({
        databaseUrl,
        mail,
        requestTimeout: 300,
    });
    t.after(impatient.stop);

    const { hostname, port } = new URL(impatient.url);
    const socket = connect(port, hostname).resume();
    socket.write(
        'POST /api/auth/login HTTP/1.1\r\nHost: test\r\nContent-Type: application/json\r\nContent-Length: 1000\r\n\r\n',
    );
    const drip = setInterval(() => socket.write(' '), 20);
    await once(socket, 'close').catch(() => socket.destroy());
    clearInterval(drip);
    assert.ok(socket.bytesWritten < 1000);
});
