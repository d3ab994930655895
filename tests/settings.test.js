import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import { assertAccessible, pickFiles, setUpApp } from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';
import { writeCardFile } from '../dev/writer/index.js';

const app = await setUpApp();

const button = (page, name) => page.getByRole('button', { name });
const field = (page, name) => page.getByRole('textbox', { name });
const radio = (page, name) => page.getByRole('radio', { name });
const focused = (control) => control.and(control.page().locator(':focus'));

async function openSettings(t, options) {
    const page = await app.open(t, { width: 1280, ...options });
    await page.getByRole('link', { name: 'Settings' }).click();
    return page;
}

async function finishSheet(page, name) {
    await page
        .getByRole('dialog')
        .last()
        .getByRole('button', { name, exact: true })
        .click();
    await page.getByRole('dialog').first().waitFor({ state: 'detached' });
}

/** Presses a control that saves at once, and waits for the app to read the result back. */
const saveWith = (page, control) =>
    Promise.all([
        page
            .waitForResponse(
                (response) => response.request().method() === 'PATCH',
            )
            .then(() => page.waitForResponse('/api/me')),
        control.click(),
    ]);

test('a user changes their name, notifications, password and language', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await openSettings(t, { as: manager });

    await button(page, 'Your name').click();
    await field(page, 'Your name').fill('Renamed <b>User</b>');
    await page.keyboard.press('Escape');
    await button(page, 'Keep editing').click();
    await finishSheet(page, 'Save');
    await button(page, 'Renamed <b>User</b>').waitFor();

    await button(page, 'Notifications').click();
    await saveWith(page, page.getByRole('switch', { name: 'By e-mail' }));
    assert.equal(
        (await manager.call(routes.getMe)).user.notifications.email,
        false,
    );
    await assertAccessible(page);

    await page.context().setOffline(true);
    await page.getByRole('switch', { name: 'By e-mail' }).click();
    await page.getByText('No connection.').waitFor();
    await page
        .getByRole('switch', { name: 'By e-mail', checked: false })
        .waitFor();
    await page.context().setOffline(false);

    await button(page, 'Profile').click();
    await button(page, 'Change password').click();
    await field(page, 'Current password').fill('not the password');
    await field(page, 'New password').fill('another long password');
    await button(page, 'Save').click();
    await page.getByText('This is not your current password.').waitFor();
    await field(page, 'Current password').fill(manager.password);
    await finishSheet(page, 'Save');

    await button(page, 'Language').click();
    await radio(page, 'Deutsch').click();
    await page.locator('html[lang=de]').waitFor();
    const body = { email: manager.email, password: 'another long password' };
    assert.equal(
        (await manager.call(routes.login, { body })).user.locale,
        'de',
    );
});

test('a manager sets the time zone and the rules, and starts to drive', async (t) => {
    const manager = await signUpManager(app.server);
    const page = await openSettings(t, { as: manager });

    await button(page, 'Company details').click();
    await button(page, 'Time zone').click();
    await page.getByPlaceholder('Search', { exact: true }).fill('poland');
    await saveWith(page, radio(page, 'Warsaw'));
    await button(page, 'I also drive').click();
    await finishSheet(page, 'Add me as a driver');
    await page.getByText('Manager and driver').waitFor();

    await button(page, /^Rules/).click();
    await saveWith(
        page,
        page.getByRole('switch', { name: 'Check working time' }),
    );
    await button(page, 'Night starts').click();
    await saveWith(page, radio(page, '23:00'));
    await button(page, 'Daily driving too long').click();
    await field(page, 'Minor up to').fill('1.30');
    await button(page, 'Save').click();
    await page.getByText('Enter a whole number of minutes.').waitFor();
    await field(page, 'Minor up to').fill('150');
    await page
        .getByText('The serious band cannot end before the minor one.')
        .waitFor();
    await field(page, 'Minor up to').fill('30');
    await finishSheet(page, 'Save');
    await saveWith(page, radio(page, 'EU table'));
    await assertAccessible(page);

    const [{ company }] = (await manager.call(routes.getMe)).memberships;
    assert.equal(company.timeZone, 'Europe/Warsaw');
    assert.deepEqual(company.ruleSettings, {
        severityPreset: 'eu',
        bands: { daily_driving: { minor: 30, serious: 120 } },
        workingTime: true,
        night: { start: 1380, end: 240 },
    });
});

