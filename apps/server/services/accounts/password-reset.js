import { RESET_CODE_LENGTH } from '@tachomira/contract';
import { createI18n } from '@tachomira/locales';
import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { fieldError } from '../../errors.js';
import { deliverMail } from '../mail/deliver-mail.js';
import {
    addStrike,
    clearStrikes,
    limitGuesses,
    limits,
} from './guess-limits.js';
import { setPassword } from './passwords.js';
import { hashSecret, randomCode, verifySecret } from './secrets.js';
import { startSession } from './sessions.js';
import { findUserByEmail } from './users.js';

const CODE_MINUTES = 30;
const CODE_TRIES = 5;

const wrongCode = () => fieldError(400, 'code', 'wrong_reset_code');

/** Does the same work for any address, so the reply never tells whether it has an account. */
export async function requestReset(context, { email }, address) {
    await addStrike(context, limits.resetMail(email));
    await addStrike(context, limits.resetMailFrom(address));
    await context.jobs.send('send-reset-code', { email });
}

/** The code is made as it is sent: the queue never holds it, and an outage uses none of its time. */
export async function mailResetCode(context, { email }) {
    const user = await findUserByEmail(context, email);
    if (!user) return;

    const code = randomCode('0123456789', RESET_CODE_LENGTH);
    const stored = {
        codeHash: await hashSecret(code),
        tries: 0,
        expiresAt: addMinutes(context.clock.now(), CODE_MINUTES),
    };
    await context.database
        .insertInto('resetCodes')
        .values({ userId: user.id, ...stored })
        .onConflict((conflict) => conflict.column('userId').doUpdateSet(stored))
        .execute();

    const { t } = createI18n(user.locale);
    await deliverMail(context, {
        to: email,
        subject: t('mail.reset.subject'),
        text: [
            t('mail.reset.intro'),
            code,
            t('mail.reset.validity', { minutes: CODE_MINUTES }),
        ].join('\n\n'),
    });
}

export async function confirmReset(context, { email, code, password }) {
    const match = await limitGuesses(context, [limits.resetCode(email)], () =>
        tryCode(context, email, code),
    );
    if (!match) throw wrongCode();

    return inTransaction(context, async (context) => {
        await context.database
            .deleteFrom('resetCodes')
            .where('userId', '=', match.userId)
            .where('codeHash', '=', match.codeHash)
            .returning('userId')
            .executeTakeFirstOrThrow(wrongCode);
        await setPassword(context, match, password);
        await clearStrikes(context, limits.password(email));
        return startSession(context, await findUserByEmail(context, email));
    });
}

async function tryCode({ database, clock }, email, code) {
    const stored = await database
        .updateTable('resetCodes')
        .from('users')
        .set({ tries: sql`tries + 1` })
        .whereRef('users.id', '=', 'resetCodes.userId')
        .where('email', '=', email)
        .where('tries', '<', CODE_TRIES)
        .where('expiresAt', '>', clock.now())
        .returning(['userId', 'codeHash'])
        .executeTakeFirst();
    return (await verifySecret(stored?.codeHash, code)) && stored;
}
