import { jsonBuildObject } from 'kysely/helpers/postgres';
import { countWhere } from '../../database/expressions.js';
import { paginate } from '../../database/paging.js';

/** A page of `rows` under the chosen filter and order, with how many rows each filter holds. */
export async function filteredList(rows, { filters, orders, present }, query) {
    const counters = Object.entries(filters).map(([name, condition]) => [
        name,
        countWhere(condition),
    ]);
    const [{ items, nextCursor }, { counts }] = await Promise.all([
        paginate(rows.where(filters[query.filter]), query, orders[query.sort]),
        rows
            .clearSelect()
            .select(jsonBuildObject(Object.fromEntries(counters)).as('counts'))
            .executeTakeFirst(),
    ]);
    return { items: items.map(present), nextCursor, counts };
}
