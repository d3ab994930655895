import { describeRange } from '@tachomira/contract';
import { findInfractions } from '@tachomira/hours';
import { parseTimeline } from '../../../../../dev/timelines/index.js';
import { presetRanges, rangeProblem } from '../ranges';
import { buildReport, dayItems } from '../report';

function reportOf(timeline, start, range) {
    const activities = parseTimeline(timeline, start);
    return buildReport({
        ...describeRange(activities, findInfractions(activities), {
            timeZone: 'Europe/Madrid',
            ...range,
        }),
        unverifiedFiles: [],
    });
}

const MARCH = { from: '2026-03-01', to: '2026-03-31' };

test('the day on which clocks change is short, and time after the last record is no gap', () => {
    const { days } = reportOf('R53:00 D2:00', '2026-03-27T23:00:00Z', MARCH);

    expect(
        days.map(({ date, totals }) => [date, totals.rest, totals.unknown]),
    ).toEqual([
        ['2026-03-30', 6 * 60, 0],
        ['2026-03-29', 23 * 60, 0],
        ['2026-03-28', 24 * 60, 0],
    ]);
});

test('a gap that the range cuts still shows as unknown', () => {
    const { totals } = reportOf(
        'D2:00 U30:00 D2:00',
        '2026-03-30T23:00:00Z',
        MARCH,
    );
    expect(totals).toMatchObject({ driving: 120, unknown: 21 * 60 });
});

test("each week's subtotal follows its days", () => {
    const items = dayItems(
        reportOf('D1:00 R47:00 D2:00', '2026-03-07T08:00:00Z', MARCH),
    );

    expect(items.map((item) => item.week?.driving ?? item.key)).toEqual([
        'legend',
        '2026-03-09',
        120,
        '2026-03-08',
        '2026-03-07',
        60,
    ]);
});

test('weeks with no record fold into one row', () => {
    const items = dayItems(
        reportOf('D1:00 U359:00 D2:00', '2026-03-08T08:00:00Z', MARCH),
    );

    expect(items.map(({ kind }) => kind).join(' ')).toBe(
        'legend day week blank day week',
    );
    expect(items[3]).toMatchObject({ from: '2026-03-09', to: '2026-03-22' });
});

test('presets follow the calendar', () => {
    expect(presetRanges('2028-03-01')).toMatchObject({
        thisWeek: { from: '2028-02-28', to: '2028-03-01' },
        days28: { from: '2028-02-03', to: '2028-03-01' },
        lastMonth: { from: '2028-02-01', to: '2028-02-29' },
    });
});

test.each([
    ['', '2026-03-01', 'missing'],
    ['2026-02-30', '2026-03-05', 'missing'],
    ['0026-02-01', '2026-03-05', 'missing'],
    ['2026-03-02', '2026-03-01', 'backwards'],
    ['2020-01-01', '2026-03-01', 'tooLong'],
    ['2026-03-01', '2026-03-01', undefined],
])('the range from "%s" to "%s" has the problem %s', (from, to, problem) => {
    expect(rangeProblem({ from, to })?.problem).toBe(problem);
});
