import { fillGaps } from '../timeline/join.js';

/** All of `first`, and the records of `second` with a time and kind it lacks. */
function mergeRecords(first, second, time, kindOf = () => null) {
    const kindsAt = new Map();
    for (const record of first) {
        const kinds = kindsAt.get(record[time]) ?? new Set();
        kindsAt.set(record[time], kinds.add(kindOf(record)));
    }
    const lacking = second.filter(
        (record) => !kindsAt.get(record[time])?.has(kindOf(record)),
    );
    return [...first, ...lacking].sort((a, b) => a[time] - b[time]);
}

const eventKind = ({ code, durationSeconds }) => `${code} ${durationSeconds}`;

/**
 * An older tachograph writes to the first application only, and a smart one to
 * both. So the second leads, and the first fills in what it lacks.
 */
export function mergeApplications(smart, older) {
    const merge = (list, time, kindOf) =>
        mergeRecords(smart[list], older[list], time, kindOf);
    return {
        // Only the first application counts the distance in both kinds of vehicle.
        days: mergeRecords(older.days, smart.days, 'start'),
        lastChange: Math.max(smart.lastChange, older.lastChange) || null,
        activities: fillGaps(smart.activities, older.activities),
        vehicleUses: merge('vehicleUses', 'start', ({ plate }) => plate),
        events: merge('events', 'start', eventKind),
        faults: merge('faults', 'start', eventKind),
        places: merge('places', 'time', ({ type }) => type),
        borderCrossings: smart.borderCrossings,
    };
}
