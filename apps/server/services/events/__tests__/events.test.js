import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpDriver, signUpManager } from '@tachomira/dev/testing/index.js';
import { tamper } from '@tachomira/dev/writer/index.js';
import { toMinutes } from '@tachomira/hours';
import { createI18n } from '@tachomira/locales';
import { EVENT_TYPES } from '@tachomira/tachograph';
import {
    add,
    addDriver,
    addVehicle,
    byId,
    CARD,
    cardFile,
    LAWFUL_DAY,
    MONDAY,
    OTHER_CARD,
    RENEWED_CARD,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';
import { rebuildCompany } from '../../files/rebuild.js';

const server = await useServer();

const at = (minute, type, more) => {
    const start = toMinutes(MONDAY) + minute;
    return { type, start, end: start + 2, ...more };
};

const POWER_CUT = at(10, 'power_cut', { cardNumber: CARD });

const card = cardFile(LAWFUL_DAY, {
    events: [
        { ...POWER_CUT, end: null },
        at(90, 'insertion_while_driving', { plate: 'HIRED 1' }),
    ],
    faults: [at(100, 'card_fault')],
});

const lorry = (options) =>
    vehicleFile(
        { [CARD]: 'D3:00', [OTHER_CARD]: 'U4:00 D1:00' },
        {
            events: [POWER_CUT, at(200, 'motion_conflict')],
            overspeeds: [
                at(50, 'overspeed', { cardNumber: CARD, maxKmh: 101 }),
                at(250, 'overspeed', { cardNumber: OTHER_CARD }),
            ],
            ...options,
        },
    );

const ofDriver = (client, id, query) =>
    client.call(routes.listDriverEvents, byId({ id }, { query }));

const typesOf = ({ items }) => items.map(({ type }) => type);

test('every type of event has plain words', () => {
    const english = createI18n('en');
    for (const type of EVENT_TYPES) {
        assert.ok(english.exists(`events.types.${type}.title`), type);
        assert.ok(english.exists(`events.types.${type}.text`), type);
    }
});

test("a driver has their card's events and the vehicle's with their card, once each, tampering first", async () => {
    for (const files of [
        [card, lorry()],
        [lorry(), card],
    ]) {
        const manager = await signUpManager(server);
        await addVehicle(manager);
        for (const bytes of files) await add(manager, bytes);
        const driver = await signUpDriver(manager, {
            cardNumber: RENEWED_CARD,
        });

        const events = await ofDriver(driver, driver.driverId);
        assert.deepEqual(typesOf(events), [
            'power_cut',
            'overspeed',
            'insertion_while_driving',
            'card_fault',
        ]);
        const [powerCut, overspeed, insertion] = events.items;
        assert.deepEqual(
            [powerCut.group, powerCut.durationSeconds, powerCut.plate],
            ['tampering', 120, 'B-TM 100'],
        );
        assert.deepEqual([overspeed.maxKmh, insertion.plate], [101, 'HIRED 1']);

        await rebuildCompany(server.context, manager.companyId);
        assert.deepEqual(await ofDriver(driver, driver.driverId), events);
    }

    const stranger = await signUpManager(server);
    const sameCard = await addDriver(stranger);
    assert.equal(
        (await ofDriver(stranger, sameCard.id, { all: true })).total,
        0,
    );
});

test("a vehicle's events name the driver, come in pages and keep to the days asked for", async () => {
    const manager = await signUpManager(server);
    const vehicle = await addVehicle(manager);
    const driver = await addDriver(manager);
    await add(manager, lorry());
    await add(manager, lorry({ downloadedAt: '2026-03-05T00:00Z' }));
    const list = (query) =>
        manager.call(routes.listVehicleEvents, byId(vehicle, { query }));

    const first = await list({ limit: 3 });
    const second = await list({ limit: 3, cursor: first.nextCursor });
    assert.deepEqual(
        [...first.items, ...second.items].map(({ type, driverId }) => [
            type,
            driverId,
        ]),
        [
            ['motion_conflict', null],
            ['power_cut', driver.id],
            ['overspeed', null],
            ['overspeed', driver.id],
        ],
    );
    assert.deepEqual([second.total, second.nextCursor], [4, null]);
    assert.equal((await list({ from: '2026-03-03' })).total, 0);
    assert.equal((await list({ from: '2026-03-03', all: true })).total, 4);
});

test('an event is stored once, is marked if no valid file holds it, and goes with its last file', async () => {
    const manager = await signUpManager(server);
    const { id } = await addDriver(manager);
    const readAfter = (hours) =>
        cardFile(`D1:00 R${hours}:00`, { events: [POWER_CUT] });
    const stored = () =>
        server.database
            .selectFrom('entries')
            .select('id')
            .where('driverId', '=', id)
            .execute();

    const files = [];
    for (const hours of [1, 2, 3])
        files.push(await add(manager, readAfter(hours)));
    assert.equal((await stored()).length, 1);
    files.push(await add(manager, tamper(readAfter(4))));

    for (const marks of [[false], [false], [true], []]) {
        await manager.call(routes.deleteFile, byId(files.shift()));
        const { items } = await ofDriver(manager, id);
        assert.deepEqual(
            items.map(({ unverified }) => unverified),
            marks,
        );
    }
    assert.deepEqual(await stored(), []);
});

test("a card's events follow the file to another driver", async () => {
    const manager = await signUpManager(server);
    const [first, second] = [
        await addDriver(manager),
        await addDriver(manager, OTHER_CARD),
    ];
    const file = await add(manager, card);
    await manager.call(
        routes.assignFile,
        byId(file, { body: { driverId: second.id } }),
    );
    assert.equal((await ofDriver(manager, first.id)).total, 0);
    assert.equal((await ofDriver(manager, second.id)).total, 3);
});
