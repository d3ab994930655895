import { sql } from 'kysely';

/** The runs of days between a vehicle's files, as a table of `first_day` and `last_day`. */
export const missingPeriods = (vehicleId) => sql`(
    select lower(hole) as first_day, upper(hole) - 1 as last_day
    from (select range_agg(recorded_days) as days from files where vehicle_id = ${vehicleId}) as held,
        unnest(multirange(range_merge(days)) - days) as hole
) as missing`;

export async function listMissingPeriods({ database }, vehicleId) {
    const { rows } = await sql`
        select first_day as "from", last_day as "to"
        from ${missingPeriods(vehicleId)} order by first_day desc
    `.execute(database);
    return rows;
}
