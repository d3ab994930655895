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

function sinceLastBreak({ breaks, driving, end }) {
    const { restarts, needed } = followBreaks(breaks);
    const driven = driving.countIn({ start: restarts.at(-1).end, end });
    return { driven, needed };
}

const extensionsSpent = (timeline, minute) =>
    extendedDays(timeline).filter(({ week }) => week === weekStart(minute))
        .length;

const drivenSince = (rest, { dailyDriving, end }) =>
    dailyDriving.countIn({ start: rest.end, end });

/** The day since a rest. With no extension yet, it would take one `extendsAt`. */
function daySince(rest, timeline, extendsAt) {
    const extended = extendedDays(timeline).find(
        ({ start }) => start >= rest.end,
    );
    return {
        driven: drivenSince(rest, timeline),
        limit:
            extended?.limit ??
            dailyLimitAfter(extensionsSpent(timeline, extendsAt)),
    };
}

/** The day as the rules would judge it, if the driver drove on from now. */
function judgedDay(timeline, now) {
    const rest = timeline.dayEndingRests.at(-1);
    const untilExtended = LIMITS.dailyDriving - drivenSince(rest, timeline);
    return daySince(rest, timeline, now + untilExtended);
}

const leftOf = ({ limit, driven }) => Math.max(0, limit - driven);

function tightestDay([recorded, gapsAsRest], now) {
    // Seven hours end a day when judging it, but must never invite more driving.
    const day = daySince(recorded.dailyRests.at(-1), recorded, now);
    const whatIf = gapsAsRest ? judgedDay(gapsAsRest, now) : day;
    return leftOf(whatIf) < leftOf(day) ? whatIf : day;
}

/**
 * The record as it stands, then as if its gaps were rest. The second can leave
 * less: a rest forgets a break's first part, and makes two days out of one.
 * Only then does it hold, as driving past it would be a confirmed finding.
 */
export function drivingSoFar(timelines, now) {
    const [{ driving }] = timelines;
    const week = weekStart(now);
    const day = tightestDay(timelines, now);
    const stints = timelines.map(sinceLastBreak);
    const spent = Math.max(
        ...timelines.map((one) => extensionsSpent(one, now)),
    );
    return {
        driven: {
            sinceBreak: Math.max(...stints.map(({ driven }) => driven)),
            day: day.driven,
            week: driving.countIn(weekSpan(week)),
            fortnight: driving.countIn(weekSpan(week - WEEK, 2)),
        },
        dailyLimit: day.limit,
        extensionsLeft: Math.max(0, LIMITS.extensionsPerWeek - spent),
        breakNeeded: Math.max(...stints.map(({ needed }) => needed)),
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
