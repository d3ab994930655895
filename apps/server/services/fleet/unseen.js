import { subMonths } from 'date-fns/subMonths';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { lockFleet } from '../files/locks.js';
import { SUBJECTS, selectSubjects } from './subjects.js';

const UNSEEN_MONTHS = 6;

/** Those who have no file yet are new, not unseen. So is a driver who is signed in somewhere. */
async function findUnseen(context, { companyId }) {
    const now = context.clock.now();
    const cutOff = subMonths(now, UNSEEN_MONTHS);
    const drivers = await selectSubjects(context, companyId, 'driver')
        .where(sql`greatest(recorded_until, last_card_download)`, '<', cutOff)
        .where(
            sql`not exists (
                select from memberships join sessions using (user_id)
                where driver_id = drivers.id and expires_at > ${now}
            )`,
        )
        .execute();
    const vehicles = await selectSubjects(context, companyId, 'vehicle')
        .where(sql`greatest(recorded_until, last_vu_download)`, '<', cutOff)
        .execute();
    return { drivers, vehicles };
}

const anyOf = (subjects) =>
    sql`any(${subjects.map(({ subjectId }) => subjectId)})`;

const toCounts = ({ drivers, vehicles }) => ({
    drivers: drivers.length,
    vehicles: vehicles.length,
});

export const countUnseen = async (context, caller) =>
    toCounts(await findUnseen(context, caller));

export const retireUnseen = (context, caller) =>
    inTransaction(context, async (context) => {
        await lockFleet(context, caller.companyId);
        const unseen = await findUnseen(context, caller);
        await retire(context, SUBJECTS.driver, unseen.drivers);
        await retire(context, SUBJECTS.vehicle, unseen.vehicles);
        await context.database
            .deleteFrom('invites')
            .where('driverId', '=', anyOf(unseen.drivers))
            .execute();
        return toCounts(unseen);
    });

const retire = ({ database, clock }, { table, retiredAt }, subjects) =>
    database
        .updateTable(table)
        .set(retiredAt, clock.now())
        .where('id', '=', anyOf(subjects))
        .execute();
