import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    signUpDriver,
    signUpManager,
    startTestServer,
} from '@tachomira/dev/testing/index.js';
import {
    tamper,
    timeline,
    writeCardFile,
    writeVehicleFile,
} from '@tachomira/dev/writer/index.js';

const server = await startTestServer({ now: '2027-01-07T09:00:00Z' });
after(() => server.stop());

const VIN = 'TESTVEH0000000001';
const cardOf = (letter) => `TEST${letter}00000000100`;

const shift = (date, driving = 60) =>
    timeline(`${date}T00:00Z`, [
        ['rest', 600],
        ['driving', driving],
        ['rest', 60],
    ]);

const cardFile = (letter, activities, options) =>
    writeCardFile({ cardNumber: cardOf(letter), activities, ...options });

const vehicleFile = (date, options) =>
    writeVehicleFile({ vin: VIN, withoutCard: shift(date), ...options });

const addDriver = (manager, fullName, cardNumber) =>
    manager.send(routes.createDriver, { body: { fullName, cardNumber } });

const addVehicle = (manager, details) =>
    manager.send(routes.createVehicle, {
        body: { plate: '1234 ABC', vin: VIN, ...details },
    });

async function addDriverWith(manager, letter, activities, options) {
    await addDriver(manager, letter, cardOf(letter));
    await manager.upload(cardFile(letter, activities, options));
}

async function driverNames(manager, query) {
    const { items, nextCursor: cursor } = await manager.call(
        routes.listDrivers,
        { query },
    );
    const rest = cursor ? await driverNames(manager, { ...query, cursor }) : [];
    return [...items.map(({ fullName }) => fullName), ...rest];
}

test('search ignores case, accents, word order and grouping', async () => {
    const manager = await signUpManager(server);
    await addDriver(manager, 'Łukasz Żółć', cardOf('A'));
    await addDriver(manager, 'José  Núñez\n');
    await addDriver(manager, 'Zoe 100%');
    const find = (q) => driverNames(manager, { q });

    assert.deepEqual(await find('ZOLC lukasz'), ['Łukasz Żółć']);
    assert.deepEqual(await find('testa-0000 00–00'), ['Łukasz Żółć']);
    assert.deepEqual(await find(' nun\u0303ez '), ['José Núñez']);
    assert.deepEqual(await find('%'), ['Zoe 100%']);
    assert.deepEqual(await driverNames(manager, { sort: 'name', limit: 1 }), [
        'José Núñez',
        'Łukasz Żółć',
        'Zoe 100%',
    ]);
});

test('drivers come most urgent first, in pages, with a count for each filter', async () => {
    const manager = await signUpManager(server);
    await addDriverWith(manager, 'A', shift('2027-01-05', 300));
    await addDriverWith(manager, 'B', shift('2026-12-12'));
    await addDriverWith(manager, 'C', shift('2026-11-30'));
    await addDriver(manager, 'D');

    assert.deepEqual(await driverNames(manager, { limit: 1 }), [...'DCBA']);
    assert.deepEqual(await driverNames(manager, { filter: 'due_soon' }), ['B']);
    assert.deepEqual((await manager.call(routes.listDrivers)).counts, {
        all: 4,
        overdue: 2,
        due_soon: 1,
        infractions: 1,
        expiring: 0,
        left: 0,
    });
});

test('a card belongs to one driver, also once renewed, and brings its waiting files', async () => {
    const manager = await signUpManager(server);
    await manager.upload(cardFile('A', shift('2027-01-05')));
    const { body: params } = await addDriver(manager, 'First', '');

    const driver = await manager.call(routes.updateDriver, {
        params,
        body: { cardNumber: 'testa 0000-0000 100' },
    });
    assert.equal(driver.deadlines[0].dueAt, '2027-02-02');
    const second = await addDriver(manager, 'Second', 'TESTA00000000101');
    assert.deepEqual(second.body.error.fields, { cardNumber: 'card_taken' });
});

test('leaving ends the deadlines and access of a driver until they are brought back', async () => {
    const manager = await signUpManager(server);
    const driver = await signUpDriver(manager);
    await driver.upload(cardFile('A', shift('2027-01-05')));
    const params = { id: driver.driverId };

    await manager.call(routes.markDriverLeft, { params });
    assert.deepEqual(await driverNames(manager), []);
    assert.deepEqual((await manager.call(routes.listDeadlines)).items, []);
    assert.equal((await driver.send(routes.listFiles)).status, 403);

    await manager.call(routes.restoreDriver, { params });
    assert.equal((await driver.call(routes.listFiles)).items.length, 1);
});

test('a VIN is unique, and adding a deleted vehicle again brings it back', async () => {
    const manager = await signUpManager(server);
    const { body: vehicle } = await addVehicle(manager, {
        lastCalibration: '2025-01-12',
    });
    assert.deepEqual(
        vehicle.deadlines.map(({ state }) => state),
        ['overdue', 'due_soon'],
    );
    assert.equal(
        (await addVehicle(manager, { vin: 'test-veh 0000000001' })).status,
        409,
    );

    await manager.call(routes.deleteVehicle, { params: vehicle });
    assert.deepEqual((await manager.call(routes.listVehicles)).items, []);
    assert.deepEqual(
        (await addVehicle(manager, { lastCalibration: '' })).body,
        vehicle,
    );
});

