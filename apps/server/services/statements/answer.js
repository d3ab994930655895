import { ApiError, notAllowed } from '../../errors.js';
import { mayAcknowledge } from '../../policies/statements.js';
import { getStatement, nameOf } from './list.js';

/** Runs an update or a deletion, unless the statement has been acknowledged: then it is final. */
const whileWaiting = (change, id) =>
    change
        .where('id', '=', id)
        .where('acknowledgedAt', 'is', null)
        .returning('id')
        .executeTakeFirstOrThrow(
            () => new ApiError(409, 'already_acknowledged'),
        );

async function recordAnswer(context, caller, id, answer) {
    const update = context.database.updateTable('statements').set({
        ...answer,
        acknowledgedAt: context.clock.now(),
        acknowledgerName: nameOf(caller),
    });
    await whileWaiting(update, id);
    return getStatement(context, caller, id);
}

export async function acknowledgeStatement(context, caller, id, { comment }) {
    const statement = await getStatement(context, caller, id);
    if (!mayAcknowledge(caller, statement)) throw notAllowed();
    return recordAnswer(context, caller, id, { comment });
}

export async function markStatementSigned(context, caller, id) {
    await getStatement(context, caller, id);
    return recordAnswer(context, caller, id, { onPaper: true });
}

export async function withdrawStatement(context, caller, id) {
    await getStatement(context, caller, id);
    await whileWaiting(context.database.deleteFrom('statements'), id);
}
