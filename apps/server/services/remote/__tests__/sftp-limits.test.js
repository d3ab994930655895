import assert from 'node:assert/strict';
import { once } from 'node:events';
import { connect } from 'node:net';
import { test } from 'node:test';
import { MAX_FILE_BYTES } from '@tachomira/contract';
import { addRemoteSource } from '@tachomira/dev/testing/index.js';
import {
    connectSftp,
    connectSsh,
    openSftp,
} from '@tachomira/dev/testing/sftp-client.js';
import { cardFile, useServer } from '../../../__tests__/fixtures.js';
import { createSftpDrop } from '../sftp/drop.js';
import { setUpSource, startSecondServer, writeAt } from './fixtures.js';

const server = await useServer();

const CARD = Buffer.from(cardFile());
const TOO_MANY = /Too many files at once/;
const REFUSED = /authentication methods failed/;
const HUNG_UP = /hung up|Connection lost|ECONNRESET|EPIPE/;

/** A source, and a drop of its own with these limits. */
async function setUpDrop(t, limits) {
    const running = createSftpDrop(server.context, {
        host: '127.0.0.1',
        port: 0,
        limits: { shutdownMs: 0, ...limits },
    });
    await running.start();
    t.after(running.stop);
    return {
        ...(await setUpSource(server)),
        drop: { sftpPort: running.address().port },
    };
}

test('size: a write past 5 MB is refused, however far, and so is the close', async (t) => {
    const { drop, source, names, failures } = await setUpDrop(t);
    const sftp = await connectSftp(drop, source);
    for (const offset of [MAX_FILE_BYTES, 2 ** 32, Number.MAX_SAFE_INTEGER]) {
        const handle = await sftp.open('big.ddd', 'w');
        await writeAt(sftp, handle, CARD);
        await assert.rejects(
            sftp.write(handle, CARD, 0, 1, offset),
            /over 5 MB/,
        );
        await assert.rejects(sftp.close(handle), /over 5 MB/);
    }
    assert.deepEqual(await failures(), [['file_too_large', 'big.ddd']]);

    await sftp.writeFile('largest.ddd', Buffer.alloc(MAX_FILE_BYTES, 'x'));
    assert.deepEqual(await names(), ['largest.ddd']);
});

test('memory: one source cannot use up that of the others, and gets its own back', async (t) => {
    const { drop, manager, source, names } = await setUpDrop(t, {
        bufferedBytesPerSource: CARD.length * 1.5,
        bufferedBytes: CARD.length * 2.5,
    });
    const [first, second, third] = await Promise.all(
        [
            source,
            await addRemoteSource(manager),
            await addRemoteSource(manager),
        ].map((each) => connectSftp(drop, each)),
    );
    const hold = async (sftp) => {
        const handle = await sftp.open('held.ddd', 'w');
        await writeAt(sftp, handle, CARD);
        return handle;
    };

    const held = await hold(first);
    await assert.rejects(hold(first), TOO_MANY);
    await hold(second);
    await assert.rejects(hold(third), TOO_MANY);
    await first.close(held);
    await hold(first);
    assert.deepEqual(await names(), ['held.ddd']);
});

test('open files and channels are counted for the whole connection', async (t) => {
    const { drop, source } = await setUpDrop(t, {
        openFilesPerConnection: 2,
        channelsPerConnection: 2,
    });
    const first = await connectSftp(drop, source);
    const second = await openSftp(first.client);
    await assert.rejects(openSftp(first.client), /open failure/);

    const handle = await first.open('1', 'w');
    await second.open('2', 'w');
    await assert.rejects(second.open('3', 'w'), TOO_MANY);
    await first.close(handle);
    await second.open('3', 'w');
});

for (const limit of [
    'connections',
    'connectionsPerAddress',
    'connectionsPerSource',
]) {
    test(`${limit}: one too many is hung up on, not told that its login is wrong`, async (t) => {
        const { drop, source, names } = await setUpDrop(t, { [limit]: 2 });
        const [first, second] = [
            await connectSftp(drop, source),
            await connectSftp(drop, source),
        ];
        await assert.rejects(connectSsh(drop, source), HUNG_UP);

        await first.end();
        await second.writeFile('card.ddd', CARD);
        assert.deepEqual(await names(), ['card.ddd']);
        await connectSsh(drop, source);
    });
}

test('a client that sends requests without end is cut off', async (t) => {
    const { drop, source } = await setUpDrop(t, {
        waitingRequestsPerConnection: 5,
    });
    const sftp = await connectSftp(drop, source);
    await assert.rejects(
        Promise.all(Array.from({ length: 50 }, () => sftp.stat('/'))),
        /No response/,
    );
});

test('idle time: neither silence nor keep-alives hold a connection open', async (t) => {
    const silent = await setUpDrop(t, { loginMs: 50 });
    const socket = connect(silent.drop.sftpPort, '127.0.0.1').resume();
    await once(socket, 'close');

    const { drop, source } = await setUpDrop(t, { idleMs: 200 });
    const client = await connectSsh(drop, source, {
        keepaliveInterval: 20,
        keepaliveCountMax: 1000,
    });
    await client.closed;
    await assert.rejects(openSftp(client), /Not connected/);
});

test('failed logins: a connection gets three passwords', async (t) => {
    const { drop, source } = await setUpDrop(t);
    const tryInTurn = (...passwords) =>
        connectSsh(drop, source, {
            authHandler: passwords.map((password) => ({
                type: 'password',
                username: source.username,
                password,
            })),
        });

    await tryInTurn('a', 'b', source.secret);
    await assert.rejects(tryInTurn('a', 'b', 'c', source.secret), HUNG_UP);
});

test('failed logins: ten in a row, over all servers, block that user for a while', async (t) => {
    const { drop, manager, source, failures } = await setUpDrop(t);
    const second = await startSecondServer(t, server);
    for (let guess = 0; guess < 10; guess++) {
        await assert.rejects(
            connectSsh(guess % 2 ? drop : second, {
                ...source,
                secret: 'wrong',
            }),
            REFUSED,
        );
    }
    await assert.rejects(connectSsh(drop, source), HUNG_UP);
    assert.deepEqual(await failures(), [
        ['too_many_tries', null],
        ['wrong_secret', null],
    ]);

    const neighbour = await addRemoteSource(manager);
    await connectSsh(drop, neighbour);
    await assert.rejects(
        connectSsh(drop, { ...neighbour, secret: source.secret }),
        REFUSED,
    );
    await assert.rejects(
        connectSsh(drop, { ...source, username: 'no\0body' }),
        REFUSED,
    );

    server.clock.advance({ minutes: 15 });
    await connectSsh(drop, {
        username: ` ${source.username.toUpperCase()}`,
        secret: `${source.secret}\n`,
    });
});
