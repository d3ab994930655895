import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    addRemoteSource,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { exchange, sendRaw } from './raw-request.js';
import { createSampleCompany } from './sample-company.js';
import { assertHandled, server } from './watched-server.js';

const JSON_TYPE = 'application/json';
const FORM_TYPE = 'multipart/form-data; boundary=B';
const RAW_TYPE = 'application/octet-stream';
const part = (details) =>
    `--B\r\nContent-Disposition: form-data; ${details}\r\n\r\n`;

const UPLOADS = [routes.uploadFile, routes.deliverFile];
const readsBody = (route) => Boolean(route.body) || UPLOADS.includes(route);
const label = ({ method, path }) => `${method} ${path}`;

const { manager, requestFor } = await createSampleCompany(server);
const { secret } = await addRemoteSource(manager);
const tokenFor = (route) =>
    route === routes.deliverFile ? secret : manager.token;

/** A route that takes no body ignores a form, and would go on to sign out or delete. */
const routesFor = (type) =>
    Object.values(routes).filter(
        (route) => type === JSON_TYPE || readsBody(route),
    );

const sendTo = ({ url }, route, options) =>
    sendRaw({ url, token: tokenFor(route) }, route, {
        input: requestFor(route),
        ...options,
    });

test('every route refuses a malformed or oversized body', async () => {
    for (const [type, text, refusal] of [
        [JSON_TYPE, '{"fullName":', 400],
        [JSON_TYPE, '{"__proto__":{}}', 400],
        [JSON_TYPE, '['.repeat(100_000), 400],
        [JSON_TYPE, `"${'x'.repeat(300_000)}"`, 413],
        ['application/xml', '<a/>', 400],
        ['multipart/form-data', 'no boundary', 400],
        [FORM_TYPE, `${part('name="file"; filename="a"')}cut short`, 400],
        [RAW_TYPE, '\0', 400],
    ]) {
        for (const route of routesFor(type)) {
            // A remote source's body is the file itself, whatever its type.
            const isFile =
                route === routes.deliverFile && !type.startsWith('multipart');
            if (route.method === 'GET' || isFile) continue;

            const reply = await manager.send(route, {
                ...requestFor(route),
                headers: {
                    'content-type': type,
                    authorization: `Bearer ${tokenFor(route)}`,
                },
                body: Buffer.from(text),
            });
            assert.equal(
                reply.status,
                refusal,
                `${label(route)} with ${text.slice(0, 20)}`,
            );
            assertHandled(reply);
        }
    }
});

test('a request that is no HTTP, or has no route, gets an error in the usual shape', async () => {
    for (const [status, line, header = ''] of [
        [400, 'HELLO'],
        [400, 'GET /api/drivers/%E0%A4%A'],
        [404, 'GET /api/no-such-route'],
        [431, 'GET /api/health', 'x'.repeat(20_000)],
    ]) {
        const reply = await exchange(
            server,
            `${line} HTTP/1.1\r\nHost: a${header}\r\n\r\n`,
        );
        assert.equal(reply.status, status);
        assertHandled(reply);
    }
});

test('every route answers an endless body without waiting for its end', async () => {
    const cases = [
        ...routesFor(JSON_TYPE).map((route) => [route, {}]),
        ...UPLOADS.flatMap((route) =>
            [' ', part('name="kind"'), part('name="file"; filename="a"')].map(
                (start) => [route, { type: FORM_TYPE, start }],
            ),
        ),
    ];
    for (const [route, options] of cases) {
        const reply = await sendTo(server, route, {
            ...options,
            pace: 'endless',
        });
        if (route.method !== 'GET')
            assert.equal(reply.status, 413, label(route));
        assertHandled(reply, label(route));
    }
});

test('every route cuts off a slow request', async (t) => {
    const { databaseUrl, mail, clock } = server;
    const impatient = await startTestServer({
        databaseUrl,
        mail,
        clock,
        requestTimeout: 1000,
    });
    t.after(impatient.stop);

    const slow = { pace: 'slow', untilClosed: true };
    const form = {
        ...slow,
        type: FORM_TYPE,
        start: part('name="file"; filename="a"'),
    };
    await Promise.all([
        exchange(impatient, 'GET /api/health HTTP/1.1\r\n', {
            untilClosed: true,
        }),
        ...routesFor(JSON_TYPE).map((route) => sendTo(impatient, route, slow)),
        ...UPLOADS.map((route) => sendTo(impatient, route, form)),
    ]);
    assert.equal((await manager.call(routes.listFiles)).items.length, 2);
});
