import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { test } from 'node:test';
import { MAX_FILE_BYTES, routes } from '@tachomira/contract';
import {
    addRemoteSource,
    createClient,
    signUp,
    signUpDriver,
} from '@tachomira/dev/testing/index.js';
import {
    addDriver,
    assertRefused,
    byId,
    CARD,
    cardFile,
    LATE_BREAK,
    NOW,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';
import { anyone } from '../../../policies/roles.js';
import { endpoints } from '../../../routes/index.js';
import { addStrike, limits } from '../../accounts/guess-limits.js';
import { setUpSource } from './fixtures.js';

const server = await useServer();

/** Sends the first half of a file, and leaves the request open. */
async function sendHalf(source, bytes) {
    const sending = request(`${server.url}/api/remote/files?name=half.ddd`, {
        method: 'POST',
        headers: {
            authorization: `Bearer ${source.secret}`,
            'content-length': bytes.length,
        },
    }).on('error', () => {});
    await new Promise((resolve) =>
        sending.write(bytes.subarray(0, 1000), resolve),
    );
    return sending;
}

test('a source is named and renamed, and its secret shows once', async () => {
    const { manager, source, record } = await setUpSource(server);
    await manager.call(
        routes.renameRemoteSource,
        byId(source, { body: { name: ' Depot ' } }),
    );

    assert.deepEqual(await record(), {
        id: source.id,
        name: 'Depot',
        username: source.username,
        createdAt: NOW,
        lastDeliveryAt: null,
        silent: false,
        failures: [],
    });
    const rows = await server.database
        .selectFrom('remoteSources')
        .selectAll()
        .execute();
    assert.ok(!rows.flatMap(Object.values).join().includes(source.secret));
    assert.deepEqual(await manager.call(routes.getRemoteAddresses), {
        uploadUrl: 'http://tachomira.test/api/remote/files',
        sftp: null,
    });

    const driver = await signUpDriver(manager);
    assertRefused(
        await driver.send(routes.createRemoteSource, {
            body: { name: 'Mine' },
        }),
        403,
        'not_allowed',
    );
});

test('files arrive raw or in a form, and are matched like any other', async () => {
    const { manager, source, record } = await setUpSource(server);
    const driver = await addDriver(manager);

    const raw = await source.deliver(cardFile(), 'in/card.ddd');
    assert.equal(raw.status, 201);
    const card = await manager.call(routes.getFile, byId(raw.body));
    assert.deepEqual(
        [card.name, card.source, card.driverId, card.uploaderName],
        ['card.ddd', 'remote', driver.id, source.name],
    );
    assert.equal((await record()).lastDeliveryAt, NOW);

    const body = new FormData();
    body.append('file', new Blob([vehicleFile()]), 'lorry.ddd');
    const lorry = await source.call(routes.deliverFile, { body });
    assert.deepEqual(
        [lorry.name, lorry.status, lorry.vehicleId],
        ['lorry.ddd', 'parsed', null],
    );

    for (const type of [
        null,
        'application/x-www-form-urlencoded',
        'text/plain',
    ]) {
        const again = await source.deliver(cardFile(), 'again.ddd', {
            'content-type': type,
        });
        assert.deepEqual([again.status, again.body.id], [200, card.id]);
    }
});

test("a repeat of another sender's file succeeds and tells nothing about it", async () => {
    const { manager, source, names } = await setUpSource(server);
    const {
        body: { sha256 },
    } = await manager.upload(cardFile(), { name: 'first.ddd' });

    const { status, body } = await source.deliver(cardFile());
    assert.deepEqual([status, body], [200, { sha256 }]);
    assert.deepEqual(await names(), ['first.ddd']);
});

test('replaying an archive moves no deadline', async () => {
    const { manager, source } = await setUpSource(server);
    await addDriver(manager);
    await source.deliver(cardFile());
    const { items } = await manager.call(routes.listDeadlines);
    assert.equal(items[0].dueAt, '2026-03-30');

    await source.deliver(cardFile(LATE_BREAK, { start: '2025-11-03T06:00Z' }));
    await source.deliver(cardFile());
    assert.deepEqual((await manager.call(routes.listDeadlines)).items, items);
});

test('each failure is refused with its reason and shown to the manager', async () => {
    const { source, names, record, failures } = await setUpSource(server);
    const junk = Buffer.alloc(MAX_FILE_BYTES, 'junk');

    assertRefused(
        await source.deliver(Buffer.alloc(MAX_FILE_BYTES + 1), 'big.ddd'),
        413,
        'file_too_large',
    );
    assertRefused(
        await source.deliver(cardFile(), 'changed.ddd', {
            'x-file-sha256': '00',
        }),
        400,
        'checksum_mismatch',
    );
    assertRefused(
        await source.deliver(junk, 'ju\0nk.txt'),
        422,
        'not_a_tachograph_file',
    );
    assert.equal((await source.deliver(junk, 'junk.txt')).status, 200);

    assert.deepEqual(await names(), ['junk.txt']);
    assert.deepEqual(await failures(), [
        ['not_a_tachograph_file', 'junk.txt'],
        ['checksum_mismatch', 'changed.ddd'],
        ['file_too_large', 'big.ddd'],
    ]);
    const {
        lastDeliveryAt,
        failures: [newest],
    } = await record();
    assert.deepEqual([lastDeliveryAt, newest.count], [null, 2]);

    for (const letter of 'abcdefghijkl')
        await source.deliver(Buffer.from(letter), letter);
    assert.equal(
        (await failures()).map(([, name]) => name).join(''),
        'lkjihgfedc',
    );
});

test('a broken request stores nothing', async () => {
    const { source, names, record, awaitFailures } = await setUpSource(server);
    const sending = await sendHalf(source, cardFile());
    await record();
    sending.destroy();

    assert.deepEqual(await awaitFailures(), [['transfer_broken', 'half.ddd']]);
    assert.deepEqual(await names(), []);
});

test('a secret can deliver and do nothing else, and a session cannot deliver', async () => {
    const { manager, source } = await setUpSource(server);
    const params = new Proxy({}, { get: () => source.id });
    for (const { route, policy } of endpoints) {
        if (policy === anyone || route === routes.deliverFile) continue;
        const { status } = await source.send(route, { params });
        assert.ok([401, 404].includes(status), `${route.path} gave ${status}`);
    }
    assertRefused(
        await manager.send(routes.deliverFile, { body: cardFile() }),
        401,
        'wrong_secret',
    );
});

test('revoking stops a request under way, and keeps the files', async () => {
    const { manager, source, names, record } = await setUpSource(server);
    await source.deliver(vehicleFile(), 'kept.ddd');
    const bytes = cardFile();
    const sending = await sendHalf(source, bytes);
    const answered = once(sending, 'response');

    await manager.call(routes.revokeRemoteSource, byId(source));
    sending.end(bytes.subarray(1000));
    const [response] = await answered;
    assert.equal(response.resume().statusCode, 401);
    assertRefused(await source.deliver(bytes), 401, 'wrong_secret');
    assert.deepEqual(
        [await names(), await record()],
        [['kept.ddd'], undefined],
    );
});

test('deleting the company ends its sources', async () => {
    const { manager, source } = await setUpSource(server);
    await source.deliver(cardFile());
    await manager.call(routes.deleteCompany, byId({ id: manager.companyId }));
    assertRefused(await source.deliver(cardFile()), 401, 'wrong_secret');
});

test('a company takes no files while it has no manager, and its drivers keep theirs', async () => {
    const { manager, source } = await setUpSource(server);
    const driver = await signUpDriver(manager, { cardNumber: CARD });
    const invite = await manager.call(routes.createManagerInvite);
    await source.deliver(cardFile(), 'kept.ddd');

    await manager.call(routes.deleteAccount);
    const later = cardFile(LATE_BREAK);
    assertRefused(await source.deliver(later), 401, 'wrong_secret');
    const { items } = await driver.call(routes.listFiles);
    assert.deepEqual(
        items.map(({ name }) => name),
        ['kept.ddd'],
    );

    const successor = await signUp(server);
    await successor.call(routes.redeemInvite, { body: invite });
    assert.equal((await source.deliver(later)).status, 201);
});

test('wrong secrets are throttled, but never a right one from the same address', async () => {
    const { source } = await setUpSource(server);
    const limit = limits.unknownSourceFrom('127.0.0.1');
    await addStrike(server.context, limit);
    await server.database
        .updateTable('strikes')
        .set({ count: limit.strikes - 1 })
        .execute();

    const guess = () =>
        createClient(server.url, { token: 'wrong' }).send(routes.deliverFile);
    assertRefused(await guess(), 401, 'wrong_secret');
    assertRefused(await guess(), 429, 'too_many_tries');
    assert.equal((await source.deliver(cardFile())).status, 201);
});

test("a source that is silent for a week needs the manager's attention", async () => {
    const { manager, source, record } = await setUpSource(server);
    const unused = await addRemoteSource(manager, 'Never used');
    await source.deliver(cardFile());
    async function silent() {
        const { groups } = await manager.call(routes.getAttention);
        const group = groups.find(({ kind }) => kind === 'remote_silent');
        return group?.items.map(({ subjectName, at }) => [subjectName, at]);
    }

    server.clock.advance({ days: 6, hours: 23 });
    assert.equal(await silent(), undefined);
    server.clock.advance({ hours: 1 });
    assert.deepEqual(await silent(), [
        [source.name, NOW],
        [unused.name, null],
    ]);
    assert.equal((await record()).silent, true);

    await source.deliver(vehicleFile());
    await manager.call(routes.revokeRemoteSource, byId(unused));
    assert.equal(await silent(), undefined);
});
