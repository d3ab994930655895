import assert from 'node:assert/strict';
import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { toMinutes } from '@tachomira/hours';
import { createI18n } from '@tachomira/locales';
import writeServiceWorker from '@tachomira/mobile/web-build/service-worker.cjs';
import { setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { generateWork } from '../dev/timelines/index.js';
import { EXPORT_FOLDER, devWebApp } from '../dev/web-app.js';
import { writeCardFile } from '../dev/writer/index.js';

const folder = await mkdtemp(join(tmpdir(), 'tachomira-release-'));
await cp(EXPORT_FOLDER, folder, { recursive: true });
after(() => rm(folder, { recursive: true }));

/** Puts out a release whose page carries its number. */
async function release(number) {
    const page = await readFile(join(EXPORT_FOLDER, 'index.html'), 'utf8');
    await writeFile(
        join(folder, 'index.html'),
        page.replace('<body', `<body data-release="${number}"`),
    );
    await writeServiceWorker(folder);
}

const runs = (page, number) =>
    page.locator(`body[data-release="${number}"]`).waitFor();
const heading = (page, name) =>
    page.getByRole('heading', { name, exact: true });

await release(1);
const app = await setUpApp(devWebApp(null, folder));

test('the web app keeps its files in the browser', async (t) => {
    const driver = await signUpManager(app.server, { solo: true });
    const activities = generateWork({
        seed: 1,
        end: toMinutes(new Date()),
        days: 7,
    });
    await driver.upload(writeCardFile({ activities }));

    const page = await app.open(t, { as: driver, serviceWorkers: 'allow' });
    const browser = page.context();
    const roadside = page.getByRole('button', { name: 'Roadside check' });
    await roadside.waitFor();
    await page.waitForFunction(
        () =>
            navigator.serviceWorker.controller &&
            Object.keys(localStorage).some((key) => key.includes('/timeline')),
    );

    await t.test('it starts with no connection, in any language', async () => {
        await browser.setOffline(true);
        await page.goto('/roadside');
        await page.getByText('Offline. Showing data as of').last().waitFor();
        await page.getByRole('button', { name: 'Language: English' }).click();
        await page.getByRole('radio', { name: 'Polski' }).click();
        await heading(page, createI18n('pl').t('roadside.title')).waitFor();
        await browser.setOffline(false);
    });

    await t.test('the API is never answered from its cache', async () => {
        const reply = await page.goto('/api/health');
        assert.equal(reply.fromServiceWorker(), false);
        const kept = await page.evaluate(async () => {
            const lists = (await caches.keys()).map(async (name) =>
                (await caches.open(name)).keys(),
            );
            return (await Promise.all(lists))
                .flat()
                .map(({ url }) => new URL(url).pathname);
        });
        assert.ok(kept.includes('/index.html'));
        assert.deepEqual(
            kept.filter((path) => path.startsWith('/api')),
            [],
        );
    });

    await t.test(
        'a page in use is offered a new release, and loses nothing',
        async () => {
            await page.goto('/fleet');
            await page.getByRole('searchbox').click();
            await page.keyboard.type('half a name');
            await release(2);
            await browser.setOffline(true);
            await browser.setOffline(false);

            await page.getByText('A new version is ready.').waitFor();
            assert.equal(
                await page.getByRole('searchbox').inputValue(),
                'half a name',
            );
            await page.getByRole('button', { name: 'Reload' }).click();
            await runs(page, 2);
            await heading(page, 'Fleet').waitFor();
        },
    );
});
