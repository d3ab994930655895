/** Runs `work` with a context whose `database` is a transaction: the open one, or a new one. */
export function inTransaction(context, work) {
    if (context.database.isTransaction) return work(context);
    return context.database
        .transaction()
        .execute((database) => work({ ...context, database }));
}
