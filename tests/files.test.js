import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { tamper, writeCardFile } from '../dev/writer/index.js';

const card = (timeline, start) =>
    writeCardFile({
        firstNames: 'TEST',
        surname: 'HOLDER',
        activities: parseTimeline(timeline, start),
    });
const MONDAY = card('D3:00 R21:00', '2026-03-02T06:00:00Z');
const TUESDAY_WITHOUT_BREAK = tamper(
    card('D5:10 R11:00', '2026-03-03T06:00:00Z'),
);

const app = await setUpApp();

test('a manager looks after the files', async (t) => {
    const manager = await signUpManager(app.server, {
        displayName: 'Office',
        timeZone: 'Europe/Madrid',
    });
    await manager.upload(MONDAY, { name: 'monday.ddd' });
    const page = await app.open(t, {
        as: manager,
        path: '/files?filter=unassigned',
        width: 1280,
    });
    const button = (name) => page.getByRole('button', { name, exact: true });
    const onlyDriver = async () =>
        (await manager.call(routes.listDrivers)).items[0];

    async function filterBy(name) {
        await button(/^Status/).click();
        await page.getByRole('radio', { name }).click();
    }

    await t.test(
        'one tap creates the driver of an unassigned file',
        async () => {
            await button(/TEST HOLDER.*Unassigned.*Manual upload/).click();
            await button('Add as a new driver').waitFor();
            await assertAccessible(page);
            await button('Add as a new driver').click();

            await page.getByText('No files match').waitFor();
            assert.equal((await onlyDriver()).fullName, 'TEST HOLDER');
        },
    );

    await t.test(
        'a file moves to a driver with another card only after a question, and back by its number',
        async () => {
            const { id } = await manager.call(routes.createDriver, {
                body: { fullName: 'Colleague', cardNumber: 'OTHER00000000000' },
            });
            const owner = async () =>
                (await manager.call(routes.listFiles)).items[0].driverName;
            await button('Choose a driver').click();
            await button(/^Colleague/).click();
            await page.getByText('Assign to Colleague?').waitFor();
            await assertAccessible(page);
            assert.equal(await owner(), 'TEST HOLDER');

            await button('Assign').click();
            await page
                .getByRole('heading', { name: 'Colleague', exact: true })
                .waitFor();
            assert.equal(await owner(), 'Colleague');

            await button('Choose a driver').click();
            await button(/^Go by the card number/).click();
            await page.getByRole('heading', { name: 'TEST HOLDER' }).waitFor();
            await manager.call(routes.markDriverLeft, { params: { id } });
        },
    );

    await t.test('the original is saved unchanged', async () => {
        await page.getByText('Genuine and unchanged').waitFor();
        const [saved] = await Promise.all([
            page.waitForEvent('download'),
            button('Save original').click(),
        ]);

        assert.equal(saved.suggestedFilename(), 'monday.ddd');
        assert.deepEqual(
            await readFile(await saved.path()),
            Buffer.from(MONDAY),
        );
    });

    await t.test('a corrected download date moves the deadline', async () => {
        const date = page.getByLabel('Download date', { exact: true });
        await button('Correct download date').click();
        await date.fill('2026-03-02');
        await page.getByText('Choose a day from 3 Mar 2026').waitFor();
        await date.fill('2026-03-10');
        await button('Save').click();

        await date.waitFor({ state: 'detached' });
        await page.getByText('10 Mar 2026').waitFor();
        assert.equal((await onlyDriver()).deadlines[0].dueAt, '2026-04-07');
    });

    await t.test('a search finds a file, or offers the way back', async () => {
        const row = button(/Manual upload/);
        await filterBy('All files');
        await row.waitFor();
        await page.getByRole('searchbox').fill('nobody');
        await page.getByText('No files match').waitFor();
        await page.getByRole('searchbox').fill('holder monday');
        await row.waitFor();

        await filterBy('Failed');
        await button('Show all files').click();
        assert.equal(await page.getByRole('searchbox').inputValue(), '');
    });

    await t.test(
        'a file from elsewhere appears without a reload, with its verdict',
        async () => {
            await filterBy('No valid signature');
            await page.getByText('No files match').waitFor();
            await manager.upload(TUESDAY_WITHOUT_BREAK, {
                name: 'tuesday.ddd',
            });

            await button(/Bad signature/).click();
            await page
                .getByText('The data does not match its signature')
                .waitFor();
        },
    );

    await t.test(
        'acceptance check 11: deleting a file takes its activities and infractions out of Analysis',
        async () => {
            const { id } = await onlyDriver();
            await page.goto(
                `/analysis?driverId=${id}&from=2026-03-02&to=2026-03-03`,
            );
            await page.getByText('5:10 driving').waitFor();
            await page.getByRole('tab', { name: 'Infractions 1' }).waitFor();

            await button('Details').click();
            await button('Delete').click();
            await page
                .getByRole('dialog')
                .getByText('at least 12 months')
                .waitFor();
            await button('Delete file').click();

            await page.getByText('3:00 driving').waitFor();
            assert.equal(await page.getByText('5:10 driving').count(), 0);
            await page.getByRole('tab', { name: 'Infractions' }).click();
            await page.getByText('No infractions', { exact: true }).waitFor();
        },
    );

    await t.test('the deletion is on record', async () => {
        await page.getByRole('link', { name: 'Files' }).click();
        await filterBy('Deleted');

        await page
            .getByText(
                /tuesday\.ddd.*Deleted by Office.*1 infraction went with it/s,
            )
            .waitFor();
        await assertAccessible(page);
    });
});
