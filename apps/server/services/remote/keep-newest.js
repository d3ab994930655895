/** Bounds a table that a source can add rows to at will. */
export function keepNewest({ database }, table, sourceId, count) {
    const surplus = database
        .selectFrom(table)
        .select('id')
        .where('sourceId', '=', sourceId)
        .orderBy('at', 'desc')
        .orderBy('id', 'desc')
        .offset(count);
    return database.deleteFrom(table).where('id', 'in', surplus).execute();
}
