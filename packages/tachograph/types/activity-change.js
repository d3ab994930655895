import { DAY } from './time.js';

// ActivityChangeInfo (2.1) is one 16-bit word.
const CO_DRIVER = 0x8000;
const CREW = 0x4000;
const CARD_OUT = 0x2000;
const ACTIVITY = 0x1800;
const MINUTE = 0x07ff;

const ACTIVITIES = ['rest', 'available', 'work', 'driving'];

export const isCoDriver = (change) => (change & CO_DRIVER) !== 0;
export const hasCrewBit = (change) => (change & CREW) !== 0;
export const isCardOut = (change) => (change & CARD_OUT) !== 0;
export const activityOf = (change) => ACTIVITIES[(change & ACTIVITY) >> 11];

/**
 * Calls `visit(change, start, end)` for each change of a day that lasted a
 * minute or more, so of two in one minute the later wins. The last one lasts
 * until `lastsUntil`. A minute past the day's end, or one that runs backwards,
 * ends what is known of the day.
 */
export function walkChanges(changes, dayStart, lastsUntil, visit) {
    let current = null;
    let since = dayStart;
    for (const change of changes) {
        const time = dayStart + (change & MINUTE);
        if (time < since || time >= dayStart + DAY) {
            return { lastChange: since, isDamaged: true };
        }
        if (current !== null && time > since) visit(current, since, time);
        current = change;
        since = time;
    }
    if (current !== null && lastsUntil > since) {
        visit(current, since, lastsUntil);
    }
    return { lastChange: since, isDamaged: false };
}
