// Whole numbers, not Infinity: one fraction or infinity in a span makes V8 box
// the times of every span, which halves the speed of the rules.
export const NEVER = 1_000_000_000;
export const ALL_TIME = { start: -NEVER, end: NEVER };

export const allTimeUntil = (end) => ({ start: ALL_TIME.start, end });

export const lengthOf = ({ start, end }) => end - start;

export const holds = ({ start, end }, minute) =>
    start <= minute && minute < end;

/** The minutes that two spans share. */
export const overlap = (a, b) =>
    Math.max(0, Math.min(a.end, b.end) - Math.max(a.start, b.start));

/** The item itself if it lies inside the span, otherwise a copy cut to fit. */
export function clip(item, span) {
    if (item.start >= span.start && item.end <= span.end) return item;
    return {
        ...item,
        start: Math.max(item.start, span.start),
        end: Math.min(item.end, span.end),
    };
}

/** In sorted, separate spans: the index of the first to end after the minute. */
export function indexAfter(spans, minute) {
    let low = 0;
    let high = spans.length;
    while (low < high) {
        const middle = (low + high) >>> 1;
        if (spans[middle].end > minute) high = middle;
        else low = middle + 1;
    }
    return low;
}

/** Of sorted, separate spans: those that reach into the given one, uncut. */
export function touching(spans, { start, end }) {
    const first = indexAfter(spans, start);
    let last = first;
    while (last < spans.length && spans[last].start < end) last += 1;
    return spans.slice(first, last);
}

export const spanHolding = (spans, minute) =>
    touching(spans, { start: minute, end: minute + 1 })[0];

/** The time that sorted, separate spans leave open between them. */
export function spansBetween(spans) {
    const open = [];
    for (let index = 1; index < spans.length; index += 1) {
        const start = spans[index - 1].end;
        const end = spans[index].start;
        if (start < end) open.push({ start, end });
    }
    return open;
}

/** What is left of a span once sorted, separate parts of it are taken out. */
export const spansAround = (parts, { start, end }) =>
    spansBetween([{ end: start }, ...parts, { start: end }]);
