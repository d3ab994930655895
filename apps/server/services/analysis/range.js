import { DEFAULT_RANGE_DAYS, MAX_RANGE_DAYS } from '@tachomira/contract';
import {
    addDays,
    addMonths,
    dateOf,
    daysBetween,
    toMinutes,
} from '@tachomira/hours';
import { fieldError } from '../../errors.js';
import { calendarOf } from '../calendar.js';

const clamp = (date, earliest, latest) => [earliest, date, latest].sort()[1];

/**
 * Fills in the dates that a query leaves out. The range ends on `lastDate` and
 * starts on `firstDate`, or spans 28 days without one. A default gives way to
 * the date that was asked for and to the limit.
 */
export function resolveRange(query, { firstDate, lastDate, timeZone }) {
    const longest = MAX_RANGE_DAYS - 1;
    const to =
        query.to ??
        (query.from
            ? clamp(lastDate, query.from, addDays(query.from, longest))
            : lastDate);
    const from =
        query.from ??
        clamp(
            firstDate ?? addDays(to, 1 - DEFAULT_RANGE_DAYS),
            addDays(to, -longest),
            to,
        );

    if (from > to) throw fieldError(400, 'to', 'range_reversed');
    if (daysBetween(from, to) > MAX_RANGE_DAYS)
        throw fieldError(400, 'to', 'range_too_long');
    return { from, to, timeZone };
}

export function driverRange(context, company, query) {
    const timeZone = query.tz ?? company.timeZone;
    const lastDate = calendarOf(context, { timeZone }).today;
    return resolveRange(query, { lastDate, timeZone });
}

/** A file's range defaults to its period. */
export function fileRange(context, company, { periodStart, periodEnd }, query) {
    if (!periodStart) return driverRange(context, company, query);
    const timeZone = query.tz ?? company.timeZone;
    return resolveRange(query, {
        firstDate: dateOf(toMinutes(periodStart), timeZone),
        lastDate: dateOf(toMinutes(periodEnd) - 1, timeZone),
        timeZone,
    });
}

/** A vehicle is downloaded every 3 months, so its range defaults to the last 3 that are recorded. */
export function vehicleRange({ clock }, company, { recordedUntil }, query) {
    const timeZone = query.tz ?? company.timeZone;
    const lastDate = dateOf(
        toMinutes(recordedUntil ?? clock.now()) - 1,
        timeZone,
    );
    const firstDate = addMonths(query.to ?? lastDate, -3);
    return resolveRange(query, { firstDate, lastDate, timeZone });
}
