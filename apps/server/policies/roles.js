import { ApiError, notAllowed } from '../errors.js';
import { findSession } from '../services/accounts/sessions.js';

// Every route names one of these. A policy gives the caller, or throws.

export const bearerToken = (request) =>
    request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];

export async function anyone() {
    return null;
}

/** Gives `{ sessionId, userId, memberships }`. */
export async function signedIn(context, request) {
    const token = bearerToken(request);
    const session = token && (await findSession(context, token));
    if (!session) throw new ApiError(401, 'unauthorized');
    return session;
}

/** Gives `{ sessionId, userId, membershipId, role, driverId, companyId, company }`. */
export async function members(context, request) {
    const { memberships, ...session } = await signedIn(context, request);
    const wanted = request.headers['x-company-id'];
    if (!wanted && memberships.length > 1) {
        throw new ApiError(400, 'company_required');
    }
    const membership = memberships.find(
        ({ companyId }) => !wanted || companyId === wanted,
    );
    if (!membership) throw new ApiError(403, 'not_a_member');
    return { ...session, ...membership };
}

export async function managers(context, request) {
    const caller = await members(context, request);
    if (!isManager(caller)) throw notAllowed();
    return caller;
}

export const isManager = (caller) => caller.role === 'manager';
