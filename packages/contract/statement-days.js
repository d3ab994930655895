import { clipActivities, splitIntoDays, toMinutes } from '@tachomira/hours';
import { unpackActivities } from './packed-activities.js';

/**
 * The days that a statement draws, on screen and on paper: those with a record or an infraction,
 * oldest first. `marks` are the minutes of the day's infractions.
 */
export function statementDays({ from, to, content }) {
    const { timeZone, infractions, gaps } = content;
    const activities = unpackActivities(content.activities);
    const kept = new Map(
        content.days.map(({ date, totals }) => [date, totals]),
    );
    const times = infractions.map(({ occurredAt }) => toMinutes(occurredAt));

    // Time before the first record and after the last is no gap, so it stays blank.
    const edges = [
        ...activities.slice(0, 1).map(({ start }) => start),
        ...activities.slice(-1).map(({ end }) => end),
        ...gaps.flatMap(({ start, end }) => [toMinutes(start), toMinutes(end)]),
    ];
    const recorded = { start: Math.min(...edges), end: Math.max(...edges) };

    return splitIntoDays(activities, { from, to, timeZone })
        .map((day) => ({
            ...day,
            totals: kept.get(day.date) ?? day.totals,
            activities: clipActivities(day.activities, recorded),
            marks: times.filter((at) => at >= day.start && at < day.end),
        }))
        .filter(({ date, marks }) => kept.has(date) || marks.length > 0);
}
