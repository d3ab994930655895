import { clipActivities, HOUR, lengthOf, touching } from '@tachomira/hours';

// The odometer is read at each UTC midnight and whenever a card goes in or out.
// A leg is the time between two readings. A move is a stretch in which the
// vehicle moved, with the odometer at both ends: `fromKm` and `toKm`, if known.

/** No lorry or coach keeps this up, so an odometer that does was set by a workshop. */
const IMPOSSIBLE_KMH = 200;

export const sumMinutes = (spans) =>
    spans.reduce((sum, span) => sum + lengthOf(span), 0);

/** Adds up the distances that are known. Null if there are some, and none is. */
export const sumKm = (distances) =>
    distances.length > 0 && distances.every((km) => km === null)
        ? null
        : distances.reduce((sum, km) => sum + km, 0);

export const isDriving = ({ type }) => type === 'driving';

export const hasNoCard = ({ cardNumber }) => cardNumber === null;

/** The parts of sorted activities that lie in a span. */
export const within = (activities, span) =>
    clipActivities(touching(activities, span), span);

/** Drops a card's reading that the day's own two contradict, and keeps one reading a minute. */
function soundReadings(readings) {
    let least = 0;
    let most = Infinity;
    return readings
        .filter(({ km, endsDay }) => {
            if (endsDay) least = km;
            return km >= least;
        })
        .reverse()
        .filter(({ km, endsDay }) => {
            if (endsDay) most = km;
            return km <= most;
        })
        .reverse()
        .filter(({ time }, index, all) => time !== all[index + 1]?.time);
}

/** Legs that cover the whole timeline. One that `hasGap` crosses time that no file holds. */
export function findLegs(readings, activities) {
    if (activities.length === 0) return [];
    const marks = [
        { time: activities[0].start },
        ...soundReadings(readings),
        { time: activities.at(-1).end },
    ];

    return marks.slice(1).flatMap((to, index) => {
        const from = marks[index];
        const leg = { start: from.time, end: to.time };
        const minutes = lengthOf(leg);
        if (minutes <= 0) return [];

        const km = to.km - from.km;
        return {
            ...leg,
            fromKm: from.km,
            km: km >= 0 && km <= (IMPOSSIBLE_KMH * minutes) / HOUR ? km : null,
            hasGap: sumMinutes(within(activities, leg)) < minutes,
        };
    });
}

/** Shares a leg's distance out over its minutes of driving. */
function movesOf(leg, activities) {
    const drives = activities.filter(isDriving);
    if (leg.km === null || leg.hasGap) return drives;

    const { start, end, fromKm, km } = leg;
    if (drives.length === 0) {
        const { cardNumber } = activities.find(hasNoCard) ?? activities[0];
        const out = activities.every((activity) => activity.out);
        return km > 0
            ? { start, end, cardNumber, out, fromKm, toKm: fromKm + km }
            : [];
    }

    const total = sumMinutes(drives);
    let driven = 0;
    return drives.map(({ type, start, end, cardNumber, out }) => {
        const before = driven;
        driven += end - start;
        return {
            type,
            start,
            end,
            cardNumber,
            out,
            fromKm: fromKm + Math.round((km * before) / total),
            toKm: fromKm + Math.round((km * driven) / total),
        };
    });
}

export const findMoves = (legs, activities) =>
    legs.flatMap((leg) => movesOf(leg, within(activities, leg)));

function odometerAt({ start, end, fromKm, toKm }, time) {
    const share = Math.min(Math.max((time - start) / (end - start), 0), 1);
    return fromKm + Math.round((toKm - fromKm) * share);
}

/** The distance of each move within a span, or null where the odometer does not tell. */
export const distancesIn = (moves, span) =>
    touching(moves, span).map((move) =>
        move.fromKm === undefined
            ? null
            : odometerAt(move, span.end) - odometerAt(move, span.start),
    );

/** The minutes of driving and the distance within a span. A distance that is partly unknown is null. */
export function measure(moves, span) {
    const distances = distancesIn(moves, span);
    return {
        minutes: sumMinutes(within(moves, span).filter(isDriving)),
        km: distances.includes(null) ? null : sumKm(distances),
    };
}
