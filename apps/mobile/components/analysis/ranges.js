import { MAX_RANGE_DAYS } from '@tachomira/contract';
import {
    addDays,
    addMonths,
    dateOf,
    daysBetween,
    toMinutes,
    weekdayOf,
} from '@tachomira/hours';

const daysUpTo = (to, count) => ({ from: addDays(to, 1 - count), to });

export const lastRecordedDays = ({ recordedUntil, timeZone }, count = 28) =>
    daysUpTo(dateOf(toMinutes(recordedUntil) - 1, timeZone), count);

function wholeRecord(report) {
    const { from, to } = lastRecordedDays(report, MAX_RANGE_DAYS);
    const first = dateOf(toMinutes(report.recordedFrom), report.timeZone);
    return { from: first > from ? first : from, to };
}

/** The ranges that the date picker offers, by the key of their text. */
export function presetRanges(today, report) {
    const firstOfMonth = `${today.slice(0, 8)}01`;

    return {
        thisWeek: daysUpTo(today, weekdayOf(today)),
        days28: daysUpTo(today, 28),
        days56: daysUpTo(today, 56),
        lastMonth: {
            from: addMonths(firstOfMonth, -1),
            to: addDays(firstOfMonth, -1),
        },
        year: { from: addDays(addMonths(today, -12), 1), to: today },
        ...(report?.recordedFrom && { all: wholeRecord(report) }),
    };
}

const isDate = (text) =>
    /^(19[7-9]|2\d\d)\d-\d\d-\d\d$/.test(text) &&
    new Date(text).toJSON()?.startsWith(text);

/** What is wrong with a typed range, as `{ field, problem }`, or null. */
export function rangeProblem({ from, to }) {
    if (!isDate(from)) return { field: 'from', problem: 'missing' };
    if (!isDate(to)) return { field: 'to', problem: 'missing' };
    if (to < from) return { field: 'to', problem: 'backwards' };
    if (daysBetween(from, to) > MAX_RANGE_DAYS)
        return { field: 'from', problem: 'tooLong' };
    return null;
}
