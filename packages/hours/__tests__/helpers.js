import { parseTimeline } from '../../../dev/timelines/index.js';
import { HOUR, toMinutes } from '../index.js';

export const MONDAY = toMinutes('2026-11-02T00:00Z');
export const FIRST_SHIFT = MONDAY + 6 * HOUR;

/** A timeline that follows a regular weekly rest, from Monday at 06:00. */
export const afterWeekend = (text) =>
    parseTimeline(`R45:00 ${text}`, FIRST_SHIFT - 45 * HOUR);

export const times = (count, text) => Array(count).fill(text).join(' ');

export const EASY_DAY = 'D4:00 A9:00 R11:00';
export const TEN_HOUR_DAY = 'D4:30 R0:45 D4:30 R0:45 D1:00 R12:30';
export const NINE_HOUR_DAY = 'D4:30 R0:45 D4:30 R14:15';
export const REDUCED_REST_DAY = 'D4:00 A11:00 R9:00';

/** Days whose rests have little to spare, filling a whole number of hours. */
function daysLasting(hours) {
    const nights = Math.floor((hours - 1) / 24) + 1;
    const duty = hours - 11 * nights;
    return Array.from({ length: nights + 1 }, (_, day) => {
        const length = Math.floor((duty + day) / (nights + 1));
        return `D1:00 A${length - 1}:00`;
    }).join(' R11:00 ');
}

/** Whole weeks from MONDAY, each ending in a weekly rest of so many hours. */
export const weeksWithRests = (...restHours) =>
    parseTimeline(
        restHours
            .map((hours) => `${daysLasting(168 - hours)} R${hours}:00`)
            .join(' '),
        MONDAY,
    );

export const pick = (object, ...keys) =>
    Object.fromEntries(keys.map((key) => [key, object[key]]));
