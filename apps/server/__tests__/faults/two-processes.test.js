import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUp } from '@tachomira/dev/testing/index.js';
import { add, byId } from '../fixtures.js';
import {
    assertCountedOnce,
    assertEqualsRebuild,
    assertHolds,
    createFleet,
    FILES,
    inBulk,
} from './fleet.js';
import { createInstallation, via } from './installation.js';

const installation = await createInstallation();
after(installation.remove);

const servers = await Promise.all([installation.start(), installation.start()]);

/** Sends a request to both processes at once, and gives the statuses in order. */
async function onBoth(client, send) {
    const replies = await Promise.all(
        servers.map((server) => send(via(server, client))),
    );
    return replies.map(({ status }) => status).sort();
}

test('a file sent to both processes at once is stored once', async () => {
    const manager = await createFleet(servers[0]);
    await inBulk(FILES, async (bytes) => {
        assert.deepEqual(
            await onBoth(manager, ({ upload }) => upload(bytes)),
            [201, 409],
        );
    });
    await assertCountedOnce(manager);
});

test("a driver's uploads and deletions on both at once equal a rebuild", async () => {
    const manager = await createFleet(servers[0]);
    const isKept = (bytes, index) => index % 4 < 2;

    await Promise.all(
        FILES.map(async (bytes, index) => {
            const file = await add(via(servers[index % 2], manager), bytes);
            if (isKept(bytes, index)) return;
            const remove = ({ send }) => send(routes.deleteFile, byId(file));
            assert.deepEqual(await onBoth(manager, remove), [204, 404]);
        }),
    );
    await assertHolds(manager, FILES.filter(isKept));
    await assertEqualsRebuild(installation, manager);
});

test('guesses spread over both processes share one limit', async () => {
    const [victim, neighbour] = await Promise.all(
        servers.map((server) => signUp(server)),
    );
    const { email } = victim;

    for (const [route, body, status, allowed] of [
        [routes.login, { email, password: 'a wrong guess' }, 401, 10],
        [routes.redeemInvite, { code: '22222222' }, 404, 10],
        [routes.requestReset, { email }, 202, 5],
    ]) {
        const statuses = await Promise.all(
            Array.from({ length: 8 }, () =>
                onBoth(victim, ({ send }) => send(route, { body })),
            ),
        );
        assert.deepEqual(
            statuses.flat().filter((given) => given !== 429),
            Array(allowed).fill(status),
        );
    }

    const signIn = ({ send, email, password }) =>
        send(routes.login, { body: { email, password } });
    assert.deepEqual(await onBoth(victim, signIn), [429, 429]);
    assert.deepEqual(await onBoth(neighbour, signIn), [200, 200]);
});
