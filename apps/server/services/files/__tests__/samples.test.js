import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { signUpManager } from '@tachomira/dev/testing/index.js';
import {
    add,
    addDriver,
    analyse,
    assertRefused,
    byId,
    useServer,
} from '../../../__tests__/fixtures.js';

const folder = process.env.TACHOMIRA_SAMPLES;
const options = { skip: !folder && 'TACHOMIRA_SAMPLES is not set' };

const read = (name) => readFileSync(join(folder, name));
const expected = folder && JSON.parse(read('expected.json'));
const server =
    folder &&
    (await useServer({
        roots: [
            read('keys/test-root-gen1.bin'),
            read('keys/test-root-gen2.bin'),
        ],
    }));

const totalsOf = ({ days }) =>
    Object.fromEntries(
        days.map(({ date, totals: { driving, work, available, rest } }) => [
            date,
            [driving, work, available, rest],
        ]),
    );

async function assertDays(manager, driver, days) {
    const dates = Object.keys(days).sort();
    const query = { from: dates[0], to: dates.at(-1), tz: 'UTC' };
    assert.deepEqual(totalsOf(await analyse(manager, driver, query)), days);
}

async function fileTotals(manager, file, query) {
    const input = byId(file, { query: { tz: 'UTC', ...query } });
    return totalsOf(await manager.call(routes.getFileAnalysis, input));
}

async function addAndAssign(manager, name) {
    const file = await add(manager, read(name));
    return manager.call(
        routes.assignFile,
        byId(file, { body: { create: true } }),
    );
}

const samplesOf = (kind) =>
    Object.entries(expected).filter(([, sample]) => sample.kind === kind);

test(
    'every day of every real card is right to the minute',
    options,
    async () => {
        const manager = await signUpManager(server, {
            timeZone: 'Europe/Madrid',
        });
        for (const [name, { generation, cardNumber, days }] of samplesOf(
            'card',
        )) {
            const file = await addAndAssign(manager, name);
            assert.deepEqual(
                [file.generation, file.cardNumber, file.signature],
                [generation, cardNumber, 'valid'],
            );
            if (days) {
                assert.deepEqual(await fileTotals(manager, file), days);
                await assertDays(manager, { id: file.driverId }, days);
            } else {
                assert.equal(
                    Object.keys(await fileTotals(manager, file)).length,
                    541,
                );
                assert.ok(file.warnings.includes('damaged_days'));
            }
        }
    },
);

test(
    'real vehicle files give their dates, and the days of drivers added later',
    options,
    async () => {
        const manager = await signUpManager(server);
        for (const [name, sample] of samplesOf('vehicle')) {
            const file = await addAndAssign(manager, name);
            const vehicle = await manager.call(
                routes.getVehicle,
                byId({ id: file.vehicleId }),
            );
            assert.deepEqual(
                [
                    vehicle.vin,
                    vehicle.plate,
                    vehicle.lastCalibration,
                    Date.parse(vehicle.lastVuDownload),
                ],
                [
                    sample.vin,
                    sample.plate,
                    sample.lastCalibration,
                    Date.parse(sample.downloadedAt),
                ],
            );
            for (const [cardNumber, days] of Object.entries(sample.drivers)) {
                assert.deepEqual(
                    await fileTotals(manager, file, { cardNumber }),
                    days,
                );
                await assertDays(
                    manager,
                    await addDriver(manager, cardNumber),
                    days,
                );
            }
        }
    },
);

test(
    'a real card and its vehicle merge alike in either order, and part again',
    options,
    async () => {
        const pair = ['card-gen2v2.tgd', 'vehicle-gen2v2.tgd'];
        for (const names of [pair, pair.toReversed()]) {
            const manager = await signUpManager(server);
            const files = [
                await addAndAssign(manager, names[0]),
                await addAndAssign(manager, names[1]),
            ];
            const { driverId: id, cardNumber } = files.find(
                ({ kind }) => kind === 'card',
            );
            await assertDays(manager, { id }, expected[pair.join(' + ')].days);

            await manager.call(routes.deleteFile, byId(files[0]));
            const { days, drivers } = expected[names[1]];
            await assertDays(manager, { id }, days ?? drivers[cardNumber]);
        }
    },
);

test(
    'odd files give the same days as a sound one, or fail with their reason',
    options,
    async () => {
        const solo = await signUpManager(server, { solo: true });
        const { days } = expected['card-gen1-gaps.c1b'];
        const readable = {
            'no-signatures.ddd': 'unverifiable',
            'code-page-0.ddd': 'valid',
            'prefix-7606.ddd': 'valid',
            'renewed-card.ddd': 'valid',
            'signature-tag-81.ddd': 'valid',
            'trailing-padding.DDD': 'valid',
            'unknown-block.esm': 'valid',
        };
        for (const [name, signature] of Object.entries(readable)) {
            const file = await add(solo, read(`odd/${name}`));
            assert.deepEqual(
                [file.signature, file.driverId],
                [signature, solo.driverId],
                name,
            );
            assert.deepEqual(await fileTotals(solo, file), days, name);
        }

        const edited = await add(solo, read('odd/edited-activity.ddd'), {
            readAt: '2020-01-01T00:00:00Z',
        });
        assert.equal(edited.signature, 'invalid');
        assert.deepEqual(
            (await fileTotals(solo, edited))['2015-04-07'],
            [342, 234, 0, 1],
        );
        await assertDays(solo, { id: solo.driverId }, days);

        assertRefused(
            await solo.upload(read('odd/cut-short.ddd')),
            422,
            'file_cut_short',
        );
        assertRefused(
            await solo.upload(read('odd/company-card.ddd')),
            422,
            'company_card',
        );
        assertRefused(
            await solo.upload(read('odd/web-page.ddd')),
            422,
            'not_a_tachograph_file',
        );
    },
);
