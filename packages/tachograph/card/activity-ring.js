import { isPadding, readUint16 } from '../types/bytes.js';
import { DAY, readSeconds, readTime } from '../types/time.js';

// CardDriverActivity (2.17) is two pointers and a ring of daily records. Each
// CardActivityDailyRecord (2.9) is a header and up to a change a minute.
const POINTERS_SIZE = 4;
const HEADER_SIZE = 12;
const CHANGE_SIZE = 2;
const MIN_RECORD_SIZE = HEADER_SIZE + CHANGE_SIZE;
const MAX_RECORD_SIZE = HEADER_SIZE + DAY * CHANGE_SIZE;
const MAX_DISTANCE_KM = 9999;

/** The ring from `from` round to the same place. */
function unroll(ring, from) {
    const bytes = new Uint8Array(ring.length);
    bytes.set(ring.subarray(from));
    bytes.set(ring.subarray(0, from), ring.length - from);
    return bytes;
}

/** The size of the record at `at`, or 0 if no sound one ends by `limit`. */
function soundSize(bytes, at, limit) {
    const size = readUint16(bytes, at + 2);
    const seconds = readSeconds(bytes, at + 4);
    const isSound =
        size >= MIN_RECORD_SIZE &&
        size <= Math.min(MAX_RECORD_SIZE, limit - at) &&
        size % CHANGE_SIZE === 0 &&
        seconds !== null &&
        seconds % (DAY * 60) === 0;
    return isSound ? size : 0;
}

function readRecord(bytes, at, size, isNewest) {
    const changes = new Array((size - HEADER_SIZE) / CHANGE_SIZE);
    for (let n = 0; n < changes.length; n += 1) {
        changes[n] = readUint16(bytes, at + HEADER_SIZE + n * CHANGE_SIZE);
    }
    const km = readUint16(bytes, at + 10);
    return {
        start: readTime(bytes, at + 4),
        distanceKm: km <= MAX_DISTANCE_KM ? km : null,
        changes,
        isNewest,
    };
}

/** The ring's pointers or, if they point outside it, those that its dates imply. */
function findEnds(file, ring) {
    const pointers = [readUint16(file, 0), readUint16(file, 2)];
    if (pointers.every((at) => at < ring.length)) return pointers;

    const found = [];
    for (let at = 0; at + HEADER_SIZE <= ring.length; at += CHANGE_SIZE) {
        if (soundSize(ring, at, Infinity)) found.push(at);
    }
    found.sort((a, b) => readTime(ring, a + 4) - readTime(ring, b + 4));
    return [found.at(0) ?? 0, found.at(-1) ?? 0];
}

/** The daily records in the order written. Damage is stepped over. */
export function readActivityRing(file) {
    const ring = file.subarray(POINTERS_SIZE);
    const [oldest, newest] = findEnds(file, ring);
    const bytes = unroll(ring, oldest);
    const newestAt = newest - oldest + (newest < oldest ? ring.length : 0);

    const records = [];
    let isDamaged = false;
    for (let at = 0; at <= newestAt;) {
        const isNewest = at === newestAt;
        const size = soundSize(bytes, at, isNewest ? bytes.length : newestAt);
        if (size) records.push(readRecord(bytes, at, size, isNewest));
        else isDamaged = true;
        at += size || CHANGE_SIZE;
    }

    const isUnused = newestAt === 0 && bytes[4] === 0 && isPadding(bytes, 4);
    return { records, isDamaged: isDamaged && !isUnused };
}
