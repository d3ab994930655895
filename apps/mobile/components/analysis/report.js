import { activitiesFromAnalysis } from '@tachomira/contract';
import {
    clipActivities,
    dateOf,
    spanToMinutes,
    splitIntoDays,
    sumActivities,
    toMinutes,
    weekStart,
} from '@tachomira/hours';

/** The days from the first record in the range to the last, newest first. */
export function recordedDays(activities, infractions, timeZone) {
    if (activities.length === 0) return [];
    const recorded = { start: activities[0].start, end: activities.at(-1).end };
    const timed = infractions.map((infraction) => ({
        infraction,
        at: toMinutes(infraction.occurredAt),
    }));

    return splitIntoDays(activities, {
        from: dateOf(recorded.start, timeZone),
        to: dateOf(recorded.end - 1, timeZone),
        timeZone,
    })
        .map((day) => {
            // The hours after the last record are not a gap: they have yet to be read.
            const known = clipActivities(day.activities, recorded);
            const hits = timed.filter(
                ({ at }) => at >= day.start && at < day.end,
            );
            return {
                ...day,
                activities: known,
                totals: sumActivities(known),
                unverified: known.some(({ unverified }) => unverified),
                infractions: hits.map(({ infraction }) => infraction),
                marks: hits.map(({ at }) => at),
            };
        })
        .reverse();
}

/** An analysis from the API, in the form and order in which the screen shows it. */
export function buildReport(analysis) {
    const { timeZone } = analysis;
    const unverifiedIds = new Set(analysis.unverifiedFiles.map(({ id }) => id));
    const markSource = (record) => ({
        ...record,
        unverified: unverifiedIds.has(record.fileId),
    });

    const inRange = analysis.activities.map(spanToMinutes).map(markSource);
    const infractions = analysis.infractions
        .filter(({ confirmed }) => confirmed)
        .map(markSource)
        .sort((a, b) => toMinutes(b.occurredAt) - toMinutes(a.occurredAt));

    return {
        ...analysis,
        activities: activitiesFromAnalysis(analysis),
        totals: sumActivities(inRange),
        days:
            analysis.days.length > 0
                ? recordedDays(inRange, infractions, timeZone)
                : [],
        infractions,
        gaps: [...analysis.gaps].reverse(),
    };
}

const hasContent = ({ activities, infractions }) =>
    infractions.length > 0 || activities.some(({ type }) => type !== 'unknown');

/**
 * The legend, then the days, with each week's subtotal under its oldest day. A run of days with
 * no record is one row.
 */
export function dayItems({ days, weeks }) {
    if (days.length === 0) return [];
    const weekByStart = new Map(
        weeks.map((week) => [toMinutes(week.start), week]),
    );
    const weekOf = (day) =>
        day && weekByStart.get(weekStart(toMinutes(day.date)));

    const items = [{ kind: 'legend', key: 'legend' }];
    const shownWeeks = new Set(days.filter(hasContent).map(weekOf));
    days.forEach((day, index) => {
        const previous = items.at(-1);
        const item = { key: day.date, follows: previous.kind };
        if (hasContent(day)) items.push({ ...item, kind: 'day', day });
        else if (previous.kind === 'blank') previous.from = day.date;
        else
            items.push({
                ...item,
                kind: 'blank',
                from: day.date,
                to: day.date,
            });

        const week = weekOf(day);
        if (week && week !== weekOf(days[index + 1]) && shownWeeks.has(week)) {
            items.push({ kind: 'week', key: week.start, week });
        }
    });
    return items;
}

/** The rows of each of the view's own tabs. */
export const tabItems = (report) => ({
    days: dayItems(report),
    infractions: report.infractions.map((infraction) => ({
        kind: 'infraction',
        key: infraction.id,
        infraction,
    })),
    gaps: report.gaps.map((gap) => ({
        kind: 'gap',
        key: `gap ${gap.start}`,
        gap,
    })),
});
