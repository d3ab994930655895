import assert from 'node:assert/strict';
import { once } from 'node:events';
import { request } from 'node:http';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { sha256Of } from '../../services/files/digest.js';
import { lockFleet } from '../../services/files/locks.js';
import { add } from '../fixtures.js';
import {
    assertCountedOnce,
    assertEqualsRebuild,
    assertHolds,
    createFleet,
    FILES,
    inBulk,
    list,
} from './fleet.js';
import { createInstallation, eventually, via } from './installation.js';

const installation = await createInstallation();
after(installation.remove);

let server = await installation.start();

const holds = async ({ database }, condition) =>
    (await sql`select where ${condition}`.execute(database)).rows.length > 0;

const IS_HELD_UP = sql`exists (
    select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid)))`;

/** Stalls the server's work on a fleet, and kills it once `condition` holds. */
const killHalfway = ({ companyId }, condition, begin) =>
    inTransaction(installation, async (context) => {
        await lockFleet(context, companyId);
        const work = begin?.();
        await eventually(() => holds(context, condition));
        await server.kill('SIGKILL');
        await work;
    });

test('kill -9 in a bulk upload loses no file, and the next start finishes the rest', async () => {
    let manager = await createFleet(server);
    const acknowledged = FILES.slice(0, 10);
    await inBulk(acknowledged, (bytes) => add(manager, bytes));
    await killHalfway(manager, IS_HELD_UP, () =>
        inBulk(FILES.slice(10), (bytes) =>
            assert.rejects(manager.upload(bytes)),
        ),
    );

    server = await installation.start();
    manager = via(server, manager);
    const stored = await eventually(async () => {
        const files = await list(manager, routes.listFiles);
        const isFinished = files.every(({ status }) => status === 'parsed');
        return isFinished && new Set(files.map(({ sha256 }) => sha256));
    });
    assert.ok(acknowledged.every((bytes) => stored.has(sha256Of(bytes))));
    assert.ok(stored.size > acknowledged.length);

    await inBulk(FILES, async (bytes) => {
        const { status } = await manager.upload(bytes);
        assert.equal(status, stored.has(sha256Of(bytes)) ? 409 : 201);
    });
    await assertCountedOnce(manager);
    await assertEqualsRebuild(installation, manager);
});

test('kill -9 while new rule settings are applied leaves no driver on the old ones', async () => {
    const manager = await createFleet(server);
    await inBulk(FILES.slice(0, 2), (bytes) => add(manager, bytes));
    const severities = async () =>
        (await list(via(server, manager), routes.listInfractions))
            .map(({ severity }) => severity)
            .join();
    assert.equal(await severities(), 'minor,minor');

    const bands = { continuous_driving: { minor: 10, serious: 20 } };
    await manager.call(routes.updateCompany, {
        body: { ruleSettings: { bands } },
    });
    const isDone = sql`not exists (select from drivers where rules_version = 0)`;
    await killHalfway(manager, sql`${IS_HELD_UP} or ${isDone}`);

    server = await installation.start();
    await eventually(
        async () => (await severities()) === 'very_serious,very_serious',
    );
});

test('SIGTERM lets open requests finish, and leaves no file half done', async () => {
    const manager = await createFleet(server);
    const open = request(`${server.url}/api/auth/register`, {
        method: 'POST',
        headers: { 'content-type': 'application/json', expect: '100-continue' },
    });
    await once(open, 'continue');

    const acknowledged = [];
    await inBulk(FILES, async (bytes) => {
        const reply = await manager.upload(bytes).catch(() => null);
        if (!reply) return;
        assert.equal(reply.status, 201);
        if (acknowledged.push(bytes) === 6) server.kill('SIGTERM');
    });
    await server.logged(/Finishing/);
    open.end('{"email":"late@example.test","password":"just in time"}');

    const [response] = await once(open, 'response');
    assert.equal(response.resume().statusCode, 201);
    assert.equal(await server.exit, 0);

    server = await installation.start();
    await assertHolds(via(server, manager), acknowledged);
});
