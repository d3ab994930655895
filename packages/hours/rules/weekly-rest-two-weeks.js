// Article 8(6): any two adjacent weeks hold two weekly rests, one of them regular.
import { LIMITS } from '../limits.js';
import { touching } from '../spans.js';
import { WEEK, weekSpan, weeksTouching } from '../time.js';
import { BRIEF_REST, withBriefRests } from '../timeline/rests.js';

/** Article 9(1): our stand-in for a crossing scheduled to last 8 hours. */
const LONG_CROSSING = 480;

/** What has been counted in a pair of weeks so far. */
export const NOTHING = 0;
const ONLY_REDUCED = 1;
const FIRST_OF_TWO_REDUCED = 2;
const ONE_REGULAR = 3;
export const ENOUGH = 4;

export const isRegular = (minutes) => minutes >= LIMITS.weeklyRest;

/** A rest's length, but just short of regular if a short crossing broke it. */
export function countableMinutes(rest) {
    const mayBeRegular =
        !rest.pieces ||
        rest.pieces.some(({ minutes }) => isRegular(minutes)) ||
        rest.ferryMinutes >= LONG_CROSSING;
    return mayBeRegular
        ? rest.minutes
        : Math.min(rest.minutes, LIMITS.weeklyRest - 1);
}

export const liesInsideData = (span, timeline) =>
    timeline.start <= span.start && span.end <= timeline.end;

/** The pairs of weeks to judge: wholly recorded, and with some driving. */
export const pairsToJudge = (timeline) =>
    weeksTouching(timeline)
        .map((week) => weekSpan(week, 2))
        .filter((pair) => liesInsideData(pair, timeline))
        .filter((pair) => timeline.driving.anyIn(pair));

/** A pair's progress once a rest is counted in one of its weeks. */
export function advance(progress, pair, { week, minutes, ofTwoReduced }) {
    if (progress >= ONE_REGULAR) return ENOUGH;
    if (isRegular(minutes)) return progress === NOTHING ? ONE_REGULAR : ENOUGH;
    const isFirst = ofTwoReduced === 'first' && week === pair.start;
    if (isFirst && progress === NOTHING) return FIRST_OF_TWO_REDUCED;
    const isSecond = ofTwoReduced === 'second' && week === pair.start + WEEK;
    return isSecond && progress === FIRST_OF_TWO_REDUCED
        ? ENOUGH
        : ONLY_REDUCED;
}

function longestUnder(limit, rests) {
    let longest = { rest: null, minutes: 0 };
    for (const rest of rests) {
        const minutes = countableMinutes(rest);
        if (minutes > longest.minutes && minutes < limit)
            longest = { rest, minutes };
    }
    return longest;
}

/** The rest touching the two weeks that came closest to the limit. */
export function closestRest(timeline, pair, limit) {
    const longest = longestUnder(limit, touching(timeline.rests, pair));
    if (longest.minutes >= BRIEF_REST) return longest;
    return longestUnder(limit, withBriefRests(timeline, pair));
}

/** Gives the pair's finding, or null, for whatever progress it ends with. */
export function pairFindings(pair, timeline) {
    const missing = (limitMinutes) => ({
        ruleCode: 'weekly_rest_two_weeks',
        occurredAt: pair.end - 1,
        measuredMinutes: closestRest(timeline, pair, limitMinutes).minutes,
        limitMinutes,
        stretch: pair,
    });
    let noRegular;
    let noSecond;
    return (progress) => {
        if (progress === ENOUGH) return null;
        return progress === ONE_REGULAR
            ? (noSecond ??= missing(LIMITS.reducedWeeklyRest))
            : (noRegular ??= missing(LIMITS.weeklyRest));
    };
}
