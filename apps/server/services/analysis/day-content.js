import {
    packActivities,
    unpackActivities,
} from '@tachomira/contract/packed-activities';
import { clip, DAY, lengthOf } from '@tachomira/hours';
import { groupBy } from '../../group-by.js';

/** No real day has more; it keeps a crafted file from filling the database. */
const MAX_VEHICLE_USES_A_DAY = 50;

/** UTC days since 1970. */
export const dayOf = (minute) => Math.floor(minute / DAY);

export const pack = (activities) => JSON.stringify(packActivities(activities));

export const unpack = (text) => unpackActivities(JSON.parse(text));

/** Yields each day of `packedDays` in turn, as a list of `{ fileId, shown }`. */
export function* unpackDays(text) {
    const rows = JSON.parse(text).sort(([a], [b]) => a - b);
    for (const versions of groupBy(rows, ([day]) => day).values()) {
        yield versions.map(([, fileId, packed]) => ({
            fileId,
            shown: unpackActivities(packed),
        }));
    }
}

/** Whether a version knows every minute of its day, and so hides all below it. */
export const isWholeDay = ({ activities }) =>
    unpack(activities).reduce((sum, each) => sum + lengthOf(each), 0) === DAY;

export const unpackVehicleUses = (text) =>
    JSON.parse(text).map(([start, end, plate, vin, vehicleId]) => ({
        start,
        end,
        plate,
        vin,
        vehicleId,
    }));

function packVehicleUses(uses, day) {
    const [dayStart, dayEnd] = [day * DAY, (day + 1) * DAY];
    return JSON.stringify(
        uses
            .filter(({ start, end }) => start < dayEnd && end > dayStart)
            .slice(0, MAX_VEHICLE_USES_A_DAY)
            .map(({ start, end, plate, vin, vehicleId }) => [
                Math.max(start, dayStart),
                Math.min(end, dayEnd),
                plate,
                vin,
                vehicleId,
            ]),
    );
}

/** Cuts a driver's record at each UTC midnight, and packs each day. */
export function packDays({ activities, vehicleUses, distances }) {
    const days = new Map();
    for (const activity of activities) {
        for (let day = dayOf(activity.start); day * DAY < activity.end; day++) {
            if (!days.has(day)) days.set(day, []);
            days.get(day).push(
                clip(activity, { start: day * DAY, end: (day + 1) * DAY }),
            );
        }
    }
    return Array.from(days, ([day, pieces]) => ({
        day,
        activities: pack(pieces),
        vehicles: packVehicleUses(vehicleUses, day),
        distanceKm: distances?.get(day * DAY) ?? null,
    }));
}
