// A rest is `{ start, end, minutes, ferryMinutes, pieces }`. `pieces` is null
// unless it was joined around a ferry or train, and `minutes` leaves out the
// interruptions.
import { byStart } from '../activities.js';
import { LIMITS } from '../limits.js';
import { ALL_TIME, overlap, spansAround, touching } from '../spans.js';

/** A rest under this length is a brief stop: no break, and no piece of a rest. */
export const BRIEF_REST = 15;
/** A ferry chain reaches no further than its interruptions and one brief piece. */
const CHAIN_REACH = LIMITS.ferryInterruptions + BRIEF_REST;

/** The unit records a co-driver in a moving vehicle as available (Article 7). */
export const isBreak = ({ type, crew }) =>
    type === 'rest' || (type === 'available' && Boolean(crew));

export const isDailyRest = ({ minutes }) => minutes >= LIMITS.reducedDailyRest;

export const isWeeklyRest = ({ minutes }) =>
    minutes >= LIMITS.reducedWeeklyRest;

export const endsDrivingDay = ({ minutes }) => minutes >= LIMITS.restEndingDay;

export const piecesOf = (rest) => rest.pieces ?? [rest];

export const restInside = (rest, span) =>
    rest.pieces
        ? rest.pieces.reduce((sum, piece) => sum + overlap(piece, span), 0)
        : overlap(rest, span);

const unbrokenRest = (start, end, ferryMinutes) => ({
    start,
    end,
    minutes: end - start,
    ferryMinutes,
    pieces: null,
});

/**
 * The runs of `resting`, as rests. Most runs are stops in traffic, so a brief one
 * is listed only if it is on a ferry and could be joined to a longer one.
 */
export function listRests(resting, ferry) {
    const rests = [];
    function addBriefPieces(until) {
        const between = { start: rests.at(-1)?.end ?? until, end: until };
        if (!ferry.anyIn(between)) return;
        resting.forEachRun(between, (start, end) => {
            const distance = Math.min(start - between.start, between.end - end);
            if (distance > CHAIN_REACH) return;
            const ferryMinutes = ferry.countIn({ start, end });
            if (ferryMinutes > 0)
                rests.push(unbrokenRest(start, end, ferryMinutes));
        });
    }

    resting.forEachRun(ALL_TIME, (start, end) => {
        if (end - start < BRIEF_REST) return;
        addBriefPieces(start);
        rests.push(unbrokenRest(start, end, ferry.countIn({ start, end })));
    });
    addBriefPieces(ALL_TIME.end);
    return rests;
}

/** The breaks that are long enough for some rule to count them. */
export function listBreaks(pausing) {
    const breaks = [];
    pausing.forEachRun(ALL_TIME, (start, end) => {
        const minutes = end - start;
        if (minutes >= LIMITS.firstBreakPart)
            breaks.push({ start, end, minutes });
    });
    return breaks;
}

/**
 * For a span with no better rest: its listed rests and, from each stretch between
 * them, the brief one with most minutes `within` (the latest on a tie).
 */
export function withBriefRests({ rests, resting }, span, within = ALL_TIME) {
    const listed = touching(rests, span);
    const brief = spansAround(listed, span).flatMap((between) => {
        const best = { start: 0, end: 0 };
        let most = 0;
        resting.forEachRun(between, (start, end) => {
            const minutes =
                Math.min(end, within.end) - Math.max(start, within.start);
            if (minutes < most) return;
            most = minutes;
            best.start = start;
            best.end = end;
        });
        return most > 0 ? unbrokenRest(best.start, best.end, 0) : [];
    });
    return [...listed, ...brief].sort(byStart);
}
