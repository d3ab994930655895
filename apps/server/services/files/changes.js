import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { refreshDriver } from '../analysis/refresh-driver.js';
import { refreshVehicle } from './refresh-vehicle.js';

/**
 * Runs `work` in a transaction, under `shareFleet` or `lockFleet`. Each driver
 * and vehicle that it touches is brought up to date once, before the commit.
 */
export function changeRecords(context, companyId, lock, work) {
    return inTransaction(context, async (context) => {
        await lock(context, companyId);
        const touched = {
            files: new Set(),
            drivers: new Set(),
            vehicles: new Set(),
        };
        const result = await work({ ...context, touched });

        for (const id of touched.drivers) await refreshDriver(context, id);
        for (const id of touched.vehicles) await refreshVehicle(context, id);
        return result;
    });
}

/** Locks the drivers with these ids or cards, and has them refreshed at the end. */
export async function touchDrivers(
    { database, touched },
    companyId,
    { ids, cardKeys = [] },
) {
    if (ids.length + cardKeys.length === 0) return;
    // With an "or", PostgreSQL may read all the company's drivers.
    const byId = sql`id = any(${ids})`;
    const byIdOrCard = sql`(${byId} or card_key = any(${cardKeys}))`;
    const drivers = await database
        .selectFrom('drivers')
        .select('id')
        .where('companyId', '=', companyId)
        .where(cardKeys.length > 0 ? byIdOrCard : byId)
        .orderBy('id')
        .forNoKeyUpdate()
        .execute();
    for (const { id } of drivers) touched.drivers.add(id);
}

export async function touchVehicles({ database, touched }, ids) {
    if (ids.length === 0) return;
    await database
        .selectFrom('vehicles')
        .select('id')
        .where('id', 'in', ids)
        .forNoKeyUpdate()
        .execute();
    for (const id of ids) touched.vehicles.add(id);
}