test('a manager invites, promotes and removes people, and runs a second company', async (t) => {
    const manager = await signUpManager(app.server);
    const driver = await signUpDriver(manager);
    const page = await openSettings(t, { as: manager });

    await button(page, 'Invite codes').click();
    await button(page, 'Invite a manager').click();
    await button(page, 'Copy invitation').waitFor();
    const [invite] = (await manager.call(routes.listManagerInvites)).items;
    await page.keyboard.press('Escape');
    await focused(button(page, 'Invite a manager')).waitFor();
    await button(page, invite.code).press('Enter');
    await button(page, 'Withdraw code').click();
    await finishSheet(page, 'Withdraw code');
    assert.equal(await page.getByText(invite.code).count(), 0);

    // The row that had the focus has gone, and Tab goes on from where it was.
    await page.locator(':focus').waitFor();
    await page.keyboard.press('Tab');
    await focused(button(page, 'Invite a manager')).waitFor();

    await button(page, /^Members/).click();
    await button(page, driver.email).click();
    await radio(page, /^Manager/).click();
    await finishSheet(page, 'Save');
    assert.equal(
        (await driver.call(routes.getMe)).memberships[0].role,
        'manager',
    );
    await button(page, driver.email).click();
    await button(page, 'Remove from company').click();
    await finishSheet(page, 'Remove');
    assert.deepEqual((await driver.call(routes.getMe)).memberships, []);

    await button(page, 'Your companies').click();
    await button(page, 'Create a company').click();
    await field(page, 'Company name').fill('Second Haulage');
    await finishSheet(page, 'Create company');
    await page.getByRole('link', { name: 'Settings' }).click();
    await button(page, 'Company details Second Haulage').click();
    await button(page, 'Delete company').click();
    await page.getByRole('checkbox').click();
    await finishSheet(page, 'Delete company');
    await page.getByRole('link', { name: 'Settings' }).click();
    await button(page, 'Company details Test Haulage').waitFor();
    assert.equal((await manager.call(routes.getMe)).memberships.length, 1);
});

test('the last manager hands the company over and deletes their account', async (t) => {
    const manager = await signUpManager(app.server);
    const driver = await signUpDriver(manager);
    const page = await openSettings(t, { as: manager, width: 390 });

    await button(page, 'Delete account').click();
    assert.ok(await button(page, 'Delete my account').isDisabled());
    assert.equal(await page.getByRole('radio').count(), 3);
    await radio(page, 'Hand it to a member').click();
    await radio(page, driver.email).click();
    await button(page, 'Delete my account').click();
    await page
        .getByText('Test Driver becomes the manager of Test Haulage.')
        .waitFor();
    await assertAccessible(page);
    await finishSheet(page, 'Delete account');

    await page.waitForURL('/sign-in');
    assert.equal((await manager.send(routes.getMe)).status, 401);
    assert.equal(
        (await driver.call(routes.getMe)).memberships[0].role,
        'manager',
    );
});

test('a driver is told of an unsent file, which goes with their account', async (t) => {
    const driver = await signUpDriver(await signUpManager(app.server));
    const page = await app.open(t, {
        as: driver,
        path: '/upload',
        width: 1280,
    });
    const isQueued = () =>
        page.evaluate(() =>
            JSON.stringify(localStorage).includes('unsent.ddd'),
        );
    const sheetSays = (text) =>
        page.getByRole('dialog').getByText(text).waitFor();

    await page.route('/api/files', (request) => request.abort());
    await pickFiles(page, button(page, 'Choose files'), [
        { name: 'unsent.ddd', bytes: writeCardFile() },
    ]);
    await page.getByText('1 file is queued').waitFor();
    await page.goto('/settings/delete-account');

    await button(page, 'Sign out').click();
    await sheetSays('is sent when you sign in here again');
    await finishSheet(page, 'Cancel');

    await button(page, 'Delete my account').click();
    await sheetSays('1 file not sent yet');
    await sheetSays('will not get it');
    await page.route('/api/account', (request) => request.abort(), {
        times: 1,
    });
    await button(page.getByRole('dialog'), 'Delete account').click();
    await page.getByRole('dialog').getByRole('alert').waitFor();
    assert.ok(await isQueued());

    await finishSheet(page, 'Delete account');
    await page.waitForURL('/sign-in');
    assert.ok(!(await isQueued()));
    assert.equal((await driver.send(routes.getMe)).status, 401);
});
