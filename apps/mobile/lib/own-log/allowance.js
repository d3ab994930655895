import { LIMITS } from '@tachomira/hours';

/** The rest that must start first. A weekly rest is also a daily one, so it wins a tie. */
function nextRest({ dailyRest, weeklyRest }) {
    return weeklyRest.startBy <= dailyRest.startBy
        ? { limit: 'weekly_rest', startBy: weeklyRest.startBy }
        : { limit: 'daily_rest', startBy: dailyRest.startBy };
}

/** The driving that fits in `minutes`, with the breaks that it calls for. */
function drivingWithin(minutes, untilBreak, breakNeeded) {
    if (minutes <= untilBreak) return Math.max(0, minutes);
    const afterBreak = minutes - untilBreak - breakNeeded;

    return (
        untilBreak +
        drivingWithin(afterBreak, LIMITS.continuousDriving, LIMITS.fullBreak)
    );
}

/**
 * Cuts the figures of `timeLeft` to what can be driven between `from` and the next rest, and
 * names the `limit` that ends the driving.
 */
export function allowanceFrom(from, left) {
    const rest = nextRest(left);
    const untilRest = Math.max(0, rest.startBy - from);
    const breakNeeded = left.pause?.goals[0].remaining || left.breakNeeded;
    const beforeRest = drivingWithin(untilRest, left.untilBreak, breakNeeded);

    return {
        limit: beforeRest <= left.driving ? rest.limit : left.binding,
        driving: Math.min(left.driving, untilRest),
        today: Math.min(left.today, beforeRest),
    };
}
