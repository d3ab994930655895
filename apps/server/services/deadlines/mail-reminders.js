import {
    addDays,
    dateOf,
    daysBetween,
    HOUR,
    isReminderDay,
    localTime,
    toMinutes,
} from '@tachomira/hours';
import { inTransaction } from '../../database/transaction.js';
import { calendarOf } from '../calendar.js';
import { queueMail } from '../mail/queue-mail.js';
import { tryEach } from '../try-each.js';
import { followedDeadlines } from './followed-deadlines.js';
import { writeDigest } from './write-digest.js';

const MORNING = 7 * HOUR;
/** Any pressing deadline has a reminder day in the last week, so looking further back adds none. */
const CATCH_UP_DAYS = 7;

/** Queues today's digest for everyone whose morning has come, in the zone of their first company. */
export async function mailReminders(context) {
    const people = await context.database
        .selectFrom('users')
        .innerJoin('activeMemberships as m', 'm.userId', 'users.id')
        .innerJoin('companies', 'companies.id', 'm.companyId')
        .distinctOn('users.id')
        .select(['users.id', 'users.createdAt', 'remindedOn', 'timeZone'])
        .orderBy('users.id')
        .orderBy('m.id')
        .execute();

    await tryEach(context, people, async (person) => {
        const { now, today, timeZone } = calendarOf(context, person);
        const since =
            person.remindedOn ?? dateOf(toMinutes(person.createdAt), timeZone);
        const days = Math.min(daysBetween(since, today), CATCH_UP_DAYS);
        if (days > 0 && now >= localTime(today, MORNING, timeZone)) {
            await remindOnce(context, person, today, days);
        }
    });
}

/** The day is claimed and its mail queued in one transaction, so no restart or rival repeats it. */
const remindOnce = (context, person, today, days) =>
    inTransaction(context, async (context) => {
        const user = await context.database
            .updateTable('users')
            .set({ remindedOn: today })
            .where('id', '=', person.id)
            .where('remindedOn', 'is not distinct from', person.remindedOn)
            .returningAll()
            .executeTakeFirst();
        if (!user?.notifications.email) return;

        const sections = (await followedDeadlines(context, user))
            .map(({ company, calendar, deadlines }) => ({
                company,
                deadlines: deadlines.filter(cameUp(calendar.today, days)),
            }))
            .filter(({ deadlines }) => deadlines.length > 0);
        if (sections.length === 0) return;

        await queueMail(context, writeDigest(context, user, sections));
    });

/** Whether a deadline had a reminder day among the last `days`. */
function cameUp(today, days) {
    const dates = Array.from({ length: days }, (_, ago) =>
        addDays(today, -ago),
    );
    return ({ dueAt }) => dates.some((date) => isReminderDay(dueAt, date));
}
