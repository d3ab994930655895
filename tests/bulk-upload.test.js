import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { DAY, toMinutes } from '@tachomira/hours';
import { zipSync } from 'fflate';
import {
    assertAccessible,
    dropFiles,
    pickFiles,
    setUpApp,
} from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile, writeVehicleFile } from '../dev/writer/index.js';

/** Three downloads of a driver and their lorry, by age in days. E was last seen long ago. */
const DOWNLOADS = {
    A: [5, 33, 61],
    B: [5, 33, 61],
    C: [5, 33, 61],
    D: [5, 33, 61],
    E: [400, 428, 456],
};

/** 30 files in folders. Each day in them has one late break. */
function fleetArchive() {
    const today = Math.floor(toMinutes(new Date()) / DAY) * DAY;
    const entries = Object.entries(DOWNLOADS).flatMap(([letter, ages]) =>
        ages.flatMap((age) => {
            const driver = {
                cardNumber: `TEST${letter}00000000000`,
                firstNames: 'DRIVER',
                surname: letter,
                activities: parseTimeline(
                    'R6:00 D5:00 R13:00',
                    today - age * DAY,
                ),
            };
            const lorry = {
                vin: `TESTVEH000000000${letter}`,
                plate: `LORRY ${letter}`,
                drivers: [driver],
            };
            return [
                [`cards/${letter}/${age}.DDD`, writeCardFile(driver)],
                [`lorries/${letter}/${age}.v1b`, writeVehicleFile(lorry)],
            ];
        }),
    );
    return Object.fromEntries(entries);
}

const app = await setUpApp();

test('an archive becomes a fleet', async (t) => {
    const folder = await mkdtemp(join(tmpdir(), 'tachomira-'));
    t.after(() => rm(folder, { recursive: true }));
    const archive = fleetArchive();
    const manager = await signUpManager(app.server);
    const page = await app.open(t, {
        as: manager,
        path: '/upload',
        width: 1280,
    });
    const button = (name) => page.getByRole('button', { name });

    async function fleet() {
        const drivers = await manager.call(routes.listDrivers);
        const vehicles = await manager.call(routes.listVehicles);
        return [
            ...drivers.items.map(
                ({ fullName, openInfractions }) =>
                    `${fullName}: ${openInfractions} open`,
            ),
            ...vehicles.items.map(({ plate }) => plate),
        ].sort();
    }

    const fleetOf = (letters, open) =>
        [...letters]
            .flatMap((letter) => [
                `DRIVER ${letter}: ${open} open`,
                `LORRY ${letter}`,
            ])
            .sort();

    async function expectSummary(counts) {
        for (const [label, count] of Object.entries(counts)) {
            await page.getByText(`${label}${count}`, { exact: true }).waitFor();
        }
    }

    await t.test(
        'a ZIP of 30 files dropped into an empty company creates every driver and vehicle',
        async () => {
            const extras = {
                'read me.txt': Buffer.from('From the old office'),
                'cards/empty.ddd': new Uint8Array(),
            };
            await writeFile(
                join(folder, 'fleet.zip'),
                zipSync({ ...extras, ...archive }),
            );
            await button('Choose files').waitFor();
            await dropFiles(page, [join(folder, 'fleet.zip')]);

            await expectSummary({
                Added: 30,
                'Already there': 0,
                Unassigned: 30,
                Failed: 1,
            });
            await page.getByText('1 other file was skipped').waitFor();
            await assertAccessible(page);

            await button('Create drivers and vehicles').click();
            await expectSummary({ Unassigned: 0 });
            assert.deepEqual(await fleet(), fleetOf('ABCDE', 3));
        },
    );

    await t.test(
        'one step reviews old infractions and retires what is long gone',
        async () => {
            await page
                .getByRole('checkbox', {
                    name: 'Mark 7 infractions as reviewed',
                })
                .waitFor();
            await page
                .getByRole('checkbox', { name: 'Drivers: 1. Vehicles: 1.' })
                .waitFor();
            await button('Tidy up').click();

            await page.getByText('Old records tidied up').waitFor();
            assert.deepEqual(await fleet(), fleetOf('ABCD', 2));
        },
    );

    await t.test(
        'a dropped folder is searched to any depth, and files are known by their bytes',
        async () => {
            await mkdir(join(folder, 'inbox'));
            await writeFile(
                join(folder, 'inbox', 'attachment.bin'),
                archive['cards/A/5.DDD'],
            );
            await dropFiles(page, [folder]);

            await expectSummary({ 'Already there': 31, Added: 0, Failed: 1 });
        },
    );

    await t.test(
        'Stop lets the files under way arrive, and sends no more',
        async () => {
            let release;
            const held = new Promise((resolve) => (release = resolve));
            await page.route('/api/files', (route) =>
                held.then(() => route.continue()),
            );
            const files = Object.values(archive).map((bytes, index) => ({
                name: `${index}.ddd`,
                bytes,
            }));
            await pickFiles(page, button('Choose files'), files);
            await button('Stop').click();
            release();

            await page.getByText('26 files were not sent').waitFor();
            await expectSummary({ 'Already there': 4 });
        },
    );

    await t.test(
        'Fleet and Vehicles are full, each entry with its files',
        async () => {
            await button('Open Fleet').click();
            await page.getByRole('radio', { name: 'All 4' }).waitFor();
            for (const letter of 'ABCD')
                await button(
                    new RegExp(
                        `DRIVER ${letter} Downloaded.*2 open infractions`,
                    ),
                ).waitFor();
            await button('1 driver who left').waitFor();

            await page.getByRole('link', { name: 'Vehicles' }).click();
            for (const letter of 'ABCD')
                await button(new RegExp(`^LORRY ${letter}`)).waitFor();
            await button('1 deleted vehicle').waitFor();

            await button(/^LORRY A/).click();
            await page.getByRole('tab', { name: 'Files' }).click();
            await button(/Analysed.*Manual upload/)
                .nth(2)
                .waitFor();
        },
    );
});
