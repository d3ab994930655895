import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { assertAccessible, setUpApp, signIn } from '../dev/browser/index.js';
import { createClient } from '../dev/testing/api-client.js';
import { signUp, signUpManager } from '../dev/testing/index.js';

const app = await setUpApp();

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name, exact: true });
const tab = (page, name) => page.getByRole('link', { name });

test('a new driver registers and continues solo in three taps', async (t) => {
    const taken = await signUp(app.server);
    const page = await app.open(t, { timezoneId: 'Europe/Amsterdam' });
    await field(page, 'E-mail').fill(taken.email);
    await assertAccessible(page);

    await button(page, 'Create an account').click();
    await field(page, 'Your name').fill('New Driver');
    await field(page, 'Password').fill('short');
    await page.keyboard.press('Enter');
    await page.getByText('Use at least 8 characters.').waitFor();
    await assertAccessible(page);
    await field(page, 'Password').fill('long enough');
    await page.keyboard.press('Enter');
    await page.getByText('This address already has an account').waitFor();
    await field(page, 'E-mail').and(page.locator(':focus')).waitFor();
    await field(page, 'E-mail').fill(' New.Driver@Example.test ');
    await button(page, 'Create account').click();

    await button(page, 'Continue solo').waitFor();
    await assertAccessible(page);
    await button(page, 'Continue solo').click();
    await tab(page, 'Settings').waitFor();

    const body = { email: 'new.driver@example.test', password: 'long enough' };
    const session = await createClient(app.server.url).call(routes.login, {
        body,
    });
    const { memberships } = await createClient(app.server.url, session).call(
        routes.getMe,
    );
    const [{ role, driverId, company }] = memberships;
    assert.ok(driverId);
    assert.deepEqual(
        [role, company.name, company.country, company.timeZone],
        ['manager', 'New Driver', 'NL', 'Europe/Amsterdam'],
    );
});

test("the browser's Back works for a visitor after a reload", async (t) => {
    const page = await app.open(t);
    await button(page, 'Create an account').click();
    await page.waitForURL('/register');
    await page.reload();
    await field(page, 'Your name').waitFor();

    await page.goBack();
    await page.getByRole('heading', { name: 'Sign in' }).waitFor();
});

test('a driver joins with a code as people type it, and gets no manager screens', async (t) => {
    const manager = await signUpManager(app.server);
    const { id, inviteCode } = await manager.call(routes.createDriver, {
        body: { fullName: 'Invited Driver' },
    });
    const page = await app.open(t, { as: await signUp(app.server) });

    await button(page, 'Join with an invite code').click();
    await field(page, 'Invite code').fill('AAAA-AAAA');
    await button(page, 'Join company').click();
    await page.getByText('This code is wrong, used or expired').waitFor();
    await field(page, 'Invite code').fill(
        `${inviteCode.slice(0, 4)} - ${inviteCode.slice(4)}`.toLowerCase(),
    );
    await button(page, 'Join company').click();

    await tab(page, 'Settings').click();
    await button(page, 'Company details').waitFor();
    assert.equal(await tab(page, /Fleet|Vehicles/).count(), 0);
    assert.equal(await button(page, /Members|Invite codes|Rules/).count(), 0);

    await t.test(
        'once marked as left, they are told why the app is empty',
        async () => {
            await manager.call(routes.markDriverLeft, { params: { id } });
            await page.reload();
            await page
                .getByText('You no longer belong to Test Haulage.')
                .waitFor();
        },
    );
});

test('a mailed code resets the password, and the other session returns to Sign-in', async (t) => {
    const manager = await signUpManager(app.server);
    const other = await app.open(t, { as: manager });
    const page = await app.open(t);

    await field(page, 'E-mail').fill(manager.email);
    await button(page, 'Forgot your password?').click();
    await button(page, 'Send code').click();
    await field(page, 'Code').fill('AAAAAAAA');
    await field(page, 'New password').fill('a brand new password');
    await button(page, 'Save and sign in').click();
    await page.getByText('This code is wrong or has expired').waitFor();
    await assertAccessible(page);

    await app.server.runJobs();
    const mail = await app.server.mail.waitFor(manager.email);
    await field(page, 'Code').fill(mail.text.match(/\d{4} ?\d{4}/)[0]);
    await button(page, 'Save and sign in').click();
    await tab(page, 'Settings').waitFor();

    await other.reload();
    await other.getByText('Your session has ended').waitFor();
    assert.equal(await field(other, 'E-mail').inputValue(), manager.email);
    await field(other, 'Password').fill(manager.password);
    await button(other, 'Sign in').click();
    await other.getByText('The e-mail address or password is wrong.').waitFor();
});

test('an address survives sign-in and a reload with no server, and signing out leaves nothing', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await app.open(t, { path: '/settings/members' });
    await signIn(page, manager);
    await button(page, '(you)').waitFor();
    assert.equal(await page.title(), 'Members · Tachomira');

    await page.waitForFunction(() =>
        Object.keys(localStorage).some((key) => key.includes('/members')),
    );
    await page.route('/api/**', (route) => route.abort());
    await page.reload();
    await page.getByRole('status').getByText(/as of/).waitFor();
    await button(page, '(you)').waitFor();
    await page.unroute('/api/**');

    await button(page, 'Back').click();
    await button(page, 'Profile').click();
    await page.setViewportSize({ width: 1280, height: 800 });
    await tab(page, 'Learn').click();
    await page.waitForURL('/learn');
    await page.goBack();
    await button(page, 'Sign out').click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await page.waitForURL('/sign-in');
    await page.waitForFunction(() => localStorage.length === 0);
});
