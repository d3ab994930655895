// Article 6(1): 9 hours of driving a day, and 10 hours twice a week.
import { LIMITS } from '../limits.js';
import { weekStart } from '../time.js';
import { overLimitWithin } from './over-limit.js';

/**
 * Each driving day over 9 hours, with its limit and the week that it is charged
 * to: the one that holds its first minute over.
 */
export function extendedDays({ drivingDays, dailyDriving }) {
    const spentByWeek = new Map();
    return drivingDays
        .filter((day) => dailyDriving.countIn(day) > LIMITS.dailyDriving)
        .map(({ start, end }) => {
            const week = weekStart(
                dailyDriving.firstFrom(start, LIMITS.dailyDriving),
            );
            const spent = spentByWeek.get(week) ?? 0;
            spentByWeek.set(week, spent + 1);
            return { start, end, week, limit: dailyLimitAfter(spent) };
        });
}

export const dailyLimitAfter = (extensionsSpent) =>
    extensionsSpent < LIMITS.extensionsPerWeek
        ? LIMITS.extendedDriving
        : LIMITS.dailyDriving;

export const dailyDriving = (timeline) =>
    extendedDays(timeline).flatMap((day) =>
        overLimitWithin('daily_driving', timeline.dailyDriving, day, day.limit),
    );
