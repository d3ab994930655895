import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { seedDemo } from '../dev/demo/index.js';
import {
    minutesIn,
    readArchive,
    readPdf,
    readWorkbook,
} from '../dev/testing/documents.js';

// The demo fleet's work depends on the day.
const now = '2027-01-07T12:00:00Z';
const app = await setUpApp({ now });
const { manager, driver } = await seedDemo(app.server);

const press = (scope, name) => scope.getByRole('button', { name }).click();

async function download(page, name) {
    const started = page.waitForEvent('download');
    await press(page, name);
    const file = await started;
    assert.match(file.url(), /\/api\/downloads\//);
    return buffer(await file.createReadStream());
}

async function analysisOf(q) {
    const [{ id }] = (await manager.call(routes.listDrivers, { query: { q } }))
        .items;
    return manager.call(routes.getDriverAnalysis, { params: { id } });
}

test('a manager gets the fleet ready for an inspection, and a driver acknowledges', async (t) => {
    const page = await app.open(t, {
        as: manager,
        now,
        path: '/fleet',
        width: 1280,
    });
    await press(page, 'Prepare for an inspection');

    await t.test('original files', async () => {
        const card = page.getByRole('region', { name: 'Original files' });
        await card
            .getByRole('button', { name: /Andrés Molina.*27 days/ })
            .waitFor();
        await assertAccessible(page);

        const archive = Object.entries(
            readArchive(await download(page, 'Download ZIP')),
        );
        const { items } = await manager.call(routes.listFiles, {
            query: { limit: 200 },
        });
        assert.ok(archive.length > 10);
        for (const [name, digest] of archive) {
            const { kind } = items.find(({ sha256 }) => sha256 === digest);
            assert.match(
                name,
                kind === 'card' ? /^C_DEMO.*\.TGD$/ : /^V_.*\.TGD$/,
            );
        }
    });

    await t.test('driving without a card', async () => {
        const card = page.getByRole('region', {
            name: 'Driving without a card',
        });
        const lorry = card.getByRole('button', { name: '9072 LFC' });
        await card.getByText('1 vehicle has something to explain').waitFor();
        assert.match(
            await lorry.innerText(),
            /1 trip without a card.*55.km\s1 card not in the fleet/,
        );

        await lorry.press('Enter');
        await press(page, 'Add driver: Samuel Ortega');
        await page.getByText('is in the fleet now').waitFor();
        await page.goBack();
        await lorry
            .and(page.locator(':focus'))
            .filter({ hasNotText: 'not in the fleet' })
            .waitFor();
    });

    await t.test('hours', async () => {
        const { Hours } = await readWorkbook(
            await download(page, 'Download spreadsheet'),
        );
        const { name, days } = await analysisOf('Jürgen');
        assert.deepEqual(
            Hours.filter((row) => row.Driver === name).map((row) =>
                minutesIn(row.Driving),
            ),
            days.map(({ totals }) => totals.driving),
        );
    });

    await t.test('statements', async (t) => {
        await press(page, /Issue \d+ statements/);
        await press(page, /^Issue$/);
        await page
            .getByText('No infraction is waiting for a statement')
            .waitFor();

        const phone = await app.open(t, { as: driver, now, path: '/' });
        await press(phone, 'A statement to read');
        await phone.getByText('Break taken too late').first().waitFor();
        await assertAccessible(phone);
        await press(phone, 'Acknowledge');
        await phone.getByLabel('Your comment').fill('The lay-by was closed');
        await press(phone, 'I have read it');
        await phone
            .getByText(/Acknowledged in the app by Marta Soler/)
            .waitFor();
        await press(phone, 'Back');
        await phone.getByRole('button', { name: 'My statements' }).waitFor();

        const printed = (
            await readPdf(await download(page, 'Download PDF'))
        ).join();
        assert.match(
            printed,
            /Jürgen Köhler[^]*Marta Soler[^]*The lay-by was closed/,
        );

        await page.goto('/statements');
        await page.getByRole('searchbox').fill('soler');
        await page.getByRole('radio', { name: 'Waiting' }).click();
        await page.getByText('Nothing matches').waitFor();
        await page.getByRole('radio', { name: 'Acknowledged' }).click();
        await page.getByRole('button', { name: 'Marta Soler' }).waitFor();
    });
});

test('a gap note shows on the statement of a driver who signs on paper', async (t) => {
    const { driverId } = await analysisOf('Георги');
    const page = await app.open(t, {
        as: manager,
        now,
        path: `/fleet/${driverId}?tab=gaps`,
    });
    await press(page, /^Dates/);
    await press(page, 'Last 56 days');

    await page
        .getByRole('button', { name: /not recorded/ })
        .first()
        .click();
    await press(page, 'Add a note');
    await press(page, /What was it/);
    await page.getByRole('radio', { name: 'Sickness' }).click();
    await page.getByLabel('Details').fill('Болничен лист');
    await press(page, 'Save');
    await page.getByRole('button', { name: 'Delete note' }).waitFor();
    await page.getByRole('button', { name: 'Add a note' }).waitFor();
    await page.keyboard.press('Escape');

    await press(page, 'Actions: Георги Петров');
    await press(page, 'Prepare for an inspection');
    await press(page, 'Issue statement');
    await page.getByText('Not acknowledged yet').waitFor();
    await page.getByText('Болничен лист').waitFor();

    const printed = (
        await readPdf(await download(page, 'Download PDF'))
    ).join();
    assert.match(printed, /Георги Петров[^]*Sickness · Болничен лист/);

    await press(page, 'Actions: Георги Петров');
    await press(page, 'Mark as signed on paper');
    await press(page, /^Mark as signed$/);
    await page.getByText(/Signature on paper recorded by Elena Ruiz/).waitFor();
});
