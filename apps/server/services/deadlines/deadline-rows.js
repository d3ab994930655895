import {
    addDays,
    dateOf,
    dayBounds,
    deadlineFor,
    toDate,
    toMinutes,
} from '@tachomira/hours';
import { sql } from 'kysely';
import { isManager } from '../../policies/roles.js';
import { selectSubjects } from '../fleet/subjects.js';

/** More days than any deadline's period. */
const SEARCHED_DAYS = 1024;

/** The column that each kind of deadline counts from. */
const SOURCES = {
    card_download: { subjectType: 'driver', column: 'lastCardDownload' },
    vu_download: { subjectType: 'vehicle', column: 'lastVuDownload' },
    calibration: {
        subjectType: 'vehicle',
        column: 'lastCalibration',
        isDate: true,
    },
};

/** The kinds of deadline that a member sees. */
export const kindsFor = (member) =>
    isManager(member) ? Object.keys(SOURCES) : ['card_download'];

/** Rows for `toDeadline`: a driver's own, or the company's. The most urgent come first. */
export function selectDeadlineRows(context, member, kind) {
    const { subjectType, column } = SOURCES[kind];
    return selectSubjects(context, member.companyId, subjectType)
        .select(column)
        .$if(!isManager(member), (own) => own.where('id', '=', member.driverId))
        .orderBy(column, (order) => order.asc().nullsFirst())
        .orderBy('id');
}

/** All of those rows. They come as one JSON value, since thousands of rows are slow to receive. */
export async function loadDeadlineRows(context, member, kind) {
    const { subjectType, column } = SOURCES[kind];
    const values = sql`json_build_array(subject_id::text, subject_name, ${sql.ref(column)})`;
    const { rows } = await context.database
        .selectFrom(selectDeadlineRows(context, member, kind).as('subjects'))
        .select(sql`coalesce(json_agg(${values}), '[]')`.as('rows'))
        .executeTakeFirstOrThrow();
    return rows.map(([subjectId, subjectName, last]) => ({
        subjectType,
        subjectId,
        subjectName,
        [column]: last,
    }));
}

export function lastDateOf(kind, row, { timeZone }) {
    const { column, isDate } = SOURCES[kind];
    const last = row[column];
    return last && !isDate ? dateOf(toMinutes(last), timeZone) : last;
}

export const toDeadline = (kind, row, calendar) => ({
    subjectType: SOURCES[kind].subjectType,
    subjectId: row.subjectId,
    subjectName: row.subjectName,
    ...deadlineFor(
        kind,
        lastDateOf(kind, row, calendar),
        calendar.now,
        calendar.timeZone,
    ),
});

/**
 * SQL conditions for the states `overdue` and `due_soon`. They compare the column with the date on
 * which `deadlineFor` changes its answer, so the periods and the calendar are defined only there.
 */
export function stateConditions(kind, { now, today, timeZone }) {
    const { column, isDate } = SOURCES[kind];

    function isAmong(states) {
        let [fresh, stale] = [0, SEARCHED_DAYS];
        while (stale - fresh > 1) {
            const age = (fresh + stale) / 2;
            const last = addDays(today, -age);
            const { state } = deadlineFor(kind, last, now, timeZone);
            if (states.includes(state)) stale = age;
            else fresh = age;
        }
        const date = addDays(today, -fresh);
        const cutOff = isDate ? date : toDate(dayBounds(date, timeZone).start);
        return sql`((${sql.ref(column)} >= ${cutOff}) is not true)`;
    }

    const overdue = isAmong(['overdue']);
    const pressing = isAmong(['overdue', 'due_soon']);
    return { overdue, due_soon: sql`(${pressing} and not ${overdue})` };
}
