import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import { startTestServer } from '@tachomira/dev/testing/index.js';
import { EUROPEAN_ROOTS } from '@tachomira/tachograph/verify';
import { sql } from 'kysely';
import { createSampleCompany, NOW } from '../sample-company.js';
import { createInstallation, via } from './installation.js';

const original = await createInstallation();
const restored = await createInstallation();
after(() => Promise.all([original.remove(), restored.remove()]));

/** The sample company's dates are fixed, so it is made on a server whose clock is too. */
async function createCompany({ databaseUrl }) {
    const server = await startTestServer({
        databaseUrl,
        now: NOW,
        roots: EUROPEAN_ROOTS,
    });
    try {
        const { manager, requestFor } = await createSampleCompany(server);
        for (const route of [
            routes.reviewInfractions,
            routes.createComment,
            routes.correctDownload,
            routes.markStatementSigned,
        ]) {
            await manager.call(route, requestFor(route));
        }
        return { manager, requestFor };
    } finally {
        await server.stop();
    }
}

test('a dump restores everything, and a rebuild keeps what people wrote', async () => {
    const { manager, requestFor } = await createCompany(original);
    const first = await original.start();
    const { email, password } = manager;
    const session = await via(first).call(routes.login, {
        body: { email, password },
    });

    async function readEverything(server) {
        const client = via(server, session);
        const replies = {};
        for (const [name, route] of Object.entries(routes)) {
            const isView = route.method === 'GET' && route.reply;
            if (isView || route === routes.getOriginal) {
                replies[name] = await client.call(route, requestFor(route));
            }
        }
        return replies;
    }

    const before = await readEverything(first);
    const { infractions, gaps } = before.getDriverAnalysis;
    assert.ok(
        infractions.some(
            ({ reviewedAt, commentCount }) => reviewedAt && commentCount,
        ),
    );
    assert.equal(gaps[0].notes.length, 1);
    assert.match(JSON.stringify(before.getVehicleAnalysis), /"text":"Hidden"/);
    assert.ok(before.getStatement.acknowledgedAt);

    const dump = execFileSync('pg_dump', [
        '--format=custom',
        original.databaseUrl,
    ]);
    execFileSync(
        'pg_restore',
        [
            '--no-owner',
            '--single-transaction',
            `--dbname=${restored.databaseUrl}`,
        ],
        { input: dump },
    );
    const second = await restored.start();
    assert.deepEqual(await readEverything(second), before);

    await sql`
        truncate day_versions, driver_files, file_cards, infractions, entries, file_entries;
        update drivers set last_card_download = null, recorded_until = null, open_infractions = 9;
        update vehicles set last_vu_download = null, recorded_until = null, tacho_serial = null;
        update files set downloaded_at = null, period_start = null, signature = null;
    `.execute(restored.database);
    await restored.rebuild();
    assert.deepEqual(await readEverything(second), before);

    await via(second).call(routes.requestReset, { body: { email } });
    await restored.mail.waitFor(email);
});
