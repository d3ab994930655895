import { sql } from 'kysely';

// Locks are always taken in this order, so no two transactions can wait for
// each other: the fleet, a file, its drivers by id, its vehicle. They are held
// until the transaction ends.

const fleetKey = (companyId) =>
    sql`hashtextextended(${`fleet ${companyId}`}, 0)`;

/** For work on one file or driver. Any number of these run at once. */
export async function shareFleet({ database }, companyId) {
    await sql`select pg_advisory_xact_lock_shared(${fleetKey(companyId)})`.execute(
        database,
    );
}

/** For changing who is in the fleet, which no file may be matched against meanwhile. */
export async function lockFleet({ database }, companyId) {
    await sql`select pg_advisory_xact_lock(${fleetKey(companyId)})`.execute(
        database,
    );
}

/** Resolves to the file as it now is, or to nothing if it was deleted. */
export const lockFile = ({ database }, id) =>
    database
        .selectFrom('files')
        .selectAll()
        .where('id', '=', id)
        .forUpdate()
        .executeTakeFirst();
