import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { addDays } from '@tachomira/hours';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';

const app = await setUpApp();

const newDriver = async (details) =>
    signUpDriver(await signUpManager(app.server), details);
const filesOf = async (user) => (await user.call(routes.listFiles)).items;
const press = (page, name) =>
    page.getByRole('button', { name, exact: true }).click();
const seeHeading = (page, name) =>
    page.getByRole('heading', { name, exact: true }).waitFor();
const seeDays = (page) =>
    page
        .getByText(/\d:\d\d driving/)
        .first()
        .waitFor();
const queueBanner = (page) =>
    page.getByRole('status').filter({ hasText: /1 file/ });

async function simulate(page, scenario) {
    await press(page, 'Simulator');
    await page.getByRole('button', { name: 'What happens' }).click();
    await page.getByRole('radio', { name: scenario }).click();
    await press(page, 'Close');
}

/** The web app fetches its screens in the background, where a phone has them installed. */
async function goOffline(page) {
    await seeHeading(page, 'Ready to read');
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);
}

test('acceptance check 3: a card read is parsed, and the next download is due in 28 days', async (t) => {
    const driver = await newDriver();
    const page = await app.open(t, { as: driver, path: '/read-card' });

    await seeHeading(page, 'Ready to read');
    await assertAccessible(page);
    await press(page, 'Start');
    await page.getByText(/Block \d+ of 37/).waitFor();
    await press(page, 'Cancel');
    await press(page, 'Start');
    await seeHeading(page, 'Analysis');
    await seeDays(page);
    await queueBanner(page).waitFor({ state: 'detached' });

    const files = await filesOf(driver);
    const [deadline] = (await driver.call(routes.listDeadlines)).items;

    assert.deepEqual(
        files.map(({ status, source, signature }) => [
            status,
            source,
            signature,
        ]),
        [['parsed', 'reader', 'valid']],
    );
    assert.equal(deadline.kind, 'card_download');
    assert.equal(deadline.dueAt, addDays(files[0].uploadedAt.slice(0, 10), 28));
});

test('acceptance check 4: a missing reader is named, as is every other failure', async (t) => {
    const driver = await newDriver({ cardNumber: 'TEST000000000100' });
    const page = await app.open(t, { as: driver, path: '/read-card' });

    await simulate(page, 'No reader');
    await press(page, 'Start');
    await seeHeading(page, 'No reader detected');
    await assertAccessible(page);

    for (const [scenario, message] of [
        ['pulled out', 'Card removed'],
        ['mute', 'Card unreadable'],
        ['colleague', 'Not allowed'],
        ['permission', 'USB permission denied'],
    ]) {
        await simulate(page, scenario);
        await press(page, 'Try again');
        await seeHeading(page, message);
    }
    assert.deepEqual(await filesOf(driver), []);
    assert.equal(await page.getByText('1 file').count(), 0);

    await press(page, 'Allow USB access');
    await page.getByText(/Block \d+ of 37/).waitFor();
});

test('acceptance check 10: a card read offline is queued, outlives a reload and is sent on reconnecting', async (t) => {
    const driver = await newDriver();
    const page = await app.open(t, { as: driver, path: '/read-card' });

    await goOffline(page);
    await page
        .getByText('Offline. The file is sent when you reconnect.')
        .waitFor();
    const startedAt = new Date();
    await press(page, 'Start');
    await seeHeading(page, 'Analysis');
    const readAt = new Date();
    await seeDays(page);
    await queueBanner(page).waitFor();

    // For the reload, the app itself can be fetched but the API cannot.
    await page.route('**/api/**', (request) => request.abort());
    await page.context().setOffline(false);
    await page.reload();
    await seeDays(page);
    await queueBanner(page).waitFor();
    assert.deepEqual(await filesOf(driver), []);

    await page.context().setOffline(true);
    await page.unroute('**/api/**');
    await page.context().setOffline(false);
    await queueBanner(page).waitFor({ state: 'detached' });
    await seeDays(page);

    const [file, ...others] = await filesOf(driver);
    const downloadedAt = new Date(file.downloadedAt);

    assert.deepEqual([file.status, others], ['parsed', []]);
    assert.ok(downloadedAt >= startedAt && downloadedAt <= readAt);
});

test('a manager analyses a colleague’s card offline, follows it to the server, and goes back for the next', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, { as: manager, path: '/read-card' });

    await simulate(page, 'colleague');
    await goOffline(page);
    await press(page, 'Start');
    await seeHeading(page, 'Test Colleague');
    await seeDays(page);

    await page.context().setOffline(false);
    await page.waitForURL(/fileId=/);
    await seeDays(page);
    assert.equal((await filesOf(manager))[0].driverId, null);

    await press(page, 'Back');
    await seeHeading(page, 'Ready for the next card');
    await page.getByText(/^Test Colleague.*Sent$/).waitFor();
});
