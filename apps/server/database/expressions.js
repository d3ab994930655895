import { sql } from 'kysely';

export const countRows = sql`count(*)::int`;

export const countWhere = (condition) =>
    sql`(count(*) filter (where ${condition}))::int`;

/** Text without its case and accents, for searching and sorting. */
export const folded = (text) => sql`lower(unaccent(${text}))`;

/** True when each word of `search` is somewhere in the columns. Spaces and dashes are ignored. */
export function matchesSearch(columns, search = '') {
    if (!search) return sql`true`;
    const patterns = search
        .split(/[ \p{Pd}]/u)
        .map((word) => folded(`%${word.replace(/[\\%_]/g, '\\$&')}%`));
    const joined = sql`concat_ws(e'\n', ${sql.join(columns.map(sql.ref))})`;
    // The subquery folds the patterns once, not for every row.
    return sql`translate(${folded(joined)}, ' -', '')
        like all ((select array[${sql.join(patterns)}])::text[])`;
}
