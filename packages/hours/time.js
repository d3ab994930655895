// A time is whole minutes since 1970 UTC. A span is [start, end).
export const HOUR = 60;
export const DAY = 24 * HOUR;
export const WEEK = 7 * DAY;

const MS_PER_MINUTE = 60_000;
const FIRST_MONDAY = 4 * DAY;

export const toMinutes = (instant) =>
    Math.floor(new Date(instant).getTime() / MS_PER_MINUTE);

export const toDate = (minute) => new Date(minute * MS_PER_MINUTE);

export const toIso = (minute) => toDate(minute).toISOString();

export const spanToIso = (span) => ({
    ...span,
    start: toIso(span.start),
    end: toIso(span.end),
});

export const spanToMinutes = (span) => ({
    ...span,
    start: toMinutes(span.start),
    end: toMinutes(span.end),
});

/** Monday 00:00 UTC of the week that holds the minute (Article 4(i)). */
export const weekStart = (minute) =>
    Math.floor((minute - FIRST_MONDAY) / WEEK) * WEEK + FIRST_MONDAY;

/** The start of every week that the span touches. */
export function weeksTouching({ start, end }) {
    const weeks = [];
    for (let week = weekStart(start); week < end; week += WEEK) {
        weeks.push(week);
    }
    return weeks;
}

export const weekSpan = (start, weeks = 1) => ({
    start,
    end: start + weeks * WEEK,
});
