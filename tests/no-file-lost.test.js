import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { PLAIN_HTTP_HOST } from '../dev/browser/chromium.js';
import {
    declineReload,
    pickFiles,
    setUpApp,
    signIn,
} from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile } from '../dev/writer/index.js';

const OWN_CARD = { cardNumber: 'TEST000000000100', issuingState: 'ES' };

const cardFiles = (count) =>
    Array.from({ length: count }, (_, index) => ({
        name: `${index}.ddd`,
        bytes: writeCardFile({
            ...OWN_CARD,
            activities: parseTimeline(`D1:1${index}`, '2026-03-02T06:00:00Z'),
        }),
    }));

const app = await setUpApp();

const button = (page, name) => page.getByRole('button', { name, exact: true });
const openTab = (page, name) => page.getByRole('link', { name }).click();
const choose = (page, files) =>
    pickFiles(page, button(page, 'Choose files'), files);

async function sourcesAt(manager) {
    const { items } = await manager.call(routes.listFiles);
    return items.map(({ source }) => source).sort();
}

async function changeUser(page, user) {
    await openTab(page, 'Settings');
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await signIn(page, user);
}

test('over plain HTTP, a driver’s queued files wait out another user and reach both their companies', async (t) => {
    const first = await signUpManager(app.server);
    const second = await signUpManager(app.server, { name: 'Second Haulage' });
    const driver = await signUpDriver(first, OWN_CARD);
    const { inviteCode } = await second.call(routes.createDriver, {
        body: { fullName: 'Test Driver', cardNumber: OWN_CARD.cardNumber },
    });
    await driver.call(routes.redeemInvite, { body: { code: inviteCode } });
    const page = await app.open(t, {
        as: driver,
        path: '/read-card',
        baseURL: app.server.url.replace('127.0.0.1', PLAIN_HTTP_HOST),
    });
    assert.equal(await page.evaluate(() => window.isSecureContext), false);

    await page.route('/api/files', (request) => request.abort());
    await page.getByText('Ready to read').waitFor();
    await button(page, 'Start').click();
    await page.getByRole('heading', { name: 'Analysis' }).waitFor();
    await button(page, 'Back').click();
    await button(page, 'Upload file').click();
    await choose(page, cardFiles(1));
    await page.getByRole('heading', { name: 'Saved on this device' }).waitFor();
    await button(page, 'Back').click();
    for (const tab of ['Learn', 'Settings', 'Home']) {
        await openTab(page, tab);
        await page
            .getByRole('status')
            .getByText('3 files are queued')
            .waitFor();
    }
    await openTab(page, 'Files');
    await page.getByText('For Second Haulage').waitFor();

    await changeUser(page, first);
    await page.unroute('/api/files');
    await page.goto('/files');
    await page.getByText('No files yet').waitFor();
    assert.deepEqual(await sourcesAt(first), []);

    await changeUser(page, driver);
    await openTab(page, 'Files');
    await button(page, /Manual upload/).waitFor();
    await page.getByText('not sent yet').waitFor({ state: 'detached' });
    for (const manager of [first, second]) {
        assert.deepEqual(await sourcesAt(manager), ['manual', 'reader']);
    }
});

test('a bulk upload is never cut short in silence', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, { as: manager, path: '/upload' });
    const held = [];
    const fourUnderWay = new Promise((resolve) =>
        page.route('/api/files', (each) => held.push(each) === 4 && resolve()),
    );
    await choose(page, cardFiles(7));
    await fourUnderWay;

    await t.test('the browser asks before it leaves the page', async () => {
        assert.equal(await declineReload(page), 'beforeunload');
    });

    await t.test(
        'after an expired session, it says what is left to send',
        async () => {
            await Promise.all(
                held.map((each) => each.fulfill({ status: 401 })),
            );
            await page.unroute('/api/files');
            await signIn(page, manager);

            await page.getByText('3 files were not sent').waitFor();
            await button(page, 'Show').click();
            await page.getByText('Added4', { exact: true }).waitFor();
            assert.equal((await sourcesAt(manager)).length, 4);
        },
    );
});

test('files that another tab sends count as added in the tab that queued them', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, { as: manager, path: '/upload' });
    await page.route('/api/files', (each) => each.abort());
    await choose(page, cardFiles(3));
    await page.getByRole('heading', { name: 'Saved on this device' }).waitFor();

    const otherTab = await page.context().newPage();
    await otherTab.goto('/');
    await page.getByText('Added3', { exact: true }).waitFor();
});
