import { sql } from 'kysely';
import { isSilent, selectLiveSources } from '../remote/sources.js';
import { firstFew } from './first-few.js';

export const silentRemoteSources = (context, { companyId }) =>
    firstFew(
        selectLiveSources(context)
            .select(sql.lit('remote_source').as('subjectType'))
            .select([
                'id as subjectId',
                'name as subjectName',
                'lastDeliveryAt as at',
            ])
            .where('companyId', '=', companyId)
            .where(isSilent(context))
            .orderBy('id'),
    );
