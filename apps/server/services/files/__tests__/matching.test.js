import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpDriver, signUpManager } from '@tachomira/dev/testing/index.js';
import { tamper } from '@tachomira/dev/writer/index.js';
import {
    add,
    addDriver,
    addVehicle,
    analyse,
    assertRefused,
    byId,
    CARD,
    cardFile,
    drivingIn,
    LATE_BREAK,
    LAWFUL_DAY,
    listIds,
    OTHER_CARD,
    RENEWED_CARD,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';

const server = await useServer();

const TWO_DRIVERS = { [CARD]: 'D2:00', [OTHER_CARD]: 'U3:00 D3:00' };

async function withDriver(cardNumber) {
    const manager = await signUpManager(server);
    const driver = await signUpDriver(manager, { cardNumber });
    return { manager, driver, record: { id: driver.driverId } };
}

test("a driver's renewed card is theirs, and any other is refused before it is a duplicate", async () => {
    const { manager, driver, record } = await withDriver(CARD);
    const own = await add(
        driver,
        cardFile(LAWFUL_DAY, { cardNumber: RENEWED_CARD }),
    );
    assert.equal(own.driverId, record.id);
    assert.equal(
        (await manager.call(routes.getDriver, byId(record))).cardNumber,
        RENEWED_CARD,
    );

    const other = cardFile(LAWFUL_DAY, { cardNumber: OTHER_CARD });
    const waiting = await add(manager, other);
    assertRefused(await driver.upload(other), 403, 'card_mismatch');
    assertRefused(
        await driver.upload(cardFile(LAWFUL_DAY, { issuingState: 'PL' })),
        403,
        'card_mismatch',
    );
    assert.deepEqual(await listIds(manager), [waiting.id, own.id]);
});

test('a driver with no card number takes a card that is new to the company', async () => {
    const { manager, driver, record } = await withDriver();
    await addDriver(manager, OTHER_CARD);
    assertRefused(
        await driver.upload(cardFile(LAWFUL_DAY, { cardNumber: OTHER_CARD })),
        403,
        'card_mismatch',
    );

    await add(driver, tamper(cardFile()));
    assert.equal(
        (await manager.call(routes.getDriver, byId(record))).cardNumber,
        CARD,
    );
});

test('a card that the company knows takes a valid file, and brings its waiting files', async () => {
    const { manager, driver } = await withDriver();
    const waiting = await add(manager, cardFile(LATE_BREAK));
    assertRefused(
        await driver.upload(tamper(cardFile())),
        403,
        'card_mismatch',
    );

    const own = await add(driver, cardFile());
    assert.deepEqual(await listIds(driver), [own.id, waiting.id]);
});

test('of two drivers who claim a card at once, one gets it', async () => {
    const { manager, driver } = await withDriver();
    const rival = await signUpDriver(manager);
    const replies = await Promise.all([
        driver.upload(cardFile()),
        rival.upload(cardFile(LATE_BREAK)),
    ]);

    assert.deepEqual(replies.map(({ status }) => status).sort(), [201, 403]);
    assert.equal((await listIds(manager)).length, 1);
});

test('a manager takes an unknown card only as the only driver with no number', async () => {
    const solo = await signUpManager(server, { solo: true });
    assert.equal((await add(solo, cardFile())).driverId, solo.driverId);
    assert.equal(
        (await add(solo, cardFile(LAWFUL_DAY, { cardNumber: OTHER_CARD })))
            .driverId,
        null,
    );

    const employer = await signUpManager(server, { solo: true });
    await addDriver(employer, OTHER_CARD);
    assert.equal((await add(employer, cardFile())).driverId, null);
});

test("a driver's vehicle file counts only if valid, and shows them only themselves", async () => {
    const { manager, driver, record } = await withDriver(CARD);
    const vehicle = await addVehicle(manager);

    assert.equal(
        (await add(driver, tamper(vehicleFile(TWO_DRIVERS)))).vehicleId,
        null,
    );
    assert.equal(drivingIn(await analyse(driver, record)), 0);
    const file = await add(driver, vehicleFile(TWO_DRIVERS));
    assert.equal(file.vehicleId, vehicle.id);
    assert.deepEqual(
        file.cards.map(({ cardNumber }) => cardNumber),
        [CARD],
    );

    const open = (client, query) =>
        client.send(routes.getFileAnalysis, byId(file, { query }));
    assert.equal(drivingIn((await open(manager)).body), 300);
    assert.equal(
        drivingIn((await open(manager, { cardNumber: OTHER_CARD })).body),
        180,
    );
    assert.equal(drivingIn((await open(driver)).body), 120);
    assertRefused(
        await open(driver, { cardNumber: OTHER_CARD }),
        404,
        'not_found',
    );
});

test('a driver or vehicle added later picks up what was waiting', async () => {
    const manager = await signUpManager(server);
    await add(manager, cardFile('U24:00 D1:00'));
    await add(manager, vehicleFile(TWO_DRIVERS));

    const first = await addDriver(manager);
    assert.equal(drivingIn(await analyse(manager, first)), 60);
    await addVehicle(manager);
    assert.equal(drivingIn(await analyse(manager, first)), 180);
    assert.deepEqual(await listIds(manager, { unassigned: true }), []);

    const second = await addDriver(manager, OTHER_CARD);
    assert.equal(drivingIn(await analyse(manager, second)), 180);
    await manager.call(
        routes.updateDriver,
        byId(second, { body: { cardNumber: 'TEST000000000900' } }),
    );
    assert.equal(drivingIn(await analyse(manager, second)), 0);
});

test('assigning moves a file and its days from one driver to another', async () => {
    const manager = await signUpManager(server);
    const vehicle = await addVehicle(manager);
    const other = await addDriver(manager, OTHER_CARD);
    const file = await add(
        manager,
        cardFile(LAWFUL_DAY, { firstNames: 'TEST', surname: 'ONE' }),
    );
    const assign = (body) =>
        manager.send(routes.assignFile, byId(file, { body }));

    assertRefused(await assign({}), 400, 'invalid_input');
    assertRefused(
        await assign({ vehicleId: vehicle.id }),
        400,
        'wrong_owner_kind',
    );
    await assign({ driverId: other.id });
    assert.equal(drivingIn(await analyse(manager, other)), 360);

    const { driverId, driverName } = (await assign({ create: true })).body;
    assert.equal(driverName, 'TEST ONE');
    assert.equal(drivingIn(await analyse(manager, { id: driverId })), 360);
    assert.equal(drivingIn(await analyse(manager, other)), 0);
});

test('all waiting files become a fleet in one step', async () => {
    const manager = await signUpManager(server);
    for (const cardNumber of [CARD, RENEWED_CARD, OTHER_CARD]) {
        await add(manager, cardFile(LAWFUL_DAY, { cardNumber }));
    }
    await add(manager, vehicleFile());
    await add(manager, vehicleFile(TWO_DRIVERS));

    assert.deepEqual(await manager.call(routes.assignWaitingFiles), {
        files: 5,
        drivers: 2,
        vehicles: 1,
        remaining: 0,
    });
    const { items } = await manager.call(routes.listDrivers);
    assert.deepEqual(items.map(({ cardNumber }) => cardNumber).sort(), [
        RENEWED_CARD,
        OTHER_CARD,
    ]);
});

test("another company and a fellow driver reach nothing of a driver's", async () => {
    const { manager, driver, record } = await withDriver(CARD);
    const fellow = await signUpDriver(manager, { cardNumber: OTHER_CARD });
    const stranger = await signUpManager(server);
    const file = await add(driver, cardFile(LATE_BREAK));
    const [infraction] = (await analyse(driver, record)).infractions;

    const attempts = [
        [routes.getFile, file],
        [routes.getOriginal, file],
        [routes.getFileAnalysis, file],
        [routes.deleteFile, file],
        [routes.getDriverAnalysis, record],
        [routes.getDriverTimeline, record],
        [routes.listComments, infraction],
    ];
    for (const client of [fellow, stranger]) {
        for (const [route, target] of attempts) {
            assertRefused(
                await client.send(route, byId(target)),
                404,
                'not_found',
            );
        }
        const query = { driverId: record.id };
        assert.deepEqual(await listIds(client, query), []);
        assert.deepEqual(
            (await client.call(routes.listInfractions, { query })).items,
            [],
        );
    }

    const theirs = await add(stranger, cardFile());
    const body = { driverId: record.id, ids: [infraction.id] };
    assertRefused(
        await stranger.send(routes.assignFile, byId(theirs, { body })),
        404,
        'not_found',
    );
    assertRefused(
        await stranger.send(routes.reviewInfractions, { body }),
        404,
        'not_found',
    );

    await add(manager, vehicleFile());
    const repeat = await fellow.upload(vehicleFile());
    assert.deepEqual([repeat.status, repeat.body.file], [409, undefined]);
});

test('a driver deletes only what they uploaded, and managers see that they did', async () => {
    const { manager, driver } = await withDriver(CARD);
    const managers = await add(manager, cardFile('U48:00 D6:00'));
    const own = await add(driver, cardFile(LATE_BREAK), { name: 'own.ddd' });

    assertRefused(
        await driver.send(routes.deleteFile, byId(managers)),
        403,
        'not_allowed',
    );
    await driver.call(routes.deleteFile, byId(own));

    const { items } = await manager.call(routes.listFileDeletions);
    assert.deepEqual(
        items.map((entry) => [
            entry.fileName,
            entry.deletedBy,
            entry.infractionsRemoved,
        ]),
        [['own.ddd', driver.user.id, 1]],
    );
});

test('a VIN or card number matches however it was typed', async () => {
    const manager = await signUpManager(server);
    const vehicle = await addVehicle(manager);
    const file = await add(
        manager,
        vehicleFile(TWO_DRIVERS, { vin: vehicle.vin.toLowerCase() }),
    );
    assert.equal(file.vehicleId, vehicle.id);

    const query = { cardNumber: ' test-0000 0000 0200' };
    assert.equal(
        drivingIn(
            await manager.call(routes.getFileAnalysis, byId(file, { query })),
        ),
        180,
    );
});

test("a vehicle's driver slot is not held to one person's limits", async () => {
    const { manager } = await withDriver(CARD);
    const { body: file } = await manager.upload(vehicleFile(TWO_DRIVERS));
    const weeksOf = async (query) =>
        (await manager.call(routes.getFileAnalysis, byId(file, { query })))
            .weeks;

    assert.deepEqual(await weeksOf({}), []);
    assert.equal((await weeksOf({ cardNumber: OTHER_CARD }))[0].driving, 180);
});

test("a download that stopped halfway fails if it is the driver's, and is refused if not", async () => {
    const { manager, driver } = await withDriver(CARD);
    const sendHalf = (cardNumber) =>
        driver.upload(cardFile(LAWFUL_DAY, { cardNumber }).slice(0, 12_000));

    assertRefused(await sendHalf(OTHER_CARD), 403, 'card_mismatch');
    assert.deepEqual(await listIds(manager), []);
    assertRefused(await sendHalf(CARD), 422, 'file_cut_short');

    const workshop = { cardNumber: OTHER_CARD, cardType: 'workshop' };
    assertRefused(
        await driver.upload(cardFile(LAWFUL_DAY, workshop)),
        422,
        'workshop_card',
    );
});
