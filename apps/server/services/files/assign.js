import { countRows } from '../../database/expressions.js';
import { ApiError } from '../../errors.js';
import { visibleFile } from '../../policies/files.js';
import { visibleDriver, visibleVehicle } from '../../policies/records.js';
import {
    collectDriverFiles,
    collectVehicleFiles,
    followCard,
    giveFile,
    waitingFiles,
} from './adopt.js';
import { changeRecords } from './changes.js';
import { lockFleet } from './locks.js';
import { findCardHolder, findVehicle } from './matching.js';

/** A large archive takes several requests, each well inside the app's timeout. */
const REQUEST_BUDGET_MS = 5000;

async function giveToDriver(context, file, driverId) {
    await followCard(context, await giveFile(context, file, { driverId }));
}

const create = ({ database, clock }, table, { companyId }, values) =>
    database
        .insertInto(table)
        .values({ ...values, companyId, createdAt: clock.now() })
        .returningAll()
        .executeTakeFirstOrThrow();

// These two resolve to whether they had to create the owner.

async function giveToCardHolder(context, file) {
    const holder = await findCardHolder(context, file.companyId, file);
    if (holder) {
        await giveToDriver(context, file, holder.id);
        return false;
    }
    const { cardNumber, issuingState, holderName } = file;
    const fullName = holderName ?? cardNumber;
    const driver = await create(context, 'drivers', file, {
        fullName,
        cardNumber,
        issuingState,
    });
    await giveFile(context, file, { driverId: driver.id });
    await collectDriverFiles(context, driver);
    return true;
}

async function giveToItsVehicle(context, file) {
    const { vin, plate } = file;
    const known = await findVehicle(context, file.companyId, file);
    const vehicle =
        known ??
        (await create(context, 'vehicles', file, { vin, plate: plate ?? vin }));
    await giveFile(context, file, { vehicleId: vehicle.id });
    if (!known) await collectVehicleFiles(context, vehicle);
    return !known;
}

const giveToItsOwner = (context, file) =>
    file.kind === 'card'
        ? giveToCardHolder(context, file)
        : giveToItsVehicle(context, file);

export function assignFile(context, caller, id, { driverId, vehicleId }) {
    return changeRecords(
        context,
        caller.companyId,
        lockFleet,
        async (context) => {
            const file = await visibleFile(context, caller, id);
            if (driverId) await visibleDriver(context, caller, driverId);
            if (vehicleId) await visibleVehicle(context, caller, vehicleId);

            if (file.status !== 'parsed')
                throw new ApiError(400, 'file_not_parsed');
            if (file.kind === 'card' ? vehicleId : driverId)
                throw new ApiError(400, 'wrong_owner_kind');

            if (driverId) await giveToDriver(context, file, driverId);
            else if (vehicleId) await giveFile(context, file, { vehicleId });
            else await giveToItsOwner(context, file);
        },
    );
}

async function countWaiting(context, companyId) {
    const { count } = await waitingFiles(context, companyId)
        .select(countRows.as('count'))
        .executeTakeFirstOrThrow();
    return count;
}

/**
 * Resolves to whether a file was waiting. The newest download goes first, so
 * that a new record gets the current name or plate.
 */
async function assignNext(context, companyId, counts) {
    const file = await waitingFiles(context, companyId)
        .selectAll()
        .orderBy('downloadedAt', (order) => order.desc().nullsLast())
        .limit(1)
        .executeTakeFirst();
    if (!file) return false;

    if (await giveToItsOwner(context, file)) {
        counts[file.kind === 'card' ? 'drivers' : 'vehicles'] += 1;
    }
    counts.files += context.touched.files.size;
    return true;
}

export async function assignWaitingFiles(context, { companyId }) {
    const counts = { files: 0, drivers: 0, vehicles: 0 };
    const stopAt = performance.now() + REQUEST_BUDGET_MS;
    let found;
    do {
        found = await changeRecords(context, companyId, lockFleet, (context) =>
            assignNext(context, companyId, counts),
        );
    } while (found && performance.now() < stopAt);
    return { ...counts, remaining: await countWaiting(context, companyId) };
}
