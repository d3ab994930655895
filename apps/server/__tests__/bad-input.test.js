import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    addRemoteSource,
    signUpManager,
} from '@tachomira/dev/testing/index.js';
import contentDisposition from 'content-disposition';
import { writeCursor } from '../database/paging.js';
import { createSampleCompany } from './sample-company.js';
import { assertHandled, server } from './watched-server.js';

/** A formula, SQL, HTML and a template, none of which anything may run. */
const CODE = `=1+1'";--<b>{{a}}$t(b)`;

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

test('code in any text field comes back as typed, and breaks no page or document', async () => {
    const { manager, requestFor } = await createSampleCompany(server);
    const isText = ([name, field]) =>
        field.safeParse(CODE).success && !/password/i.test(name);
    const echoed = [];

    for (const route of Object.values(routes)) {
        for (const [name] of Object.entries(route.body?.shape ?? {}).filter(
            isText,
        )) {
            const request = requestFor(route);
            request.body[name] = CODE;
            const reply = await manager.send(route, request);
            assertHandled(reply, `${route.path} with ${name}`);
            if (name in reply.body) echoed.push(reply.body[name]);
        }
    }
    assert.ok(echoed.length >= 10);
    assert.deepEqual(new Set(echoed), new Set([CODE]));

    for (const route of Object.values(routes)) {
        if (route.method !== 'GET') continue;
        assertHandled(await manager.send(route, requestFor(route)), route.path);
    }
});

test('a file name stays one line of text, however it arrives', async () => {
    const manager = await signUpManager(server);
    const source = await addRemoteSource(manager);
    const senders = [
        (bytes, name) => manager.upload(bytes, { name }),
        source.deliver,
    ];
    let size = 0;

    for (const [given, kept] of [
        ["'; drop table files; --.ddd", "'; drop table files; --.ddd"],
        ['<img src=x>=1+1.ddd', '<img src=x>=1+1.ddd'],
        ['Żółć 100%25.ddd', 'Żółć 100%25.ddd'],
        ['a\0b\u2028c\u202e.ddd', 'abc.ddd'],
        ['../../up.ddd', 'up.ddd'],
        [`${'x'.repeat(230)}.ddd`, `${'x'.repeat(196)}.ddd`],
    ]) {
        for (const send of senders) {
            const { body } = await send(Buffer.alloc((size += 1)), given);
            const { headers } = await manager.send(routes.getOriginal, {
                params: body.file,
            });
            const { parameters } = contentDisposition.parse(
                headers['content-disposition'],
            );
            assert.deepEqual(
                [body.file.name, parameters.filename],
                [kept, kept],
            );
        }
    }

    const { body } = await source.deliver(
        Buffer.from('a'),
        'a\r\nSet-Cookie: b',
    );
    assert.equal(body.file.name, 'aSet-Cookie: b');
});
