// A timeline as text: "R45:00 D4:30+crew U0:45". Each token is a letter for the
// type, a length as h:mm, and any flags.
import { fillGaps, HOUR } from '@tachomira/hours';
import { toMinutes } from '../writer/timeline.js';

const TYPES = {
    D: 'driving',
    W: 'work',
    A: 'available',
    R: 'rest',
    U: 'unknown',
};
const FLAGS = ['manual', 'crew', 'ferry', 'out'];
const TOKEN = /^([DWARU])(\d+):([0-5]\d)((?:\+(?:manual|crew|ferry|out))*)$/;

/** `start` is a minute or an ISO instant. */
export function parseTimeline(text, start) {
    let reached = toMinutes(start);
    return (text.match(/\S+/g) ?? []).map((token) => {
        const match = TOKEN.exec(token);
        if (!match)
            throw new Error(`"${token}" is not a token like D4:30+crew`);
        const [, letter, hours, minutes, flags] = match;
        const from = reached;
        reached += Number(hours) * HOUR + Number(minutes);
        return {
            type: TYPES[letter],
            start: from,
            end: reached,
            manual: flags.includes('manual'),
            crew: flags.includes('crew'),
            ferry: flags.includes('ferry'),
            out: flags.includes('out'),
        };
    });
}

/** The same, placed so that the last activity ends at `end`. */
export function timelineEndingAt(text, end) {
    const length = parseTimeline(text, 0).at(-1)?.end ?? 0;
    return parseTimeline(text, toMinutes(end) - length);
}

function formatToken(activity) {
    const length = activity.end - activity.start;
    const letter = activity.type[0].toUpperCase();
    const minutes = String(length % HOUR).padStart(2, '0');
    return [
        `${letter}${Math.floor(length / HOUR)}:${minutes}`,
        ...FLAGS.filter((flag) => activity[flag]),
    ].join('+');
}

export const formatTimeline = (activities) =>
    fillGaps(activities).map(formatToken).join(' ');
