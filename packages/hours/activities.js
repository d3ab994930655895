import { clip } from './spans.js';

export const ACTIVITY_TYPES = [
    'driving',
    'work',
    'available',
    'rest',
    'unknown',
];

export const plainActivity = (type, start, end) => ({
    type,
    start,
    end,
    manual: false,
    crew: false,
    ferry: false,
    out: false,
});

/** Driving out of scope is other work (Article 6(5)). */
export const countedType = ({ type, out }) =>
    out && type === 'driving' ? 'work' : type;

export const byStart = (a, b) => a.start - b.start;

const isKnown = ({ type, start, end }) => type !== 'unknown' && start < end;

const isTidy = (activity, index, all) =>
    isKnown(activity) && (index === 0 || all[index - 1].end <= activity.start);

/** The known activities in time order, with no minute told twice. */
export function knownActivities(activities) {
    if (activities.every(isTidy)) return activities;
    const known = [];
    let reached = -Infinity;
    for (const activity of activities.filter(isKnown).sort(byStart)) {
        if (activity.end <= reached) continue;
        known.push(clip(activity, { start: reached, end: Infinity }));
        reached = activity.end;
    }
    return known;
}

export const recordedUntil = (activities) =>
    knownActivities(activities).at(-1)?.end ?? null;

export const clipActivities = (activities, span) =>
    activities
        .filter(({ start, end }) => start < span.end && end > span.start)
        .map((activity) => clip(activity, span));

/** Puts `unknown` in every hole. Given a span, the result covers just that. */
export function fillGaps(activities, span) {
    const known = knownActivities(
        span ? clipActivities(activities, span) : activities,
    );
    const filled = [];
    let reached = span?.start ?? known[0]?.start;
    for (const activity of known) {
        if (reached < activity.start) {
            filled.push(plainActivity('unknown', reached, activity.start));
        }
        filled.push(activity);
        reached = activity.end;
    }
    if (span && reached < span.end) {
        filled.push(plainActivity('unknown', reached, span.end));
    }
    return filled;
}

/** A field that is left out equals one that is false or null. */
function hasFieldsOf(a, b) {
    for (const field in a) {
        if (field === 'start' || field === 'end') continue;
        if (a[field] !== b[field] && (a[field] || b[field])) return false;
    }
    return true;
}

const continues = (a, b) =>
    a.end === b.start &&
    a.type === b.type &&
    hasFieldsOf(a, b) &&
    hasFieldsOf(b, a);

/** Makes one activity of neighbours that differ in nothing but their times. */
export function joinActivities(activities) {
    const joined = [];
    for (const activity of activities) {
        const last = joined.at(-1);
        if (last && continues(last, activity)) {
            joined[joined.length - 1] = { ...last, end: activity.end };
        } else {
            joined.push(activity);
        }
    }
    return joined;
}
