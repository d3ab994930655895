import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseTimeline } from '../../../dev/timelines/index.js';
import {
    dateOf,
    dayBounds,
    dayTotals,
    HOUR,
    splitIntoDays,
    toIso,
    weekTotals,
} from '../index.js';
import { MONDAY } from './helpers.js';

for (const [timeZone, date, start, hours] of [
    ['Europe/Madrid', '2026-03-29', '2026-03-28T23:00', 23],
    ['Europe/Madrid', '2026-10-25', '2026-10-24T22:00', 25],
    ['Atlantic/Azores', '2026-03-29', '2026-03-29T01:00', 23],
    ['Atlantic/Azores', '2026-10-25', '2026-10-25T00:00', 25],
    ['Asia/Kathmandu', '2026-06-01', '2026-05-31T18:15', 24],
]) {
    test(`${date} has ${hours} hours in ${timeZone}`, () => {
        const day = dayBounds(date, timeZone);
        assert.equal(toIso(day.start), `${start}:00.000Z`);
        assert.deepEqual(
            [dateOf(day.start, timeZone), dateOf(day.end - 1, timeZone)],
            [date, date],
        );

        const rest = parseTimeline('R72:00', day.start - 24 * HOUR);
        const [{ totals }] = dayTotals(rest, {
            from: date,
            to: date,
            timeZone,
        });
        assert.equal(totals.rest, hours * HOUR);
    });
}

test('a day is cut at midnight, and what is not recorded is unknown', () => {
    const activities = parseTimeline('D2:00 D1:00+out', MONDAY - HOUR);
    const range = { from: '2026-11-02', to: '2026-11-03' };
    assert.deepEqual(dayTotals(activities, range), [
        {
            date: '2026-11-02',
            totals: {
                driving: 60,
                work: 60,
                available: 0,
                rest: 0,
                unknown: 1320,
            },
        },
    ]);
    assert.deepEqual(
        splitIntoDays(activities, range).map((day) =>
            day.activities.map(({ type }) => type),
        ),
        [['driving', 'driving', 'unknown'], ['unknown']],
    );
});

test('a drive over Sunday midnight is shared between the weeks', () => {
    const weeks = weekTotals(parseTimeline('D3:00', MONDAY - HOUR));
    assert.deepEqual(
        weeks.map(({ driving, fortnightDriving }) => [
            driving,
            fortnightDriving,
        ]),
        [
            [60, 60],
            [120, 180],
        ],
    );
});
