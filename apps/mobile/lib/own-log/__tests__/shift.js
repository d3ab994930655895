import { toMinutes } from '@tachomira/hours';
import { timelineEndingAt } from '../../../../../dev/timelines';

/** Friday 10 April 2026, 12:00 UTC. */
export const READ = toMinutes('2026-04-10T12:00:00Z');

/** Seven hours driven today, and 3 h 10 min of them since the last break. */
export const MID_SHIFT = 'R45:00 D3:50 R0:45 D3:10';

/** A driver's timeline whose record ends at READ. */
export const recordOf = (notation) => ({
    activities: timelineEndingAt(notation, READ).filter(
        ({ type }) => type !== 'unknown',
    ),
    recordedUntil: READ,
    options: {},
});

/** An entry of the log, in minutes after READ. */
export const entry = (type, start, end) => ({
    type,
    start: READ + start,
    end: end === undefined ? undefined : READ + end,
});
