import { test } from 'node:test';
import { COLORS } from '@tachomira/theme';
import { setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';

const SWITCHES = 20;

const app = await setUpApp();

test('icons follow every change of theme, also while screens are being drawn', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, { as: manager, path: '/fleet' });
    const tab = page.getByRole('link', { name: 'Fleet', exact: true });

    for (let turn = 0; turn < SWITCHES; turn++) {
        const colorScheme = turn % 2 === 0 ? 'dark' : 'light';
        await page.emulateMedia({ colorScheme });
        await tab
            .locator(`svg[stroke="${COLORS[colorScheme].brand}"]`)
            .waitFor();
        await page.waitForTimeout(50);
    }
});
