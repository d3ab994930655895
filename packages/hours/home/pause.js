// The break or rest in which the record ends: how much of it is still needed.
import { clipActivities } from '../activities.js';
import { LIMITS } from '../limits.js';
import { followBreaks } from '../rules/continuous-driving.js';
import { allTimeUntil, NEVER } from '../spans.js';
import { WEEK, weekStart } from '../time.js';
import { isBreak } from '../timeline/rests.js';
import { buildTimeline, readRecord } from '../timeline/timeline.js';
import { nextRests } from './rests-due.js';

const NOTHING_DUE = {
    dailyRest: { startBy: NEVER, minutes: LIMITS.reducedDailyRest },
    weeklyRest: { startBy: NEVER, minutes: LIMITS.reducedWeeklyRest },
};

/** Where the closing run of activities that pass the test began. */
export function startOfLastRun(known, belongs) {
    let start = known.at(-1).end;
    for (let index = known.length - 1; index >= 0; index -= 1) {
        if (known[index].end < start || !belongs(known[index])) break;
        start = known[index].start;
    }
    return start;
}

/** It has no length during a co-driver's availability, which is only a break. */
function runningRest({ known, rests, end }) {
    if (rests.at(-1).end === end) return rests.at(-1);
    const start = startOfLastRun(known, ({ type }) => type === 'rest');
    return { start, minutes: end - start };
}

function restsDueAt(minute, { known }, options) {
    const before = readRecord(clipActivities(known, allTimeUntil(minute)));
    if (!before) return NOTHING_DUE;
    return nextRests(buildTimeline(before, { stillRunning: true }), options);
}

function goal(kind, minutes, done, until) {
    const at = until + minutes - done;
    return { kind, minutes, remaining: Math.max(0, minutes - done), at };
}

/** The regular rest, after the reduced one if that is allowed. */
function restGoals(kind, regular, shortest, done, until) {
    const full = goal(kind, regular, done, until);
    return shortest < regular
        ? [goal(`reduced_${kind}`, shortest, done, until), full]
        : [full];
}

const breakNeededAt = (minute, { breaks }) =>
    followBreaks(breaks.filter(({ end }) => end <= minute)).needed;

export function currentPause(timelines, left, now, options) {
    const [timeline] = timelines;
    const { known, end } = timeline;
    const start = startOfLastRun(known, isBreak);
    if (start === end) return null;

    const needed = Math.max(
        ...timelines.map((one) => breakNeededAt(start, one)),
    );
    const breakGoal = goal('break', needed, end - start, end);

    const rest = runningRest(timeline);
    const rested = rest.minutes - Math.max(0, timeline.start - rest.start);
    const { dailyRest, weeklyRest } = restsDueAt(rest.start, timeline, options);
    const daily = restGoals(
        'daily_rest',
        LIMITS.dailyRest,
        dailyRest.minutes,
        rested,
        end,
    );
    const weekly = restGoals(
        'weekly_rest',
        LIMITS.weeklyRest,
        weeklyRest.minutes,
        rested,
        end,
    );

    // Each wait can run into the next: by the end of a break, a rest may be due.
    let needs = null;
    let resumeAt = end;
    const waitFor = (kind, at) => {
        if (at > resumeAt) [needs, resumeAt] = [kind, at];
    };
    if (left.untilBreak === 0) waitFor('break', breakGoal.at);
    if (left.week === 0 || left.fortnight === 0) {
        const spendsNextWeek = left.driven.week >= LIMITS.fortnightlyDriving;
        waitFor('new_week', weekStart(now) + (spendsNextWeek ? 2 : 1) * WEEK);
    }
    // From nine hours on this is the daily rest, so with no reduction left it must reach eleven.
    const endsTheDay = rested >= LIMITS.reducedDailyRest;
    if (left.day === 0 || endsTheDay || resumeAt >= dailyRest.startBy) {
        waitFor('daily_rest', daily[0].at);
    }
    if (resumeAt >= weeklyRest.startBy) waitFor('weekly_rest', weekly[0].at);

    return {
        start,
        minutes: end - start,
        needs,
        remaining: resumeAt - end,
        resumeAt,
        goals: rested > 0 ? [breakGoal, ...daily, ...weekly] : [breakGoal],
    };
}
