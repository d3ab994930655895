import { addDays } from 'date-fns/addDays';
import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { hashToken, randomToken } from './secrets.js';

/** A session ends after this long without use. */
const SESSION_DAYS = 60;

export const wrongCredentials = () => new ApiError(401, 'wrong_credentials');

/** Fails if the password has changed since `user` was read, so no sign-in slips past a reset. */
export async function startSession({ database, clock }, user) {
    const token = randomToken();
    const session = database
        .selectFrom('users')
        .select([
            'id',
            sql.val(hashToken(token)).as('tokenHash'),
            sql.val(addDays(clock.now(), SESSION_DAYS)).as('expiresAt'),
        ])
        .where('id', '=', user.id)
        .where('passwordHash', '=', user.passwordHash)
        .forShare();
    await database
        .insertInto('sessions')
        .columns(['userId', 'tokenHash', 'expiresAt'])
        .expression(session)
        .returning('id')
        .executeTakeFirstOrThrow(wrongCredentials);
    return { token, user };
}

/** The session with its user's memberships, in the one query that every request pays. */
async function loadSession(context, column, value) {
    const rows = await context.database
        .selectFrom('sessions as s')
        .leftJoin('activeMemberships as m', 'm.userId', 's.userId')
        .leftJoin('companies as c', 'c.id', 'm.companyId')
        .select(['s.id as sessionId', 's.userId', 's.expiresAt'])
        .select(['m.id as membershipId', 'm.companyId', 'm.role', 'm.driverId'])
        .select(['c.name', 'c.country', 'c.timeZone', 'c.ruleSettings'])
        .where(column, '=', value)
        .where('s.expiresAt', '>', context.clock.now())
        .execute();
    if (rows.length === 0) return null;

    const [{ sessionId, userId, expiresAt }] = rows;
    await extendOnceADay(context, sessionId, expiresAt);
    return {
        sessionId,
        userId,
        memberships: rows.filter((row) => row.companyId).map(toMembership),
    };
}

export const findSession = (context, token) =>
    loadSession(context, 's.tokenHash', hashToken(token));

export const findSessionById = (context, id) =>
    loadSession(context, 's.id', id);

function toMembership(row) {
    const { membershipId, companyId, role, driverId } = row;
    const { name, country, timeZone, ruleSettings } = row;
    const company = { id: companyId, name, country, timeZone, ruleSettings };
    return { membershipId, companyId, role, driverId, company };
}

async function extendOnceADay({ database, clock }, sessionId, expiresAt) {
    const extended = addDays(clock.now(), SESSION_DAYS);
    if (addDays(expiresAt, 1) > extended) return;
    await database
        .updateTable('sessions')
        .set({ expiresAt: extended })
        .where('id', '=', sessionId)
        .execute();
}

export async function endSession({ database }, { sessionId }) {
    await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function endOtherSessions({ database }, { userId, sessionId }) {
    await database
        .deleteFrom('sessions')
        .where('userId', '=', userId)
        .where('id', 'is distinct from', sessionId ?? null)
        .execute();
}
