// Download periods: Regulation 581/2010, Article 1(3).
// Calibration: Regulation 165/2014, Article 23(1).
import {
    addDays,
    addMonths,
    dateOf,
    daysBetween,
    weekdayOf,
} from './calendar.js';

export const DEADLINE_KINDS = ['card_download', 'vu_download', 'calibration'];
export const DEADLINE_STATES = ['ok', 'due_soon', 'overdue'];

const CARD_DOWNLOAD_DAYS = 28;
const VEHICLE_DOWNLOAD_MONTHS = 3;
const VEHICLE_DOWNLOAD_LEGAL_DAYS = 90;
const CALIBRATION_MONTHS = 24;
const DUE_SOON_DAYS = 7;
export const CARD_EXPIRY_NOTICE_DAYS = 60;
const REMINDER_DAYS_BEFORE = [7, 1, 0];
const MONDAY = 1;

const DUE_AFTER = {
    card_download: (date) => addDays(date, CARD_DOWNLOAD_DAYS),
    vu_download: (date) => addMonths(date, VEHICLE_DOWNLOAD_MONTHS),
    calibration: (date) => addMonths(date, CALIBRATION_MONTHS),
};

/** A missing date counts as overdue. */
export function deadlineState(dueAt, today) {
    if (!dueAt) return { daysLeft: null, state: 'overdue' };
    const daysLeft = daysBetween(today, dueAt);
    if (daysLeft < 0) return { daysLeft, state: 'overdue' };
    return { daysLeft, state: daysLeft <= DUE_SOON_DAYS ? 'due_soon' : 'ok' };
}

/** Three months can be 92 days, and the law allows a vehicle only 90. */
function earlierDay90(kind, lastDate, dueAt) {
    if (kind !== 'vu_download' || !lastDate) return null;
    const day90 = addDays(lastDate, VEHICLE_DOWNLOAD_LEGAL_DAYS);
    return day90 < dueAt ? day90 : null;
}

/** `last` is the time of a download, the date of a calibration, or null. */
export function deadlineFor(kind, last, now, timeZone) {
    const lastDate = typeof last === 'number' ? dateOf(last, timeZone) : last;
    const dueAt = lastDate ? DUE_AFTER[kind](lastDate) : null;
    return {
        kind,
        dueAt,
        ...deadlineState(dueAt, dateOf(now, timeZone)),
        day90: earlierDay90(kind, lastDate, dueAt),
    };
}

/** Sorts the most urgent first, starting with those that have no date. */
export function compareDeadlines(a, b) {
    if (a.dueAt && b.dueAt) return daysBetween(b.dueAt, a.dueAt);
    return Boolean(a.dueAt) - Boolean(b.dueAt);
}

/** Null until the card's expiry is close enough to show. */
export function cardExpiryNotice(cardExpiry, today) {
    if (!cardExpiry) return null;
    const notice = { dueAt: cardExpiry, ...deadlineState(cardExpiry, today) };
    return notice.daysLeft <= CARD_EXPIRY_NOTICE_DAYS ? notice : null;
}

export const reminderDates = (dueAt) =>
    REMINDER_DAYS_BEFORE.map((days) => addDays(dueAt, -days));

/** An overdue deadline comes up again each Monday. */
export function isReminderDay(dueAt, date) {
    const { daysLeft, state } = deadlineState(dueAt, date);
    return state === 'overdue'
        ? weekdayOf(date) === MONDAY
        : REMINDER_DAYS_BEFORE.includes(daysLeft);
}
