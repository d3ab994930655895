import { addMinutes } from 'date-fns/addMinutes';
import { sql } from 'kysely';
import { ApiError } from '../../errors.js';
import { hashToken } from './secrets.js';

const MONTH = 30 * 24 * 60;

/**
 * After `strikes` strikes within `memory` minutes, each try must wait `wait` minutes from the last.
 * With `inARow`, a right guess clears the count. Counts are in the database, for all processes.
 */
const defineLimit = (name, rule) => (subject) => ({
    ...rule,
    keyHash: hashToken(`${name}:${subject}`),
});

const FOR_ONE_PERSON = { strikes: 10, wait: 15, memory: MONTH, inARow: true };
/** High enough for a whole depot behind one address. */
const FOR_ONE_ADDRESS = { strikes: 500, wait: 15, memory: 15 };

export const limits = {
    password: defineLimit('password', FOR_ONE_PERSON),
    resetCode: defineLimit('reset-code', FOR_ONE_PERSON),
    resetMail: defineLimit('reset-mail', { strikes: 5, wait: 60, memory: 60 }),
    resetMailFrom: defineLimit('reset-mail-from', FOR_ONE_ADDRESS),
    // Anyone can make a code that is right, so a right one clears nothing.
    invite: defineLimit('invite', { strikes: 10, wait: 15, memory: 24 * 60 }),
    inviteFrom: defineLimit('invite-from', FOR_ONE_ADDRESS),
    sftpPassword: defineLimit('sftp-password', FOR_ONE_PERSON),
    unknownSourceFrom: defineLimit('unknown-source-from', FOR_ONE_ADDRESS),
};

/** Runs `guess`, which gives something falsy when it was wrong, and counts that as a strike. */
export async function limitGuesses(context, applied, guess) {
    await refuseIfBlocked(context, applied);
    const result = await guess();
    // Guesses sent all at once pass the first check together. Past the limit, none learns its result.
    await refuseIfBlocked(context, applied);

    for (const limit of applied) {
        if (!result) await addStrike(context, limit);
        else if (limit.inARow) await clearStrikes(context, limit);
    }
    return result;
}

/** Counts a strike, or refuses when the limit is already reached. */
export async function addStrike(context, limit) {
    const now = context.clock.now();
    const isStale = sql`strikes.expires_at <= ${now}`;
    const counted = await context.database
        .insertInto('strikes')
        .values({
            keyHash: limit.keyHash,
            count: 1,
            lastAt: now,
            expiresAt: addMinutes(now, limit.memory),
        })
        .onConflict((conflict) =>
            conflict
                .column('keyHash')
                .doUpdateSet({
                    lastAt: now,
                    count: sql`case when ${isStale} then 1 else strikes.count + 1 end`,
                    expiresAt: sql`case when ${isStale} then excluded.expires_at else strikes.expires_at end`,
                })
                .where(sql`not ${isBlocked(limit, now)}`),
        )
        .returning('count')
        .executeTakeFirst();
    if (!counted) await refuseIfBlocked(context, [limit]);
}

export async function clearStrikes({ database }, { keyHash }) {
    await database
        .deleteFrom('strikes')
        .where('keyHash', '=', keyHash)
        .execute();
}

const blockEnd = ({ wait }) =>
    sql`least(strikes.expires_at, strikes.last_at + make_interval(mins => ${wait}))`;

const isBlocked = (limit, now) =>
    sql`(strikes.count >= ${limit.strikes} and ${blockEnd(limit)} > ${now})`;

async function refuseIfBlocked({ database, clock }, applied) {
    const now = clock.now();
    for (const limit of applied) {
        const block = await database
            .selectFrom('strikes')
            .select(blockEnd(limit).as('until'))
            .where('keyHash', '=', limit.keyHash)
            .where(isBlocked(limit, now))
            .executeTakeFirst();
        if (!block) continue;

        const seconds = Math.ceil((new Date(block.until) - now) / 1000);
        throw new ApiError(429, 'too_many_tries', {
            headers: { 'retry-after': seconds },
        });
    }
}
