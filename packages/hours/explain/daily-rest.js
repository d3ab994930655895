import { byStart } from '../activities.js';
import { LIMITS } from '../limits.js';
import { bestRestIn } from '../rules/daily-rest.js';
import {
    clip,
    lengthOf,
    overlap,
    spanHolding,
    spansAround,
    touching,
} from '../spans.js';
import { HOUR } from '../time.js';
import { piecesOf, restInside } from '../timeline/rests.js';
import {
    activitiesIn,
    countedRest,
    isManualIn,
    joinPeriods,
    period,
} from './periods.js';

/** Shorter rests are breaks, and stay within the row for the shift. */
const SHORTEST_LISTED_REST = HOUR;
const LONGEST_INTERRUPTION = HOUR;

/** What counted of the rest: all inside the window, or just its longest piece. */
function countedParts({ rest, got }, window) {
    if (!rest) return [];
    const parts = touching(piecesOf(rest), window).map((piece) =>
        clip(piece, window),
    );
    if (got === restInside(rest, window)) return parts;
    return [parts.findLast((part) => lengthOf(part) === got)];
}

function whyNoRest({ type, manual }) {
    if (type === 'unknown') return 'not_recorded';
    if (type === 'rest') return null;
    if (manual) return 'manual_entry';
    return type === 'available' ? 'available_not_rest' : null;
}

/** Time between rests. What a driver might have taken for rest gets its own row. */
function dutyRows(timeline, span, window) {
    const interrupts =
        lengthOf(span) <= LONGEST_INTERRUPTION &&
        span.start > window.start &&
        span.end < window.end;
    return activitiesIn(timeline, span).map((activity) => {
        const reason = whyNoRest(activity);
        return reason
            ? period(activity.type, activity, {
                  reason,
                  manual: Boolean(activity.manual),
              })
            : period('duty', activity, {
                  reason: interrupts ? 'interrupts_rest' : null,
              });
    });
}

/** The recorded part of a rest that ran on after the window closed. */
function lateRest(timeline, window) {
    const rest = spanHolding(timeline.rests, window.end);
    if (!rest || rest.minutes < SHORTEST_LISTED_REST) return [];
    const end = Math.min(rest.end, timeline.end, window.end + LIMITS.dailyRest);
    if (end <= window.end) return [];
    return [
        period(
            'rest',
            { start: window.end, end },
            { reason: 'outside_window' },
        ),
    ];
}

/** Where the rest should have gone on, or else have begun sooner. */
function missingRest(parts, window, missing) {
    const start = parts[0]?.start ?? window.end;
    const end = parts.at(-1)?.end ?? window.end;
    const after = Math.min(missing, window.end - end);
    return [
        { start: start - (missing - after), end: start },
        { start: end, end: end + after },
    ].filter((span) => lengthOf(span) > 0);
}

export function explainDailyRest(finding, timeline) {
    const window = finding.stretch;
    const parts = countedParts(bestRestIn(timeline, window), window);
    const otherRests = touching(timeline.rests, window)
        .flatMap(piecesOf)
        .filter((piece) => overlap(piece, window) >= SHORTEST_LISTED_REST)
        .filter((piece) => touching(parts, piece).length === 0)
        .map((piece) => clip(clip(piece, window), timeline))
        .filter((piece) => lengthOf(piece) > 0)
        .map((piece) =>
            period('rest', piece, {
                reason: 'not_longest_rest',
                manual: isManualIn(timeline, piece),
            }),
        );
    const rests = [
        ...parts.flatMap((part) => countedRest(timeline, part)),
        ...otherRests,
    ].sort(byStart);
    const duty = spansAround(rests, window).flatMap((span) =>
        dutyRows(timeline, span, window),
    );

    const periods = joinPeriods(
        [...rests, ...duty, ...lateRest(timeline, window)].sort(byStart),
    );
    return {
        stretch: { start: window.start, end: periods.at(-1).end },
        excess: missingRest(
            parts,
            window,
            finding.limitMinutes - finding.measuredMinutes,
        ),
        periods,
    };
}
