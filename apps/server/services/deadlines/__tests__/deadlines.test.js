import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    signUpDriver,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import { addHours } from 'date-fns/addHours';

const server = await startTestServer();
after(() => server.stop());

/** A new company at `now`, with a driver or vehicle for each set of columns. */
async function company(now, timeZone, subjects) {
    server.clock.set(now);
    const manager = await signUpManager(server, { timeZone });
    for (const [table, rows] of Object.entries(subjects)) {
        const values = rows.map((columns, n) => ({
            ...columns,
            ...(table === 'drivers' ? { fullName: n } : { plate: n, vin: n }),
            companyId: manager.companyId,
            createdAt: now,
        }));
        await server.database.insertInto(table).values(values).execute();
    }
    return manager;
}

async function deadlinesOf(client, query) {
    const { items, nextCursor: cursor } = await client.call(
        routes.listDeadlines,
        { query },
    );
    return cursor
        ? [...items, ...(await deadlinesOf(client, { ...query, cursor }))]
        : items;
}

test('due dates keep to month ends and leap days, and name an earlier day 90', async () => {
    const manager = await company('2028-03-01T12:00Z', 'UTC', {
        vehicles: [
            {
                lastVuDownload: '2026-11-30T12:00Z',
                typedCalibration: '2028-02-29',
            },
            { lastVuDownload: '2027-11-30T12:00Z' },
        ],
    });
    const deadlines = await deadlinesOf(manager);
    assert.deepEqual(
        deadlines.map(({ kind, dueAt, day90 }) => [kind, dueAt, day90]),
        [
            ['calibration', null, null],
            ['vu_download', '2027-02-28', null],
            ['vu_download', '2028-02-29', '2028-02-28'],
            ['calibration', '2030-02-28', null],
        ],
    );
});

test("dates and states turn at midnight in the company's zone", async () => {
    const manager = await company('2027-01-28T22:59Z', 'Europe/Madrid', {
        drivers: [
            { lastCardDownload: '2026-12-31T22:59:59Z' },
            { lastCardDownload: '2026-12-31T23:00:00Z' },
        ],
    });
    const states = async () =>
        (await deadlinesOf(manager)).map(
            ({ dueAt, state }) => `${dueAt} ${state}`,
        );

    assert.deepEqual(await states(), [
        '2027-01-28 due_soon',
        '2027-01-29 due_soon',
    ]);
    server.clock.advance({ minutes: 1 });
    assert.deepEqual(await states(), [
        '2027-01-28 overdue',
        '2027-01-29 due_soon',
    ]);
    assert.equal((await manager.call(routes.listDrivers)).counts.overdue, 1);
});

for (const [now, timeZone] of [
    ['2027-02-28T23:30Z', 'Europe/Helsinki'],
    ['2028-02-29T00:30Z', 'Atlantic/Azores'],
    ['2027-04-20T22:00Z', 'Europe/Warsaw'],
]) {
    test(`counts and pages agree with each deadline at ${now} in ${timeZone}`, async () => {
        const back = (hours) => addHours(now, -hours).toISOString();
        const steps = Array.from({ length: 80 }, (_, n) => n * 5);
        const manager = await company(now, timeZone, {
            drivers: steps.map((hours) => ({
                lastCardDownload: back(17 * 24 + hours),
            })),
            vehicles: steps.map((hours) => ({
                lastVuDownload: back(79 * 24 + hours),
                typedCalibration: back(719 * 24 + hours).slice(0, 10),
            })),
        });

        const deadlines = await deadlinesOf(manager, { limit: 37 });
        const dates = deadlines.map(({ dueAt }) => dueAt);
        assert.deepEqual(dates, dates.toSorted());
        assert.equal(
            new Set(deadlines.map(({ kind, subjectId }) => kind + subjectId))
                .size,
            240,
        );

        const { groups } = await manager.call(routes.getAttention);
        assert.equal(groups.length, 6);
        for (const group of groups) {
            const listed = deadlines.filter(
                ({ kind, state }) => `${kind}_${state}` === group.kind,
            );
            assert.equal(group.count, listed.length, group.kind);
        }
    });
}

test('a driver sees only their own deadline', async () => {
    const manager = await company('2027-01-07T09:00Z', 'UTC', {
        drivers: [{}],
        vehicles: [{}],
    });
    const driver = await signUpDriver(manager);
    const deadlines = await deadlinesOf(driver);
    assert.deepEqual(
        deadlines.map(({ subjectId, dueAt, state }) => [
            subjectId,
            dueAt,
            state,
        ]),
        [[driver.driverId, null, 'overdue']],
    );
});
