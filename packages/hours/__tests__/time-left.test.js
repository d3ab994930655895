import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatTimeline } from '../../../dev/timelines/index.js';
import { applyOwnLog, DAY, HOUR, timeLeft, WEEK } from '../index.js';
import {
    afterWeekend,
    EASY_DAY,
    FIRST_SHIFT,
    MONDAY,
    NINE_HOUR_DAY,
    pick,
    REDUCED_REST_DAY,
    TEN_HOUR_DAY,
    times,
} from './helpers.js';

const FULL_WEEK = `${times(2, TEN_HOUR_DAY)} ${times(4, NINE_HOUR_DAY)}`;

/** One extension as recorded, and two if the gap was rest. */
const TWO_LONG_DAYS_AROUND_GAP = times(2, TEN_HOUR_DAY).replace('R12', 'U12');

function leftAfter(text, minutesLater = 0) {
    const activities = afterWeekend(text);
    return timeLeft(activities, activities.at(-1).end + minutesLater);
}

const assertHas = (actual, expected) =>
    assert.deepEqual(pick(actual, ...Object.keys(expected)), expected);

test('3 h 10 since the break and 7 h today leave 1 h 20', () => {
    assertHas(leftAfter('D3:50 R0:45 D3:10'), {
        driving: 80,
        untilBreak: 80,
        today: 180,
        week: 2940,
        fortnight: 4980,
        binding: 'break',
        breakNeeded: 45,
        pause: null,
    });
});

test('with no data the allowances are whole and no rest is due', () => {
    assertHas(timeLeft([], MONDAY), {
        recordedUntil: null,
        driving: 270,
        dailyRest: null,
    });
});

test('the daily limit is ten hours while the day has or can take an extension', () => {
    assertHas(leftAfter(`${TEN_HOUR_DAY} D4:30 R0:45 D4:30 R0:45 D0:20`), {
        dailyLimit: 600,
        driving: 40,
        binding: 'day',
        extensionsLeft: 0,
    });
    assertHas(leftAfter(`${times(2, TEN_HOUR_DAY)} D1:00`), {
        dailyLimit: 540,
        today: 480,
    });
});

test('neither a 7 h rest, a gap nor time since the record restores the day', () => {
    assert.equal(leftAfter('D4:00 R8:59 D1:00').today, 300);
    assertHas(leftAfter('D4:00 U12:00 D0:10'), { today: 350, untilBreak: 20 });
    assert.equal(leftAfter('D4:00', 2 * DAY).driving, 30);
});

test('where a gap that was rest would leave less, that figure holds', () => {
    assert.equal(
        leftAfter('D1:00 R0:15 W0:05 U11:00 D0:34 R0:30 D0:44').untilBreak,
        192,
    );
    assert.equal(leftAfter('D1:00 R0:15 W0:05 U11:00 D0:34').breakNeeded, 45);
    assertHas(leftAfter(`${TWO_LONG_DAYS_AROUND_GAP} D1:00`), {
        today: 480,
        dailyLimit: 540,
        extensionsLeft: 0,
    });
});

test('a gap takes nothing from a figure that is safe even if it was rest', () => {
    assertHas(leftAfter(`${TWO_LONG_DAYS_AROUND_GAP} D1:15 U11:10 D2:00`), {
        today: 405,
        dailyLimit: 600,
    });
});

test('nor does it when the extension would fall in the next week', () => {
    const untilSundayEvening = `${TWO_LONG_DAYS_AROUND_GAP} R108:00 D1:00`;
    assert.equal(leftAfter(untilSundayEvening).today, 540);
});

test('a ferry rest counts from its first minute on board', () => {
    assert.equal(leftAfter('D4:00 R10:59 D0:10 R0:01+ferry').today, 600);
    assert.equal(leftAfter('D4:00 R10:59 D0:10 R0:01').today, 590);
});

test('the week is the one that holds the present moment', () => {
    assertHas(leftAfter(FULL_WEEK), { driving: 0, binding: 'week' });
    assertHas(leftAfter(FULL_WEEK, DAY), { week: 3360, fortnight: 2040 });
});

test('the daily rest must start so that it fits in its window', () => {
    const hoursUntilRest = (text, days = 0) =>
        (leftAfter(text).dailyRest.startBy - FIRST_SHIFT - days * DAY) / HOUR;
    const noReductionLeft = times(3, REDUCED_REST_DAY);
    assert.equal(hoursUntilRest('D1:00'), 15);
    assert.equal(hoursUntilRest('D1:00+crew'), 21);
    assert.equal(hoursUntilRest(`${noReductionLeft} D1:00`, 3), 13);
    assert.equal(hoursUntilRest(`${noReductionLeft} D1:00 R3:00 D1:00`, 3), 15);
    assert.equal(
        hoursUntilRest('D1:00 W30:00'),
        15,
        'an overdue rest stays overdue',
    );
});

