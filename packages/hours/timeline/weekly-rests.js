import { LIMITS } from '../limits.js';
import { lengthOf, touching } from '../spans.js';
import { isWeeklyRest } from './rests.js';

/** From this delay on, a rest that fell a little short was the weekly rest. */
const DELAY_SUGGESTING_ATTEMPT = 720;

function findAttempt(span, dailyRests, driving) {
    const delay = lengthOf(span) - LIMITS.betweenWeeklyRests;
    if (delay < DELAY_SUGGESTING_ATTEMPT || !driving.anyIn(span)) return null;
    const latestStart = span.start + LIMITS.betweenWeeklyRests;
    return touching(dailyRests, { start: span.start, end: latestStart + 1 })
        .filter(({ minutes }) => minutes >= LIMITS.attemptedWeeklyRest)
        .sort((a, b) => a.minutes - b.minutes)
        .at(-1);
}

/**
 * Rests of 24 hours or more (Article 4(h)), and among them the failed attempts:
 * rests of 20 hours or more where no weekly rest followed in time.
 */
export function findWeeklyRests(dailyRests, driving, dataEnd) {
    const full = dailyRests.filter(isWeeklyRest);
    const weeklyRests = [];
    full.forEach((first, index) => {
        const end = full[index + 1]?.start ?? dataEnd;
        let rest = first;
        while (rest) {
            weeklyRests.push(rest);
            rest = findAttempt({ start: rest.end, end }, dailyRests, driving);
        }
    });
    return weeklyRests;
}
