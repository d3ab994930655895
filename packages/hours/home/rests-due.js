import { attributeRests } from '../attribution/search.js';
import { LIMITS } from '../limits.js';
import { dailyRestNeeded, isFirstPart, restDays } from '../rules/daily-rest.js';
import { countableMinutes, isRegular } from '../rules/weekly-rest-two-weeks.js';
import { clip, NEVER, touching } from '../spans.js';
import { restInside } from '../timeline/rests.js';

export const NO_RESTS_DUE = {
    reductionsLeft: LIMITS.reductionsBetweenWeeklyRests,
    lastDailyRest: null,
    dailyRest: null,
    weeklyRest: null,
    compensation: [],
    restInGap: {},
};

/**
 * The day that waits for its rest. If several windows have gone by without one
 * this is the first, so that an overdue rest stays overdue.
 */
function openDay(days, used, timeline) {
    const anchor = timeline.dailyRests.at(-1).end;
    const notBegun = {
        window: { start: anchor, end: anchor + LIMITS.restWindow },
        crew: false,
        used,
    };
    return days.find(({ window }) => window.start >= anchor) ?? notBegun;
}

function nextDailyRest(timeline) {
    const { rests, dailyRests, weeklyRests } = timeline;
    const days = restDays(timeline);
    const spent = days.filter(
        ({ spends, window }) =>
            spends &&
            window.start >= weeklyRests.at(-1).end &&
            window.start < dailyRests.at(-1).end,
    );
    const { window, crew, used } = openDay(days, spent.length, timeline);
    const split = touching(rests, window).some((rest) =>
        isFirstPart(rest, window),
    );
    const minutes = dailyRestNeeded({ split, crew, used });
    return {
        reductionsLeft: Math.max(0, LIMITS.reductionsBetweenWeeklyRests - used),
        dailyRest: { startBy: window.end - minutes, minutes, split, crew },
    };
}

const isRegularRest = (rest) => isRegular(countableMinutes(rest));

/** A reduced rest may follow a regular one, or abroad a reduced one after two. */
function nextWeeklyRest(timeline, { internationalGoods }) {
    const [last, ...before] = timeline.weeklyRests.slice(-3).reverse();
    const mayReduce =
        isRegularRest(last) ||
        (internationalGoods && before.every(isRegularRest));
    return {
        startBy: last.end + LIMITS.betweenWeeklyRests,
        minutes: mayReduce ? LIMITS.reducedWeeklyRest : LIMITS.weeklyRest,
    };
}

/** When the next rests must start, and how short they may be. */
export const nextRests = (timeline, options) => ({
    ...nextDailyRest(timeline),
    weeklyRest: nextWeeklyRest(timeline, options),
});

/** The latest daily rest, without the rest imagined before the data. */
function lastDailyRest(timeline) {
    const rest = timeline.dailyRests.at(-1);
    const minutes = restInside(rest, timeline);
    if (minutes < LIMITS.reducedDailyRest) return null;
    const { start, end } = clip(rest, timeline);
    return { start, end, minutes };
}

/** It is too early to know that the latest reduced rest was only an extra. */
function compensationOwed(timeline, { internationalGoods }) {
    const mustCount = timeline.weeklyRests.findLast(
        (rest) => !isRegularRest(rest),
    );
    const { debts } = attributeRests(timeline, {
        internationalGoods,
        mustCount,
        debtsDueBy: NEVER,
    });
    return debts.map(({ minutes, deadline }) => ({
        minutes,
        dueAt: deadline - 1,
    }));
}

/** For each kind of rest whose last one may lie in a gap, when the next would then have to start. */
function restInGap(recorded, withGapsAsRest, options) {
    if (!withGapsAsRest) return {};
    const assumed = nextRests(withGapsAsRest, options);
    const ifANightLater = (rest) =>
        assumed[rest].startBy - recorded[rest].startBy >=
        LIMITS.reducedDailyRest
            ? { startBy: assumed[rest].startBy }
            : null;

    return {
        daily_rest: ifANightLater('dailyRest'),
        weekly_rest: ifANightLater('weeklyRest'),
    };
}

export function restsDue([timeline, withGapsAsRest], options) {
    const next = nextRests(timeline, options);
    return {
        ...next,
        lastDailyRest: lastDailyRest(timeline),
        compensation: compensationOwed(timeline, options),
        restInGap: restInGap(next, withGapsAsRest, options),
    };
}
