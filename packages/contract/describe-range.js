import {
    clipActivities,
    dayTotals,
    explanationSpan,
    fillGaps,
    findGaps,
    rangeBounds,
    spanToIso,
    toIso,
    weekTotals,
} from '@tachomira/hours';
import { findingToApi } from './findings.js';

const activityToApi = (activity) => ({
    type: activity.type,
    start: toIso(activity.start),
    end: toIso(activity.end),
    fileId: activity.fileId ?? null,
    vehicleId: activity.vehicleId ?? null,
    plate: activity.plate ?? null,
    manual: Boolean(activity.manual),
    crew: Boolean(activity.crew),
    ferry: Boolean(activity.ferry),
    out: Boolean(activity.out),
});

/**
 * The part of an analysis that follows from a timeline and its findings alone.
 * The timeline may reach past the range: weeks and gaps are given whole.
 */
export function describeRange(activities, findings, { from, to, timeZone }) {
    const range = rangeBounds(from, to, timeZone);
    const inRange = findings.filter(
        ({ occurredAt }) => occurredAt >= range.start && occurredAt < range.end,
    );
    const explained = inRange
        .filter(({ confirmed }) => confirmed)
        .map(explanationSpan);
    const earliest = Math.min(
        range.start,
        ...explained.map(({ start }) => start),
    );
    const latest = Math.max(range.end, ...explained.map(({ end }) => end));

    const timeline = fillGaps(activities);
    const between = (start, end) =>
        start < end
            ? clipActivities(timeline, { start, end }).map(activityToApi)
            : [];

    return {
        from,
        to,
        timeZone,
        days: dayTotals(activities, { from, to, timeZone }),
        activities: between(range.start, range.end),
        infractions: inRange.map(findingToApi),
        weeks: weekTotals(activities, range).map(spanToIso),
        gaps: findGaps(activities, findings)
            .filter(({ start, end }) => start < range.end && end > range.start)
            .map((gap) => ({ ...spanToIso(gap), notes: [] })),
        context: {
            before: between(earliest, range.start),
            after: between(range.end, latest),
        },
    };
}
