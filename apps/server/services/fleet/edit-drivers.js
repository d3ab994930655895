import { cardKey } from '@tachomira/tachograph';
import { inTransaction } from '../../database/transaction.js';
import { ApiError, fieldError } from '../../errors.js';
import { createInvite, withdrawInvites } from '../accounts/invites.js';
import { recomputeDriver } from '../analysis/recompute.js';
import { adoptDriverFiles } from '../files/adopt.js';
import { lockFleet } from '../files/locks.js';
import { getDriver } from './list-drivers.js';

const keyOf = (cardNumber) => (cardNumber ? cardKey(cardNumber) : null);

const saveDriver = ({ database }, { id, fullName }, changes) =>
    database
        .updateTable('drivers')
        .set({ fullName, ...changes })
        .where('id', '=', id)
        .execute();

/** Runs `change` on a driver of the caller's, and gives the driver as they then are. */
const changeDriver = (context, caller, id, change) =>
    inTransaction(context, async (context) => {
        await lockFleet(context, caller.companyId);
        await change(context, await getDriver(context, caller, id));
        return getDriver(context, caller, id);
    });

export const createDriver = (context, caller, details) =>
    inTransaction(context, async (context) => {
        const { companyId } = caller;
        await lockFleet(context, companyId);
        await refuseTakenCard(context, caller, details.cardNumber);
        const { id } = await context.database
            .insertInto('drivers')
            .values({ ...details, companyId, createdAt: context.clock.now() })
            .returning('id')
            .executeTakeFirst();
        await createInvite(context, { companyId, driverId: id });
        if (details.cardNumber) await adoptDriverFiles(context, id);
        return getDriver(context, caller, id);
    });

export const updateDriver = (context, caller, id, changes) =>
    changeDriver(context, caller, id, async (context, before) => {
        const after = { ...before, ...changes };
        if (keyOf(after.cardNumber) === keyOf(before.cardNumber)) {
            await saveDriver(context, before, changes);
        } else {
            await refuseTakenCard(context, caller, after.cardNumber);
            const unknownCard = { issuingState: null, cardExpiry: null };
            await saveDriver(context, before, { ...changes, ...unknownCard });
            await adoptDriverFiles(context, id);
        }
        if (after.internationalGoods !== before.internationalGoods) {
            await recomputeDriver(context, before);
        }
    });

export const markDriverLeft = (context, caller, id) =>
    changeDriver(context, caller, id, async (context, driver) => {
        const leftAt = driver.leftAt ?? context.clock.now();
        await saveDriver(context, driver, { leftAt });
        await withdrawInvites(context, { ...caller, driverId: id });
    });

export const restoreDriver = (context, caller, id) =>
    changeDriver(context, caller, id, (context, driver) =>
        saveDriver(context, driver, { leftAt: null }),
    );

export const renewDriverInvite = (context, caller, id) =>
    changeDriver(context, caller, id, async (context, driver) => {
        if (driver.leftAt) throw new ApiError(409, 'driver_has_left');
        if (driver.userId) throw new ApiError(409, 'driver_has_account');
        await createInvite(context, { ...caller, driverId: id });
    });

async function refuseTakenCard({ database }, { companyId }, cardNumber) {
    if (!cardNumber) return;
    const holder = await database
        .selectFrom('drivers')
        .select('leftAt')
        .where('companyId', '=', companyId)
        .where('cardKey', '=', cardKey(cardNumber))
        .executeTakeFirst();
    if (!holder) return;
    const code = holder.leftAt ? 'card_of_left_driver' : 'card_taken';
    throw fieldError(409, 'cardNumber', code);
}
