import { paginate } from '../../database/paging.js';
import { visibleInfraction } from '../../policies/analysis.js';
import { insertAuthored, selectAuthored } from '../authored.js';

export async function listComments(context, caller, infractionId, page) {
    await visibleInfraction(context, caller, infractionId);
    const comments = selectAuthored(context, 'infractionComments');
    return paginate(comments.where('infractionId', '=', infractionId), page, {
        id: 'infractionComments.id',
    });
}

export async function createComment(context, caller, infractionId, { text }) {
    const { driverId } = await visibleInfraction(context, caller, infractionId);
    return insertAuthored(context, caller, 'infractionComments', {
        infractionId,
        driverId,
        text,
    });
}
