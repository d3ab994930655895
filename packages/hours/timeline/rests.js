// A rest is `{ start, end, minutes, pieces }`. `pieces` is null unless it was
// joined around a ferry or train, and `minutes` leaves out the interruptions.
import { LIMITS } from '../limits.js';
import { overlap } from '../spans.js';

export const isRest = ({ type }) => type === 'rest';

/** The unit records a co-driver in a moving vehicle as available (Article 7). */
export const isBreak = ({ type, crew }) =>
    type === 'rest' || (type === 'available' && Boolean(crew));

export const isDailyRest = ({ minutes }) => minutes >= LIMITS.reducedDailyRest;

export const endsDrivingDay = ({ minutes }) => minutes >= LIMITS.restEndingDay;

export const piecesOf = (rest) => rest.pieces ?? [rest];

export const restInside = (rest, span) =>
    rest.pieces
        ? rest.pieces.reduce((sum, piece) => sum + overlap(piece, span), 0)
        : overlap(rest, span);

/**
 * The maximal runs of activities that pass `belongs` and last `minimum` or more.
 * The time from `outer` to the data always belongs, and gaps do if `gapsAsRest`.
 */
export function findRuns(known, belongs, { outer, gapsAsRest, minimum = 1 }) {
    const runs = [];
    let start = outer.start;
    let reached = known[0].start;
    const interrupt = (end, resumesAt) => {
        const minutes = end - start;
        if (minutes >= minimum)
            runs.push({ start, end, minutes, pieces: null });
        start = resumesAt;
    };
    for (const activity of known) {
        if (reached < activity.start && !gapsAsRest) {
            interrupt(reached, activity.start);
        }
        if (!belongs(activity)) interrupt(activity.start, activity.end);
        reached = activity.end;
    }
    interrupt(outer.end, outer.end);
    return runs;
}
