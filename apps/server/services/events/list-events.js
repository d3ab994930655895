import { rangeBounds, toIso } from '@tachomira/hours';
import { eventType, isSameCard } from '@tachomira/tachograph';
import { sql } from 'kysely';
import { z } from 'zod';
import { readCursor, writeCursor } from '../../database/paging.js';
import { driverRange, vehicleRange } from '../analysis/range.js';
import { withHolders } from '../fleet/card-holders.js';
import { compareEvents, distinctEvents, groupOf } from './event-order.js';

const position = z.object({ start: z.int(), code: z.int() });

async function loadRecords({ database }, condition, range) {
    const bounds = range && rangeBounds(range.from, range.to, range.timeZone);
    const rows = await database
        .selectFrom('entries')
        .leftJoin('vehicles', 'vehicles.id', 'vehicleId')
        .select(['content', 'vehicleId', 'plate'])
        .where('kind', '=', 'event')
        .where(condition)
        .$if(Boolean(bounds), (query) =>
            query
                .where('start', '>=', bounds.start)
                .where('start', '<', bounds.end),
        )
        .execute();
    return rows.map(({ content, ...vehicle }) => ({
        ...vehicle,
        ...JSON.parse(content),
    }));
}

const describeEvent = (event) => ({
    maxKmh: null,
    averageKmh: null,
    ...event,
    type: eventType(event.code),
    group: groupOf(event),
    start: toIso(event.start),
    plate: event.plate || null,
});

function pageOf(records, { cursor, limit }) {
    const events = distinctEvents(records);
    const last = cursor && readCursor(cursor, position);
    const rest = last
        ? events.filter((event) => compareEvents(last, event) < 0)
        : events;
    return {
        items: rest.slice(0, limit).map(describeEvent),
        nextCursor:
            rest.length > limit
                ? writeCursor(position.parse(rest[limit - 1]))
                : null,
        total: events.length,
    };
}

/** From the driver's card files, and from vehicle files that had their card in either slot. */
export async function listDriverEvents(context, company, driver, query) {
    const range = query.all ? null : driverRange(context, company, query);
    const onCard = await loadRecords(
        context,
        sql`driver_id = ${driver.id}`,
        range,
    );
    const inVehicles = await loadRecords(
        context,
        sql`card_keys && ${[driver.cardKey]} and company_id = ${company.id}`,
        range,
    );
    const isTheirs = ({ cards }) =>
        cards.some((card) => isSameCard(card, driver));

    const page = pageOf([...onCard, ...inVehicles.filter(isTheirs)], query);
    const named = { driverId: driver.id, driverName: driver.fullName };
    return {
        ...page,
        items: page.items.map((event) => ({ ...event, ...named })),
    };
}

export async function listVehicleEvents(context, company, vehicle, query) {
    const range = query.all
        ? null
        : vehicleRange(context, company, vehicle, query);
    const page = pageOf(
        await loadRecords(context, sql`vehicle_id = ${vehicle.id}`, range),
        query,
    );
    const holders = await withHolders(
        context,
        company.id,
        page.items.map(({ cards }) => cards[0]),
    );
    return {
        ...page,
        items: page.items.map((event, index) => {
            const { driverId, name, cardNumber = null } = holders[index];
            return { ...event, driverId, driverName: name ?? cardNumber };
        }),
    };
}
