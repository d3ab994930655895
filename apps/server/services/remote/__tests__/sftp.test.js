import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import { promisify } from 'node:util';
import { routes } from '@tachomira/contract';
import { addRemoteSource, createClient } from '@tachomira/dev/testing/index.js';
import { connectSftp, connectSsh } from '@tachomira/dev/testing/sftp-client.js';
import {
    addDriver,
    byId,
    cardFile,
    LATE_BREAK,
    NOW,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';
import { setUpSource, startSecondServer, writeAt } from './fixtures.js';

const server = await useServer({ sftp: { limits: { shutdownIdleMs: 0 } } });

const CARD = Buffer.from(cardFile());
const NO_SUCH_FILE = { code: 2 };
const DENIED = { code: 3 };
const BROKEN = /did not arrive whole/;

async function connect(to = server) {
    const company = await setUpSource(server);
    return { ...company, sftp: await connectSftp(to, company.source) };
}

test('a file is stored and matched by the time its close is acknowledged', async () => {
    const { manager, sftp, files, record } = await connect();
    const driver = await addDriver(manager);
    await sftp.writeFile('any/folder/card.ddd', CARD);
    await sftp.writeFile('repeat.ddd', CARD);

    const [file, ...others] = await files();
    assert.deepEqual(
        [file.name, file.source, file.driverId, others],
        ['card.ddd', 'remote', driver.id, []],
    );
    assert.deepEqual(await manager.call(routes.getOriginal, byId(file)), CARD);
    assert.equal((await record()).lastDeliveryAt, NOW);
});

test('folders, stat and setstat answer as a sender expects', async () => {
    const { manager, source, sftp } = await connect();
    assert.equal(await sftp.realpath('a/../../..'), '/');
    await assert.rejects(sftp.stat('in'), NO_SUCH_FILE);
    await sftp.mkdir('in/cards');
    await assert.rejects(sftp.stat('in/cards/a.ddd'), NO_SUCH_FILE);
    await sftp.writeFile('in/cards/a.ddd', CARD);
    await sftp.setstat('in/cards/a.ddd', { mode: 0o600, atime: 1, mtime: 1 });
    assert.equal((await sftp.stat('/in/cards/a.ddd')).size, CARD.length);
    await assert.rejects(sftp.mkdir('a\0b'), /not allowed/);
    await assert.rejects(sftp.mkdir('x'.repeat(5000)), /too long/);

    const stranger = await connectSftp(server, await addRemoteSource(manager));
    await assert.rejects(stranger.stat('in'), NO_SUCH_FILE);
    const later = await connectSftp(server, source);
    assert.ok((await later.stat('in')).isDirectory());
    await later.rename('in/cards', 'done');
    await later.rmdir('done');
    await assert.rejects(later.stat('done'), NO_SUCH_FILE);
});

test('a file sent under a temporary name ends up under its final one', async () => {
    const { source, sftp, names } = await connect();
    await sftp.writeFile('.first-try', CARD);
    await sftp.writeFile('.second-try', CARD);
    await sftp.rename('.second-try', 'after a retry.ddd');
    await assert.rejects(sftp.stat('.second-try'), NO_SUCH_FILE);

    const hasty = await sftp.open('b.part', 'w');
    await Promise.all([
        writeAt(sftp, hasty, vehicleFile()).then(() =>
            Promise.all([
                sftp.close(hasty),
                sftp.rename('b.part', 'without waiting.ddd'),
            ]),
        ),
        sftp.writeFile('c.part', Buffer.from(cardFile(LATE_BREAK))),
    ]);
    await (
        await connectSftp(server, source)
    ).rename('c.part', 'on a new connection.ddd');

    const open = await sftp.open('d.part', 'w');
    await sftp.rename('d.part', 'while open.ddd');
    await writeAt(sftp, open, cardFile('D1:00'));
    await sftp.close(open);

    assert.deepEqual(await names(), [
        'after a retry.ddd',
        'on a new connection.ddd',
        'while open.ddd',
        'without waiting.ddd',
    ]);
});

test('writes come in any order, to several files at once', async () => {
    const { manager, sftp, files } = await connect();
    const originals = [CARD, vehicleFile(), cardFile(LATE_BREAK)];
    await Promise.all(
        originals.map(async (bytes, index) => {
            const handle = await sftp.open(String(index), 'w');
            await Promise.all([
                writeAt(sftp, handle, bytes, 700),
                writeAt(sftp, handle, Buffer.alloc(500, 0xee), 200),
                writeAt(sftp, handle, bytes, 0, 300),
                writeAt(sftp, handle, bytes, 300, 800),
            ]);
            await sftp.close(handle);
        }),
    );

    const stored = await files();
    assert.equal(stored.length, originals.length);
    for (const file of stored) {
        assert.ok(
            (await manager.call(routes.getOriginal, byId(file))).equals(
                originals[file.name],
            ),
        );
    }
});

test('a file with a hole, short of its stated size or added to is refused', async () => {
    const { sftp, names, failures } = await connect();
    const sparse = await sftp.open('sparse.ddd', 'w');
    await writeAt(sftp, sparse, CARD, 0, 100);
    await writeAt(sftp, sparse, CARD, 101);
    await assert.rejects(sftp.close(sparse), BROKEN);
    await assert.rejects(sftp.rename('sparse.ddd', 'whole.ddd'), NO_SUCH_FILE);

    const short = await sftp.open('short.ddd', 'w', { size: CARD.length });
    await writeAt(sftp, short, CARD, 0, 1000);
    await assert.rejects(sftp.close(short), BROKEN);

    await sftp.appendFile('whole.ddd', CARD);
    await assert.rejects(sftp.appendFile('whole.ddd', 'more'), BROKEN);

    assert.deepEqual(await names(), ['whole.ddd']);
    assert.equal((await failures()).length, 3);
});

test('a broken transfer leaves nothing but a note for the manager', async () => {
    const { sftp, names, awaitFailures } = await connect();
    await writeAt(sftp, await sftp.open('cut.ddd', 'w'), CARD, 0, 1000);
    sftp.client.destroy();

    assert.deepEqual(await awaitFailures(), [['transfer_broken', 'cut.ddd']]);
    assert.deepEqual(await names(), []);
});

test('an unreadable file is kept as failed, and an empty one is not kept', async () => {
    const { sftp, files, failures } = await connect();
    await sftp.writeFile('probe', '');
    await sftp.writeFile('notes.txt', 'Not from a tachograph');

    assert.deepEqual(
        (await files()).map(({ name, status }) => [name, status]),
        [['notes.txt', 'failed']],
    );
    assert.deepEqual(await failures(), [
        ['not_a_tachograph_file', 'notes.txt'],
        ['empty_file', 'probe'],
    ]);
});

test('a close fails when the original cannot be committed', async (t) => {
    const { sftp, names } = await connect();
    const originals = (name) => server.database.schema.alterTable(name);
    const logged = t.mock.method(server.context.log, 'error', () => {});
    await originals('fileOriginals').renameTo('away').execute();
    await assert.rejects(sftp.writeFile('card.ddd', CARD), { code: 4 });
    await originals('away').renameTo('fileOriginals').execute();
    assert.deepEqual([await names(), logged.mock.callCount()], [[], 1]);

    await sftp.writeFile('card.ddd', CARD);
    assert.deepEqual(await names(), ['card.ddd']);
});

test("nothing can be read or deleted, nor another sender's file renamed", async () => {
    const { manager, sftp, names } = await connect();
    await manager.upload(CARD, { name: 'theirs.ddd' });
    await sftp.writeFile('mine.ddd', Buffer.from(vehicleFile()));

    assert.deepEqual(await sftp.readdir('/'), []);
    await assert.rejects(sftp.readFile('mine.ddd'), DENIED);
    const handle = await sftp.open('mine.ddd', 'r+');
    await assert.rejects(sftp.read(handle, Buffer.alloc(10), 0, 10, 0), DENIED);
    await sftp.close(handle);
    await assert.rejects(sftp.symlink('mine.ddd', 'link'), { code: 8 });
    await assert.rejects(sftp.rename('theirs.ddd', 'other.ddd'), NO_SUCH_FILE);
    await sftp.writeFile('copy.part', CARD);
    await sftp.rename('copy.part', 'other.ddd');
    await sftp.unlink('mine.ddd');

    assert.deepEqual(await names(), ['mine.ddd', 'theirs.ddd']);
});

test('there is no shell, command or forwarding', async () => {
    const { client } = (await connect()).sftp;
    const ask = (method, ...input) =>
        promisify(client[method]).call(client, ...input);

    await assert.rejects(ask('shell', false), /Unable to open shell/);
    await assert.rejects(ask('exec', 'true'), /Unable to exec/);
    await assert.rejects(ask('forwardIn', '127.0.0.1', 0), /Unable to bind/);
    await assert.rejects(
        ask('forwardOut', '127.0.0.1', 0, '127.0.0.1', server.sftpPort),
        /open failure/,
    );
});

test('a secret revoked through another server stops working on open connections', async (t) => {
    const second = await startSecondServer(t, server, false);
    const { manager, source, sftp, names } = await connect();
    const resting = await connectSftp(server, source);
    const handle = await sftp.open('card.ddd', 'w');
    await writeAt(sftp, handle, CARD);

    await createClient(second.url, { token: manager.token }).call(
        routes.revokeRemoteSource,
        byId(source),
    );
    await assert.rejects(sftp.close(handle), DENIED);
    await assert.rejects(resting.open('next.ddd', 'w'), DENIED);
    await Promise.all([sftp.client.closed, resting.client.closed]);
    await assert.rejects(
        connectSsh(server, source),
        /authentication methods failed/,
    );
    assert.deepEqual(await names(), []);
});

test('a transfer under way is refused when the last manager goes', async () => {
    const { manager, source, sftp } = await connect();
    const handle = await sftp.open('card.ddd', 'w');
    await writeAt(sftp, handle, CARD);

    await manager.call(routes.deleteAccount);
    await assert.rejects(sftp.close(handle), DENIED);
    await assert.rejects(
        connectSsh(server, source),
        /authentication methods failed/,
    );
});

test('every server has the host key whose fingerprint the manager sees', async (t) => {
    const { manager, source } = await setUpSource(server);
    const { sftp: shown } = await manager.call(routes.getRemoteAddresses);
    assert.deepEqual(
        [shown.host, shown.port],
        ['tachomira.test', server.sftpPort],
    );

    const seen = [];
    const hostVerifier = (key) =>
        seen.push(
            `SHA256:${createHash('sha256').update(key).digest('base64')}`,
        ) > 0;
    for (const each of [server, await startSecondServer(t, server)]) {
        (await connectSsh(each, source, { hostVerifier })).end();
    }
    assert.deepEqual(seen, [`${shown.fingerprint}=`, `${shown.fingerprint}=`]);
});

test('shutdown lets a transfer finish, with its rename, and takes no new one', async (t) => {
    const second = await startSecondServer(t, server);
    const { sftp, names } = await connect(second);
    const handle = await sftp.open('card.part', 'w');
    await writeAt(sftp, handle, CARD, 0, 1000);

    const stopped = second.context.sftpDrop.stop();
    await assert.rejects(sftp.open('next.ddd', 'w'), /not available/);
    await writeAt(sftp, handle, CARD, 1000);
    await Promise.all([
        sftp.close(handle),
        sftp.rename('card.part', 'card.ddd'),
    ]);
    await Promise.all([stopped, sftp.client.closed]);
    assert.deepEqual(await names(), ['card.ddd']);
});
