import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { DAY, toMinutes } from '@tachomira/hours';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile } from '../dev/writer/index.js';

const NAMES = Array.from({ length: 60 }, (_, index) => `Driver ${index + 10}`);

const app = await setUpApp();

test('a manager finds their way in a large fleet', async (t) => {
    const manager = await signUpManager(app.server);
    await manager.upload(
        writeCardFile({
            firstNames: 'OLD',
            surname: 'HAND',
            activities: parseTimeline(
                'R6:00 D5:00 R13:00',
                toMinutes(new Date()) - 90 * DAY,
            ),
        }),
    );
    const page = await app.open(t, {
        as: manager,
        path: '/fleet',
        width: 1280,
    });
    const button = (name, scope = page) => scope.getByRole('button', { name });
    const heading = (name) => page.getByRole('heading', { name });
    const focused = page.locator(':focus');

    async function press(key, reached) {
        await page.keyboard.press(key);
        await focused.and(button(reached)).waitFor();
    }

    await t.test(
        'drivers made from an archive are offered its tidy-up, and open on their last recorded days',
        async () => {
            await button('Create drivers and vehicles').click();
            await heading('OLD HAND').waitFor();
            await page.getByRole('tab', { name: 'Infractions 1' }).click();
            await page.waitForURL(/\/fleet\/\d+\?tab=infractions$/);
            await button('Tidy up').click();
            await button(/Break taken too late.*Reviewed/).waitFor();

            await button('Actions').click();
            await page
                .getByRole('dialog')
                .getByRole('button', { name: /^Prepare for an inspection/ })
                .click();
            await button(/^OLD HAND.*27 days/).waitFor();
            await page.goBack();
        },
    );

    await t.test(
        'inviting one of them again leads to the same record',
        async () => {
            await button('Invite driver').click();
            await page.getByLabel('Full name').fill('Old Hand');
            await button(/^OLD HAND/, page.getByRole('dialog')).click();
            await page.getByRole('dialog', { name: 'Invite code' }).waitFor();
            assert.equal(
                (await manager.call(routes.listDrivers)).counts.all,
                1,
            );
        },
    );

    await t.test(
        'Home sums up many of a kind, and the detail follows a filter but not a search',
        async () => {
            for (const fullName of NAMES)
                await manager.call(routes.createDriver, { body: { fullName } });
            await page.goto('/');
            await button(
                'Card downloads overdue Driver 10, Driver 11 and 59 more',
            ).click();
            await heading('Driver 10').waitFor();

            await page.getByRole('searchbox').fill('old');
            await page
                .getByRole('radio', { name: 'Overdue 1', exact: true })
                .waitFor();
            assert.ok(await heading('Driver 10').isVisible());

            await page.getByRole('radio', { name: 'All' }).click();
            await heading('OLD HAND').waitFor();
            await button('Clear').click();
        },
    );

    await t.test(
        'the keyboard walks the rows in order, enters a detail and comes back',
        async () => {
            await button(/^Driver 10/).focus();
            await press('End', 'OLD HAND');
            for (const name of NAMES.slice(-25).reverse())
                await press('Shift+Tab', name);
            await press('ArrowDown', 'Driver 46');

            await page.keyboard.press('Enter');
            await focused.getByText('No card data yet').waitFor();
            await press('Tab', /^(Dates|Actions):/);
            await press('Escape', /^Driver 46/);
            await press('Home', 'Driver 10');
            await assertAccessible(page);
        },
    );
});
