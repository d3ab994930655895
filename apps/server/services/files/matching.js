import { cardKey, isSameCard } from '@tachomira/tachograph';
import { sql } from 'kysely';
import { isManager } from '../../policies/roles.js';
import { findVehicleFiles } from './held-cards.js';

export const NOBODY = { driverId: null, vehicleId: null };

export const IS_UNASSIGNED = sql`(
    files.status = 'parsed' and files.driver_id is null and files.vehicle_id is null)`;

export async function findDriver({ database }, id) {
    if (!id) return undefined;
    return database
        .selectFrom('drivers')
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirst();
}

/** Drivers who left and deleted vehicles still match, since their records are kept. */
export async function findCardHolder({ database }, companyId, card) {
    const drivers = await database
        .selectFrom('drivers')
        .selectAll()
        .where('companyId', '=', companyId)
        .where('cardKey', '=', cardKey(card.cardNumber))
        .orderBy('id')
        .execute();
    return drivers.find((driver) => isSameCard(driver, card));
}

export const findVehicle = ({ database }, companyId, { vin }) =>
    database
        .selectFrom('vehicles')
        .select('id')
        .where('companyId', '=', companyId)
        .where('vin', '=', vin)
        .executeTakeFirst();

async function isNewToCompany(context, companyId, card) {
    const cardFiles = await context.database
        .selectFrom('files')
        .select(['cardNumber', 'issuingState'])
        .where('companyId', '=', companyId)
        .where('cardKey', '=', cardKey(card.cardNumber))
        .where('status', '=', 'parsed')
        .execute();
    const vehicleFiles = await findVehicleFiles(context, companyId, card);
    return ![...cardFiles, ...vehicleFiles].some((file) =>
        isSameCard(file, card),
    );
}

export async function isOnlyDriver({ database }, { companyId, driverId }) {
    const colleague = await database
        .selectFrom('drivers')
        .select('id')
        .where('companyId', '=', companyId)
        .where('id', '<>', driverId)
        .where('leftAt', 'is', null)
        .limit(1)
        .executeTakeFirst();
    return !colleague;
}

/** Whether the sender is a driver whose card number is not known yet. */
export async function awaitsCard(context, sender) {
    const own = await findDriver(context, sender.driverId);
    return Boolean(own) && !own.cardNumber;
}

/**
 * Whether a card that nobody holds becomes the sender's. Anyone can write a
 * number into a file, so only a valid one opens what the company has on that card.
 */
async function mayClaim(context, sender, { decoded, verdict }) {
    if (!(await awaitsCard(context, sender))) return false;
    if (isManager(sender)) return isOnlyDriver(context, sender);
    return (
        verdict.signature === 'valid' ||
        isNewToCompany(context, sender.companyId, decoded)
    );
}

async function matchCard(context, sender, reading) {
    const holder = await findCardHolder(
        context,
        sender.companyId,
        reading.decoded,
    );
    if (!holder)
        return (await mayClaim(context, sender, reading))
            ? sender.driverId
            : null;
    return sender.role !== 'driver' || holder.id === sender.driverId
        ? holder.id
        : null;
}

/** A vehicle file changes colleagues' records, so a driver's must be valid to count. */
async function matchVehicle(context, sender, { decoded, verdict }) {
    if (sender.role === 'driver' && verdict.signature !== 'valid') return null;
    return (await findVehicle(context, sender.companyId, decoded))?.id ?? null;
}

/** Whose file it is: `{ driverId, vehicleId }`, both null if it is left unassigned. */
export async function matchOwner(context, sender, reading) {
    switch (reading.decoded?.kind) {
        case 'card':
            return {
                ...NOBODY,
                driverId: await matchCard(context, sender, reading),
            };
        case 'vehicle':
            return {
                ...NOBODY,
                vehicleId: await matchVehicle(context, sender, reading),
            };
        default:
            return NOBODY;
    }
}
