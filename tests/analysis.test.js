import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@tachomira/contract';
import {
    assertAccessible,
    declineReload,
    setUpApp,
} from '../dev/browser/index.js';
import { signUpManager } from '../dev/testing/index.js';
import { parseTimeline } from '../dev/timelines/index.js';
import { writeCardFile } from '../dev/writer/index.js';

// Monday 2 March 2026 starts at 06:00 UTC. Two days of 10 hours use up the week's extensions,
// Wednesday has 11 hours, Thursday's only pause is availability, and Friday night is not recorded.
const WEEK = `R54:00
    D4:30 R0:45 D4:30 R0:45 D1:00 R12:30
    D4:30 R0:45 D4:30 R0:45 D1:00 R12:30
    D4:30 R0:45 D4:30 R0:45 D2:00 R11:30
    D2:00 A1:00 D2:45 W0:15+manual R18:00
    D4:00 U20:00
    D3:00 R50:00`;

const app = await setUpApp();

async function ownerDriver() {
    const owner = await signUpManager(app.server, {
        solo: true,
        timeZone: 'Europe/Madrid',
    });
    const activities = parseTimeline(WEEK, '2026-02-28T00:00:00Z');
    const { status } = await owner.upload(writeCardFile({ activities }));
    assert.equal(status, 201);
    return owner;
}

const press = (scope, name) => scope.getByRole('button', { name }).click();

async function closeWithEscape(page, sheet) {
    await page.keyboard.press('Escape');
    await sheet.waitFor({ state: 'detached' });
}

test('acceptance check 8: 11 hours of driving with no extension left is an infraction', async (t) => {
    const owner = await ownerDriver();
    const day = { from: '2026-03-04', to: '2026-03-04' };
    const { infractions } = await owner.call(routes.getDriverAnalysis, {
        params: { id: owner.driverId },
        query: day,
    });
    assert.deepEqual(
        infractions.map((found) => [
            found.ruleCode,
            found.measuredMinutes,
            found.limitMinutes,
        ]),
        [['daily_driving', 660, 540]],
    );

    const page = await app.open(t, {
        as: owner,
        path: `/analysis?${new URLSearchParams(day)}`,
    });
    await page.getByRole('tab', { name: 'Infractions 1' }).click();
    await press(page, /Daily driving too long.*11:00 of 9:00.*Serious/);

    const sheet = page.getByRole('dialog', { name: 'Daily driving too long' });
    await sheet
        .getByText(
            'You drove 11 h between two daily rests. The limit that day was 9 h.',
        )
        .waitFor();
    await sheet.getByText('extensions to 10 hours were already used').waitFor();
    await sheet.getByText('17:30–19:30').waitFor();
    await sheet.getByText(/561\/2006, Article 6.*very serious/).waitFor();
    await assertAccessible(page);

    await t.test(
        'a comment outlives a slip of the finger, and is saved',
        async () => {
            await press(sheet, 'Add a comment');
            await sheet
                .getByLabel('Comment')
                .fill('<b>Road closed</b> near Burgos');
            await page.keyboard.press('Escape');
            await press(page, 'Keep editing');
            assert.equal(await declineReload(page), 'beforeunload');
            await press(sheet, 'Save');
            await sheet.getByLabel('Comment').waitFor({ state: 'detached' });
            await sheet.getByText('<b>Road closed</b> near Burgos').waitFor();
        },
    );

    await t.test('a manager marks it as reviewed', async () => {
        await press(sheet, 'Mark as reviewed');
        await sheet.getByRole('button', { name: 'Reopen' }).waitFor();
        await closeWithEscape(page, sheet);
        await page
            .locator(':focus')
            .getByText('Reviewed · 1 comment')
            .waitFor();
    });
});

test('a week is found, read in two time zones, and its gap and infractions are dealt with', async (t) => {
    const page = await app.open(t, {
        as: await ownerDriver(),
        path: '/analysis',
        width: 1280,
        height: 1200,
    });
    const sheet = page.getByRole('dialog');

    await t.test('an empty range offers the last recorded days', async () => {
        await press(page, 'Show the last recorded days');
        await page.getByText('42:45 of 56:00').waitFor();
        assert.match(page.url(), /to=2026-03-09/);
        await assertAccessible(page);
    });

    await t.test('a day opens in local time or UTC', async () => {
        await press(page, /^Thu,? 5 Mar/);
        await sheet.getByText('07:00–09:00').waitFor();
        await sheet.getByText('Manual entry').waitFor();
        await closeWithEscape(page, sheet);

        await press(page, /^Dates/);
        await sheet.getByRole('radio', { name: 'UTC' }).click();
        await sheet.getByLabel('From', { exact: true }).fill('2026-03-10');
        await press(sheet, 'Show these days');
        await sheet.getByText('The last day is before the first.').waitFor();
        await sheet.getByLabel('From', { exact: true }).fill('2026-03-02');
        await press(sheet, 'Show these days');

        await press(page, /^Thu,? 5 Mar/);
        await sheet.getByText('06:00–08:00').waitFor();
        await closeWithEscape(page, sheet);
    });

    await t.test(
        'a gap is a question, which a note does not settle',
        async () => {
            await page.getByRole('tab', { name: 'Gaps 1' }).click();
            await press(page, /20 h not recorded.*At stake:.*Daily rest/);
            await press(sheet, 'Add a note');
            await press(sheet, /^What was it/);
            await page.getByRole('radio', { name: 'Sickness' }).click();
            await press(sheet, 'Save');
            await sheet.getByRole('button', { name: 'Add a note' }).waitFor();
            await closeWithEscape(page, sheet);
            await page
                .getByRole('button', { name: /At stake:.*Sickness/ })
                .waitFor();
        },
    );

    await t.test('many infractions are reviewed at once', async () => {
        await page.getByRole('tab', { name: 'Infractions 2' }).click();
        await press(page, /^Review$/);
        await press(sheet, 'Mark 2 as reviewed');
        await page.getByText('· Reviewed').nth(1).waitFor();
    });
});
