import { notAllowed, notFound } from '../errors.js';
import { visibleDriver, visibleVehicle } from './records.js';
import { isManager } from './roles.js';

const findRecord = ({ database }, table, id) =>
    database
        .selectFrom(table)
        .selectAll()
        .where('id', '=', id)
        .executeTakeFirstOrThrow(notFound);

/** What belongs to a driver is seen by whoever may see that driver. */
async function visibleThroughDriver(context, caller, table, id) {
    const record = await findRecord(context, table, id);
    await visibleDriver(context, caller, record.driverId);
    return record;
}

export const visibleInfraction = (context, caller, id) =>
    visibleThroughDriver(context, caller, 'infractions', id);

export async function deletableGapNote(context, caller, id) {
    const note = await visibleThroughDriver(context, caller, 'gapNotes', id);
    if (!isManager(caller) && note.authorId !== caller.userId)
        throw notAllowed();
    return note;
}

export async function visibleVehicleNote(context, caller, id) {
    const note = await findRecord(context, 'vehicleNotes', id);
    await visibleVehicle(context, caller, note.vehicleId);
    return note;
}
