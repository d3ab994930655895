import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { DAY, toMinutes, WEEK, weekStart } from '@tachomira/hours';
import { assertAccessible, setUpApp } from '../dev/browser/index.js';
import { signUp, signUpDriver, signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile } from '../dev/writer/index.js';

const app = await setUpApp();

const button = (scope, name) => scope.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tab = (page, name) => page.getByRole('link', { name });
const filter = (page, name) => page.getByRole('radio', { name, exact: true });

test('a new company gets its first driver', async (t) => {
    const page = await app.open(t, {
        path: '/register',
        permissions: ['clipboard-read', 'clipboard-write'],
    });
    const shownCode = page
        .getByRole('dialog', { name: 'Invite code' })
        .getByText(/^[A-Z0-9]{8}$/);

    await t.test(
        'acceptance check 1: an empty company has no drivers yet and nothing overdue',
        async () => {
            await field(page, 'Your name').fill('New Manager');
            await field(page, 'E-mail').fill('new.manager@example.test');
            await field(page, 'Password').fill('long enough');
            await button(page, 'Create account').click();
            await button(page, 'Create a company').click();
            await field(page, 'Company name').fill('New Haulage');
            await button(page, 'Create company').click();

            await page
                .getByRole('heading', { name: 'Nothing overdue' })
                .waitFor();
            await assertAccessible(page);
            await tab(page, 'Fleet').click();
            await page.getByText('No drivers yet').waitFor();
            await assertAccessible(page);
        },
    );

    await t.test(
        'a first step on Home invites a driver, whose code can be replaced and passed on',
        async () => {
            await tab(page, 'Home').click();
            await button(page, 'Invite a driver').click();
            await field(page, 'Full name').fill('First Driver');
            await field(page, 'Card number').fill('too short');
            await button(page, 'Create invite code').click();
            await page.getByText('A card number has 16 letters').waitFor();
            await assertAccessible(page);
            await field(page, 'Card number').fill('');
            await button(page, 'Create invite code').click();

            const firstCode = await shownCode.textContent();
            await button(page, 'Replace code').click();
            const question = page.getByRole('dialog', {
                name: 'Replace this code?',
            });
            await button(question, 'Replace code').click();
            await question.waitFor({ state: 'detached' });
            const code = await shownCode.textContent();
            assert.notEqual(code, firstCode);

            await button(page, 'Copy: Works once').click();
            await page.getByText('Copied').waitFor();
            assert.equal(
                await page.evaluate(() => navigator.clipboard.readText()),
                code,
            );
        },
    );

    await t.test(
        'acceptance check 2: the driver enters the code, and sees Home without the Fleet tab',
        async (t) => {
            const driver = await app.open(t, { as: await signUp(app.server) });
            await button(driver, 'Join with an invite code').click();
            await field(driver, 'Invite code').fill(
                await shownCode.textContent(),
            );
            await button(driver, 'Join company').click();

            await driver.getByText('No card data yet').waitFor();
            assert.deepEqual(await driver.getByRole('link').allTextContents(), [
                'Home',
                'Files',
                'Learn',
                'Settings',
            ]);
        },
    );
});

test('a manager looks after a driver', async (t) => {
    // Two reduced weekly rests in a row, and in the last week a late break.
    const shifts = (count) => Array(count).fill('D4:00').join(' R20:00 ');
    const work = `R46:00 ${shifts(6)} R36:00 ${shifts(6)} R44:00
        ${shifts(5)} R68:00 ${shifts(5)} R68:00 D5:00 R60:00`;
    const start = weekStart(toMinutes(new Date())) - 6 * WEEK - 2 * DAY;
    const cardNumber = 'TEST000000000100';

    const manager = await signUpManager(app.server);
    const driver = await signUpDriver(manager, {
        fullName: 'Inês Test',
        cardNumber,
    });
    await manager.call(routes.createDriver, {
        body: { fullName: 'Other Driver' },
    });
    await manager.upload(
        writeCardFile({ cardNumber, activities: parseTimeline(work, start) }),
    );

    const page = await app.open(t, {
        as: manager,
        path: '/fleet',
        width: 1280,
    });
    const sheet = page.getByRole('dialog');
    const row = button(page, /^Inês Test/);
    const ownFiles = async () => (await driver.send(routes.listFiles)).status;

    await t.test(
        'a search finds them, and their detail has an address',
        async () => {
            await filter(page, 'All 2').waitFor();
            await page.getByRole('searchbox').fill(' ines ');
            await filter(page, 'All 1').waitFor();
            await filter(page, 'Infractions 1').click();
            await row.getByText('2 open infractions').click();
            await page.waitForURL(/\/fleet\/\d+\?/);

            await page.reload();
            await row.waitFor();
            await button(page, 'Break taken too late').waitFor();
            await button(page, 'Weekly rest missing').waitFor();
            await assertAccessible(page);
            await button(page, /Time left 4 h 30 min of driving/).click();
            await sheet.getByText('56:00').waitFor();
            await button(sheet, 'Close').click();
        },
    );

    await t.test('an infraction is commented on and reviewed', async () => {
        await button(page, 'Break taken too late').click();
        await button(sheet, 'Add a comment').click();
        await field(page, 'Comment').fill('Taken up with the driver');
        await button(sheet, 'Save').click();
        await button(sheet, 'Mark as reviewed').click();
        await button(sheet, 'Reopen').waitFor();
        await button(sheet, 'Close').click();

        await button(page, 'Reviewed · 1 comment').waitFor();
        await row.getByText('1 open infraction').waitFor();
    });

    await t.test(
        'an older one is pointed out, and international goods transport lifts it',
        async () => {
            await button(page, 'Dates:').click();
            await button(sheet, 'Last 28 days').click();
            await button(
                page
                    .getByRole('status')
                    .filter({ hasText: 'before the days shown' }),
                'Show',
            ).click();
            await button(page, 'Weekly rest missing').click();
            await button(sheet, 'Edit driver').click();
            await sheet
                .getByRole('switch', { name: 'International goods transport' })
                .click();
            await button(sheet, 'Save').click();
            await sheet.waitFor({ state: 'detached' });

            await tab(page, 'Fleet').click();
            await filter(page, 'Infractions').click();
            await page.getByText('No open infractions').waitFor();
        },
    );

    await t.test(
        'leaving ends their access and keeps their files, and they can be brought back',
        async () => {
            await filter(page, 'All 2').click();
            await row.click();
            await button(page, 'Actions: Inês Test').click();
            await button(sheet, 'Mark as left').click();
            await sheet.getByText('What stays').waitFor();
            await button(sheet, 'Mark as left').click();
            await filter(page, 'All 1').waitFor();
            assert.equal(await ownFiles(), 403);

            await button(page, '1 driver who left').click();
            await row.click();
            await page.getByRole('tab', { name: 'Files' }).click();
            await button(page, 'Manual upload').waitFor();
            await button(page, 'Bring back').click();
            await page.getByText('No driver has left').waitFor();
            assert.equal(await ownFiles(), 200);
        },
    );
});
