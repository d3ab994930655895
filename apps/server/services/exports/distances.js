import { DAY, clipActivities, sumActivities } from '@tachomira/hours';
import { dayOf } from '../analysis/day-content.js';

/** The kilometres that the driver's card states for each UTC day of a span, from the best file. */
export async function loadDistances({ database }, driverId, { start, end }) {
    const days = await database
        .selectFrom('dayVersions')
        .distinctOn('day')
        .select(['day', 'distanceKm'])
        .where('driverId', '=', driverId)
        .where((where) => where.between('day', dayOf(start), dayOf(end)))
        .where('distanceKm', 'is not', null)
        .orderBy('day')
        .orderBy('rank')
        .execute();
    return new Map(days.map(({ day, distanceKm }) => [day, distanceKm]));
}

/** Out-of-scope driving counts as work, but it covers distance all the same. */
function movingMinutes(activities, span) {
    const { driving, work } = sumActivities(
        clipActivities(activities, span).filter(
            ({ type }) => type === 'driving',
        ),
    );
    return driving + work;
}

/** The part of a UTC day's distance that belongs to a local day. */
function shareOf(utcDay, day, activities) {
    const moving = movingMinutes(activities, utcDay);
    if (moving > 0) return movingMinutes(day.activities, utcDay) / moving;

    const noon = utcDay.start + DAY / 2;
    return noon >= day.start && noon < day.end ? 1 : 0;
}

/**
 * A local day's kilometres, or null where no card states them. Cards count by UTC day, so one
 * with driving on both sides of local midnight is shared out by driving time.
 */
export function distanceOn(day, activities, distances) {
    let total = null;
    for (let index = dayOf(day.start); index * DAY < day.end; index++) {
        const utcDay = { start: index * DAY, end: (index + 1) * DAY };
        if (distances.has(index)) {
            total += distances.get(index) * shareOf(utcDay, day, activities);
        } else if (movingMinutes(day.activities, utcDay) > 0) {
            return null;
        }
    }
    return total && Math.round(total);
}
