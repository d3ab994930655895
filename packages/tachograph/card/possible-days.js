import { DAY, isPossible } from '../types/time.js';

/** A card that expires in the slot is still written to until it is withdrawn. */
const EXPIRY_GRACE = 31 * DAY;

/** The longest chain of records whose dates never run backwards. */
function inDateOrder(records) {
    // chains[n] is the chain of n + 1 records that ends on the earliest date.
    const chains = [];
    for (const record of records) {
        let length = chains.length;
        while (length > 0 && chains[length - 1].record.start > record.start) {
            length -= 1;
        }
        chains[length] = { record, before: length && chains[length - 1] };
    }

    const ordered = [];
    for (let link = chains.at(-1); link; link = link.before) {
        ordered.push(link.record);
    }
    return ordered.reverse();
}

/**
 * Drops days from before tachographs, from the future, out of order with the
 * rest, or long after the card expired. If most days lie past the expiry, it is
 * the expiry that is wrong.
 */
export function keepPossibleDays(records, { expiry, latest }) {
    const middle = records[(records.length - 1) >> 1];
    const lastValid = middle?.start <= expiry ? expiry + EXPIRY_GRACE : latest;
    const limit = Math.min(latest, lastValid);
    return inDateOrder(records.filter(({ start }) => isPossible(start, limit)));
}
