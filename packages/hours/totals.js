import { countedType, fillGaps, knownActivities } from './activities.js';
import { listDays } from './calendar.js';
import { lengthOf, overlap, touching } from './spans.js';
import { WEEK, weeksTouching } from './time.js';

function addUp(activities, minutesOf) {
    const totals = { driving: 0, work: 0, available: 0, rest: 0, unknown: 0 };
    for (const activity of activities) {
        totals[countedType(activity)] += minutesOf(activity);
    }
    return totals;
}

export const sumActivities = (activities) => addUp(activities, lengthOf);

/** Totals that add up to the span's length: what is not recorded is unknown. */
function totalsWithin(known, span) {
    const totals = addUp(touching(known, span), (part) => overlap(part, span));
    const { driving, work, available, rest } = totals;
    totals.unknown = lengthOf(span) - driving - work - available - rest;
    return totals;
}

/** `{ date, totals }` for each day of `{ from, to, timeZone }` with a record. */
export function dayTotals(activities, range) {
    const known = knownActivities(activities);
    return listDays(range).flatMap((day) => {
        const totals = totalsWithin(known, day);
        return totals.unknown < lengthOf(day) ? { date: day.date, totals } : [];
    });
}

/** Every day of the range, with activities that cover it from end to end. */
export function splitIntoDays(activities, range) {
    const known = knownActivities(activities);
    return listDays(range).map((day) => ({
        ...day,
        activities: fillGaps(touching(known, day), day),
        totals: totalsWithin(known, day),
    }));
}

/** Sums for each UTC week touching the span, which defaults to all the data. */
export function weekTotals(activities, span) {
    const known = knownActivities(activities);
    if (!span && known.length === 0) return [];
    const shown = span ?? { start: known[0].start, end: known.at(-1).end };
    const weeks = weeksTouching({ ...shown, start: shown.start - WEEK }).map(
        (start) => {
            const week = { start, end: start + WEEK };
            const { driving, work } = totalsWithin(known, week);
            return { ...week, driving, work };
        },
    );
    return weeks.slice(1).map((week, previous) => ({
        ...week,
        fortnightDriving: weeks[previous].driving + week.driving,
    }));
}
