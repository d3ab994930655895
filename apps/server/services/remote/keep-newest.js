/** Bounds a table that a source can add rows to at will. */
export function keepNewest({ database }, table, remoteSourceId, count) {
    const surplus = database
        .selectFrom(table)
        .select('id')
        .where('remoteSourceId', '=', remoteSourceId)
        .orderBy('lastAt', 'desc')
        .orderBy('id', 'desc')
        .offset(count);
    return database.deleteFrom(table).where('id', 'in', surplus).execute();
}
