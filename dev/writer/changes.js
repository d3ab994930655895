import { join, time } from './fields.js';
import { DAY, stretchesOf } from './timeline.js';

// ActivityChangeInfo (2.1).
export const CO_DRIVER = 0x8000;
export const CREW = 0x4000;
export const CARD_OUT = 0x2000;

const ACTIVITY_BITS = {
    rest: 0,
    available: 0x800,
    work: 0x1000,
    driving: 0x1800,
};

/**
 * One day's changes, from 00:00. `statusOf(activity)` gives an activity's upper
 * bits, and `gap` is the status written wherever there is none.
 */
export function writeChanges(day, activities, { statusOf, gap }) {
    const changes = [];
    let minute = 0;
    for (const activity of activities) {
        const start = activity.start - day;
        if (start < minute) throw new Error('Activities must not overlap.');
        if (start > minute) changes.push(gap | minute);
        changes.push(statusOf(activity) | ACTIVITY_BITS[activity.type] | start);
        minute = activity.end - day;
    }
    if (minute < DAY) changes.push(gap | minute);

    const bytes = Buffer.alloc(changes.length * 2);
    changes.forEach((change, index) => bytes.writeUInt16BE(change, index * 2));
    return bytes;
}

/** The marks `{ at, type }` (2.154) that give activities their `out` and `ferry`. */
export function findMarks(activities, isSmart) {
    const marks = (flag, beginType, endType) =>
        stretchesOf(activities.filter((activity) => activity[flag])).flatMap(
            ({ start, end }) => [
                { at: start, type: beginType },
                ...(endType ? [{ at: end, type: endType }] : []),
            ],
        );
    return [...marks('out', 1, 2), ...marks('ferry', 3, isSmart && 4)].sort(
        (a, b) => a.at - b.at,
    );
}

export const writeMark = ({ at, type }) => join(time(at), type);