test('calibration is the later of the typed date and the files, and never in the future', async () => {
    const manager = await signUpManager(server);
    const { body: file } = await manager.upload(
        vehicleFile('2027-01-05', { lastCalibration: '2026-06-01' }),
    );
    const { body: params } = await addVehicle(manager, {
        lastCalibration: '2025-03-01',
    });
    const edit = async (body) =>
        (await manager.send(routes.updateVehicle, { params, body })).body;

    assert.equal((await edit(params)).lastCalibration, '2026-06-01');
    await manager.call(routes.deleteFile, { params: file });
    assert.equal((await edit({})).lastCalibration, '2025-03-01');
    assert.equal(
        (await edit({ lastCalibration: '2027-02-01' })).error.code,
        'date_in_future',
    );
});

test('only those whose files end six months ago are retired', async () => {
    const manager = await signUpManager(server, {
        solo: true,
        displayName: 'Owner',
    });
    await manager.upload(cardFile('O', shift('2026-01-05')));
    await addDriverWith(manager, 'A', shift('2026-07-05'));
    await addDriverWith(manager, 'B', shift('2026-07-09'));
    await addDriver(manager, 'New');
    await addVehicle(manager);
    await manager.upload(vehicleFile('2026-03-01'));

    const expected = { drivers: 1, vehicles: 1 };
    assert.deepEqual(await manager.call(routes.getUnseen), expected);
    assert.deepEqual(await manager.call(routes.retireUnseen), expected);
    assert.deepEqual(await driverNames(manager), ['New', 'Owner', 'B']);
    assert.equal((await manager.call(routes.listVehicles)).counts.deleted, 1);
});

test('attention lists each kind of trouble, most urgent first', async () => {
    const manager = await signUpManager(server);
    async function attention() {
        const { groups } = await manager.call(routes.getAttention);
        return groups.map(({ kind, count }) => `${count} ${kind}`);
    }
    assert.deepEqual(await attention(), []);

    await addDriverWith(manager, 'A', shift('2026-12-12', 300), {
        cardExpiry: '2027-02-01',
    });
    await addDriver(manager, 'B', cardOf('B'));
    await manager.upload(tamper(cardFile('B', shift('2027-01-04'))));
    const driver = await signUpDriver(manager);
    const { body: params } = await driver.upload(
        cardFile('C', shift('2027-01-04')),
    );
    await driver.call(routes.deleteFile, { params });
    await manager.upload(cardFile('D', shift('2027-01-04')));
    await manager.upload(Buffer.from('a shopping list'));
    await addVehicle(manager);
    for (const date of ['2026-09-01', '2026-09-05']) {
        await manager.upload(
            vehicleFile(date, { lastCalibration: '2025-01-10' }),
        );
    }

    assert.deepEqual(await attention(), [
        '1 card_download_overdue',
        '1 vu_download_overdue',
        '1 open_infractions',
        '1 files_not_valid',
        '1 files_deleted',
        '1 card_download_due_soon',
        '1 calibration_due_soon',
        '1 card_expiry',
        '1 missing_days',
        '1 files_failed',
        '1 files_unassigned',
    ]);

    assert.deepEqual(await driverNames(manager, { filter: 'expiring' }), ['A']);

    await manager.upload(cardFile('B', shift('2027-01-05')));
    assert.ok(!(await attention()).includes('1 files_not_valid'));
});

test('an expired card is urgent, until a file of the new card comes', async () => {
    const manager = await signUpManager(server);
    const work = shift('2026-12-28');
    await addDriverWith(manager, 'A', work, { cardExpiry: '2027-02-01' });
    await addDriverWith(manager, 'B', work, { cardExpiry: '2026-12-31' });

    const { groups } = await manager.call(routes.getAttention);
    assert.deepEqual(
        groups.map(({ kind, tone, items }) => [
            kind,
            tone,
            ...items.map(({ subjectName }) => subjectName),
        ]),
        [
            ['card_expiry', 'bad', 'B'],
            ['card_expiry', 'soon', 'A'],
        ],
    );

    await manager.upload(
        cardFile('B', shift('2027-01-04'), {
            cardNumber: `${cardOf('B').slice(0, -1)}1`,
            cardExpiry: '2031-12-31',
        }),
    );
    assert.deepEqual(await driverNames(manager, { filter: 'expiring' }), ['A']);
});

test('a file that is not valid needs attention until a later valid one is kept, or its vehicle is gone', async () => {
    const manager = await signUpManager(server);
    async function countNotValid() {
        const { groups } = await manager.call(routes.getAttention);
        return (
            groups.find(({ kind }) => kind === 'files_not_valid')?.count ?? 0
        );
    }
    const { body: vehicle } = await addVehicle(manager);
    await manager.upload(tamper(vehicleFile('2026-12-05')));
    await manager.upload(vehicleFile('2026-12-01'));
    assert.equal(await countNotValid(), 1);

    const { body: params } = await manager.upload(vehicleFile('2026-12-06'));
    assert.equal(await countNotValid(), 0);
    await manager.call(routes.deleteFile, { params });
    assert.equal(await countNotValid(), 1);

    await manager.call(routes.deleteVehicle, { params: vehicle });
    assert.equal(await countNotValid(), 0);
});
