const continues = (last, next) =>
    last.type === next.type &&
    last.end === next.start &&
    last.manual === next.manual &&
    last.crew === next.crew &&
    last.ferry === next.ferry &&
    last.out === next.out &&
    last.cardNumber === next.cardNumber;

/** A piece of an activity. Spreading it instead makes decoding much slower. */
function cut({ type, manual, crew, ferry, out, cardNumber }, start, end) {
    return cardNumber === undefined
        ? { type, start, end, manual, crew, ferry, out }
        : { type, start, end, manual, crew, ferry, out, cardNumber };
}

/** Adds an activity to a timeline's end, joined to the last if nothing changed. */
export function append(timeline, activity) {
    const last = timeline.length - 1;
    if (last >= 0 && continues(timeline[last], activity)) {
        timeline[last] = cut(activity, timeline[last].start, activity.end);
    } else {
        timeline.push(activity);
    }
}

/** All of `first`, with `second` in the minutes that it lacks. */
export function fillGaps(first, second) {
    const timeline = [];
    let next = 0;

    function fill(gapStart, gapEnd) {
        while (next < second.length && second[next].start < gapEnd) {
            const filler = second[next];
            const start = Math.max(filler.start, gapStart);
            const end = Math.min(filler.end, gapEnd);
            if (start < end) append(timeline, cut(filler, start, end));
            if (filler.end > gapEnd) return;
            next += 1;
        }
    }

    let knownUntil = 0;
    for (const activity of first) {
        if (activity.start > knownUntil) fill(knownUntil, activity.start);
        append(timeline, activity);
        knownUntil = activity.end;
    }
    if (second.length > 0) fill(knownUntil, second.at(-1).end);
    return timeline;
}

/** Sets a flag inside sorted, separate periods, cutting activities at their edges. */
export function setFlag(activities, flag, periods) {
    if (periods.length === 0) return activities;

    const timeline = [];
    let next = 0;
    for (const activity of activities) {
        let { start } = activity;
        while (start < activity.end) {
            while (next < periods.length && periods[next].end <= start) {
                next += 1;
            }
            const period = periods.at(next);
            if (!period || period.start >= activity.end) {
                const isWhole = start === activity.start;
                append(
                    timeline,
                    isWhole ? activity : cut(activity, start, activity.end),
                );
                break;
            }
            const isInside = period.start <= start;
            const edge = isInside ? period.end : period.start;
            const end = Math.min(edge, activity.end);
            const piece = cut(activity, start, end);
            piece[flag] = isInside;
            append(timeline, piece);
            start = end;
        }
    }
    return timeline;
}
