// Article 7: after 4 h 30 of driving, a break of 45 minutes, or 15 and then 30.
import { LIMITS } from '../limits.js';
import { spansBetween } from '../spans.js';
import { overLimitWithin } from './over-limit.js';

/** The breaks that restart the count, and how long the next must be to do so. */
export function followBreaks(breaks) {
    const restarts = [];
    let needed = LIMITS.fullBreak;
    for (const pause of breaks) {
        if (pause.minutes >= needed) {
            restarts.push(pause);
            needed = LIMITS.fullBreak;
        } else {
            needed = LIMITS.secondBreakPart;
        }
    }
    return { restarts, needed };
}

export const continuousDriving = ({ breaks, driving }) =>
    spansBetween(followBreaks(breaks).restarts).flatMap((span) =>
        overLimitWithin(
            'continuous_driving',
            driving,
            span,
            LIMITS.continuousDriving,
        ),
    );
