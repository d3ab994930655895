import { sql } from 'kysely';
import { eventEntries } from '../events/event-entries.js';
import { dayEntries } from '../vehicle-analysis/day-entries.js';

// Each download repeats most of the one before, so a driver or vehicle has each
// distinct event or day once, as an entry that counts the files holding it.
// An entry is `{ kind, start, cardKeys, content }`, and its content is any JSON.

const isAssigned = ({ driverId, vehicleId }) => Boolean(driverId ?? vehicleId);

const ofOwner = ({ driverId, vehicleId }) =>
    driverId ? sql`driver_id = ${driverId}` : sql`vehicle_id = ${vehicleId}`;

export const entries = {
    async add({ database }, file, decoded) {
        if (!isAssigned(file)) return;
        const given = [
            ...eventEntries(file, decoded),
            ...(file.vehicleId ? dayEntries(decoded) : []),
        ];
        if (given.length === 0) return;

        await sql`
            with given as (
                select distinct * from json_to_recordset(${JSON.stringify(given)})
                    as entry (kind text, start bigint, "cardKeys" text[], content text collate "C")
            ), known as (
                update entries set holders = holders + 1
                where ${ofOwner(file)}
                    and start = any(array(select start from given))
                    -- The "is true" makes this a hash lookup, whatever the planner expects.
                    and (content in (select content from given)) is true
                returning id, content
            ), added as (
                insert into entries (driver_id, vehicle_id, kind, start, card_keys, content)
                select ${file.driverId}, ${file.vehicleId}, * from given
                where content not in (select content from known)
                order by start
                returning id, content
            )
            insert into file_entries (file_id, entry_ids)
            select ${file.id}, range_agg(int8range(id, id + 1))
            from (table known union all table added) as held
        `.execute(database);
    },

    async remove({ database }, file) {
        if (!isAssigned(file)) return;
        const isHeld = sql`${ofOwner(file)} and id <@ (select entry_ids from link)`;
        await sql`
            with link as (
                delete from file_entries where file_id = ${file.id} returning entry_ids
            ), kept as (
                update entries set holders = holders - 1 where ${isHeld} and holders > 1
            )
            delete from entries where ${isHeld} and holders = 1
        `.execute(database);
    },
};

export async function forgetEntries({ database }, companyId) {
    const idsOf = (table) =>
        sql`(select id from ${sql.table(table)} where company_id = ${companyId})`;
    await sql`
        with links as (delete from file_entries where file_id in ${idsOf('files')}),
            of_drivers as (delete from entries where driver_id in ${idsOf('drivers')})
        delete from entries where vehicle_id in ${idsOf('vehicles')}
    `.execute(database);
}
