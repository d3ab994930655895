import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTimeline } from '../../../dev/timelines/index.js';
import { DAY, findGaps, findInfractions, HOUR, WEEK } from '../index.js';
import {
    afterWeekend,
    EASY_DAY,
    FIRST_SHIFT,
    MONDAY,
    TEN_HOUR_DAY,
    times,
    weeksWithRests,
} from './helpers.js';

const find = (ruleCode, activities, options) =>
    findInfractions(activities, options).filter(
        (one) => one.ruleCode === ruleCode,
    );

const timesOf = (...query) =>
    find(...query).map(({ occurredAt }) => occurredAt);

test('a timeline with no known minute has no findings', () => {
    assert.deepEqual(findInfractions([]), []);
    assert.deepEqual(findInfractions(parseTimeline('U900:00', MONDAY)), []);
});

for (const [ruleCode, text, afterStart] of [
    ['continuous_driving', 'D4:30 W0:20 D0:10', 290],
    ['daily_driving', 'D4:30 R0:45 D4:30 R0:45 D1:30', 690],
    ['daily_rest', 'D4:00 A12:00 R12:00 D1:00', 16 * HOUR],
    ['daily_rest', 'D4:00 R0:05 A9:00 R0:05 A12:00', 13 * HOUR + 5],
    ['daily_rest', 'D4:00 A21:00', 0],
    ['daily_rest_crew', 'D4:00+crew A18:00+crew R9:00 D1:00', 22 * HOUR],
    ['weekly_rest_late', times(7, EASY_DAY), 6 * DAY],
    [
        'weekly_rest_short',
        `${times(5, EASY_DAY)} D4:00 R20:00 ${EASY_DAY}`,
        5 * DAY + 4 * HOUR,
    ],
    ['work_breaks', 'W3:00 R0:15 W4:00', 434],
]) {
    test(`${ruleCode} occurs ${afterStart} minutes into ${text.slice(0, 32)}`, () => {
        const found = timesOf(ruleCode, afterWeekend(text), {
            workingTime: true,
        });
        assert.deepEqual(found, [FIRST_SHIFT + afterStart]);
    });
}

test('the two-week rule and compensation fall on a Sunday at 23:59', () => {
    assert.deepEqual(
        timesOf('weekly_rest_two_weeks', weeksWithRests(45, 30, 30, 80)),
        [MONDAY + 3 * WEEK - 1],
    );
    assert.deepEqual(
        timesOf(
            'weekly_rest_compensation',
            weeksWithRests(45, 30, 45, 45, 45, 45),
        ),
        [MONDAY + 5 * WEEK - 1],
    );
});

test('one rest pays several debts, but instalments pay none', () => {
    assert.deepEqual(
        findInfractions(weeksWithRests(45, 35, 45, 35, 65, 45, 45, 45)),
        [],
    );
    assert.equal(
        find('weekly_rest_compensation', weeksWithRests(45, 35, 50, 50, 50, 45))
            .length,
        1,
    );
});

test('both parts of a split rest may be broken by a ferry, within one allowance', () => {
    const dailyDriving = (boarding) =>
        find(
            'daily_driving',
            afterWeekend(
                `D5:00 R1:00 D0:20 R2:00+ferry D5:00 R1:00 ${boarding} R10:00+ferry W2:00`,
            ),
        ).map(({ measuredMinutes }) => measuredMinutes);
    assert.deepEqual(dailyDriving('D0:40'), []);
    assert.deepEqual(dailyDriving('D0:41'), [620]);
});

test('severity follows the bands of its rule, or the EU table', () => {
    const severity = (options) =>
        find('continuous_driving', afterWeekend('D5:10'), options)[0].severity;
    const strict = { minor: 10, serious: 39 };
    assert.equal(severity(), 'minor');
    assert.equal(
        severity({ bands: { continuous_driving: strict } }),
        'very_serious',
    );
    assert.equal(severity({ bands: { daily_driving: strict } }), 'minor');
    assert.equal(severity({ severityPreset: 'eu' }), 'serious');
});

test('working time is judged only when asked for', () => {
    assert.deepEqual(findInfractions(afterWeekend('W7:00')), []);
    assert.equal(
        findInfractions(afterWeekend('W7:00'), { workingTime: true }).length,
        2,
    );
});

test('the night window is local time, and may run over midnight', () => {
    const untilHalfPastEleven = afterWeekend('R6:00 W5:00 R1:00 W5:30');
    const count = (options) =>
        find('night_work', untilHalfPastEleven, {
            workingTime: true,
            ...options,
        }).length;
    assert.equal(count(), 0);
    assert.equal(count({ timeZone: 'Europe/Madrid' }), 1);
    assert.equal(count({ night: { start: 23 * HOUR, end: 6 * HOUR } }), 1);
});

test('a gap names the rules that a manual entry could settle', () => {
    const activities = afterWeekend(
        'D4:00 U0:05 W0:30 R0:45 D4:00 U14:00 D4:00 R11:00',
    );
    assert.deepEqual(
        findGaps(activities, findInfractions(activities)).map(
            ({ minutes, ruleCodes }) => [minutes, ruleCodes],
        ),
        [
            [5, []],
            [840, ['continuous_driving', 'daily_driving', 'daily_rest']],
        ],
    );
});

test('an extension used up by a gap is put down to that gap', () => {
    const activities = afterWeekend(
        `D4:30 R0:45 D1:00 R0:45 U17:00 D4:00 R20:00 ${times(2, TEN_HOUR_DAY)} U1:00 W1:00`,
    );
    const [first, second] = findGaps(activities, findInfractions(activities));
    assert.ok(first.ruleCodes.includes('daily_driving'));
    assert.deepEqual(second.ruleCodes, []);
});
