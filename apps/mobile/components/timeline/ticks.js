import { DAY, dateOf, listDays } from '@tachomira/hours';

const MOST_DAY_LABELS = 5;

/** The share of the chart that a day's label needs after its tick. */
const LABEL_ROOM = 0.18;

export const spansDays = ({ start, end }) => end - start > 2 * DAY;

export const quartersOf = ({ start, end }) =>
    [0, 1, 2, 3].map(
        (quarter) => start + Math.round(((end - start) * quarter) / 4),
    );

/** Evenly spaced midnights within the span, as many as can be labelled. */
export function midnightsOf({ start, end }, timeZone) {
    const last = end - LABEL_ROOM * (end - start);
    const step = Math.ceil((end - start) / DAY / MOST_DAY_LABELS);

    return listDays({
        from: dateOf(start, timeZone),
        to: dateOf(end, timeZone),
        timeZone,
    })
        .map((day) => day.start)
        .filter((midnight) => midnight >= start && midnight <= last)
        .filter((_, index) => index % step === 0);
}
