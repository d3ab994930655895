import { z } from 'zod';
import {
    count,
    dateRange,
    flag,
    id,
    idParams,
    instant,
    listOf,
    page,
} from '../fields.js';

const event = z.object({
    /** One of the decoder's `EVENT_TYPES`, and the byte that the tachograph stored. */
    type: z.string(),
    code: count,
    group: z.enum(['tampering', 'overspeed', 'event', 'fault']),
    start: instant,
    /** Null if it had not ended at the download. */
    durationSeconds: count.nullable(),
    maxKmh: count.nullable(),
    averageKmh: count.nullable(),
    driverId: id.nullable(),
    driverName: z.string().nullable(),
    vehicleId: id.nullable(),
    plate: z.string().nullable(),
    /** No `valid` file holds it. */
    unverified: z.boolean(),
});

const eventList = {
    method: 'GET',
    params: idParams,
    /** The days default to those of the analysis, and `all` sets them aside. */
    query: dateRange.extend({ all: flag.optional(), ...page }),
    status: 200,
    reply: listOf(event).extend({ total: count }),
};

export const listDriverEvents = {
    ...eventList,
    path: '/drivers/:id/events',
    summary:
        "Events, faults and overspeeding with a driver's card, signs of tampering first",
};

export const listVehicleEvents = {
    ...eventList,
    path: '/vehicles/:id/events',
    summary:
        "Events, faults and overspeeding in a vehicle's files, signs of tampering first",
};
