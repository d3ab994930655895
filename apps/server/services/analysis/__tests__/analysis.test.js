import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    activitiesFromAnalysis,
    findingFromApi,
    routes,
    unpackActivities,
} from '@tachomira/contract';
import { signUpManager } from '@tachomira/dev/testing/index.js';
import { formatTimeline } from '@tachomira/dev/timelines/index.js';
import { tamper } from '@tachomira/dev/writer/index.js';
import {
    DAY,
    explainInfraction,
    spanToMinutes,
    toMinutes,
} from '@tachomira/hours';
import {
    add,
    addDriver,
    addVehicle,
    analyse,
    assertRefused,
    byId,
    CARD,
    cardFile,
    MONDAY,
    NOW,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';

const server = await useServer();

async function withDriver(company) {
    const manager = await signUpManager(server, company);
    return { manager, driver: await addDriver(manager) };
}

const timelineOf = ({ activities }) =>
    formatTimeline(activities.map(spanToMinutes));

const oneDay = (date) => ({ from: date, to: date });

test('known beats unknown, valid beats edited, and card beats vehicle', async () => {
    const { manager, driver } = await withDriver();
    await addVehicle(manager);
    const card = await add(manager, cardFile('D1:00 U1:00 D1:00'));
    await add(manager, vehicleFile({ [CARD]: 'W4:00' }));
    const edited = await add(manager, tamper(cardFile('R5:00')), {
        readAt: NOW,
    });

    const merged = await analyse(manager, driver);
    assert.equal(timelineOf(merged), 'D1:00 W1:00 D1:00 W1:00 R1:00');
    assert.deepEqual(
        merged.unverifiedFiles.map(({ id }) => id),
        [edited.id],
    );

    await manager.call(routes.deleteFile, byId(card));
    assert.equal(timelineOf(await analyse(manager, driver)), 'W4:00 R1:00');
});

test('the later download wins, also after its date is corrected', async () => {
    const { manager, driver } = await withDriver();
    await add(manager, cardFile('W2:00'));
    const earlier = await add(manager, cardFile('D1:00'));
    assert.equal(timelineOf(await analyse(manager, driver)), 'W2:00');

    await manager.call(
        routes.correctDownload,
        byId(earlier, { body: { downloadedAt: NOW } }),
    );
    assert.equal(timelineOf(await analyse(manager, driver)), 'D1:00 W1:00');
});

test("days are the company's, with 25 hours when the clocks go back", async () => {
    const { manager, driver } = await withDriver({ timeZone: 'Europe/Madrid' });
    await add(
        manager,
        cardFile('R72:00 W0:10', { start: '2025-10-25T00:00Z' }),
    );

    const local = await analyse(manager, driver, oneDay('2025-10-26'));
    assert.deepEqual(
        [local.timeZone, local.days[0].totals.rest],
        ['Europe/Madrid', 1500],
    );
    const utc = await analyse(manager, driver, {
        ...oneDay('2025-10-26'),
        tz: 'UTC',
    });
    assert.equal(utc.days[0].totals.rest, 1440);
});

test('the range is the last 28 days, and at most 2,000 days', async () => {
    const { manager, driver } = await withDriver();
    const ask = (query) =>
        manager.send(routes.getDriverAnalysis, byId(driver, { query }));

    const { from, to, recordedUntil, days } = (await ask()).body;
    assert.deepEqual(
        [from, to, recordedUntil, days],
        ['2026-02-21', '2026-03-20', null, []],
    );
    assert.equal(
        (await ask({ from: '2020-01-01', to: '2025-06-23' })).status,
        200,
    );
    assert.equal((await ask({ to: '1970-01-01' })).status, 200);
    assertRefused(
        await ask({ from: '2020-01-01', to: '2025-06-24' }),
        400,
        'range_too_long',
    );
    assertRefused(
        await ask({ from: '2026-03-02', to: '2026-03-01' }),
        400,
        'range_reversed',
    );
    assertRefused(await ask({ tz: 'Nowhere/Land' }), 400, 'invalid_input');

    const long = await add(
        manager,
        cardFile('D1:00 U60000:00 D1:00', { start: '2019-01-01T06:00Z' }),
    );
    const whole = await manager.call(routes.getFileAnalysis, byId(long));
    assert.deepEqual(
        [whole.from, whole.to, whole.days.length],
        ['2020-05-16', '2025-11-05', 1],
    );
});

test('one day comes with its whole week, whole gaps, and what explains its infractions', async () => {
    const { manager, driver } = await withDriver();
    await add(manager, cardFile('D1:00 R15:00 D5:00 U300:00 W1:00'));
    const analysis = await analyse(manager, driver, oneDay('2026-03-03'));

    assert.deepEqual(
        analysis.activities.map(({ type }) => type),
        ['driving', 'unknown'],
    );
    assert.deepEqual(
        analysis.weeks.map(({ driving }) => driving),
        [360],
    );
    assert.deepEqual(
        analysis.gaps.map(({ minutes }) => minutes),
        [300 * 60],
    );

    const infraction = analysis.infractions.find(({ confirmed }) => confirmed);
    const { periods } = explainInfraction(
        findingFromApi(infraction),
        activitiesFromAnalysis(analysis),
    );
    assert.equal(
        periods.reduce((sum, { counted }) => sum + counted, 0),
        300,
    );
});

test('activities name their vehicle, though it is added later and a newer read forgot it', async () => {
    const { manager, driver } = await withDriver();
    const start = toMinutes(MONDAY);
    const vehicleUses = [{ start, end: start + 180, plate: 'B TM100' }];
    await add(manager, cardFile('D2:00 R1:00+manual', { vehicleUses }));
    await add(manager, cardFile('D2:00 R1:00+manual W1:00'));
    const used = async () =>
        (await analyse(manager, driver)).activities.map(
            ({ vehicleId, plate }) => [vehicleId, plate],
        );

    assert.deepEqual((await used())[0], [null, 'B TM100']);
    const vehicle = await addVehicle(manager);
    assert.deepEqual(await used(), [
        [vehicle.id, 'B-TM 100'],
        [null, null],
        [null, null],
    ]);
});

test('the phone gets the 120 days up to the last record, with edited data marked', async () => {
    const { manager, driver } = await withDriver();
    await add(
        manager,
        cardFile('D1:00 U23:00 D2:00', {
            start: toMinutes(MONDAY) - 121 * DAY,
        }),
    );
    await add(manager, tamper(cardFile('R9:00+manual D3:00+crew')));

    const timeline = await manager.call(routes.getDriverTimeline, byId(driver));
    const activities = unpackActivities(timeline.activities);
    assert.equal(
        formatTimeline(activities),
        'D2:00 U2878:00 R9:00+manual D3:00+crew',
    );
    assert.deepEqual(
        activities.map(({ unverified }) => unverified),
        [false, true, true],
    );
    assert.equal(timeline.lastCardDownload, '2026-03-02T18:00:00.000Z');
});
