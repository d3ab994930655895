import { inTransaction } from '../../database/transaction.js';
import { fieldError } from '../../errors.js';
import { limitGuesses, limits } from './guess-limits.js';
import { hashSecret, verifySecret } from './secrets.js';
import {
    endOtherSessions,
    startSession,
    wrongCredentials,
} from './sessions.js';
import { findUserByEmail, getUser } from './users.js';

const isRightPassword = (context, { email, passwordHash }, password) =>
    limitGuesses(context, [limits.password(email)], () =>
        verifySecret(passwordHash, password),
    );

export async function signIn(context, { email, password }) {
    const user = await findUserByEmail(context, email);
    if (!(await isRightPassword(context, user ?? { email }, password))) {
        throw wrongCredentials();
    }
    return startSession(context, user);
}

export async function changePassword(context, caller, input) {
    const user = await getUser(context, caller.userId);
    if (!(await isRightPassword(context, user, input.currentPassword))) {
        throw fieldError(400, 'currentPassword', 'wrong_password');
    }
    await setPassword(context, caller, input.password);
}

/** Also ends every other way into the account: its other sessions and its reset code. */
export async function setPassword(context, { userId, sessionId }, password) {
    const passwordHash = await hashSecret(password);
    await inTransaction(context, async (context) => {
        await context.database
            .deleteFrom('resetCodes')
            .where('userId', '=', userId)
            .execute();
        await context.database
            .updateTable('users')
            .set({ passwordHash })
            .where('id', '=', userId)
            .execute();
        await endOtherSessions(context, { userId, sessionId });
    });
}
