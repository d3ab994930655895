export const DAY = 1440;

const AVERAGE_KMH = 70;

/** Minutes since 1970 from an ISO string, a Date, or minutes. */
export const toMinutes = (time) =>
    typeof time === 'number' ? time : Math.floor(new Date(time) / 60000);

export const startOfDay = (time) => time - (time % DAY);

/** Activities from steps of `[type, minutes, flags?]`. 'unknown' leaves a gap. */
export function timeline(from, steps) {
    let end = toMinutes(from);
    return steps.flatMap(([type, minutes, flags]) => {
        const start = end;
        end += minutes;
        if (type === 'unknown') return [];
        const plain = { manual: false, crew: false, ferry: false, out: false };
        return { type, start, end, ...plain, ...flags };
    });
}

export const knownInOrder = (activities) =>
    activities
        .filter(({ type, start, end }) => type !== 'unknown' && start < end)
        .sort((a, b) => a.start - b.start);

/** The stretches `{ start, end }` that sorted activities cover without a gap. */
export function stretchesOf(activities) {
    const stretches = [];
    for (const { start, end } of activities) {
        if (stretches.at(-1)?.end === start) stretches.at(-1).end = end;
        else stretches.push({ start, end });
    }
    return stretches;
}

/** A Map from each UTC midnight to the parts of the activities in that day. */
export function splitByDay(activities) {
    const days = new Map();
    for (const activity of activities) {
        for (
            let day = startOfDay(activity.start);
            day < activity.end;
            day += DAY
        ) {
            const start = Math.max(activity.start, day);
            const end = Math.min(activity.end, day + DAY);
            if (!days.has(day)) days.set(day, []);
            days.get(day).push({ ...activity, start, end });
        }
    }
    return days;
}

/** How far the driving before `until` takes a lorry. */
export function distanceKm(activities, until = Infinity) {
    let minutes = 0;
    for (const { type, start, end } of activities) {
        if (start >= until) break;
        if (type === 'driving') minutes += Math.min(end, until) - start;
    }
    return Math.round((minutes * AVERAGE_KMH) / 60);
}
