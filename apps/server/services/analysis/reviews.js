import { OLD_INFRACTION_DAYS } from '@tachomira/contract';
import { addDays, dayBounds, toIso } from '@tachomira/hours';
import { sql } from 'kysely';
import { countRows } from '../../database/expressions.js';
import { inTransaction } from '../../database/transaction.js';
import { notFound } from '../../errors.js';
import { calendarOf } from '../calendar.js';
import { lockFleet } from '../files/locks.js';
import { IS_OPEN, OPEN_INFRACTION_COUNT } from './infractions.js';

const companyInfractions = ({ database }, caller) =>
    database
        .selectFrom('infractions')
        .where('companyId', '=', caller.companyId);

/** Open infractions from before the days that an officer may check. */
function oldInfractions(context, caller) {
    const { today, timeZone } = calendarOf(context, caller.company);
    const { start } = dayBounds(addDays(today, -OLD_INFRACTION_DAYS), timeZone);
    return companyInfractions(context, caller)
        .where('occurredAt', '<', toIso(start))
        .where(IS_OPEN);
}

const addReviews = ({ database, clock }, caller, infractions) =>
    database
        .insertInto('infractionReviews')
        .columns(['infractionId', 'driverId', 'reviewerId', 'reviewedAt'])
        .expression(
            infractions.select([
                'id',
                'driverId',
                sql.val(caller.userId).as('reviewerId'),
                sql.val(clock.now()).as('reviewedAt'),
            ]),
        );

const removeReviews = ({ database }, infractions) =>
    database
        .deleteFrom('infractionReviews')
        .where('infractionId', 'in', infractions.select('id'));

/** Runs the query that `change` builds, and counts its drivers' open infractions again. */
function changeReviews(context, caller, change) {
    return inTransaction(context, async (context) => {
        await lockFleet(context, caller.companyId);
        const changed = await change(context).returning('driverId').execute();
        const driverIds = [...new Set(changed.map(({ driverId }) => driverId))];
        await context.database
            .updateTable('drivers')
            .set({ openInfractions: OPEN_INFRACTION_COUNT })
            .where('id', '=', sql`any(${driverIds})`)
            .execute();
        return { count: changed.length };
    });
}

export async function reviewInfractions(context, caller, { ids, reviewed }) {
    const chosen = companyInfractions(context, caller).where('id', 'in', ids);
    await chosen.select('id').limit(1).executeTakeFirstOrThrow(notFound);

    return changeReviews(context, caller, (context) =>
        reviewed
            ? addReviews(context, caller, chosen.where(IS_OPEN))
            : removeReviews(context, chosen),
    );
}

export const countOldInfractions = (context, caller) =>
    oldInfractions(context, caller)
        .select(countRows.as('count'))
        .executeTakeFirst();

export const reviewOldInfractions = (context, caller) =>
    changeReviews(context, caller, (context) =>
        addReviews(context, caller, oldInfractions(context, caller)),
    );
