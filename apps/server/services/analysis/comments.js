import { paginate } from '../../database/paging.js';
import { visibleInfraction } from '../../policies/analysis.js';

const selectComments = (database) =>
    database
        .selectFrom('infractionComments as comments')
        .leftJoin('users', 'users.id', 'authorId')
        .selectAll('comments')
        .select('displayName as authorName');

export async function listComments(context, caller, infractionId, page) {
    await visibleInfraction(context, caller, infractionId);
    return paginate(
        selectComments(context.database).where(
            'infractionId',
            '=',
            infractionId,
        ),
        page,
        { id: 'comments.id' },
    );
}

export async function createComment(context, caller, infractionId, { text }) {
    const { database, clock } = context;
    const { driverId } = await visibleInfraction(context, caller, infractionId);
    const { id } = await database
        .insertInto('infractionComments')
        .values({
            infractionId,
            driverId,
            text,
            authorId: caller.userId,
            createdAt: clock.now(),
        })
        .returning('id')
        .executeTakeFirstOrThrow();
    return selectComments(database)
        .where('comments.id', '=', id)
        .executeTakeFirstOrThrow();
}
