import { sql } from 'kysely';

export const countRows = sql`count(*)::int`;

export const countWhere = (condition) =>
    sql`(count(*) filter (where ${condition}))::int`;

/** Text without its case and accents, for searching and sorting. */
export const folded = (text) => sql`lower(unaccent(${text}))`;

/** True when each word of `search` is somewhere in the columns. Spaces and dashes are ignored. */
export function matchesSearch(columns, search = '') {
    const joined = sql`concat_ws(e'\n', ${sql.join(columns.map(sql.ref))})`;
    const haystack = sql`translate(${folded(joined)}, ' -', '')`;
    const found = search
        .split(/[ -]/)
        .filter(Boolean)
        .map((word) => sql`strpos(${haystack}, (select ${folded(word)})) > 0`);
    return sql`(${sql.join([sql`true`, ...found], sql` and `)})`;
}
