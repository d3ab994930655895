import { sql } from 'kysely';
import { whenDuplicate } from '../../database/errors.js';
import { folded, matchesSearch } from '../../database/expressions.js';
import { paginate } from '../../database/paging.js';
import { inTransaction } from '../../database/transaction.js';
import { ApiError, notFound } from '../../errors.js';
import { visibleDriver, visibleMembership } from '../../policies/records.js';
import { replaceSeenInvites, withdrawInvites } from './invites.js';
import {
    ensureDriverRecord,
    otherManagers,
    passOnOwnership,
    updateMembership,
} from './memberships.js';

const MANAGERS_FIRST = sql`(role = 'driver')::int || ${folded(sql.ref('displayName'))}`;

const selectMembers = ({ database }, { companyId }) =>
    database
        .selectFrom('activeMemberships as m')
        .innerJoin('users', 'users.id', 'm.userId')
        .selectAll('m')
        .select(['displayName', 'email'])
        .where('companyId', '=', companyId);

/** One change at a time in a company, so that two managers cannot remove each other. */
const changeMember = (context, caller, id, change) =>
    inTransaction(context, async (context) => {
        await context.database
            .selectFrom('companies')
            .select('id')
            .where('id', '=', caller.companyId)
            .forNoKeyUpdate()
            .execute();
        return change(context, await visibleMembership(context, caller, id));
    });

export const listMembers = (context, caller, { q, ...page }) =>
    paginate(
        selectMembers(context, caller).where(
            matchesSearch(['displayName', 'email'], q),
        ),
        page,
        { by: MANAGERS_FIRST, id: 'm.id' },
    );

export const setRole = (context, caller, id, { role }) =>
    changeMember(context, caller, id, async (context, membership) => {
        if (membership.role === 'manager' && role === 'driver') {
            await stepDown(context, membership);
            await ensureDriverRecord(context, membership);
        }
        await updateMembership(context, id, { role });
        return selectMembers(context, caller)
            .where('m.id', '=', id)
            .executeTakeFirstOrThrow(notFound);
    });

export const removeMember = (context, caller, id) =>
    changeMember(context, caller, id, async (context, membership) => {
        if (membership.role === 'manager') await stepDown(context, membership);
        await context.database
            .deleteFrom('memberships')
            .where('id', '=', id)
            .execute();
    });

export const handOverCompany = (context, caller, { membershipId }) =>
    changeMember(context, caller, membershipId, async (context, membership) => {
        await updateMembership(context, membershipId, { role: 'manager' });
        return context.database
            .updateTable('companies')
            .set({ ownerId: membership.userId })
            .where('id', '=', caller.companyId)
            .returningAll()
            .executeTakeFirst();
    });

export const startDriving = (context, caller, { driverId }) =>
    changeMember(context, caller, caller.membershipId, async (context, own) =>
        ensureDriverRecord(
            context,
            driverId ? await claimDriver(context, caller, driverId) : own,
        ),
    );

async function claimDriver(context, caller, driverId) {
    await visibleDriver(context, caller, driverId);
    await withdrawInvites(context, { companyId: caller.companyId, driverId });
    return updateMembership(context, caller.membershipId, { driverId }).catch(
        whenDuplicate(() => new ApiError(409, 'driver_has_account')),
    );
}

async function stepDown(context, { companyId, userId }) {
    await otherManagers(context.database, {
        companyId,
        userId,
    }).executeTakeFirstOrThrow(() => new ApiError(409, 'last_manager'));
    await passOnOwnership(context, { companyId, userId });
    await replaceSeenInvites(context, companyId);
}
