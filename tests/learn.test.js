import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';

const app = await setUpApp();

test('a driver reads a lesson offline and answers its question', async (t) => {
    const driver = await signUpManager(app.server, { solo: true });
    const page = await app.open(t, { as: driver, path: '/learn' });
    for (const reminder of [
        'Every 28 days',
        'Every 3 months',
        'serious penalty',
    ]) {
        await page.getByText(reminder).waitFor();
    }
    await assertAccessible(page);
    await page.waitForLoadState('networkidle');
    await page.context().setOffline(true);

    await page.getByRole('button', { name: /^Breaks/ }).click();
    await page.getByRole('heading', { name: 'Stop for 45 minutes' }).waitFor();
    assert.equal(await page.getByRole('img', { name: /^Timeline/ }).count(), 3);

    await page.getByRole('radio', { name: '20 minutes' }).click();
    await page.getByText('Not quite').waitFor();
    await page.getByRole('radio', { name: '30 minutes' }).press('Space');
    await page.getByText('the second part is at least 30 minutes').waitFor();
    await assertAccessible(page);

    await page.getByRole('button', { name: 'Next lesson' }).click();
    await page
        .getByRole('heading', { name: 'Daily and weekly rest' })
        .waitFor();
    await page.context().setOffline(false);
    await page.reload();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
    await page.getByRole('link', { name: 'Learn' }).click();
    await page.getByRole('button', { name: /^Breaks.*Done/ }).waitFor();
    await page.getByText('1 of 8 done').waitFor();
});
