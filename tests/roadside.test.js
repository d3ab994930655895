import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { test } from 'node:test';
import { createI18n } from '@tachomira/locales';
import {
    assertAccessible,
    pressBrowserBack,
    setUpApp,
} from '../dev/browser/index.js';
import { signUpDriver, signUpManager } from '../dev/testing/index.js';
import { timelineEndingAt } from '../dev/timelines/index.js';
import { tamper, writeCardFile } from '../dev/writer/index.js';

const NOW = '2026-04-10T14:00:00Z';
const SHIFT = 'D4:00 R0:45 D3:15 ';
const DAY = `${SHIFT} R16:00 `;
const LATE_BREAK_DAY = 'D4:45 R0:45 D2:30 R16:00 ';
const NINE_WEEKS = `${DAY.repeat(5)} R48:00 `.repeat(9);

const app = await setUpApp({ now: NOW });

const cardFile = (notation) =>
    writeCardFile({ activities: timelineEndingAt(notation, NOW) });
const press = (page, name) => page.getByRole('button', { name }).click();
const heading = (page, name) =>
    page.getByRole('heading', { name, exact: true });

async function openHome(t, bytes) {
    const driver = await signUpDriver(await signUpManager(app.server));
    assert.equal((await driver.upload(bytes)).status, 201);
    return app.open(t, { as: driver, now: NOW, timezoneId: 'Europe/Madrid' });
}

async function share(page, label) {
    const [download] = await Promise.all([
        page.waitForEvent('download'),
        press(page, label),
    ]);
    return readFile(await download.path(), 'utf8');
}

test('one tap from Home gives both verdicts, explained and shared with no connection', async (t) => {
    const page = await openHome(
        t,
        cardFile(NINE_WEEKS + DAY.repeat(3) + LATE_BREAK_DAY + SHIFT),
    );
    await press(page, 'Roadside check');
    await heading(page, '1 infraction').waitFor();
    await page.getByText('No infractions').waitFor();
    await page
        .getByRole('img', {
            name: 'No infraction: 13 Mar – 8 Apr, 10 Apr. Infraction: 9 Apr',
        })
        .waitFor();
    await assertAccessible(page);

    await press(page, 'Back');
    await page.context().setOffline(true);
    await press(page, 'Roadside check');
    await page
        .getByRole('status')
        .getByText('Offline. Showing data as of 10 Apr, 16:00.')
        .waitFor();
    await press(page, /Break taken too late/);
    await page
        .getByRole('dialog')
        .getByText('drove 4 h 45 min without a full break')
        .waitFor();
    await pressBrowserBack(page);
    await page.getByRole('dialog').waitFor({ state: 'detached' });

    const summary = await share(page, 'Share summary');
    assert.match(
        summary,
        /^Roadside check: TEST DRIVER\nCard TEST000000000100\n/,
    );
    assert.match(
        summary,
        /\(13 Mar – 10 Apr 2026\): 1 infraction\n- 9 Apr 2026, 12:30 · Break taken too late\n.*EU category: minor/,
    );
    assert.match(summary, /\(13 Feb – 12 Mar 2026\): No infractions/);

    await t.test(
        'the officer’s language changes this view and its summary only',
        async () => {
            const german = createI18n('de');
            await press(page, 'Language: English');
            await page
                .getByRole('radio', { name: 'English' })
                .press('ArrowDown');
            await page.keyboard.press('ArrowDown');
            await page.keyboard.press('Space');
            await heading(page, '13. März – 10. Apr.').waitFor();
            assert.match(
                await share(page, german.t('roadside.share')),
                /13\. März – 10\. Apr\. 2026/,
            );

            await press(page, german.t('common.back'));
            await page.getByText('Friday 10 April').waitFor();
        },
    );
});

test('a pass says how long it holds, and becomes "cannot tell" after a day', async (t) => {
    const page = await openHome(
        t,
        cardFile(NINE_WEEKS + DAY.repeat(4) + SHIFT),
    );
    await page.getByRole('radio', { name: 'Drive' }).click();
    await page.clock.setFixedTime('2026-04-10T20:00:00Z');
    await press(page, 'Roadside check');
    await heading(page, 'No infractions').waitFor();
    await page.getByText('Holds up to 10 Apr, 16:00').waitFor();

    await page.clock.setFixedTime('2026-04-11T14:01:00Z');
    await heading(page, 'Cannot tell').waitFor();
    await press(page, 'Nothing recorded since 10 Apr, 16:00');
    await heading(page, 'Read card').waitFor();
});

test('"cannot tell" names each cause and what to do', async (t) => {
    const cardOut = `${NINE_WEEKS} ${DAY} ${SHIFT} U40:00 ${DAY} ${SHIFT}`;
    const page = await openHome(t, tamper(cardFile(cardOut)));
    await press(page, 'Roadside check');
    await heading(page, 'Cannot tell').waitFor();

    for (const name of [
        /not verified.*Read the card again/,
        /1 day with no record.*Have printouts/,
        /A gap may hide an infraction.*Have a printout/,
    ]) {
        await page.getByRole('button', { name }).first().waitFor();
    }
    await page.getByText('40 h not recorded').waitFor();
    await assertAccessible(page);
});
