import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpManager } from '@tachomira/dev/testing/index.js';
import { tamper } from '@tachomira/dev/writer/index.js';
import { mergeActivities, spanToMinutes, toMinutes } from '@tachomira/hours';
import { decodeFile } from '@tachomira/tachograph';
import fc from 'fast-check';
import {
    add,
    addDriver,
    addVehicle,
    analyse,
    byId,
    CARD,
    cardFile,
    drivingIn,
    LATE_BREAK,
    NOW,
    OTHER_CARD,
    useServer,
    vehicleFile,
} from '../../../__tests__/fixtures.js';
import { sha256Of } from '../digest.js';
import { rebuildCompany } from '../rebuild.js';

const server = await useServer();

const outline = ({ type, start, end, fileId }) => [type, start, end, fileId];

/** The driver's analysis equals a merge of these whole files, and a rebuild changes nothing. */
async function assertMerged(manager, driver, uploads) {
    const sources = uploads.map(({ file, bytes }) => {
        const decoded = decodeFile(bytes);
        const own = (decoded.drivers ?? [decoded]).find(
            ({ cardNumber }) => cardNumber === driver.cardNumber,
        );
        return {
            ...file,
            activities: own?.activities ?? [],
            downloadedAt: toMinutes(file.downloadedAt),
            key: file.sha256,
            fields: { fileId: file.id },
        };
    });
    const analysis = await analyse(manager, driver);
    assert.deepEqual(
        analysis.activities
            .filter(({ fileId }) => fileId)
            .map(spanToMinutes)
            .map(outline),
        mergeActivities(sources).map(outline),
    );
    await rebuildCompany(server.context, manager.companyId);
    assert.deepEqual(await analyse(manager, driver), analysis);
}

// Few kinds of day, so that files often share some days and differ in others.
const DAYS = [
    'D5:00 R19:00',
    'D2:00 U6:00 W1:00 R15:00',
    'W3:00 D10:30 U10:30',
    'U24:00',
];

const anyFile = fc.record({
    days: fc.array(fc.constantFrom(...DAYS), { minLength: 1, maxLength: 5 }),
    isCard: fc.boolean(),
    isEdited: fc.boolean(),
    readAt: fc.constantFrom(undefined, '2026-03-10T00:00:00Z', NOW),
    thenDelete: fc.option(fc.nat(), { freq: 2 }),
});

function writeFile({ days, isCard, isEdited }) {
    const text = `${days.join(' ')} W0:10`;
    const bytes = isCard ? cardFile(text) : vehicleFile({ [CARD]: text });
    return isEdited ? tamper(bytes) : bytes;
}

test('any order of uploads and deletions gives the merge of the files that remain', async () => {
    const manager = await signUpManager(server);
    const driver = await addDriver(manager);
    await addVehicle(manager);

    const property = fc.asyncProperty(
        fc.array(anyFile, { minLength: 4, maxLength: 7 }),
        async (steps) => {
            const uploads = [];
            const remove = (index) =>
                manager.call(
                    routes.deleteFile,
                    byId(uploads.splice(index % uploads.length, 1)[0].file),
                );

            for (const step of steps) {
                const bytes = writeFile(step);
                const { status, body: file } = await manager.upload(bytes, {
                    readAt: step.readAt,
                });
                if (status !== 409) uploads.push({ file, bytes });
                if (step.thenDelete !== null && uploads.length > 2)
                    await remove(step.thenDelete);
            }
            await assertMerged(manager, driver, uploads);
            while (uploads.length > 0) await remove(0);
        },
    );
    await fc.assert(property, { seed: 561, numRuns: 10, endOnFailure: true });

    const leftOver = server.database
        .selectFrom('dayVersions')
        .select('id')
        .where('driverId', '=', driver.id);
    assert.deepEqual(await leftOver.execute(), []);
});

test('uploads and deletions that share drivers can run at once', async () => {
    const manager = await signUpManager(server);
    const drivers = [
        await addDriver(manager),
        await addDriver(manager, OTHER_CARD),
    ];
    const vins = ['TESTVEH0000000001', 'TESTVEH0000000002'];
    for (const vin of vins) await addVehicle(manager, { vin });

    const files = [1, 2, 3, 4].flatMap((hours) => [
        cardFile(`D${hours}:30`),
        vehicleFile(
            { [CARD]: `D${hours}:00`, [OTHER_CARD]: 'U9:00 D5:00' },
            { vin: vins[0] },
        ),
        vehicleFile(
            { [OTHER_CARD]: `D${hours}:00`, [CARD]: 'U9:00 D5:00' },
            { vin: vins[1] },
        ),
    ]);
    const kept = await Promise.all(
        files.map(async (bytes, index) => {
            const file = await add(manager, bytes);
            if (index % 2 === 0) return { file, bytes };
            await manager.call(routes.deleteFile, byId(file));
        }),
    );
    for (const driver of drivers)
        await assertMerged(manager, driver, kept.filter(Boolean));
});

test('a job finishes a file that was stored but never parsed', async () => {
    const solo = await signUpManager(server, { solo: true });
    const bytes = Buffer.from(cardFile());
    await server.database.transaction().execute(async (database) => {
        const { id } = await database
            .insertInto('files')
            .values({
                companyId: solo.companyId,
                name: 'card.ddd',
                sha256: sha256Of(bytes),
                sizeBytes: bytes.length,
                source: 'manual',
                uploadedBy: solo.user.id,
                uploadedAt: NOW,
            })
            .returning('id')
            .executeTakeFirst();
        await database
            .insertInto('fileOriginals')
            .values({ fileId: id, bytes })
            .execute();
    });

    await server.runJobs('finish-uploads');
    assert.equal(drivingIn(await analyse(solo, { id: solo.driverId })), 360);
});

test('a newer decoder or newer rules redo the work, and what people wrote stays', async () => {
    const manager = await signUpManager(server);
    const driver = await addDriver(manager);
    const file = await add(manager, cardFile(`${LATE_BREAK} U5:00 W1:00`));
    const {
        infractions: [infraction],
        gaps: [gap],
    } = await analyse(manager, driver);
    await manager.call(routes.reviewInfractions, {
        body: { ids: [infraction.id] },
    });
    await manager.call(
        routes.createComment,
        byId(infraction, { body: { text: 'No parking' } }),
    );
    await manager.call(
        routes.createGapNote,
        byId(driver, { body: { ...gap, reason: 'leave' } }),
    );
    const expected = await analyse(manager, driver);

    const spoil = (table, { id }, values) =>
        server.database
            .updateTable(table)
            .set(values)
            .where('id', '=', id)
            .execute();

    await spoil('infractions', infraction, { measuredMinutes: 1 });
    await spoil('drivers', driver, { rulesVersion: 0 });
    await server.runJobs('rebuild-outdated');
    assert.deepEqual(await analyse(manager, driver), expected);

    await spoil('files', file, { decoderVersion: 0, signature: 'invalid' });
    await server.runJobs('rebuild-outdated');
    assert.deepEqual(await manager.call(routes.getFile, byId(file)), file);

    await rebuildCompany(server.context, manager.companyId);
    assert.deepEqual(await analyse(manager, driver), expected);
});
