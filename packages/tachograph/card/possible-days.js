import { DAY, isPossible } from '../types/time.js';

/** A card that expires in the slot is still written to until it is withdrawn. */
const EXPIRY_GRACE = 31 * DAY;

/** Dates step back a little when a tachograph writes days that the card had. */
const MAX_DISORDER = 7 * DAY;

/** The largest set of records whose dates never run backwards. */
function findOrdered(records) {
    // chains[n] is the chain of n + 1 records that ends on the earliest date.
    const chains = [];
    for (const record of records) {
        let length = chains.length;
        while (length > 0 && chains[length - 1].record.start > record.start) {
            length -= 1;
        }
        chains[length] = { record, before: length && chains[length - 1] };
    }

    const ordered = new Set();
    for (let link = chains.at(-1); link; link = link.before) {
        ordered.add(link.record);
    }
    return ordered;
}

/** Drops the records whose date is far from where they stand among the rest. */
function dropOutliers(records) {
    const ordered = findOrdered(records);
    let neighbour = records.find((record) => ordered.has(record));
    return records.filter((record) => {
        if (ordered.has(record)) neighbour = record;
        return Math.abs(record.start - neighbour.start) <= MAX_DISORDER;
    });
}

/**
 * The records in date order, without days from before tachographs, from the
 * future, far out of order, or long after the card expired. If most days lie
 * past the expiry, it is the expiry that is wrong.
 */
export function keepPossibleDays(records, { expiry, latest }) {
    const middle = records[(records.length - 1) >> 1];
    const lastValid = middle?.start <= expiry ? expiry + EXPIRY_GRACE : latest;
    const limit = Math.min(latest, lastValid);
    const inRange = records.filter(({ start }) => isPossible(start, limit));
    return dropOutliers(inRange).sort((a, b) => a.start - b.start);
}
