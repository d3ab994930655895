import { spanToMinutes, toIso } from '@tachomira/hours';
import { midnightsOf } from '../ticks';

test('a week is marked at local midnights, evenly, across a change of the clocks', () => {
    const week = spanToMinutes({
        start: '2026-03-25T22:00:00Z',
        end: '2026-04-02T02:00:00Z',
    });

    expect(midnightsOf(week, 'Europe/Madrid').map(toIso)).toEqual([
        '2026-03-25T23:00:00.000Z',
        '2026-03-27T23:00:00.000Z',
        '2026-03-29T22:00:00.000Z',
    ]);
});
