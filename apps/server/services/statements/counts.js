import { spanToIso } from '@tachomira/hours';
import { sql } from 'kysely';
import { countRows, countWhere } from '../../database/expressions.js';
import { resolveScope } from '../exports/scope.js';
import { findStatements, IS_WAITING } from './list.js';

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
