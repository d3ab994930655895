import {
    FERRY_BEGIN,
    FERRY_END,
    OUT_OF_SCOPE_BEGIN,
    OUT_OF_SCOPE_END,
} from '../types/condition.js';
import { toMinute } from '../types/time.js';
import { setFlag } from './join.js';

/** How long after a first-generation ferry mark the rest on board may start. */
const BOARDING_MINUTES = 60;

/** Binary search for the first item from which on `isPast` holds. */
function firstIndex(items, isPast) {
    let low = 0;
    let high = items.length;
    while (low < high) {
        const middle = (low + high) >> 1;
        if (isPast(items[middle])) high = middle;
        else low = middle + 1;
    }
    return low;
}

const indexAt = (activities, time) =>
    firstIndex(activities, ({ end }) => end > time);

const ascending = (a, b) => a - b;

/** A function that gives the minute of the first of `moments` after a mark. */
function endsAtFirstOf(...moments) {
    const sorted = [].concat(...moments).sort(ascending);
    return (mark) =>
        toMinute(sorted[firstIndex(sorted, (end) => end > mark)] ?? Infinity);
}

/** The period that each mark opens. A mark inside an open period adds nothing. */
function periodsFrom(marks, findPeriod) {
    const periods = [];
    for (const mark of marks) {
        if (toMinute(mark) < periods.at(-1)?.end) continue;
        const period = findPeriod(mark);
        if (period && period.start < period.end) periods.push(period);
    }
    return periods;
}

/** The rest that holds a minute, or else the first to start soon after it. */
function restAround(activities, time) {
    const isRest = (index) => activities[index]?.type === 'rest';
    const startsInTime = (index) =>
        activities[index]?.start <= time + BOARDING_MINUTES;
    const restGoesOn = (index) =>
        isRest(index) &&
        isRest(index + 1) &&
        activities[index].end === activities[index + 1].start;

    let first = indexAt(activities, time);
    while (startsInTime(first) && !isRest(first)) first += 1;
    if (!startsInTime(first)) return null;

    let last = first;
    while (restGoesOn(first - 1)) first -= 1;
    while (restGoesOn(last)) last += 1;
    return { start: activities[first].start, end: activities[last].end };
}

/** From a minute until `limit`, or until the vehicle is driven again. */
function standstillFrom(activities, time, limit) {
    // The minute in which the vehicle stopped may still count as driving.
    const holder = activities[indexAt(activities, time)];
    const start = holder?.type === 'driving' ? time + 1 : time;

    let index = indexAt(activities, start);
    for (; activities[index]?.start < limit; index += 1) {
        if (activities[index].type === 'driving') {
            return { start, end: activities[index].start };
        }
    }
    return { start, end: limit };
}

/**
 * Sets `out` and `ferry` from the driver's marks (Annex IC, requirement 62).
 * Marks, insertions and withdrawals are in seconds, as their order within a
 * minute decides what ends what.
 */
export function applyConditions(
    activities,
    { conditions, insertions, withdrawals, isSmart },
) {
    const marks = (wanted) =>
        conditions
            .filter(({ type, seconds }) => type === wanted && seconds !== null)
            .map(({ seconds }) => seconds)
            .sort(ascending);

    const outBegins = marks(OUT_OF_SCOPE_BEGIN);
    const outEnd = endsAtFirstOf(
        marks(OUT_OF_SCOPE_END),
        insertions,
        withdrawals,
    );
    const outOfScope = periodsFrom(outBegins, (mark) => ({
        start: toMinute(mark),
        end: outEnd(mark),
    }));

    const ferryEnd = endsAtFirstOf(marks(FERRY_END), outBegins, withdrawals);
    const crossings = periodsFrom(marks(FERRY_BEGIN), (mark) =>
        isSmart
            ? standstillFrom(activities, toMinute(mark), ferryEnd(mark))
            : restAround(activities, toMinute(mark)),
    );

    return setFlag(setFlag(activities, 'out', outOfScope), 'ferry', crossings);
}
