import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timelineEndingAt } from '../../../dev/timelines/index.js';
import { DAY, HOUR, roadsideCheck } from '../index.js';
import { MONDAY } from './helpers.js';

const LAST_RECORD = MONDAY + 18 * HOUR;

const afterHoliday = (text) =>
    timelineEndingAt(`R1500:00 ${text}`, LAST_RECORD);

function verdicts(activities, now = LAST_RECORD) {
    const { recent, earlier } = roadsideCheck(activities, now);
    return [recent, earlier].map(({ verdict, causes }) =>
        [verdict, ...causes].join(' '),
    );
}

test('a pass covers 29 days and the 28 before, up to the last record', () => {
    const { recent, earlier } = roadsideCheck(
        afterHoliday('D4:00'),
        LAST_RECORD + HOUR,
    );
    assert.deepEqual(
        [earlier.from, earlier.to, recent.from, recent.to],
        ['2026-09-07', '2026-10-04', '2026-10-05', '2026-11-02'],
    );
    assert.deepEqual([recent.days.length, earlier.days.length], [29, 28]);
    assert.deepEqual(
        [recent.verdict, recent.holdsUntil],
        ['pass', LAST_RECORD],
    );
});

test('an infraction counts in the period and on the day that it occurred', () => {
    assert.deepEqual(verdicts(afterHoliday('D5:00')), ['infractions', 'pass']);
    assert.deepEqual(verdicts(afterHoliday('D5:00 R800:00')), [
        'pass',
        'infractions',
    ]);
    const { days } = roadsideCheck(
        afterHoliday('D5:00 R20:00 U1:00 R3:00'),
        LAST_RECORD + DAY,
    ).recent;
    assert.deepEqual(
        days.slice(-4).map(({ state }) => state),
        ['ok', 'infraction', 'gap', 'no_record'],
    );
});

test('"cannot tell" names its cause', () => {
    const recent = (...query) => verdicts(...query)[0];
    const unverified = afterHoliday('D4:00').map((activity) => ({
        ...activity,
        unverified: true,
    }));
    assert.equal(
        recent(afterHoliday('D4:00 U1:00 D1:00')),
        'cannot_tell unconfirmed',
    );
    assert.equal(
        recent(afterHoliday('U48:00 R11:00 D1:00')),
        'cannot_tell missing_days',
    );
    assert.equal(recent(unverified), 'cannot_tell unverified');
    assert.equal(recent([]), 'cannot_tell missing_days');
});

test('a record is stale only after 24 hours, and only for the days it misses', () => {
    assert.deepEqual(verdicts(afterHoliday('D4:00'), LAST_RECORD + DAY), [
        'pass',
        'pass',
    ]);
    assert.deepEqual(verdicts(afterHoliday('D4:00'), LAST_RECORD + DAY + 1), [
        'cannot_tell stale',
        'pass',
    ]);
});
