import { sql } from 'kysely';
import { matchesSearch } from '../../database/expressions.js';
import { paginate } from '../../database/paging.js';
import { notFound } from '../../errors.js';
import { visibleStatements } from '../../policies/statements.js';

export const IS_WAITING = sql`(acknowledged_at is null)`;

const SUMMARY = [
    'statements.id',
    'statements.driverId',
    'driverName',
    'fromDate as from',
    'toDate as to',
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
        ['toDate', '>=', filters.from],
        ['fromDate', '<=', filters.to],
        [IS_WAITING, '=', filters.waiting],
    ];
    return conditions
        .filter(([, , value]) => value !== undefined)
        .reduce(
            (query, condition) => query.where(...condition),
            visibleStatements(context, caller).where(
                matchesSearch(['driverName'], filters.q),
            ),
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
