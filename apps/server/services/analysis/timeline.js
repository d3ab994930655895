import { joinActivities } from '@tachomira/hours';
import { sql } from 'kysely';
import { dayOf, unpackDays, unpackVehicleUses } from './day-content.js';

/** Spelt out, because a spread that adds fields is several times slower. */
export function fromFile(activity, fileId) {
    const { type, start, end, manual, crew, ferry, out } = activity;
    return {
        type,
        start,
        end,
        manual,
        crew,
        ferry,
        out,
        fileId,
        vehicleId: null,
        plate: null,
    };
}

/** The days of a span, and the nearest recorded day on each side of it. */
function daysAround(driverId, { start, end }) {
    const [first, last] = [dayOf(start), dayOf(end)];
    const recorded = sql`day_versions where driver_id = ${driverId}`;
    return sql`day
        between coalesce((select max(day) from ${recorded} and day < ${first}), ${first})
        and coalesce((select min(day) from ${recorded} and day > ${last}), ${last})`;
}

/**
 * What each version of a driver's days adds to the timeline, for `unpackDays`.
 * It is one text, since hundreds of rows are slow to receive and to pass to a thread.
 */
export const packedDays = (driverId, span) => sql`(
    select format('[%s]', string_agg(
        format('[%s,"%s",%s]', day, file_id, coalesce(uncovered, activities)), ','))
    from day_versions
    where driver_id = ${driverId} and uncovered is distinct from '[]'
        and ${span ? daysAround(driverId, span) : sql`true`})`;

/**
 * A driver's merged activities, each with its `fileId`. With a span, they
 * reach a little past it, so that a gap at its edge is seen whole.
 */
export async function loadTimeline({ database }, driverId, span) {
    const { days } = await database
        .selectNoFrom(packedDays(driverId, span).as('days'))
        .executeTakeFirstOrThrow();
    const activities = [];
    for (const { fileId, shown } of [...unpackDays(days)].flat()) {
        for (const activity of shown) {
            activities.push(fromFile(activity, fileId));
        }
    }
    return joinActivities(activities.sort((a, b) => a.start - b.start));
}

/**
 * The vehicles that any file names for a span, those of the best file first.
 * A card forgets its vehicles sooner than its days, so older files still count.
 */
export async function loadVehicleUses({ database }, driverId, { start, end }) {
    const versions = await database
        .selectFrom('dayVersions')
        .select('vehicles')
        .where('driverId', '=', driverId)
        .where((where) => where.between('day', dayOf(start), dayOf(end)))
        .orderBy('rank')
        .execute();
    return versions.flatMap(({ vehicles }) => unpackVehicleUses(vehicles));
}
