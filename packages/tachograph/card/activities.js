import { append, fillGaps } from '../timeline/join.js';
import {
    activityOf,
    hasCrewBit,
    isCardOut,
    walkChanges,
} from '../types/activity-change.js';
import { DAY } from '../types/time.js';
import { readActivityRing } from './activity-ring.js';
import { keepPossibleDays } from './possible-days.js';

function readDay({ start: dayStart, distanceKm, changes, isNewest }) {
    const activities = [];

    // While the card is out, the crew bit means that the driver entered the
    // activity by hand. Without it, the time is unknown (2.1).
    function addSpan(change, start, end) {
        const manual = isCardOut(change);
        if (manual && !hasCrewBit(change)) return;
        activities.push({
            type: activityOf(change),
            start,
            end,
            manual,
            crew: !manual && hasCrewBit(change),
            ferry: false,
            out: false,
        });
    }

    // Nothing says how long the newest day's last activity went on.
    const lastsUntil = isNewest ? dayStart : dayStart + DAY;
    const { lastChange, isDamaged } = walkChanges(
        changes,
        dayStart,
        lastsUntil,
        addSpan,
    );
    return { start: dayStart, distanceKm, activities, lastChange, isDamaged };
}

const isSameRecord = (a, b) =>
    a.distanceKm === b.distanceKm &&
    a.isNewest === b.isNewest &&
    a.changes.length === b.changes.length &&
    a.changes.every((change, index) => change === b.changes[index]);

/** A smart tachograph writes each day to both applications, which share `seenDays`. */
function readDayOnce(record, seenDays) {
    const seen = seenDays.get(record.start);
    if (seen && isSameRecord(seen.record, record)) return seen.day;
    const day = readDay(record);
    seenDays.set(record.start, { record, day });
    return day;
}

/** A date repeats after a clock was set back. The later record wins. */
const joinDays = (earlier, later) => ({
    ...later,
    distanceKm: earlier.distanceKm + later.distanceKm,
    activities: fillGaps(later.activities, earlier.activities),
});

/** The days and known activities in one application's activity file. */
export function readActivities(file, { expiry, latest, warnings, seenDays }) {
    const { records, isDamaged } = readActivityRing(file);
    if (isDamaged) warnings.add('damaged_days');
    const possible = keepPossibleDays(records, { expiry, latest });
    if (possible.length < records.length) warnings.add('impossible_dates');

    const days = [];
    for (const record of possible) {
        const day = readDayOnce(record, seenDays);
        if (day.isDamaged) warnings.add('damaged_days');
        const repeats = days.at(-1)?.start === day.start;
        days.push(repeats ? joinDays(days.pop(), day) : day);
    }

    const activities = [];
    for (const day of days) {
        for (const activity of day.activities) append(activities, activity);
    }
    return {
        days: days.map(({ start, distanceKm }) => ({ start, distanceKm })),
        activities,
        lastChange: days.at(-1)?.lastChange ?? null,
    };
}
