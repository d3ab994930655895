import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { addRemoteSource } from '@tachomira/dev/testing/index.js';
import { sql } from 'kysely';
import { byId, cardFile, useServer } from './fixtures.js';
import { createSampleCompany, NOW } from './sample-company.js';

const server = await useServer({ now: NOW });

const select = async (query) => (await query.execute(server.database)).rows;

async function tablesWithRows() {
    const tables = await select(
        sql`select tablename from pg_tables
            where schemaname = 'public' and tablename not like 'kysely%' order by 1`,
    );
    const names = [];
    for (const { tablename } of tables) {
        const rows = await select(sql`select from ${sql.table(tablename)}`);
        if (rows.length > 0) names.push(tablename);
    }
    return names;
}

test('every foreign key has an index, so that a deletion scans no table', async () => {
    const unindexed = await select(sql`
        select conname from pg_constraint
        where contype = 'f' and connamespace = 'public'::regnamespace and not exists (
            select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`);
    assert.deepEqual(unindexed, []);
});

test('a deleted account leaves what the company keeps, and a deleted company nothing', async () => {
    const { manager, driver, requestFor } = await createSampleCompany(server);
    const source = await addRemoteSource(manager);
    await source.deliver(Buffer.from('No tachograph file'));
    const { body: file } = await source.deliver(cardFile());
    await manager.call(routes.deleteFile, byId(file));
    for (const [client, route] of [
        [manager, routes.reviewInfractions],
        [manager, routes.createDownloadLink],
        [driver, routes.createComment],
    ]) {
        await client.call(route, requestFor(route));
    }

    const filled = await tablesWithRows();
    await driver.call(routes.deleteAccount);
    assert.deepEqual(await tablesWithRows(), filled);

    await manager.call(routes.deleteCompany);
    assert.deepEqual(await tablesWithRows(), ['sessions', 'users']);
    await manager.call(routes.deleteAccount);
    assert.deepEqual(await tablesWithRows(), []);
});
