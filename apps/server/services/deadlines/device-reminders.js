import {
    addDays,
    compareDeadlines,
    deadlineState,
    isReminderDay,
    reminderDates,
} from '@tachomira/hours';
import { getUser } from '../accounts/users.js';
import { followedDeadlines } from './followed-deadlines.js';

/** iOS keeps 64 scheduled notifications, and driving alerts need some too. */
const REMINDER_DAYS = 30;
/** Far enough for an overdue deadline, which comes up weekly, to fill them. */
const DAYS_AHEAD = REMINDER_DAYS * 7;

/** The coming days on which the device should notify, with what is due by then. */
export async function listReminders(context, { userId }) {
    const user = await getUser(context, userId);
    const companies = user.notifications.device
        ? await followedDeadlines(context, user)
        : [];
    if (companies.length === 0) return { days: [] };

    const [{ calendar }] = companies;
    const dates = Array.from({ length: DAYS_AHEAD }, (_, days) =>
        addDays(calendar.today, days),
    );
    const overdueDates = dates.filter((date) => isReminderDay(null, date));
    const days = new Map(dates.map((date) => [date, { date, count: 0 }]));

    const deadlines = companies.flatMap((company) => company.deadlines);
    for (const deadline of deadlines.sort(compareDeadlines)) {
        const { dueAt, names } = deadline;
        const ahead = dueAt ? reminderDates(dueAt) : [];
        const after = overdueDates.filter((date) => !dueAt || date > dueAt);
        for (const date of [...ahead, ...after]) {
            const day = days.get(date);
            if (!day) continue;
            day.count += names.length;
            day.first ??= { ...deadline, ...deadlineState(dueAt, date) };
        }
    }
    return {
        days: [...days.values()]
            .filter((day) => day.count > 0)
            .slice(0, REMINDER_DAYS),
    };
}
