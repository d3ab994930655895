import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeVehicleFile } from '../dev/writer/index.js';

const NOW = '2026-10-10T12:00:00Z';
const VIN = 'TESTVEH0000000001';

const app = await setUpApp({ now: NOW });

const fileOfDay = (date) =>
    writeVehicleFile({
        vin: VIN,
        lastCalibration: '2026-06-01',
        drivers: [
            {
                cardNumber: 'TEST000000000100',
                activities: parseTimeline('D2:00', `${date}T08:00:00Z`),
            },
        ],
    });

test('a manager looks after a vehicle', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, { as: manager, now: NOW });
    const sheet = page.getByRole('dialog');
    const button = (name, scope = page) => scope.getByRole('button', { name });
    const field = (name) => sheet.getByLabel(name, { exact: true });
    const saved = async () =>
        (await manager.call(routes.listVehicles)).items[0];

    await t.test('it is added as people type it', async () => {
        await page.getByRole('link', { name: 'Vehicles' }).click();
        await page.getByText('No vehicles yet').waitFor();
        await button('Add vehicle').click();
        await field('Plate').fill('1234 ABC');
        await field('VIN').fill('testveh');
        await field('Last calibration').fill('2024-10-15');
        await button('Add vehicle', sheet).click();
        await sheet.getByText('A VIN has 17 letters and digits.').waitFor();
        await assertAccessible(page);

        await field('VIN').fill('testveh-00000 00001');
        await button('Add vehicle', sheet).click();
        await page.getByRole('heading', { name: '1234 ABC' }).waitFor();
        assert.equal((await saved()).vin, VIN);
    });

    await t.test(
        'acceptance check 9: calibrated 2 years minus 5 days ago, it is due soon',
        async () => {
            await button('Back').click();
            await page.getByRole('radio', { name: 'Due soon 1' }).click();
            await button(/^1234 ABC.*Calibration due 15 Oct 5 days/).waitFor();
            await assertAccessible(page);

            const { deadlines } = await saved();
            assert.equal(
                deadlines.find(({ kind }) => kind === 'calibration').state,
                'due_soon',
            );
        },
    );

    await t.test(
        'files fill in serial and calibration, and an edit made meanwhile keeps them',
        async () => {
            await button(/^1234 ABC/).click();
            await button('Actions: 1234 ABC').click();
            await button('Edit vehicle').click();
            await field('Plate').fill('5678 DEF');
            await manager.upload(fileOfDay('2026-07-10'));
            await manager.upload(fileOfDay('2026-07-15'));
            await button('Save').click();

            await page.getByRole('heading', { name: '5678 DEF' }).waitFor();
            await button(/^Calibration due 1 Jun 2028/).waitFor();
            assert.ok((await saved()).tachoSerial);
        },
    );

    await t.test('day 90 and the missing days are named', async () => {
        await button(/^Download due 15 Oct.*Day 90: 13 Oct/).waitFor();
        await assertAccessible(page);
        await button(/^4 days missing/).click();
        await sheet.getByText('11 Jul – 14 Jul').waitFor();
        await button('Close').click();
    });

    await t.test(
        'deleting says what stays, and it can be brought back',
        async () => {
            await button('Actions: 5678 DEF').click();
            await button('Delete vehicle').click();
            await sheet
                .getByText('the law requires 12 months of records')
                .waitFor();
            await button('Delete vehicle').click();
            await sheet.waitFor({ state: 'detached' });
            await button(/^Back$/).click();
            await page.getByRole('radio', { name: 'All' }).click();
            assert.equal(
                (await manager.call(routes.listFiles)).items.length,
                2,
            );

            await button('1 deleted vehicle').click();
            await button(/^5678 DEF/).click();
            await button('Bring back').click();
            await button(/^Download due 15 Oct/).waitFor();
        },
    );
});
