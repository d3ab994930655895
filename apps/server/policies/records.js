import { notFound } from '../errors.js';
import { isManager } from './roles.js';

// A record that the caller may not see is 404, like one that does not exist.

const companyRecord = ({ database }, caller, table, id) =>
    database
        .selectFrom(table)
        .selectAll()
        .where('id', '=', id)
        .where('companyId', '=', caller.companyId)
        .executeTakeFirstOrThrow(notFound);

export async function visibleDriver(context, caller, id) {
    if (!isManager(caller) && id !== caller.driverId) throw notFound();
    return companyRecord(context, caller, 'drivers', id);
}

export async function visibleVehicle(context, caller, id) {
    if (!isManager(caller)) throw notFound();
    return companyRecord(context, caller, 'vehicles', id);
}

export async function visibleMembership(context, caller, id) {
    if (!isManager(caller) && id !== caller.membershipId) throw notFound();
    return companyRecord(context, caller, 'memberships', id);
}