test('reductions count down until a weekly rest', () => {
    const { reductionsLeft, lastDailyRest } = leftAfter(
        `${times(2, REDUCED_REST_DAY)} D1:00`,
    );
    assert.deepEqual([reductionsLeft, lastDailyRest.minutes], [1, 540]);
    assert.equal(
        leftAfter(`${times(2, REDUCED_REST_DAY)} D1:00 R24:00 D1:00`)
            .reductionsLeft,
        3,
    );
});

test('a reduced weekly rest is owed for until a longer rest pays it', () => {
    const reduced = `${times(5, EASY_DAY)} D4:00 R30:00 D4:00`;
    assertHas(leftAfter(reduced), {
        compensation: [{ minutes: 15 * HOUR, dueAt: MONDAY + 4 * WEEK - 1 }],
        weeklyRest: {
            startBy: FIRST_SHIFT + 11 * DAY + 34 * HOUR,
            minutes: 2700,
        },
    });
    assert.deepEqual(leftAfter(`${reduced} R60:00 D1:00`).compensation, []);
});

test('a pause says what is still needed and when driving may resume', () => {
    const pauseAfter = (text) => leftAfter(text).pause;
    assertHas(pauseAfter('D4:30 R0:10'), {
        needs: 'break',
        remaining: 35,
        resumeAt: FIRST_SHIFT + 315,
    });
    assertHas(pauseAfter('D2:00 R0:15 D2:30 R0:20'), {
        needs: 'break',
        remaining: 10,
    });
    assertHas(pauseAfter('D2:00 R0:20'), { needs: null, remaining: 0 });
    assertHas(pauseAfter('D4:30 R0:45 D4:30 R0:45 D1:00 R0:05'), {
        needs: 'daily_rest',
        remaining: 535,
    });
    assertHas(pauseAfter(`${times(3, REDUCED_REST_DAY)} D4:00 W8:00 R10:00`), {
        needs: 'daily_rest',
        remaining: 60,
    });
    assertHas(pauseAfter(times(6, EASY_DAY)), {
        needs: 'weekly_rest',
        remaining: 13 * HOUR,
    });
    assertHas(pauseAfter(FULL_WEEK), {
        needs: 'new_week',
        resumeAt: MONDAY + WEEK,
    });
    assertHas(pauseAfter(times(6, 'D15:00 R9:00')), {
        needs: 'new_week',
        resumeAt: MONDAY + 2 * WEEK,
    });
});

test("a co-driver's availability counts towards a break, not a rest", () => {
    const kinds = (text) => leftAfter(text).pause.goals.map(({ kind }) => kind);
    assert.deepEqual(kinds('D4:00+crew A1:00+crew'), ['break']);
    assert.deepEqual(kinds('D4:00 R1:00'), [
        'break',
        'reduced_daily_rest',
        'daily_rest',
        'reduced_weekly_rest',
        'weekly_rest',
    ]);
});

test('the own log runs on from the last record, and gives way to the next file', () => {
    const taps = [
        { type: 'rest', start: FIRST_SHIFT + 2 * HOUR },
        { type: 'driving', start: FIRST_SHIFT + 3 * HOUR },
    ];
    const withLog = (text) =>
        applyOwnLog(afterWeekend(text), taps, FIRST_SHIFT + 5 * HOUR);
    assert.equal(formatTimeline(withLog('D2:00')), 'R45:00 D2:00 R1:00 D2:00');
    assert.equal(
        formatTimeline(withLog('D2:00').filter(({ own }) => own)),
        'R1:00 D2:00',
    );
    assert.equal(formatTimeline(withLog('D2:00 W2:00')), 'R45:00 D2:00 W2:00');
});

test('an answer about a gap fills only what is unrecorded', () => {
    const answer = {
        type: 'rest',
        start: FIRST_SHIFT,
        end: FIRST_SHIFT + 4 * HOUR,
    };
    const activities = applyOwnLog(
        afterWeekend('D2:00 U1:00 D2:00'),
        [answer],
        FIRST_SHIFT + DAY,
    );
    assert.equal(formatTimeline(activities), 'R45:00 D2:00 R1:00 D2:00');
});
