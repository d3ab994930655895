// The ways to read one rest (Article 8(9)). A reading lists the weeks in which
// it `counts`, the `debts` that this brings, and the minutes it has to `spare`.
// One that `derogates` is the first or second of two reduced rests in a row, and
// the next rest to be counted calls in the debts for both.
import { LIMITS } from '../limits.js';
import { debtFor } from '../rules/weekly-rest-compensation.js';
import { isRegular } from '../rules/weekly-rest-two-weeks.js';
import { WEEK } from '../time.js';

const NONE = [];

const reading = (rest, counts, spare = 0) => ({
    counts,
    spare,
    regular: counts.some(({ minutes }) => isRegular(minutes)),
    derogates: counts.some(({ ofTwoReduced }) => ofTwoReduced),
    callsInDebts: counts[0].ofTwoReduced !== 'second',
    debts: counts
        .filter(({ minutes }) => !isRegular(minutes))
        .map((count) => debtFor(rest, count)),
});

const count = (week, minutes, ofTwoReduced = null) => ({
    week,
    minutes,
    ofTwoReduced,
});

/** A daily rest, or a weekly rest taken as an extra: it owes nothing. */
export const uncountedReading = (minutes) => ({
    counts: NONE,
    spare: minutes - LIMITS.reducedDailyRest,
    regular: false,
    derogates: false,
    callsInDebts: false,
    debts: NONE,
});

function reducedReadings(rest, minutes, weeks, twoReducedFrom) {
    const counts = [];
    for (const week of weeks) {
        counts.push(count(week, minutes));
        if (twoReducedFrom.has(week))
            counts.push(count(week, minutes, 'first'));
        if (twoReducedFrom.has(week - WEEK)) {
            counts.push(count(week, minutes, 'second'));
        }
    }
    return counts.map((one) => reading(rest, [one]));
}

/** One rest counted once in each week from the first of `weeks` to the last. */
function longReadings(rest, minutes, weeks) {
    const adjacent = (weeks.at(-1) - weeks[0]) / WEEK + 1;
    const spare = minutes - adjacent * LIMITS.weeklyRest;
    const regular = (week) => count(week, LIMITS.weeklyRest);
    if (spare >= 0) return [reading(rest, weeks.map(regular), spare)];
    if (adjacent > 2 || minutes < LIMITS.twoWeeklyRests) return [];

    const reduced = (week) => count(week, minutes - LIMITS.weeklyRest);
    return [
        reading(rest, [regular(weeks[0]), reduced(weeks[1])]),
        reading(rest, [reduced(weeks[0]), regular(weeks[1])]),
    ];
}

/**
 * Every way to count a weekly rest in some of `weeks`. `twoReducedFrom` holds
 * the first week of each pair that may do with two reduced rests.
 */
export function countedReadings(rest, minutes, weeks, twoReducedFrom) {
    if (!isRegular(minutes)) {
        return reducedReadings(rest, minutes, weeks, twoReducedFrom);
    }
    const readings = [];
    for (let from = 0; from < weeks.length; from += 1) {
        for (let to = from + 1; to <= weeks.length; to += 1) {
            readings.push(
                ...longReadings(rest, minutes, weeks.slice(from, to)),
            );
        }
    }
    return readings;
}
