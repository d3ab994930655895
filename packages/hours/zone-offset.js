import { cached } from './cached.js';
import { toDate, toMinutes, WEEK, weekStart } from './time.js';

const MAX_CACHED_ZONES = 32;
const MAX_CACHED_WEEKS = 8192;

// Plain numeric fields only: Hermes has these built in, whereas asking Intl
// for the offset itself, as date libraries do, takes a polyfill there.
const CLOCK_FIELDS = {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
};

const zoneNamed = cached((timeZone) => {
    const clock = new Intl.DateTimeFormat('en-US', {
        ...CLOCK_FIELDS,
        timeZone,
    });
    const offsetAt = (time) => {
        const [month, day, year, hour, minute] = clock
            .format(toDate(time))
            .match(/\d+/g)
            .map(Number);
        return toMinutes(Date.UTC(year, month - 1, day, hour, minute)) - time;
    };
    return { offsetAt, offsetOnMonday: cached(offsetAt, MAX_CACHED_WEEKS) };
}, MAX_CACHED_ZONES);

/** Minutes that the zone is ahead of UTC at that time. */
export function zoneOffset(minute, timeZone = 'UTC') {
    if (timeZone === 'UTC') return 0;
    // Intl is slow, so it is asked about single minutes only in a week in
    // which the clocks change. Tachograph time begins in 1970.
    const time = Math.max(minute, 0);
    const { offsetAt, offsetOnMonday } = zoneNamed(timeZone);
    const monday = weekStart(time);
    const offset = offsetOnMonday(monday);
    return offset === offsetOnMonday(monday + WEEK) ? offset : offsetAt(time);
}
