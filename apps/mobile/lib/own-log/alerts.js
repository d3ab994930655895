const MINUTES_AHEAD = [30, 5];

/** What falls due if the running activity goes on. A resting driver is left to sleep. */
function comingLimits({ now, left, allowance, running, longHole }) {
    if (!running || running.type === 'rest' || longHole) return [];

    const weekly = { limit: 'weekly_rest', dueAt: left.weeklyRest.startBy };
    const daily = { limit: 'daily_rest', dueAt: left.dailyRest.startBy };
    const driving = { limit: allowance.limit, dueAt: now + allowance.driving };

    return running.type === 'driving'
        ? [weekly, daily, driving]
        : [weekly, daily];
}

const isFirstAtItsTime = ({ dueAt }, index, all) =>
    all.findIndex((other) => other.dueAt === dueAt) === index;

/** `[{ limit, dueAt, at }]` in time order. The plan stays the same from minute to minute. */
export const planAlerts = (outlook) =>
    comingLimits(outlook)
        .filter(({ dueAt }) => dueAt > outlook.now)
        .filter(isFirstAtItsTime)
        .flatMap((due) =>
            MINUTES_AHEAD.map((minutes) => ({
                ...due,
                at: due.dueAt - minutes,
            })),
        )
        .sort((a, b) => a.at - b.at);
