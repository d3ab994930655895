import { isSameCard } from '@tachomira/tachograph';
import { changeRecords, touchDrivers } from './changes.js';
import { relinkVehicleFiles } from './driver-days.js';
import { refile } from './filing.js';
import { lockFleet } from './locks.js';
import { findCardHolder, findDriver, IS_UNASSIGNED } from './matching.js';
import { decodeOriginal } from './read-original.js';

export const waitingFiles = ({ database }, companyId) =>
    database
        .selectFrom('files')
        .where('companyId', '=', companyId)
        .where(IS_UNASSIGNED);

export const giveFile = async (context, file, owner) =>
    refile(context, file, owner, await decodeOriginal(context, file));

/** The last two characters of a card's number rise when it is replaced or renewed. */
async function recordCard({ database }, driver, file) {
    const isNewer = !driver.cardNumber || file.cardNumber > driver.cardNumber;
    const issuingState = driver.issuingState ?? file.issuingState;
    if (!isNewer && issuingState === driver.issuingState) return driver;

    return database
        .updateTable('drivers')
        .set({ issuingState, cardNumber: (isNewer ? file : driver).cardNumber })
        .where('id', '=', driver.id)
        .returningAll()
        .executeTakeFirstOrThrow();
}

/** Gives a locked driver the waiting files of their card, and its days in vehicle files. */
export async function collectDriverFiles(context, driver) {
    const waiting = await waitingFiles(context, driver.companyId)
        .selectAll()
        .where('cardKey', '=', driver.cardKey)
        .orderBy('id')
        .execute();

    let holder = driver;
    for (const file of waiting) {
        if (!isSameCard(holder, file)) continue;
        await giveFile(context, file, { driverId: driver.id });
        holder = await recordCard(context, holder, file);
    }
    await relinkVehicleFiles(context, holder);
}

export async function collectVehicleFiles(context, { id, companyId, vin }) {
    const waiting = await waitingFiles(context, companyId)
        .selectAll()
        .where('vin', '=', vin)
        .execute();
    for (const file of waiting)
        await giveFile(context, file, { vehicleId: id });
}

/** Learns a driver's card from a file that has just become theirs. */
export async function followCard(context, file) {
    const driver = await findDriver(context, file.driverId);
    if (!driver) return;

    if (isSameCard(driver, file)) {
        const holder = await recordCard(context, driver, file);
        if (holder.issuingState !== driver.issuingState)
            await relinkVehicleFiles(context, holder);
    } else if (
        !driver.cardNumber &&
        !(await findCardHolder(context, file.companyId, file))
    ) {
        await collectDriverFiles(
            context,
            await recordCard(context, driver, file),
        );
    }
}

/** Call after adding a driver, or changing their card number. */
export async function adoptDriverFiles(context, driverId) {
    const driver = await findDriver(context, driverId);
    await changeRecords(
        context,
        driver.companyId,
        lockFleet,
        async (context) => {
            await touchDrivers(context, driver.companyId, { ids: [driverId] });
            await collectDriverFiles(context, driver);
        },
    );
}

/** Call after adding a vehicle, or changing its VIN. */
export async function adoptVehicleFiles(context, vehicleId) {
    const vehicle = await context.database
        .selectFrom('vehicles')
        .select(['id', 'companyId', 'vin'])
        .where('id', '=', vehicleId)
        .executeTakeFirstOrThrow();
    await changeRecords(context, vehicle.companyId, lockFleet, (context) =>
        collectVehicleFiles(context, vehicle),
    );
}
