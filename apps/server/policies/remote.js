import { notFound } from '../errors.js';
import { logInWithSecret } from '../services/remote/logins.js';
import { selectLiveSources } from '../services/remote/sources.js';
import { bearerToken } from './roles.js';

/** Gives `{ role: 'remote', remoteSourceId, companyId, name }`. No other policy knows a source's secret. */
export const remoteSources = (context, request) =>
    logInWithSecret(context, bearerToken(request), request.ip);

export const visibleSource = (context, { companyId }, id) =>
    selectLiveSources(context)
        .select('id')
        .where('companyId', '=', companyId)
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);
