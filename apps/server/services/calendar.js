import { dateOf, toMinutes } from '@tachomira/hours';

/** This minute, and its date in a time zone. */
export function calendarOf({ clock }, { timeZone }) {
    const now = toMinutes(clock.now());
    return { now, timeZone, today: dateOf(now, timeZone) };
}
