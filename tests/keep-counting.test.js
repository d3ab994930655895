import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assertAccessible, pickFiles, setUpApp } from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';
import { timelineEndingAt } from '../dev/timelines/index.js';
import { writeCardFile } from '../dev/writer/index.js';

const MID_SHIFT = 'R45:00 D3:50 R0:45 D3:10';

const at = (time) => `2026-04-10T${time}:00Z`;
const cardFile = (notation, time) =>
    writeCardFile({ activities: timelineEndingAt(notation, at(time)) });

const app = await setUpApp({ now: at('12:00') });

test('a driver keeps counting from the last record', async (t) => {
    const driver = await signUpDriver(await signUpManager(app.server));
    assert.equal(
        (await driver.upload(cardFile(MID_SHIFT, '12:00'))).status,
        201,
    );
    const page = await app.open(t, { as: driver, now: at('12:00') });

    const label = page.getByText('Own log, not tachograph');
    const press = (name) => page.getByRole('button', { name }).last().click();
    const choose = (name) =>
        page.getByRole('radio', { name, exact: true }).last().click();
    const waitUntil = (time) => page.clock.setFixedTime(at(time));
    const headlineSays = (text) =>
        page.getByRole('timer').getByText(text, { exact: true }).waitFor();

    await t.test(
        'the figures tick on, also while the app is closed',
        async () => {
            await choose('Drive');
            await label.waitFor();
            await waitUntil('12:10');
            await headlineSays('1 h 10 min');

            await page.goto('about:blank');
            await waitUntil('13:00');
            await page.goto('/');
            await headlineSays('20 min');
            await waitUntil('13:25');
            await headlineSays('Take a 45 min break now');
            await assertAccessible(page);
        },
    );

    await t.test(
        'a wrong tap is corrected, and the break counts down',
        async () => {
            await choose('Work');
            await waitUntil('13:35');
            await press('Working since 13:25');
            await assertAccessible(page);
            await press(/^Work Since 13:25/);
            await choose('Rest');
            await press('5 min earlier');
            await assertAccessible(page);
            await press('Save');
            await press('Close');

            await headlineSays('30 min');
            await headlineSays('You may drive again from 14:05');
        },
    );

    await t.test('the log gives way to the next file', async () => {
        app.server.clock.set(at('14:10'));
        await waitUntil('14:10');
        await press('Upload file');
        await pickFiles(
            page,
            page.getByRole('button', { name: 'Choose files' }).last(),
            [
                {
                    name: 'card.ddd',
                    bytes: cardFile(`${MID_SHIFT} D1:00 R1:10`, '14:10'),
                },
            ],
        );
        await page.getByRole('tab', { name: 'Days' }).waitFor();
        await press('Back');

        await headlineSays('2 h');
        assert.equal(await label.count(), 0);
    });

    await t.test(
        'answers fill the time since the record, and clearing takes them back',
        async () => {
            await waitUntil('16:10');
            await press('Answer');
            await choose('Driving');
            await press('1 h earlier');
            await press('Save');
            await page
                .getByRole('dialog', { name: 'What happened since 15:10?' })
                .waitFor();
            await choose('Work');
            await press('Save');
            await headlineSays('You can drive');
            await headlineSays('1 h');

            await press('Working since 15:10');
            await press('Clear the log');
            await press(/^Clear$/);
            await headlineSays('At 14:10 you had');
            await headlineSays('2 h');
        },
    );
});
