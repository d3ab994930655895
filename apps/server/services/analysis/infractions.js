import { dayBounds, toIso } from '@tachomira/hours';
import { sql } from 'kysely';
import { paginate } from '../../database/paging.js';
import { isManager } from '../../policies/roles.js';

/** An infraction is open while it is confirmed and no manager has reviewed it. */
export const IS_OPEN = sql`(infractions.confirmed and not exists (
    select from infraction_reviews
    where (infraction_id, infraction_reviews.driver_id) = (infractions.id, infractions.driver_id)))`;

/** For an update of `drivers`. */
export const OPEN_INFRACTION_COUNT = sql`(
    select count(*) from infractions where infractions.driver_id = drivers.id and ${IS_OPEN})`;

/** For a selection from `drivers`. */
export const OLDEST_OPEN_INFRACTION = sql`(
    select min(occurred_at) from infractions
    where drivers.open_infractions > 0 and infractions.driver_id = drivers.id and ${IS_OPEN})`;

const COMMENT_COUNT = sql`(
    select count(*)::integer from infraction_comments
    where infraction_comments.infraction_id = infractions.id)`;

const selectInfractions = (database) =>
    database
        .selectFrom('infractions')
        .leftJoin('infractionReviews', 'infractionId', 'infractions.id')
        .leftJoin('users', 'users.id', 'reviewerId')
        .selectAll('infractions')
        .select(['reviewedAt', 'displayName as reviewerName'])
        .select(COMMENT_COUNT.as('commentCount'));

const toRecord = ({ stretchStart, stretchEnd, ...row }) => ({
    ...row,
    stretch: { start: stretchStart, end: stretchEnd },
    onRecord: true,
});

/** A driver's infractions, unconfirmed ones too, that occur in a span or reach into it. */
export async function loadInfractions({ database }, driverId, { start, end }) {
    const rows = await selectInfractions(database)
        .where('infractions.driverId', '=', driverId)
        .where(sql`least(occurred_at, stretch_start)`, '<', toIso(end))
        .where(sql`greatest(occurred_at, stretch_end)`, '>=', toIso(start))
        .orderBy('occurredAt')
        .orderBy('infractions.id')
        .execute();
    return rows.map(toRecord);
}

export async function listInfractions({ database }, caller, filters) {
    const { driverId, open, from, to } = filters;
    const bounds = (date) => dayBounds(date, caller.company.timeZone);
    const only = (id) => (query) =>
        query.where('infractions.driverId', '=', id);

    const query = selectInfractions(database)
        .innerJoin('drivers', 'drivers.id', 'infractions.driverId')
        .select('fullName as driverName')
        .where('infractions.companyId', '=', caller.companyId)
        .where('confirmed', '=', true)
        .$if(!isManager(caller), only(caller.driverId))
        .$if(Boolean(driverId), only(driverId))
        .$if(open === true, (query) => query.where(IS_OPEN))
        .$if(open === false, (query) =>
            query.where('reviewedAt', 'is not', null),
        )
        .$if(Boolean(from), (query) =>
            query.where('occurredAt', '>=', toIso(bounds(from).start)),
        )
        .$if(Boolean(to), (query) =>
            query.where('occurredAt', '<', toIso(bounds(to).end)),
        );

    const { items, nextCursor } = await paginate(query, filters, {
        by: 'infractions.occurredAt',
        id: 'infractions.serial',
        descending: true,
    });
    return { items: items.map(toRecord), nextCursor };
}
