import { DAY, HOUR, countedType, fillGaps } from '@tachomira/hours';
import { BAR_HEIGHTS } from '@tachomira/theme';

export const CHART_HEIGHT = BAR_HEIGHTS.driving;

/** Holes between the activities become unknown; time before and after them stays blank. */
export function visibleActivities(activities, span) {
    if (activities.length === 0) return [];
    return fillGaps(activities, {
        start: Math.max(span.start, activities[0].start),
        end: Math.min(span.end, activities.at(-1).end),
    });
}

/** All the bars as one SVG path, a unit for each minute, so a busy day costs as much as a quiet one. */
export function barsPath(activities, origin) {
    return activities
        .map((activity) => {
            const height = BAR_HEIGHTS[countedType(activity)] ?? 0;
            const width = activity.end - activity.start;
            return `M${activity.start - origin} ${CHART_HEIGHT}v-${height}h${width}v${height}z`;
        })
        .join('');
}

/** Widens a span a little, so that its ends and quarters fall on round times. */
export function withMargin({ start, end }) {
    const step = end - start > DAY / 2 ? HOUR : HOUR / 4;
    const from = Math.floor((start - 1) / step) * step;
    return {
        start: from,
        end: from + Math.ceil((end + 1 - from) / (4 * step)) * 4 * step,
    };
}
