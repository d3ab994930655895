import { fillGaps } from '../timeline/join.js';

/** All of `first`, and the records of `second` that it lacks. Both are sorted. */
function mergeRecords(first, second, timeOf, isSame = () => true) {
    const merged = [];
    let next = 0;

    function isKnown(record) {
        for (let at = next; at < first.length; at += 1) {
            if (timeOf(first[at]) > timeOf(record)) break;
            if (isSame(first[at], record)) return true;
        }
        return false;
    }

    for (const record of second) {
        while (next < first.length && timeOf(first[next]) < timeOf(record)) {
            merged.push(first[next]);
            next += 1;
        }
        if (!isKnown(record)) merged.push(record);
    }
    return merged.concat(first.slice(next));
}

const byStart = ({ start }) => start;
const byTime = ({ time }) => time;
const samePlate = (a, b) => a.plate === b.plate;
const sameType = (a, b) => a.type === b.type;
const sameEvent = (a, b) =>
    a.code === b.code && a.durationSeconds === b.durationSeconds;

/**
 * An older tachograph writes to the first application only, and a smart one to
 * both. So the second leads, and the first fills in what it lacks.
 */
export function mergeApplications(smart, older) {
    const merge = (list, timeOf, isSame) =>
        mergeRecords(smart[list], older[list], timeOf, isSame);
    return {
        // Only the first application counts the distance in both kinds of vehicle.
        days: mergeRecords(older.days, smart.days, byStart),
        lastChange: Math.max(smart.lastChange, older.lastChange) || null,
        activities: fillGaps(smart.activities, older.activities),
        vehicleUses: merge('vehicleUses', byStart, samePlate),
        events: merge('events', byStart, sameEvent),
        faults: merge('faults', byStart, sameEvent),
        places: merge('places', byTime, sameType),
        borderCrossings: smart.borderCrossings,
    };
}
