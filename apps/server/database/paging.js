import { id as idField } from '@tachomira/contract';
import { sql } from 'kysely';
import { z } from 'zod';
import { invalidInput } from '../errors.js';
import { isBadValue } from './errors.js';

const position = z.tuple([z.string(), idField]);

const badCursor = () => invalidInput({ cursor: 'invalid' });

export const writeCursor = (value) =>
    Buffer.from(JSON.stringify(value)).toString('base64url');

export function readCursor(cursor, schema) {
    try {
        return schema.parse(JSON.parse(Buffer.from(cursor, 'base64url')));
    } catch {
        throw badCursor();
    }
}

/**
 * One page of `query`, ordered by `by` (a column or expression that is never null) and then by `id`.
 * The cursor holds the last row's keys, so rows added or removed meanwhile shift nothing.
 */
export async function paginate(
    query,
    { cursor, limit },
    { id = 'id', by = id, descending = false } = {},
) {
    const keys = [typeof by === 'string' ? sql.ref(by) : by, sql.ref(id)];
    const [direction, beyond] = descending ? ['desc', '<'] : ['asc', '>'];
    const asText = keys.map((key) => sql`(${key})::text`);

    const rows = await query
        .select(sql`array[${sql.join(asText)}]`.as('pagePosition'))
        .$if(Boolean(cursor), (rest) =>
            rest.where(
                sql`(${sql.join(keys)})`,
                beyond,
                sql`(${sql.join(readCursor(cursor, position))})`,
            ),
        )
        .orderBy(keys[0], direction)
        .orderBy(keys[1], direction)
        // As a subquery, it makes PostgreSQL follow an index in order even when
        // its statistics, from before a large import, promise less than a page.
        .limit(sql`(select ${limit + 1}::integer)`)
        .execute()
        .catch((error) => {
            throw cursor && isBadValue(error) ? badCursor() : error;
        });

    return {
        items: rows.slice(0, limit).map(({ pagePosition, ...row }) => row),
        nextCursor:
            rows.length > limit
                ? writeCursor(rows[limit - 1].pagePosition)
                : null,
    };
}
