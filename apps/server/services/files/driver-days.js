import { cardKey } from '@tachomira/tachograph';
import { sql } from 'kysely';
import { addDays, removeDays } from '../analysis/day-versions.js';
import { cardRecord, vehicleRecordOfCard } from '../analysis/file-record.js';
import { findVehicleFiles } from './held-cards.js';
import { decodeOriginal } from './read-original.js';

export const cardKeysIn = ({ drivers }) =>
    drivers.map(({ cardNumber }) => cardKey(cardNumber));

/** The drivers in whose timelines a file takes part. */
export async function findLinkedDriverIds({ database }, file) {
    if (!file.driverId && !file.vehicleId) return [];
    const links = await database
        .selectFrom('driverFiles')
        .select('driverId')
        .where('fileId', '=', file.id)
        .execute();
    return links.map(({ driverId }) => driverId);
}

async function addVehicleDays(context, driver, file, decoded) {
    const record = vehicleRecordOfCard(file, decoded, driver);
    if (record) await addDays(context, driver.id, file, record);
}

/** An assigned card feeds its driver, and an assigned vehicle file every driver it holds. */
export const driverDays = {
    async add(context, file, decoded) {
        if (file.driverId)
            await addDays(context, file.driverId, file, cardRecord(decoded));
        if (!file.vehicleId) return;

        const drivers = await context.database
            .selectFrom('drivers')
            .select(['id', 'cardNumber', 'issuingState'])
            .where('companyId', '=', file.companyId)
            .where('cardKey', '=', sql`any(${cardKeysIn(decoded)})`)
            .execute();
        for (const driver of drivers)
            await addVehicleDays(context, driver, file, decoded);
    },

    async remove(context, file) {
        for (const driverId of await findLinkedDriverIds(context, file)) {
            await removeDays(context, driverId, file.id);
        }
    },
};

/** After a locked driver's card has changed, gives them that card's days in vehicle files. */
export async function relinkVehicleFiles(context, driver) {
    const holding = await findVehicleFiles(context, driver.companyId, driver);
    const missing = new Map(
        holding
            .filter(({ vehicleId }) => vehicleId)
            .map((file) => [file.id, file]),
    );
    const links = await context.database
        .selectFrom('driverFiles')
        .innerJoin('files', 'files.id', 'driverFiles.fileId')
        .select(['fileId', 'driverFiles.cardKey'])
        .where('driverFiles.driverId', '=', driver.id)
        .where('kind', '=', 'vehicle')
        .execute();

    for (const link of links) {
        if (link.cardKey === driver.cardKey && missing.has(link.fileId)) {
            missing.delete(link.fileId);
        } else {
            await removeDays(context, driver.id, link.fileId);
        }
    }
    for (const file of missing.values()) {
        await addVehicleDays(
            context,
            driver,
            file,
            await decodeOriginal(context, file),
        );
    }
}
