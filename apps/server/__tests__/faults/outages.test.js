import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import { sql } from 'kysely';
import { add, CARD, VIN } from '../fixtures.js';
import { sendRaw } from '../raw-request.js';
import {
    assertCountedOnce,
    assertEqualsRebuild,
    createFleet,
    FILES,
    inBulk,
    list,
} from './fleet.js';
import { createInstallation, eventually } from './installation.js';

const installation = await createInstallation();
after(installation.remove);

const server = await installation.start();
const manager = await createFleet(server);
const { mail } = installation;

const isHealthy = async () =>
    (await manager.send(routes.health)).status === 200;

const cutConnections = () =>
    sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and pid <> pg_backend_pid()
            and application_name = 'tachomira'
    `.execute(installation.database);

test('cut database connections give 503, and a retry counts each file once', async () => {
    const statuses = new Set();
    const send = (bytes) =>
        eventually(async () => {
            const { status } = await manager.upload(bytes);
            statuses.add(status);
            return status !== 503;
        });

    await inBulk(FILES.slice(0, -6), async (bytes) => {
        await send(bytes);
        await cutConnections();
    });
    await inBulk(FILES.slice(-6), send);

    // 409 answers the retry of a file that was stored before the cut.
    statuses.delete(409);
    assert.deepEqual(statuses, new Set([201, 503]));
    await eventually(isHealthy);
    await assertCountedOnce(manager);
    await assertEqualsRebuild(installation, manager);
});

// These two spend their time waiting, so they wait together.
test('the server carries on', { concurrency: true }, (t) =>
    Promise.all([
        t.test(
            'without its mail server, and sends the mail once that is back',
            async () => {
                const { email, password } = await createFleet(server);
                await mail.stop();
                await manager.call(routes.requestReset, { body: { email } });
                await server.logged(/"job":"send-reset-code"/);

                assert.ok(await isHealthy());
                await add(await createFleet(server), FILES[0], {
                    name: 'kowalski.ddd',
                });

                await mail.start();
                const [code] = (await mail.waitFor(email)).text.match(/\d{8}/);
                await manager.call(routes.confirmReset, {
                    body: { email, code, password },
                });
                assert.equal(mail.messages.length, 1);
            },
        ),

        t.test(
            'beside a client that ignores its refusal, and hangs up on it',
            async () => {
                const { status } = await sendRaw(manager, routes.createDriver, {
                    pace: 'endless',
                    untilClosed: true,
                });
                assert.equal(status, 413);
            },
        ),
    ]),
);

test('the log of all this is JSON, with no secret and no personal data', async () => {
    const drivers = await list(manager, routes.listDrivers, { q: CARD });
    const [{ to, text }] = mail.messages;
    const log = JSON.stringify(
        server.output.map((line) => ({ ...JSON.parse(line), time: 0 })),
    );

    assert.match(log, /Request failed/);
    for (const secret of [
        ...drivers.flatMap(({ fullName, inviteCode }) => [
            fullName,
            inviteCode,
        ]),
        ...[manager.email, manager.password, manager.token],
        ...[to, text.match(/\d{8}/)[0]],
        ...[CARD, VIN, 'kowalski', installation.databaseUrl],
    ]) {
        assert.ok(!log.includes(secret), secret);
    }
});
