// The driver's own log is a list of `{ type, start, end }` in time order. The last entry has no
// `end` while it is running.
import { applyOwnLog, DAY, WEEK } from '@tachomira/hours';

const KEPT_FOR = 4 * WEEK;

export const isRunning = ({ end }) => end === undefined;

/** Nobody works for a day on end, so such a tap was left running by mistake. */
const isForgotten = ({ type, start }, now) =>
    now - start > (type === 'rest' ? WEEK : DAY);

/** Sorts the entries, drops those of no length and joins neighbours of one type. */
function tidy(entries) {
    const sorted = entries
        .filter((entry) => isRunning(entry) || entry.start < entry.end)
        .sort((a, b) => a.start - b.start);
    const tidied = [];

    for (const { type, start, end } of sorted) {
        const last = tidied.at(-1);
        if (last?.type === type && last.end === start) last.end = end;
        else tidied.push({ type, start, end });
    }
    return tidied;
}

/** What is left of the saved entries once the tachograph's record has had its say. */
export function standingEntries(saved, { activities, recordedUntil }, now) {
    const ended = saved.filter(({ end }) => end > now - KEPT_FOR);
    const running = saved
        .filter(isRunning)
        .filter((tap) => tap.start >= recordedUntil && !isForgotten(tap, now));

    return tidy([
        ...applyOwnLog(activities, ended, now).filter(({ own }) => own),
        ...running,
    ]);
}

/** Ends the running entry at `start`, where the next one begins. */
export const switchActivity = (entries, type, start) =>
    tidy([
        ...entries.map((entry) => ({ ...entry, end: entry.end ?? start })),
        { type, start },
    ]);

/** An answer that reaches the present keeps running, unless a tap already is. */
export function answerGap(entries, { type, start, end }, now) {
    const goesOn = end >= now && !entries.some(isRunning);
    return tidy([...entries, goesOn ? { type, start } : { type, start, end }]);
}

/** Takes `entry` out, and lets the one that led up to it last until `end`. */
const withoutEntry = (entries, { start }, end) =>
    entries
        .filter((other) => other.start !== start)
        .map((other) => (other.end === start ? { ...other, end } : other));

export const correctEntry = (entries, entry, { type, start }) =>
    tidy([...withoutEntry(entries, entry, start), { ...entry, type, start }]);

/** As if the tap had never been made. */
export const removeEntry = (entries, entry) =>
    tidy(withoutEntry(entries, entry, entry.end));

/** The earliest that an entry can have begun: inside the one before, and never in the record. */
export function earliestStart(entries, entry, { activities }) {
    const before = ({ start }) => start < entry.start;
    const previous = entries.findLast(before);
    const touches = previous?.end === entry.start;

    return Math.max(
        activities.findLast(before)?.end ?? entry.start,
        (touches ? previous.start : previous?.end) ?? 0,
    );
}
