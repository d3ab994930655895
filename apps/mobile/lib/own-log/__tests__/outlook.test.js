import { applyOwnLog, DAY, findInfractions, HOUR } from '@tachomira/hours';
import { createRandom, generateWork } from '../../../../../dev/timelines';
import { buildOutlook } from '../outlook';
import { entry, MID_SHIFT, READ, recordOf } from './shift';

const after = (minutes, log = [], record = MID_SHIFT) =>
    buildOutlook(recordOf(record), log, READ + minutes);

test.each([
    [-3, 'current'],
    [30, 'current'],
    [31, 'earlier'],
    [DAY, 'earlier'],
    [DAY + 1, 'stale'],
])(
    '%i minutes after the last record, its figures are %s',
    (minutes, freshness) => {
        expect(after(minutes)).toMatchObject({
            freshness,
            holdsAt: READ,
            usesLog: false,
            allowance: { driving: 80, limit: 'break' },
        });
    },
);

test('a break after which no driving would fit gives way to the rest', () => {
    // The break is due in 1 h 20 min, and the daily rest in 2 h.
    expect(after(0, [], 'R45:00 W5:15 D3:50 R0:45 D3:10').allowance).toEqual({
        driving: 80,
        today: 80,
        limit: 'daily_rest',
    });
});

test('a week of which nothing is known is not offered as time left', () => {
    const monday = 3 * DAY;

    expect(after(monday).left.week).toBe(49 * HOUR);
    expect(after(monday, [entry('rest', 0)]).left.week).toBe(56 * HOUR);
});

test('a running tap carries the figures on', () => {
    expect(after(50, [entry('driving', 0)])).toMatchObject({
        freshness: 'current',
        usesLog: true,
        allowance: { driving: 30, today: 130 },
    });
});

test('the minutes before a late tap count as driving until they are answered', () => {
    const tap = entry('work', 20);

    expect(after(25, [tap]).allowance.driving).toBe(60);
    expect(after(25, [entry('work', 0, 20), tap]).allowance.driving).toBe(80);
});

test('a long hole before a tap keeps the figures at the last record', () => {
    expect(after(13 * HOUR, [entry('rest', 2 * HOUR)])).toMatchObject({
        freshness: 'earlier',
        holdsAt: READ,
        longHole: { start: READ, end: READ + 2 * HOUR },
        allowance: { driving: 80 },
    });
});

test('a rest that is due sooner cuts the driving, also while nothing is known', () => {
    const longDay = 'R45:00 D2:00 A12:00';

    expect(after(0, [], longDay).allowance).toEqual({
        limit: 'daily_rest',
        driving: 60,
        today: 60,
    });
    expect(after(20, [], longDay).allowance.driving).toBe(40);
    expect(
        after(0, [], `R45:00 ${'D4:00 R20:00 '.repeat(5)} D4:00 R18:00`)
            .allowance,
    ).toEqual({
        limit: 'weekly_rest',
        driving: 120,
        today: 120,
    });
});

test('what is left today leaves room for the break before the rest', () => {
    const { allowance } = after(0, [], 'R45:00 D3:30 A8:30');

    expect(allowance).toEqual({ limit: 'break', driving: 60, today: 135 });
});

test('a night with the card out restores nothing until the driver calls it rest', () => {
    const record = 'R45:00 D4:00 U12:00 D0:30';
    const night = entry('rest', -750, -30);

    expect(after(0, [], record)).toMatchObject({
        allowance: { driving: 0 },
        recordGaps: [{ start: night.start, end: night.end }],
    });
    expect(after(0, [night], record)).toMatchObject({
        allowance: { driving: 240 },
        recordGaps: [],
        usesLog: true,
    });
});

test('with no reduction left, nine hours of rest after a short day do not allow driving', () => {
    const record = `R45:00 ${'D2:00 A12:00 R10:00 '.repeat(3)} D3:00`;
    const pauseAfter = (hours) =>
        after(hours * HOUR, [entry('rest', 0)], record).left.pause;

    expect(pauseAfter(9)).toMatchObject({
        needs: 'daily_rest',
        remaining: 2 * HOUR,
    });
    expect(pauseAfter(11).needs).toBeNull();
});

test('the log gives way to a newer record', () => {
    const log = [entry('rest', -200, -100), entry('work', -100)];

    expect(after(10, log)).toMatchObject({
        entries: [],
        usesLog: false,
        allowance: { driving: 80 },
    });
});

test('a tap left running for over a day stops counting, unless it is rest', () => {
    expect(after(2 * DAY, [entry('driving', 0)])).toMatchObject({
        freshness: 'stale',
        running: undefined,
    });
    expect(after(2 * DAY, [entry('rest', 0)])).toMatchObject({
        freshness: 'current',
        allowance: { driving: 270 },
    });
});

test('driving for as long as Home says breaks no rule', () => {
    for (let seed = 1; seed <= 150; seed += 1) {
        const random = createRandom(seed);
        const end = READ + random.between(0, 7 * DAY);
        const activities = generateWork({
            seed,
            end,
            days: 10,
            shortStopRate: 0,
        });
        const now = end + random.between(1, 14 * HOUR);
        const waited = { type: 'available', start: end, end: now };
        const { driving } = buildOutlook(
            { activities, recordedUntil: end, options: {} },
            [waited],
            now,
        ).allowance;
        const driven = applyOwnLog(
            activities,
            [waited, { type: 'driving', start: now }],
            now + driving,
        );

        if (driving > 0)
            expect([seed, findInfractions(driven)]).toEqual([seed, []]);
    }
});
