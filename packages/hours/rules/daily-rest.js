// Articles 4(g) and 8(2) to (5): within 24 hours of the last rest, 11 hours of
// rest, or 3 and then 9, or 9 up to three times between weekly rests. A crew
// needs 9 hours within 30.
import { LIMITS } from '../limits.js';
import { indexAfter, NEVER, overlap, spanHolding, touching } from '../spans.js';
import {
    BRIEF_REST,
    isDailyRest,
    restInside,
    withBriefRests,
} from '../timeline/rests.js';

/** Article 4(o): the second driver may be missing for the first hour. */
const CREW_GRACE = 60;

/** Stands for the next daily rest while the day is still running. */
const NOT_YET = { start: NEVER, end: NEVER, minutes: NEVER };

function isMultiManned({ crew, driving, soloDriving }, anchor, nextRest) {
    const end = Math.min(nextRest.start, anchor + LIMITS.crewRestWindow);
    if (!crew.anyIn({ start: anchor, end })) return false;
    return soloDriving.firstFrom(driving.firstFrom(anchor) + CREW_GRACE) >= end;
}

/** Article 9(1) lets a ferry interrupt a regular rest, but not a reduced one. */
function creditFor(rest, window, split) {
    const minutes = restInside(rest, window);
    const needed = split ? LIMITS.reducedDailyRest : LIMITS.dailyRest;
    if (!rest.pieces || minutes >= needed) return minutes;
    return Math.max(...rest.pieces.map((piece) => overlap(piece, window)));
}

function bestOf(rests, window) {
    const best = { rest: null, got: 0, split: false };
    let split = false;
    for (const rest of rests) {
        const got = creditFor(rest, window, split);
        if (got > 0 && got >= best.got) {
            best.rest = rest;
            best.got = got;
            best.split = split;
        }
        if (isDailyRest(rest)) break;
        split ||= isFirstPart(rest, window);
    }
    return best;
}

/**
 * Up to the first daily rest, the rest with the most minutes (`got`) inside the
 * window. The day is `split` if a first part of three hours came before it.
 */
export function bestRestIn(timeline, window) {
    const best = bestOf(touching(timeline.rests, window), window);
    if (best.got >= BRIEF_REST) return best;
    return bestOf(withBriefRests(timeline, window, window), window);
}

export const isFirstPart = (rest, window) =>
    restInside(rest, window) >= LIMITS.firstRestPart;

/** The shortest lawful rest for a day that has, or lacks, these grounds. */
export const dailyRestNeeded = ({ split, crew, used }) =>
    split || crew || used < LIMITS.reductionsBetweenWeeklyRests
        ? LIMITS.reducedDailyRest
        : LIMITS.dailyRest;

/** A first part of 9 hours or more still makes a split rest with a second. */
function secondPartAfter({ dailyRests }, nextRest, window) {
    if (nextRest.minutes >= LIMITS.dailyRest) return undefined;
    return touching(dailyRests, window).find(
        (rest) =>
            rest !== nextRest &&
            restInside(rest, window) >= LIMITS.reducedDailyRest,
    );
}

/** With no daily rest, a new window opens as this one ends (Guidance Note 7). */
function anchorAfter({ dayEndingRests }, nextRest, window) {
    if (nextRest.start <= window.end) return nextRest.end;
    return spanHolding(dayEndingRests, window.end)?.end ?? window.end;
}

/** The next minute on duty, other than boarding or leaving a ferry. */
function nextDuty({ duty, joinedRests }, from) {
    for (let minute = duty.firstFrom(from); ;) {
        const rest = spanHolding(joinedRests, minute);
        if (!rest) return minute;
        minute = duty.firstFrom(rest.end);
    }
}

/**
 * Walks from each rest to the next. Each day holds its `window`, the best rest
 * in it, the reductions `used` before it and whether it `spends` another.
 */
export function restDays(timeline) {
    const { duty, rests, dailyRests, weeklyRests } = timeline;
    const days = [];
    let anchor = rests[0].end;
    let weeklyRestsTaken = 0;
    let used = 0;

    while (anchor < timeline.end) {
        const nextRest = dailyRests[indexAfter(dailyRests, anchor)] ?? NOT_YET;
        const crew = isMultiManned(timeline, anchor, nextRest);
        const length = crew ? LIMITS.crewRestWindow : LIMITS.restWindow;
        const window = { start: anchor, end: anchor + length };

        if (duty.firstFrom(anchor) >= Math.min(window.end, nextRest.start)) {
            anchor = nextDuty(timeline, anchor);
            continue;
        }
        const secondPart = secondPartAfter(timeline, nextRest, window);
        if (secondPart) {
            anchor = secondPart.end;
            continue;
        }

        const taken = indexAfter(weeklyRests, anchor);
        if (taken > weeklyRestsTaken) used = 0;
        weeklyRestsTaken = taken;

        const { rest, got, split } = bestRestIn(timeline, window);
        const spends = got < LIMITS.dailyRest && !split && !crew;
        days.push({ window, nextRest, rest, got, split, crew, used, spends });
        if (spends) used += 1;
        anchor = anchorAfter(timeline, nextRest, window);
    }
    return days;
}

/** A short rest matters only to someone who drove before they next slept. */
const droveUnrested = ({ window, nextRest }, driving) =>
    driving.anyIn({
        start: window.start,
        end: Math.min(nextRest.start, window.end + LIMITS.reducedDailyRest),
    });

export const dailyRest = (timeline) =>
    restDays(timeline)
        .filter((day) => day.got < dailyRestNeeded(day))
        .filter((day) => droveUnrested(day, timeline.driving))
        .map((day) => ({
            ruleCode: day.crew ? 'daily_rest_crew' : 'daily_rest',
            occurredAt: Math.max(day.window.start, day.rest?.start ?? -NEVER),
            measuredMinutes: day.got,
            limitMinutes: dailyRestNeeded(day),
            stretch: day.window,
        }));
