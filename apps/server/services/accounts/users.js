import { notificationSettings } from '@tachomira/contract';
import { sql } from 'kysely';
import { whenDuplicate } from '../../database/errors.js';
import { inTransaction } from '../../database/transaction.js';
import { fieldError, notFound } from '../../errors.js';
import { clearStrikes, limits } from './guess-limits.js';
import { replaceSeenInvites } from './invites.js';
import { listOwnMemberships, passOnOwnership } from './memberships.js';
import { hashSecret } from './secrets.js';
import { startSession } from './sessions.js';

const ALL_NOTIFICATIONS = Object.fromEntries(
    Object.keys(notificationSettings.shape).map((toggle) => [toggle, true]),
);

export const findUserByEmail = ({ database }, email) =>
    database
        .selectFrom('users')
        .selectAll()
        .where('email', '=', email)
        .executeTakeFirst();

export const getUser = ({ database }, id) =>
    database
        .selectFrom('users')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);

export async function register(context, input) {
    const user = await context.database
        .insertInto('users')
        .values({
            email: input.email,
            passwordHash: await hashSecret(input.password),
            displayName: input.displayName ?? input.email.split('@')[0],
            locale: input.locale,
            notifications: ALL_NOTIFICATIONS,
            createdAt: context.clock.now(),
        })
        .returningAll()
        .executeTakeFirst()
        .catch(whenDuplicate(() => fieldError(409, 'email', 'email_taken')));
    // People often try to sign in before they notice that they have no account.
    await clearStrikes(context, limits.password(user.email));
    return startSession(context, user);
}

export async function getMe(context, { userId }) {
    return {
        user: await getUser(context, userId),
        memberships: await listOwnMemberships(context, userId),
    };
}

export const updateMe = ({ database }, { userId }, changes) =>
    database
        .updateTable('users')
        .set({
            ...changes,
            notifications: sql`notifications || ${changes.notifications ?? {}}`,
        })
        .where('id', '=', userId)
        .returningAll()
        .executeTakeFirstOrThrow(notFound);

export const deleteAccount = (context, { userId }) =>
    inTransaction(context, async (context) => {
        const memberships = await listOwnMemberships(context, userId);
        for (const { companyId, role, soleManager } of memberships) {
            await passOnOwnership(context, { companyId, userId });
            // With no manager left, nobody could hand out the new codes.
            if (role === 'manager' && !soleManager) {
                await replaceSeenInvites(context, companyId);
            }
        }
        await context.database
            .deleteFrom('users')
            .where('id', '=', userId)
            .execute();
    });
