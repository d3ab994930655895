import { readUint32 } from './bytes.js';

export const DAY = 1440;

const UNSET = 0xffffffff;

/** No digital tachograph or card is older than this. */
const EARLIEST = Date.UTC(2004, 0, 1) / 60000;

/** TimeReal (2.162): seconds since 1970 UTC, or null when unset. */
export function readSeconds(bytes, at) {
    const seconds = readUint32(bytes, at);
    return seconds === 0 || seconds === UNSET ? null : seconds;
}

export const toMinute = (seconds) =>
    seconds === null ? null : Math.floor(seconds / 60);

/** A TimeReal, rounded down to the minute. */
export const readTime = (bytes, at) => toMinute(readSeconds(bytes, at));

export const toDate = (time) =>
    time === null ? null : new Date(time * 60000).toISOString().slice(0, 10);

export const startOfDay = (time) => time - (time % DAY);

export const isPossible = (time, latest) => time >= EARLIEST && time <= latest;
