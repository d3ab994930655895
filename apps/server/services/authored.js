// What members write: comments on infractions, and notes on gaps and vehicles.

/** The rows of `table` with their `authorName`, which is null once that account is deleted. */
export const selectAuthored = ({ database }, table) =>
    database
        .selectFrom(table)
        .leftJoin('users', 'users.id', 'authorId')
        .selectAll(table)
        .select('displayName as authorName');

/** Saves a row in the caller's name, and gives it as `selectAuthored` does. */
export async function insertAuthored(context, caller, table, values) {
    const { id } = await context.database
        .insertInto(table)
        .values({
            ...values,
            authorId: caller.userId,
            createdAt: context.clock.now(),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    return selectAuthored(context, table)
        .where(`${table}.id`, '=', id)
        .executeTakeFirstOrThrow();
}

/** The API's names for a note's times. SQL reserves "end". */
export const toNote = ({ startAt, endAt, ...note }) => ({
    ...note,
    start: startAt,
    end: endAt,
});
