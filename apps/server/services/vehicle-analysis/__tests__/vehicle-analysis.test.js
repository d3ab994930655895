import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpDriver, signUpManager } from '@tachomira/dev/testing/index.js';
import { parseTimeline } from '@tachomira/dev/timelines/index.js';
import { tamper } from '@tachomira/dev/writer/index.js';
import {
    add,
    addDriver,
    addVehicle,
    assertRefused,
    byId,
    CARD,
    OTHER_CARD,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';
import { rebuildCompany } from '../../files/rebuild.js';

const server = await useServer();

// The writer's lorry does 70 km/h. On Monday two cards drive it, and on Tuesday nobody's does:
// a trip with a short stop, two yard moves, and half an hour out of scope.
const lorryFile = (options) =>
    vehicleFile(
        { [CARD]: 'D3:00 W1:00', [OTHER_CARD]: 'U6:00 D1:00' },
        {
            withoutCard: parseTimeline(
                'D0:03 R0:05 D0:03 R1:00 D0:01 R1:00 D0:02 R1:00 D0:30+out',
                '2026-03-03T08:00:00Z',
            ),
            downloadedAt: '2026-03-04T12:00:00Z',
            ...options,
        },
    );

const parkedFile = (from, to, odometerKm) =>
    vehicleFile(
        {},
        {
            periodStart: `${from}T00:00Z`,
            downloadedAt: `${to}T00:00Z`,
            odometerKm,
        },
    );

async function setUp(company) {
    const manager = await signUpManager(server, {
        timeZone: 'UTC',
        ...company,
    });
    const vehicle = await addVehicle(manager);
    const analyse = (query) =>
        manager.call(routes.getVehicleAnalysis, byId(vehicle, { query }));
    const note = ({ kind, start, cardNumber }, text) =>
        manager.send(
            routes.createVehicleNote,
            byId(vehicle, {
                body: { kind, start, cardNumber, reason: 'other', text },
            }),
        );
    return { manager, vehicle, analyse, note };
}

const pick = (items, ...fields) =>
    items.map((item) => fields.map((field) => item[field]));

test('it tells who drove, how far, and what was driven without a card', async () => {
    const { manager, analyse } = await setUp();
    const driver = await addDriver(manager);
    await add(manager, lorryFile());

    const { days, totals, drivers, stints, questions } = await analyse();
    assert.deepEqual(pick(days, 'date', 'km'), [
        ['2026-03-02', 280],
        ['2026-03-03', 46],
        ['2026-03-04', 0],
    ]);
    assert.deepEqual(totals, { km: 326, withoutCard: { minutes: 39, km: 46 } });
    assert.deepEqual(pick(drivers, 'driverId', 'minutes', 'km'), [
        [driver.id, 180, 210],
        [null, 60, 70],
    ]);
    assert.deepEqual(pick(stints, 'cardNumber', 'start', 'end'), [
        [CARD, '2026-03-02T06:00:00.000Z', '2026-03-02T10:00:00.000Z'],
        [OTHER_CARD, '2026-03-02T12:00:00.000Z', '2026-03-02T13:00:00.000Z'],
    ]);
    assert.deepEqual(
        pick(questions, 'kind', 'minutes', 'km', 'out', 'isYardMove'),
        [
            ['driving', 30, 35, true, false],
            ['driving', 2, 3, false, true],
            ['driving', 1, 1, false, true],
            ['driving', 6, 7, false, false],
            ['card', 60, 70, false, false],
        ],
    );

    await addDriver(manager, OTHER_CARD);
    assert.deepEqual((await analyse()).questions, questions.slice(0, -1));
});

test('a night drive is shared between the days of the time zone', async () => {
    const { manager, analyse } = await setUp({ timeZone: 'Europe/Madrid' });
    await add(
        manager,
        vehicleFile({ [CARD]: 'D3:00' }, { start: '2026-03-02T22:00:00Z' }),
    );
    assert.deepEqual(pick((await analyse()).days, 'km'), [[70], [140]]);
    assert.deepEqual(pick((await analyse({ tz: 'UTC' })).days, 'km'), [
        [140],
        [70],
    ]);
});

test('the odometer shows kilometres that no card accounts for, but not its own reset', async () => {
    const { manager, analyse } = await setUp();
    await add(manager, parkedFile('2026-03-01', '2026-03-03', 1000));
    await add(manager, parkedFile('2026-03-03', '2026-03-05', 1120));
    await add(manager, parkedFile('2026-03-09', '2026-03-11', 3120));
    await add(manager, parkedFile('2026-03-11', '2026-03-13', 900_000));
    await add(manager, parkedFile('2026-03-13', '2026-03-15', 5));

    const { questions, totals } = await analyse();
    assert.deepEqual(pick(questions, 'kind', 'km'), [
        ['missing_days', 2000],
        ['distance', 120],
    ]);
    assert.deepEqual(totals.withoutCard, { minutes: 0, km: 120 });
    const inGap = await analyse({ from: '2026-03-07', to: '2026-03-07' });
    assert.deepEqual(inGap.questions, [questions[0]]);
});

test('a note stays with its question through a rebuild and a new upload', async () => {
    const { manager, analyse, note } = await setUp();
    const file = await add(manager, lorryFile());
    const { questions } = await analyse();
    const { body: first } = await note(questions[3], 'Road test');
    await note(questions[4], 'Agency');
    assertRefused(
        await note({ ...questions[4], kind: 'driving' }),
        400,
        'nothing_to_explain',
    );

    await rebuildCompany(server.context, manager.companyId);
    await manager.call(routes.deleteFile, byId(file));
    assert.deepEqual((await analyse()).questions, []);
    await add(manager, lorryFile({ downloadedAt: '2026-03-09T12:00:00Z' }));

    const texts = async () =>
        (await analyse()).questions.map(({ notes }) =>
            notes.map(({ text }) => text).join(),
        );
    assert.deepEqual(await texts(), ['', '', '', 'Road test', 'Agency', '']);
    await manager.call(routes.deleteVehicleNote, byId(first));
    assert.deepEqual(await texts(), ['', '', '', '', 'Agency', '']);
});

test('upload order never matters, an edited file hides nothing, and deleting restores', async () => {
    const early = lorryFile({ downloadedAt: '2026-03-03T09:00:00Z' });
    const edited = tamper(
        lorryFile({ withoutCard: [], downloadedAt: '2026-03-05T12:00:00Z' }),
    );
    const files = [early, lorryFile(), edited];

    async function afterUploading(order) {
        const { manager, analyse } = await setUp();
        const steps = [];
        for (const index of order)
            steps.push({
                before: await analyse(),
                file: await add(manager, files[index]),
            });
        const analysis = await analyse();
        await rebuildCompany(server.context, manager.companyId);
        assert.deepEqual(await analyse(), analysis);

        for (const { before, file } of steps.reverse()) {
            await manager.call(routes.deleteFile, byId(file));
            assert.deepEqual(await analyse(), before);
        }
        return {
            ...analysis,
            unverifiedFiles: pick(analysis.unverifiedFiles, 'signature'),
        };
    }

    const analysis = await afterUploading([0, 1, 2]);
    assert.deepEqual(analysis.totals.withoutCard, { minutes: 39, km: 46 });
    assert.deepEqual(analysis.unverifiedFiles, [['invalid']]);
    assert.deepEqual(await afterUploading([2, 1, 0]), analysis);
    assert.deepEqual(await afterUploading([1, 2, 0]), analysis);
});

test('a driver does not see the vehicle, even one they drove and downloaded', async () => {
    const { manager, vehicle } = await setUp();
    const driver = await signUpDriver(manager, { cardNumber: CARD });
    await add(driver, lorryFile());
    for (const route of [routes.getVehicleAnalysis, routes.listVehicleEvents]) {
        assertRefused(
            await driver.send(route, byId(vehicle)),
            403,
            'not_allowed',
        );
    }
});

const folder = process.env.TACHOMIRA_SAMPLES;
const read = (name) => readFileSync(join(folder, name));

/** Each sample's first odometer reading. */
const SAMPLES = { 'vehicle-gen1.v1b': 371_532, 'vehicle-gen2v2.tgd': 937_300 };

for (const [name, firstOdometerKm] of Object.entries(SAMPLES)) {
    test(
        `${name} gives the expected driving without a card`,
        { skip: !folder && 'TACHOMIRA_SAMPLES is not set' },
        async () => {
            const expected = JSON.parse(read('expected.json'))[name];
            const manager = await signUpManager(server, { timeZone: 'UTC' });
            const vehicle = await addVehicle(manager, { vin: expected.vin });
            await add(manager, read(name));

            const { days, totals } = await manager.call(
                routes.getVehicleAnalysis,
                byId(vehicle),
            );
            const withoutCard = days
                .map(({ date, withoutCard }) => [date, withoutCard.minutes])
                .filter(([, minutes]) => minutes > 0);
            assert.deepEqual(
                Object.fromEntries(withoutCard),
                expected.drivingWithoutCardMinutes,
            );
            assert.equal(totals.km, expected.lastOdometerKm - firstOdometerKm);

            const events = await manager.call(
                routes.listVehicleEvents,
                byId(vehicle, { query: { all: true } }),
            );
            assert.equal(events.total, 4);
        },
    );
}
