import { sql } from 'kysely';
import { dayOf } from './day-content.js';

const identity = ({ vehicleId, vin, plate }) =>
    [vehicleId, vin, plate].join('\n');

/** The fleet's vehicle for each identity: by its id, else its VIN, else its plate. */
async function findVehicles({ database }, companyId, uses) {
    if (uses.length === 0) return new Map();
    const distinct = new Map(uses.map((use) => [identity(use), use]));
    const named = Array.from(distinct, ([key, use]) => ({ key, ...use }));
    const inFleet = sql`select id, plate, deleted_at from vehicles where company_id = ${companyId}`;

    const { rows } = await sql`
        select named.key, vehicle.id, vehicle.plate
        from json_to_recordset(${JSON.stringify(named)})
            as named (key text, "vehicleId" bigint, vin text, plate text)
        cross join lateral (
            ${inFleet} and id = named."vehicleId"
            union all ${inFleet} and named."vehicleId" is null and vin = named.vin
            union all ${inFleet} and named.vin is null
                and plate_key(plate) = plate_key(named.plate)
            order by deleted_at desc, id limit 1
        ) as vehicle
    `.execute(database);
    return new Map(rows.map(({ key, ...vehicle }) => [key, vehicle]));
}

function* daysOf({ start, end }, within) {
    const last = dayOf(Math.min(end, within.end) - 1);
    for (let day = dayOf(Math.max(start, within.start)); day <= last; day++) {
        yield day;
    }
}

/** The use that covers most of an activity. On a tie, one of the fleet's vehicles. */
function bestUse(activity, uses) {
    let best = { minutes: 0 };
    for (const use of uses) {
        const minutes =
            Math.min(use.end, activity.end) -
            Math.max(use.start, activity.start);
        const breaksTie =
            minutes === best.minutes && use.vehicleId && !best.use?.vehicleId;
        if (minutes > best.minutes || (minutes > 0 && breaksTie))
            best = { minutes, use };
    }
    return best.use;
}

/**
 * Gives the activities in a span their `vehicleId` and `plate`. Vehicles are
 * looked up on reading, so one that is added later shows on old days too.
 */
export async function withVehicles(
    context,
    companyId,
    { activities, vehicleUses },
    span,
) {
    const fleet = await findVehicles(context, companyId, vehicleUses);
    const usesByDay = new Map(
        Array.from(daysOf(span, span), (day) => [day, []]),
    );
    for (const use of vehicleUses) {
        const vehicle = fleet.get(identity(use));
        const resolved = {
            ...use,
            vehicleId: vehicle?.id,
            plate: vehicle?.plate ?? use.plate,
        };
        for (const day of daysOf(use, span)) usesByDay.get(day).push(resolved);
    }

    const vehicles = new Map();
    const placed = activities.map((activity) => {
        // A manual entry is about time when the card was in no vehicle.
        if (activity.manual) return activity;
        const nearby = [];
        for (const day of daysOf(activity, span)) {
            nearby.push(...usesByDay.get(day));
        }
        const use = bestUse(activity, nearby);
        if (!use) return activity;

        const { vehicleId, plate } = use;
        if (vehicleId) vehicles.set(vehicleId, { id: vehicleId, plate });
        return { ...activity, vehicleId, plate: plate || null };
    });
    return { activities: placed, vehicles: [...vehicles.values()] };
}
