import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpManager } from '@tachomira/dev/testing/index.js';
import { parseTimeline } from '@tachomira/dev/timelines/index.js';
import {
    add,
    addDriver,
    assertRefused,
    byId,
    CARD,
    OTHER_CARD,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';

const server = await useServer();

const MARCH = { from: '2026-03-01', to: '2026-03-31' };
const NONE = { count: 0, km: 0 };

// The writer's lorry does 70 km/h. Neither the yard move nor the time out of scope needs a reason.
const WITHOUT_CARD = parseTimeline(
    'D1:00 R1:00 D0:30 R1:00 D0:02 R1:00 D0:30+out',
    '2026-03-03T08:00:00Z',
);

async function setUp() {
    const manager = await signUpManager(server, { timeZone: 'UTC' });
    await addDriver(manager);

    async function addLorry(number, cards, withoutCard) {
        const body = { plate: `L ${number}`, vin: `TESTVEH000000000${number}` };
        const vehicle = await manager.call(routes.createVehicle, { body });
        const downloadedAt = '2026-03-04T00:00Z';
        await add(
            manager,
            vehicleFile(cards, {
                ...body,
                withoutCard,
                downloadedAt,
                odometerKm: 1000,
            }),
        );
        return vehicle;
    }
    const list = (query) =>
        manager.call(routes.listUnexplained, { query: { ...MARCH, ...query } });

    return { manager, addLorry, list };
}

test('it sums up what each vehicle leaves open, and omits the others', async () => {
    const { manager, addLorry, list } = await setUp();
    await addLorry(1, { [CARD]: 'D3:00' });
    const lent = await addLorry(2, { [OTHER_CARD]: 'D2:00' }, WITHOUT_CARD);
    const sold = await addLorry(3, { [CARD]: 'D1:00' });
    await add(
        manager,
        vehicleFile(
            {},
            {
                vin: sold.vin,
                plate: sold.plate,
                periodStart: '2026-03-06T00:00Z',
                downloadedAt: '2026-03-08T00:00Z',
                odometerKm: 1570,
            },
        ),
    );
    await manager.call(routes.deleteVehicle, byId(sold));

    assert.deepEqual(await list(), {
        items: [
            {
                vehicleId: lent.id,
                plate: 'L 2',
                open: 3,
                trips: { count: 2, km: 105 },
                cards: { count: 1, km: 140 },
                jumps: NONE,
            },
            {
                vehicleId: sold.id,
                plate: 'L 3',
                open: 1,
                trips: NONE,
                cards: NONE,
                jumps: { count: 1, km: 500 },
            },
        ],
        nextCursor: null,
        total: 3,
        remaining: 0,
    });

    const one = await list({ vehicleId: sold.id });
    assert.deepEqual([one.total, one.items[0].plate], [1, 'L 3']);
    const betweenFiles = await list({ from: '2026-03-05', to: '2026-03-05' });
    assert.deepEqual(betweenFiles.items, one.items);
    const before = await list({ from: '2026-01-01', to: '2026-01-31' });
    assert.deepEqual([before.total, before.items], [0, []]);
});

test('a vehicle leaves the list once it has reasons, and its driver is added', async () => {
    const { manager, addLorry, list } = await setUp();
    const lorry = await addLorry(1, { [OTHER_CARD]: 'D2:00' }, WITHOUT_CARD);

    for (const start of ['2026-03-03T08:00:00Z', '2026-03-03T10:00:00Z']) {
        const body = { kind: 'driving', start, reason: 'workshop' };
        await manager.call(routes.createVehicleNote, byId(lorry, { body }));
    }
    const [{ open, trips }] = (await list()).items;
    assert.deepEqual([open, trips], [1, NONE]);

    await manager.call(routes.createDriver, {
        body: { fullName: 'Agency Driver', cardNumber: OTHER_CARD },
    });
    const { items, total } = await list();
    assert.deepEqual([items, total], [[], 1]);
});

test('its pages check every vehicle once, and count down', async () => {
    const { manager, addLorry, list } = await setUp();
    await addLorry(1, { [OTHER_CARD]: 'D1:00' });
    await addLorry(2, { [CARD]: 'D1:00' });
    await addLorry(3, { [OTHER_CARD]: 'U6:00 D1:00' });

    const pages = [];
    let cursor;
    do {
        const page = await list({ limit: 1, cursor });
        pages.push([page.items.map(({ plate }) => plate), page.remaining]);
        cursor = page.nextCursor;
    } while (cursor);
    assert.deepEqual(pages, [
        [['L 1'], 2],
        [[], 1],
        [['L 3'], 0],
    ]);

    assertRefused(
        await manager.send(routes.listUnexplained, {
            query: { ...MARCH, from: '2000-01-01' },
        }),
        400,
        'range_too_long',
    );
});
