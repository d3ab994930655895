import { lengthOf, overlap, touching } from '@tachomira/hours';
import { sql } from 'kysely';
import { groupBy } from '../../group-by.js';
import { dayOf, unpack } from '../analysis/day-content.js';
import { loadMoves } from '../vehicle-analysis/load-record.js';
import {
    isDriving,
    measure,
    sumMinutes,
} from '../vehicle-analysis/odometer.js';

// A drive is `{ start, end, km }`, with null where no file tells the distance.
// Each takes its distance from the file that Analysis takes its minutes from.

const isAvailable = ({ type }) => type === 'available';

/** A card states one distance for each UTC day. It is shared over the driving, or a co-driver's ride. */
function cardDrives({ activities, shown, distanceKm }) {
    const wholeDay = unpack(activities);
    const isMoving =
        distanceKm > 0
            ? [isDriving, isAvailable, Boolean].find((is) => wholeDay.some(is))
            : isDriving;
    const minutes = sumMinutes(wholeDay.filter(isMoving));

    return unpack(shown)
        .filter(isMoving)
        .map(({ start, end }) => ({
            start,
            end,
            km: distanceKm && (distanceKm * (end - start)) / minutes,
        }));
}

async function vehicleDrives(context, vehicleId, versions) {
    const drives = versions
        .flatMap(({ shown }) => unpack(shown).filter(isDriving))
        .sort((a, b) => a.start - b.start);
    if (drives.length === 0) return [];

    const span = { start: drives[0].start, end: drives.at(-1).end };
    const moves = await loadMoves(context, vehicleId, span);
    return drives.map((drive) => ({ ...drive, km: measure(moves, drive).km }));
}

export async function loadDrives(context, driverId, { start, end }) {
    const versions = await context.database
        .selectFrom('dayVersions')
        .innerJoin('files', 'files.id', 'fileId')
        .select(['vehicleId', 'activities', 'distanceKm'])
        .select(sql`coalesce(uncovered, activities)`.as('shown'))
        .where('dayVersions.driverId', '=', driverId)
        .where((where) => where.between('day', dayOf(start), dayOf(end)))
        .where('uncovered', 'is distinct from', '[]')
        .execute();

    const drives = [];
    for (const [vehicleId, own] of groupBy(versions, (row) => row.vehicleId)) {
        drives.push(
            vehicleId
                ? await vehicleDrives(context, vehicleId, own)
                : own.flatMap(cardDrives),
        );
    }
    return drives.flat().sort((a, b) => a.start - b.start);
}

/** A local day's kilometres, or null if any part of them is unknown. */
export function distanceOn(day, drives) {
    let total = 0;
    for (const drive of touching(drives, day)) {
        if (drive.km === null) return null;
        total += (drive.km * overlap(drive, day)) / lengthOf(drive);
    }
    return Math.round(total);
}
