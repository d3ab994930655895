import { readSeconds } from '../types/time.js';

/**
 * The used records of a file, oldest first. A card overwrites them in a circle
 * and leaves the time of an unused one unset, so the pointer in the file's
 * head is not needed.
 */
export function readRecords(bytes = [], { head = 0, size, timeAt = 0, read }) {
    const used = [];
    for (let at = head; at + size <= bytes.length; at += size) {
        const seconds = readSeconds(bytes, at + timeAt);
        if (seconds !== null) used.push({ at, seconds });
    }
    return used
        .sort((a, b) => a.seconds - b.seconds)
        .map(({ at }) => read(bytes, at));
}
