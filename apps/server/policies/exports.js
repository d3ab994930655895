import { ApiError } from '../errors.js';
import { findSessionById } from '../services/accounts/sessions.js';
import { spendLink } from '../services/exports/links.js';
import { visibleDriver, visibleVehicle } from './records.js';

/** Gives the member who made a link, with their rights of this moment, and the `download` they asked for. */
export async function linkHolder(context, { params }) {
    const link = await spendLink(context, params.token);
    const session = link && (await findSessionById(context, link.sessionId));
    const membership = session?.memberships.find(
        ({ companyId }) => companyId === link.companyId,
    );
    if (!membership) throw new ApiError(404, 'link_expired');
    return { userId: session.userId, ...membership, download: link.request };
}

/** The driver and the vehicle that a request is narrowed to, if any. */
export const visibleSubjects = async (
    context,
    caller,
    { driverId, vehicleId },
) => ({
    driver: driverId && (await visibleDriver(context, caller, driverId)),
    vehicle: vehicleId && (await visibleVehicle(context, caller, vehicleId)),
});
