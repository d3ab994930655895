import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_FILE_BYTES, routes } from '@tachomira/contract';
import { signUpManager } from '@tachomira/dev/testing/index.js';
import { tamper } from '@tachomira/dev/writer/index.js';
import { toMinutes } from '@tachomira/hours';
import {
    add,
    addDriver,
    addVehicle,
    assertRefused,
    byId,
    CARD,
    cardFile,
    LATE_BREAK,
    LAWFUL_DAY,
    listIds,
    MONDAY,
    NOW,
    OTHER_CARD,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';

const server = await useServer();

const NEWEST_RECORD = '2026-03-02T23:45:00.000Z';

test('a file is described by its bytes, and comes back unchanged', async () => {
    const manager = await signUpManager(server);
    const bytes = cardFile();
    const file = await add(manager, bytes, {
        name: 'Łódź; 1.v1b',
        kind: 'vehicle',
    });

    const {
        name,
        kind,
        source,
        status,
        signature,
        cardNumber,
        periodStart,
        downloadedAt,
    } = file;
    assert.deepEqual(
        [
            name,
            kind,
            source,
            status,
            signature,
            cardNumber,
            periodStart,
            downloadedAt,
        ],
        [
            'Łódź; 1.v1b',
            'card',
            'manual',
            'parsed',
            'valid',
            CARD,
            MONDAY,
            NEWEST_RECORD,
        ],
    );
    const original = await manager.call(routes.getOriginal, byId(file));
    assert.deepEqual(original, Buffer.from(bytes));
});

test('a wrong digest, a bad form and a file over 5 MB store nothing', async () => {
    const manager = await signUpManager(server);
    const post = (contentType, text) =>
        manager.send(routes.uploadFile, {
            headers: { 'content-type': contentType },
            body: Buffer.from(text),
        });
    const cutShort =
        '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\nabc';

    assertRefused(
        await manager.upload(cardFile(), { sha256: '0'.repeat(64) }),
        400,
        'checksum_mismatch',
    );
    assertRefused(
        await manager.upload(cardFile(), { readAt: 'yesterday' }),
        400,
        'invalid_input',
    );
    assertRefused(
        await manager.upload(cardFile(), { source: 'remote' }),
        400,
        'invalid_input',
    );
    assertRefused(await post('application/json', '{}'), 400, 'invalid_upload');
    assertRefused(
        await post('multipart/form-data', 'no boundary'),
        400,
        'invalid_upload',
    );
    assertRefused(
        await post('multipart/form-data; boundary=x', cutShort),
        400,
        'invalid_upload',
    );
    for (const size of [MAX_FILE_BYTES + 1, 4 * MAX_FILE_BYTES]) {
        assertRefused(
            await manager.upload(new Uint8Array(size)),
            413,
            'file_too_large',
        );
    }
    assert.deepEqual(await listIds(manager), []);
});

test('5 MB that is no tachograph file is kept as failed, and can be deleted', async () => {
    const manager = await signUpManager(server);
    const reply = await manager.upload(Buffer.alloc(MAX_FILE_BYTES, '<p>'));
    assertRefused(reply, 422, 'not_a_tachograph_file');

    const { file } = reply.body;
    assert.deepEqual(await manager.call(routes.getFile, byId(file)), file);
    assert.deepEqual(
        [file.status, file.error],
        ['failed', 'not_a_tachograph_file'],
    );
    assert.deepEqual(
        (await manager.call(routes.getFileAnalysis, byId(file))).days,
        [],
    );
    assertRefused(
        await manager.send(
            routes.assignFile,
            byId(file, { body: { create: true } }),
        ),
        400,
        'file_not_parsed',
    );

    await manager.call(routes.deleteFile, byId(file));
    assert.deepEqual(await listIds(manager), []);
});

test('a full tachograph is taken, and a file with far more changes is not', async () => {
    const manager = await signUpManager(server);
    const withChanges = (count) =>
        vehicleFile({
            [CARD]: Array(count / 2)
                .fill('D0:01 W0:01')
                .join(' '),
        });

    await add(manager, withChanges(365 * 256));
    assertRefused(
        await manager.upload(withChanges(121_000)),
        422,
        'too_many_records',
    );
});

test('a file sent five times at once is stored once in each company', async () => {
    const [manager, stranger] = [
        await signUpManager(server),
        await signUpManager(server),
    ];
    await addDriver(manager);
    const replies = await Promise.all(
        [1, 2, 3, 4, 5].map(() => manager.upload(cardFile())),
    );

    assert.deepEqual(
        replies.map(({ status }) => status).sort(),
        [201, 409, 409, 409, 409],
    );
    const repeat = replies.find(({ status }) => status === 409);
    assertRefused(repeat, 409, 'already_uploaded');
    assert.equal(repeat.body.file.status, 'parsed');
    assert.deepEqual(await listIds(manager), [repeat.body.file.id]);
    await add(stranger, cardFile());
});

test('readAt is clamped between the newest record and now', async () => {
    const manager = await signUpManager(server);
    const cases = [
        ['2026-03-10T09:30:15+01:00', '2026-03-10T08:30:15.000Z'],
        ['0000-01-01T00:00:00Z', NEWEST_RECORD],
        ['2099-01-01T00:00:00Z', NOW],
    ];
    for (const [readAt, expected] of cases) {
        const file = await add(
            manager,
            cardFile(LAWFUL_DAY, { surname: readAt }),
            { readAt },
        );
        assert.equal(file.downloadedAt, expected);
    }
});

test('only a later repeat from the reader moves the download date', async () => {
    const solo = await signUpManager(server, { solo: true });
    await add(solo, cardFile());
    const repeat = async (source, readAt) => {
        const { status, body } = await solo.upload(cardFile(), {
            source,
            readAt,
        });
        const driver = await solo.call(
            routes.getDriver,
            byId({ id: solo.driverId }),
        );
        return [status, body.downloadMoved, driver.lastCardDownload];
    };

    assert.deepEqual(await repeat('manual', NOW), [409, false, NEWEST_RECORD]);
    assert.deepEqual(await repeat('reader', NOW), [409, true, NOW]);
    assert.deepEqual(await repeat('reader', '2026-03-10T00:00:00Z'), [
        409,
        false,
        NOW,
    ]);
});

test('the last download is the newest of the files that remain, as corrected', async () => {
    const manager = await signUpManager(server);
    const driver = await addDriver(manager);
    const lastDownload = async () =>
        (await manager.call(routes.getDriver, byId(driver))).lastCardDownload;
    const correct = (file, downloadedAt) =>
        manager.send(
            routes.correctDownload,
            byId(file, { body: { downloadedAt } }),
        );

    const newer = await add(manager, cardFile());
    const older = await add(
        manager,
        cardFile('D1:00', { start: '2026-01-05T06:00Z' }),
    );
    assert.equal(await lastDownload(), NEWEST_RECORD);

    assertRefused(await correct(newer, MONDAY), 400, 'download_before_record');
    assertRefused(
        await correct(newer, '2026-03-21T00:00:00Z'),
        400,
        'download_in_future',
    );
    await correct(newer, NOW);
    assert.equal(await lastDownload(), NOW);

    await manager.call(routes.deleteFile, byId(newer));
    assert.equal(await lastDownload(), '2026-01-05T07:00:00.000Z');
    await manager.call(routes.deleteFile, byId(older));
    assert.equal(await lastDownload(), null);
});

test('vehicle files give the serial, calibration, download time and missing days', async () => {
    const manager = await signUpManager(server);
    const vehicle = await addVehicle(manager, {
        lastCalibration: '2024-06-01',
    });
    const state = async () => {
        const now = await manager.call(routes.getVehicle, byId(vehicle));
        return [now.lastVuDownload, now.lastCalibration, now.missingDays];
    };
    const download = (start, lastCalibration) =>
        add(
            manager,
            vehicleFile({ [CARD]: 'D2:00' }, { start, lastCalibration }),
            { readAt: NOW },
        );

    await download(MONDAY, '2024-01-10');
    assert.deepEqual(await state(), [
        '2026-03-02T08:00:00.000Z',
        '2024-06-01',
        0,
    ]);
    assert.ok(
        (await manager.call(routes.getVehicle, byId(vehicle))).tachoSerial,
    );

    const later = await download('2026-03-06T06:00Z', '2025-05-05');
    await add(
        manager,
        vehicleFile(
            {},
            { downloadedAt: toMinutes(NOW), lastCalibration: '2024-01-10' },
        ),
    );
    assert.deepEqual(await state(), [
        '2026-03-06T08:00:00.000Z',
        '2025-05-05',
        3,
    ]);

    await manager.call(routes.deleteFile, byId(later));
    assert.deepEqual(await state(), [
        '2026-03-02T08:00:00.000Z',
        '2024-06-01',
        0,
    ]);
});

test("a file's serial number goes with it, and a typed one stays", async () => {
    for (const typed of [null, 'TYPED']) {
        const manager = await signUpManager(server);
        const vehicle = await addVehicle(manager, { tachoSerial: typed });
        const save = async (body) =>
            (await manager.call(routes.updateVehicle, byId(vehicle, { body })))
                .tachoSerial;

        const file = await add(
            manager,
            vehicleFile(undefined, { tachoSerial: '77' }),
        );
        assert.equal(
            await save({ tachoSerial: await save({}) }),
            typed ?? '77',
        );
        await manager.call(routes.deleteFile, byId(file));
        assert.equal(await save({}), typed);
    }
});

test('the list filters and pages, newest first', async () => {
    const manager = await signUpManager(server);
    const driver = await addDriver(manager);
    const read = await add(manager, cardFile(), { source: 'reader' });
    const edited = await add(
        manager,
        tamper(cardFile(LATE_BREAK, { cardNumber: OTHER_CARD })),
    );
    const vehicle = await add(manager, vehicleFile());
    const failed = (await manager.upload(Buffer.from('<html>'))).body.file;

    const cases = [
        [{}, [failed, vehicle, edited, read]],
        [{ driverId: driver.id }, [read]],
        [{ unassigned: true }, [vehicle, edited]],
        [{ notValid: true }, [edited]],
        [{ kind: 'vehicle' }, [vehicle]],
        [{ source: 'reader' }, [read]],
        [{ status: 'failed' }, [failed]],
        [{ q: OTHER_CARD.toLowerCase() }, [edited]],
        [{ q: `${vehicle.plate} .ddd` }, [vehicle]],
        [{ q: `${vehicle.plate} .\u200bddd` }, [vehicle]],
        [{ q: vehicle.vin, kind: 'card' }, []],
    ];
    for (const [query, files] of cases) {
        assert.deepEqual(
            await listIds(manager, query),
            files.map(({ id }) => id),
        );
    }
    const { nextCursor } = await manager.call(routes.listFiles, {
        query: { limit: 3 },
    });
    assert.deepEqual(await listIds(manager, { cursor: nextCursor }), [read.id]);
    assert.equal(read.driverName, 'Test Driver');
    assert.deepEqual(edited.failedBlocks, [{ name: 'activity' }]);
});
