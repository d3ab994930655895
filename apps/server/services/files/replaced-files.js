import { sql } from 'kysely';

// A file that is not valid stops needing attention once a valid, later download replaces it.
// Each driver and vehicle lists its replaced files, so that Home need not compare files.

/** For an update of their `replacedFileIds`. `owner` is a column of `files`. */
export const findReplacedFileIds = (owner, id) => sql`array(
    select id from files
    where ${sql.ref(owner)} = ${id} and signature <> 'valid' and exists (
        select from files as again
        where ${sql.ref(`again.${owner}`)} = ${id}
            and again.signature = 'valid'
            and again.id > files.id
            and again.downloaded_at >= files.downloaded_at)
    order by id)`;

/** For a selection from `files`. */
export function isNotReplaced(companyId) {
    const listedBy = (table) => sql`
        select unnest(replaced_file_ids) from ${sql.table(table)}
        where company_id = ${companyId} and replaced_file_ids <> '{}'`;
    return sql`files.id not in (${listedBy('drivers')} union all ${listedBy('vehicles')})`;
}
