import { LIMITS } from '../limits.js';
import { followBreaks } from '../rules/continuous-driving.js';
import { dailyLimitAfter, extendedDays } from '../rules/daily-driving.js';
import { WEEK, weekSpan, weekStart } from '../time.js';

/** On a tie, the limit that takes longest to clear is the one to name. */
const LONGEST_LASTING_FIRST = ['fortnight', 'week', 'day', 'break'];

export const NOTHING_DRIVEN = {
    driven: { sinceBreak: 0, day: 0, week: 0, fortnight: 0 },
    dailyLimit: LIMITS.extendedDriving,
    extensionsLeft: LIMITS.extensionsPerWeek,
    breakNeeded: LIMITS.fullBreak,
};

function drivingIn(timeline, now) {
    const { driving, dailyDriving, dailyRests, end } = timeline;
    const { restarts, needed } = followBreaks(timeline.breaks);
    const week = weekStart(now);
    // Seven hours end a day when judging it, but must never invite more driving.
    const day = { start: dailyRests.at(-1).end, end };

    const extended = extendedDays(timeline);
    const spent = extended.filter((one) => one.week === week).length;
    const extendedToday = extended.find(({ start }) => start >= day.start);
    return {
        driven: {
            sinceBreak: driving.countIn({ start: restarts.at(-1).end, end }),
            day: dailyDriving.countIn(day),
            week: driving.countIn(weekSpan(week)),
            fortnight: driving.countIn(weekSpan(week - WEEK, 2)),
        },
        dailyLimit: extendedToday?.limit ?? dailyLimitAfter(spent),
        extensionsLeft: Math.max(0, LIMITS.extensionsPerWeek - spent),
        breakNeeded: needed,
    };
}

/**
 * The record as it stands, then as if its gaps were rest. The second can be the
 * stricter: a rest forgets a break's first part, and makes two days out of one.
 * The stricter figure holds, so that no manual entry can turn it into a finding.
 */
export function drivingSoFar(timelines, now) {
    const all = timelines.map((timeline) => drivingIn(timeline, now));
    return {
        driven: {
            ...all[0].driven,
            sinceBreak: Math.max(...all.map(({ driven }) => driven.sinceBreak)),
        },
        dailyLimit: Math.min(...all.map((one) => one.dailyLimit)),
        extensionsLeft: Math.min(...all.map((one) => one.extensionsLeft)),
        breakNeeded: Math.max(...all.map((one) => one.breakNeeded)),
    };
}

export function drivingLeft({ driven, dailyLimit }) {
    const left = {
        break: Math.max(0, LIMITS.continuousDriving - driven.sinceBreak),
        day: Math.max(0, dailyLimit - driven.day),
        week: Math.max(0, LIMITS.weeklyDriving - driven.week),
        fortnight: Math.max(0, LIMITS.fortnightlyDriving - driven.fortnight),
    };
    const today = Math.min(left.day, left.week, left.fortnight);
    const driving = Math.min(today, left.break);
    return {
        driving,
        today,
        untilBreak: left.break,
        day: left.day,
        week: left.week,
        fortnight: left.fortnight,
        binding: LONGEST_LASTING_FIRST.find((limit) => left[limit] === driving),
    };
}
