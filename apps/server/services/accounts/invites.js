import { INVITE_CODE_LENGTH } from '@tachomira/contract';
import { addDays } from 'date-fns/addDays';
import { whenDuplicate } from '../../database/errors.js';
import { paginate } from '../../database/paging.js';
import { inTransaction } from '../../database/transaction.js';
import { fieldError, notFound } from '../../errors.js';
import { limitGuesses, limits } from './guess-limits.js';
import { randomCode } from './secrets.js';

/** Without the look-alikes 0 and O, and 1, I and L. */
const ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const INVITE_DAYS = 14;

const newCode = () => randomCode(ALPHABET, INVITE_CODE_LENGTH);

const unknownCode = () => fieldError(404, 'code', 'invite_not_found');
const alreadyMember = () => fieldError(409, 'code', 'already_member');

/** Replaces a driver's code. With no driver, it adds one that invites a manager. */
export function createInvite({ database, clock }, { companyId, driverId }) {
    const fresh = {
        code: newCode(),
        expiresAt: addDays(clock.now(), INVITE_DAYS),
    };
    return database
        .insertInto('invites')
        .values({ companyId, driverId, ...fresh })
        .onConflict((conflict) =>
            conflict.column('driverId').doUpdateSet(fresh),
        )
        .returningAll()
        .executeTakeFirst();
}

export async function withdrawInvites({ database }, { companyId, driverId }) {
    await database
        .deleteFrom('invites')
        .where('companyId', '=', companyId)
        .where('driverId', '=', driverId)
        .execute();
}

/** A manager who goes has seen every open code, and could come back with one. */
export async function replaceSeenInvites(context, companyId) {
    const seen = await context.database
        .deleteFrom('invites')
        .where('companyId', '=', companyId)
        .returning(['companyId', 'driverId', 'expiresAt'])
        .execute();
    const fresh = seen
        .filter(({ driverId }) => driverId)
        .map((invite) => ({ ...invite, code: newCode() }));
    if (fresh.length === 0) return;
    await context.database.insertInto('invites').values(fresh).execute();
}

export const listManagerInvites = ({ database, clock }, caller, page) =>
    paginate(
        database
            .selectFrom('invites')
            .selectAll()
            .where('companyId', '=', caller.companyId)
            .where('driverId', 'is', null)
            .where('expiresAt', '>', clock.now()),
        page,
        { descending: true },
    );

export async function deleteManagerInvite({ database }, caller, id) {
    await database
        .deleteFrom('invites')
        .where('id', '=', id)
        .where('companyId', '=', caller.companyId)
        .where('driverId', 'is', null)
        .returning('id')
        .executeTakeFirstOrThrow(notFound);
}

export async function redeemInvite(context, caller, { code }, address) {
    const company = await limitGuesses(
        context,
        [limits.invite(caller.userId), limits.inviteFrom(address)],
        () => findInvitingCompany(context, code),
    );
    if (!company) throw unknownCode();

    return inTransaction(context, async (context) => {
        const invite = await context.database
            .deleteFrom('invites')
            .where('code', '=', code)
            .returningAll()
            .executeTakeFirstOrThrow(unknownCode);
        return { company, membership: await join(context, caller, invite) };
    });
}

const findInvitingCompany = ({ database, clock }, code) =>
    database
        .selectFrom('invites')
        .innerJoin('companies', 'companies.id', 'invites.companyId')
        .selectAll('companies')
        .where('code', '=', code)
        .where('expiresAt', '>', clock.now())
        .executeTakeFirst();

/** A member gains what the code offers. If they have that already, the code is not used up. */
function join({ database }, { userId, memberships }, { companyId, driverId }) {
    const current = memberships.find((own) => own.companyId === companyId);
    if (driverId ? current?.driverId : current?.role === 'manager') {
        throw alreadyMember();
    }
    const gained = driverId ? { driverId } : { role: 'manager' };
    return database
        .insertInto('memberships')
        .values({ userId, companyId, role: 'driver', ...gained })
        .onConflict((conflict) =>
            conflict.columns(['userId', 'companyId']).doUpdateSet(gained),
        )
        .returningAll()
        .executeTakeFirst()
        .catch(whenDuplicate(unknownCode));
}
