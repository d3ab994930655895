import { spanToIso } from '@tachomira/hours';
import { sql } from 'kysely';
import { countRows, countWhere } from '../../database/expressions.js';
import { paginate } from '../../database/paging.js';
import { notFound } from '../../errors.js';
import { visibleStatements } from '../../policies/statements.js';
import { resolveScope } from '../exports/scope.js';

const IS_WAITING = sql`(acknowledged_at is null)`;

const SUMMARY = [
    'statements.id',
    'statements.driverId',
    'driverName',
    'from',
    'to',
    'issuedAt',
    'issuerName',
    'acknowledgedAt',
    'acknowledgerName',
    'onPaper',
    'comment',
    sql`cardinality(infraction_ids)`.as('infractionCount'),
];

/** The caller's name as it is now, to be kept after their account has gone. */
export const nameOf = ({ userId }) =>
    sql`(select display_name from users where id = ${userId})`;

export function findStatements(context, caller, filters) {
    const conditions = [
        ['statements.id', '=', filters.statementId],
        ['statements.driverId', '=', filters.driverId],
        ['to', '>=', filters.from],
        ['from', '<=', filters.to],
        [IS_WAITING, '=', filters.waiting],
    ];
    return conditions
        .filter(([, , value]) => value !== undefined)
        .reduce(
            (query, condition) => query.where(...condition),
            visibleStatements(context, caller),
        );
}

export const listStatements = (context, caller, query) =>
    paginate(findStatements(context, caller, query).select(SUMMARY), query, {
        descending: true,
    });

export const getStatement = (context, caller, statementId) =>
    findStatements(context, caller, { statementId })
        .select([...SUMMARY, 'content'])
        .executeTakeFirstOrThrow(notFound);

/** Confirmed infractions that are on no statement. A driver who has left counts only when named. */
export function unstatedInfractions({ database }, { company, driver, span }) {
    const { start, end } = spanToIso(span);
    return database
        .selectFrom('infractions')
        .innerJoin('drivers', 'drivers.id', 'driverId')
        .where('infractions.companyId', '=', company.id)
        .where(driver ? sql`drivers.id = ${driver.id}` : sql`left_at is null`)
        .where('confirmed', '=', true)
        .where('occurredAt', '>=', start)
        .where('occurredAt', '<', end)
        .where(
            sql`not exists (select from statements
                where statements.driver_id = infractions.driver_id
                    and infractions.id = any(infraction_ids))`,
        );
}

export async function countStatements(context, caller, query) {
    const scope = await resolveScope(context, caller, query);
    const unstated = await unstatedInfractions(context, scope)
        .select(countRows.as('infractions'))
        .select(sql`count(distinct driver_id)::int`.as('drivers'))
        .executeTakeFirstOrThrow();
    const counts = await findStatements(context, caller, query)
        .select([countRows.as('issued'), countWhere(IS_WAITING).as('waiting')])
        .executeTakeFirstOrThrow();
    return { unstated, ...counts };
}
