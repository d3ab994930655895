import { sql } from 'kysely';

const ITEMS_A_GROUP = 5;

/** The first few rows of an ordered query, and how many it has in all. */
export async function firstFew(query, toItem = (row) => row) {
    const rows = await query
        .select(sql`(count(*) over ())::int`.as('total'))
        .limit(ITEMS_A_GROUP)
        .execute();
    return { count: rows[0]?.total ?? 0, items: rows.map(toItem) };
}
