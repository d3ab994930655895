import { compareDeadlines } from '@tachomira/hours';
import { listOwnMemberships } from '../accounts/memberships.js';
import { calendarOf } from '../calendar.js';
import {
    kindsFor,
    lastDateOf,
    loadDeadlineRows,
    toDeadline,
} from './deadline-rows.js';

/**
 * The deadlines that a user wants reminding of, as `{ company, calendar, deadlines }` for each of
 * their companies. Those of one kind and date are one deadline, with all their `names`.
 */
export async function followedDeadlines(context, user) {
    const companies = [];
    for (const member of await listOwnMemberships(context, user.id)) {
        const calendar = calendarOf(context, member.company);
        const lists = await Promise.all(
            kindsFor(member)
                .filter((kind) => user.notifications[kind])
                .map((kind) => loadByDate(context, member, kind, calendar)),
        );
        const deadlines = lists.flat().sort(compareDeadlines);
        companies.push({ company: member.company, calendar, deadlines });
    }
    return companies;
}

async function loadByDate(context, member, kind, calendar) {
    const rows = await loadDeadlineRows(context, member, kind);
    const byDate = new Map();
    for (const row of rows) {
        const date = lastDateOf(kind, row, calendar);
        if (!byDate.has(date)) {
            byDate.set(date, { ...toDeadline(kind, row, calendar), names: [] });
        }
        byDate.get(date).names.push(row.subjectName);
    }
    return [...byDate.values()];
}
