// Calendar dates, written YYYY-MM-DD, and where they fall in a time zone.
import { addMonths as addCalendarMonths } from 'date-fns/addMonths';
import { formatISO } from 'date-fns/formatISO';
import { cached } from './cached.js';
import { DAY, toIso, toMinutes, weekStart } from './time.js';
import { zoneOffset } from './zone-offset.js';

const MAX_CACHED_DAYS = 8192;

/** Writing a date is slow, and a fleet's deadlines repeat a few hundred of them. */
const dateOfDay = cached(
    (day) => toIso(day * DAY).split('T')[0],
    MAX_CACHED_DAYS,
);

const utcDate = (minute) => dateOfDay(Math.floor(minute / DAY));

export const addDays = (date, days) => utcDate(toMinutes(date) + days * DAY);

/** A day that the later month lacks becomes that month's last day. */
export const addMonths = (date, months) =>
    formatISO(addCalendarMonths(`${date}T00:00`, months), {
        representation: 'date',
    });

export const daysBetween = (from, to) =>
    (toMinutes(to) - toMinutes(from)) / DAY;

/** 1 for Monday up to 7 for Sunday. */
export function weekdayOf(date) {
    const midnight = toMinutes(date);
    return (midnight - weekStart(midnight)) / DAY + 1;
}

/** What a clock in the zone shows, counted as if it were a UTC time. */
export const toWallClock = (minute, timeZone) =>
    minute + zoneOffset(minute, timeZone);

/**
 * When a clock in the zone shows this. A time that comes twice is the first
 * one, and a time that the clocks skip moves forward with them.
 */
export function fromWallClock(wallClock, timeZone) {
    const before = wallClock - zoneOffset(wallClock - DAY, timeZone);
    const after = wallClock - zoneOffset(wallClock + DAY, timeZone);
    if (before === after) return before;
    const shows = (minute) => toWallClock(minute, timeZone) === wallClock;
    return shows(after) && !shows(before) ? after : before;
}

export const dateOf = (minute, timeZone) =>
    utcDate(toWallClock(minute, timeZone));

export const localTime = (date, minuteOfDay, timeZone) =>
    fromWallClock(toMinutes(date) + minuteOfDay, timeZone);

/** Both dates are included. */
export const rangeBounds = (from, to, timeZone) => ({
    start: localTime(from, 0, timeZone),
    end: localTime(to, DAY, timeZone),
});

export const dayBounds = (date, timeZone) => rangeBounds(date, date, timeZone);

/** Every day of the range, as `{ date, start, end }`. */
export function listDays({ from, to, timeZone }) {
    const days = [];
    const last = toMinutes(to);
    let start = localTime(from, 0, timeZone);
    for (let midnight = toMinutes(from); midnight <= last; midnight += DAY) {
        const end = fromWallClock(midnight + DAY, timeZone);
        days.push({ date: utcDate(midnight), start, end });
        start = end;
    }
    return days;
}
