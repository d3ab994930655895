import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, pickFiles, setUpApp } from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';
import { timelineEndingAt } from '../dev/timelines/index.js';
import { tamper, writeCardFile } from '../dev/writer/index.js';

const NOW = '2026-04-10T12:05:00Z';
const MID_SHIFT = 'R45:00 D4:00 R11:20 D3:50 R0:45 D3:10';

const app = await setUpApp({ now: NOW });

const button = (page, name) => page.getByRole('button', { name });
const cardFile = (notation, card) =>
    writeCardFile({ activities: timelineEndingAt(notation, NOW), ...card });

async function driverWith(bytes) {
    const driver = await signUpDriver(await signUpManager(app.server));
    assert.equal((await driver.upload(bytes)).status, 201);
    return driver;
}

async function sees(scope, ...texts) {
    for (const text of texts)
        await scope.getByText(text, { exact: true }).waitFor();
}

test('acceptance check 7: 3 h 10 min since the last break and 7 h today leave 1 h 20 min', async (t) => {
    const driver = await driverWith(cardFile(MID_SHIFT));
    const page = await app.open(t, {
        as: driver,
        now: NOW,
        timezoneId: 'Europe/Madrid',
    });
    const headline = page.getByRole('timer');

    await sees(
        headline,
        'You can drive',
        '1 h 20 min',
        'Then take a 45 min break',
    );
    await sees(page, '3:00', '45:00', '79:00', 'Due 8 May', '28 days');
    await sees(
        page,
        'Start daily rest by 21:20',
        'By 19:20 for the full 11 h Last rest 11 h 20 min · 3 reductions left',
        'Start weekly rest by Wed 15:00',
    );
    await sees(
        page,
        'Break due after 1 h 20 min of driving',
        '2 extensions from 9 h to 10 h left this week',
    );
    await assertAccessible(page);

    await t.test(
        'after 30 minutes the figures are dated, and Home asks what happened',
        async () => {
            await page.clock.setFixedTime('2026-04-10T12:36:00Z');
            await sees(headline, 'At 14:05 you had', '1 h 20 min');
            await sees(page, 'What happened since 14:05?');
        },
    );

    await t.test(
        'after 24 hours it asks for a card read, which falls due',
        async () => {
            await page.clock.setFixedTime('2026-05-04T08:00:00Z');
            await sees(
                page,
                'On 10 Apr at 14:05 you had',
                'Figures are out of date',
                '4 days',
            );
            await assertAccessible(page);
            await page.clock.setFixedTime('2026-05-09T08:00:00Z');
            await sees(page, '1 day overdue');
        },
    );

    await button(page, 'My days and infractions').click();
    await page.getByRole('heading', { name: 'Analysis' }).waitFor();
});

test('a card that is taken out at night leads to a question, not to rests that are days overdue', async (t) => {
    const days = Array(8).fill('D4:00 R0:45 D4:00').join(' U15:15 ');
    const driver = await driverWith(cardFile(`R45:00 ${days} U60:00 D2:00`));
    const page = await app.open(t, { as: driver, now: '2026-04-10T13:00:00Z' });

    await sees(page.getByRole('timer'), '0 min');
    await sees(
        page,
        'What happened from 7 Apr, 22:05 to 10 Apr, 10:05?',
        'Last daily rest not recorded',
        'Last weekly rest not recorded',
        '66 h driven since the last recorded rest',
    );

    await button(page, 'Answer').click();
    await page.getByRole('dialog').getByRole('radio', { name: 'Rest' }).click();
    await button(page, 'Save').click();
    await sees(page.getByRole('timer'), '2 h 30 min');
    await sees(page, 'What happened since 12:05?');
});

test('a rest that is overdue even if the gap was rest shows as overdue', async (t) => {
    const longDay = 'D4:00 R0:45 W4:00 R0:45 W4:00 R0:45 D2:00';
    const driver = await driverWith(cardFile(`R45:00 D4:00 U20:00 ${longDay}`));
    const page = await app.open(t, { as: driver, now: NOW });

    await sees(page, 'Daily rest was due by 10:50');
});

test('Home shows a rest in progress, compensation, an expiring card and a file that is not valid', async (t) => {
    const longDay =
        'R45:00 D4:00 R20:00 D4:00 R30:00 D4:30 R0:45 D4:30 R0:45 D1:00 R2:00';
    const driver = await driverWith(
        tamper(cardFile(longDay, { cardExpiry: '2026-06-09' })),
    );
    const page = await app.open(t, { as: driver, now: NOW, width: 1280 });

    await sees(
        page.getByRole('timer'),
        'Daily rest still needed',
        '7 h',
        'You may drive again from 19:05, after a reduced rest',
    );
    await sees(page, 'On daily rest since 10:05', '9 h more, until 21:05');
    await page.getByText('compensate 15 h by Sun 3 May').waitFor();
    await sees(
        page,
        'Expires 9 Jun. Apply for a new one.',
        '60 days',
        'From a file that is not verified',
    );
    await assertAccessible(page);
});

test('a new driver gets from the first screen to their time left in 8 taps or fewer', async (t) => {
    const page = await app.open(t, { now: NOW });
    const field = (name) => page.getByRole('textbox', { name, exact: true });
    const FILE_PICKER_TAPS = 1;
    await page.evaluate(() => {
        window.taps = 0;
        addEventListener('pointerdown', () => (window.taps += 1), true);
    });

    await button(page, 'Create an account').click();
    await field('Your name').fill('New Driver');
    await field('E-mail').fill('new.driver@example.test');
    await field('Password').fill('long enough');
    await button(page, 'Create account').click();
    await button(page, 'Continue solo').click();

    await sees(page, 'No card data yet', 'Read card');
    await assertAccessible(page);
    await button(page, 'Upload file').click();
    await pickFiles(page, button(page, 'Choose files').last(), [
        { name: 'card.ddd', bytes: cardFile(MID_SHIFT) },
    ]);
    await page.getByRole('tab', { name: 'Days' }).waitFor();
    await button(page, 'Back').click();

    await sees(page.getByRole('timer'), 'You can drive', '1 h 20 min');
    const taps = (await page.evaluate(() => window.taps)) + FILE_PICKER_TAPS;
    assert.ok(taps <= 8, `It took ${taps} taps`);
});
