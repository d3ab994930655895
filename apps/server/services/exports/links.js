import { addSeconds } from 'date-fns/addSeconds';
import { hashToken, randomToken } from '../accounts/secrets.js';

// A browser streams a download to disk only from a plain link, which can carry no bearer header.

const LINK_SECONDS = 60;

export async function createLink({ database, clock }, caller, request) {
    const token = randomToken();
    await database
        .insertInto('downloadLinks')
        .values({
            tokenHash: hashToken(token),
            sessionId: caller.sessionId,
            companyId: caller.companyId,
            request,
            expiresAt: addSeconds(clock.now(), LINK_SECONDS),
        })
        .execute();
    return token;
}

/** Finding a link deletes it, so only one request gets it, whichever process serves them. */
export const spendLink = ({ database, clock }, token) =>
    database
        .deleteFrom('downloadLinks')
        .where('tokenHash', '=', hashToken(token))
        .where('expiresAt', '>', clock.now())
        .returningAll()
        .executeTakeFirst();
