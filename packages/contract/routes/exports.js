import { z } from 'zod';
import {
    count,
    flag,
    id,
    listOf,
    locale,
    page,
    period,
    search,
} from '../fields.js';

const ofDrivers = period.extend({ driverId: id.optional() });
const ofFleet = ofDrivers.extend({ vehicleId: id.optional() });

export const exportOriginals = {
    method: 'GET',
    path: '/exports/originals',
    summary: 'A ZIP of the unchanged files that touch the range',
    query: ofFleet,
    status: 200,
};

export const previewOriginals = {
    method: 'GET',
    path: '/exports/originals/preview',
    summary: 'How many files that ZIP would hold',
    query: ofFleet,
    status: 200,
    reply: z.object({
        cardFiles: count,
        vehicleFiles: count,
        sizeBytes: count,
    }),
};

export const listMissingDays = {
    method: 'GET',
    path: '/exports/missing-days',
    summary:
        'Drivers and vehicles whose own files leave out days before today, worst first',
    query: ofFleet.extend(page),
    status: 200,
    reply: listOf(
        z.object({
            subjectType: z.enum(['driver', 'vehicle']),
            subjectId: id,
            name: z.string(),
            days: count,
            periods: z.array(period),
        }),
    ).extend({ total: count }),
};

/** `km` is null where the odometer does not tell. */
const tally = z.object({ count, km: count.nullable() });

export const listUnexplained = {
    method: 'GET',
    path: '/exports/unexplained',
    summary:
        'Vehicles whose analysis has questions with no reason yet. A page checks up to `limit` vehicles, so it can be empty and not be the last',
    query: period.extend({ vehicleId: id.optional(), ...page }),
    status: 200,
    reply: listOf(
        z.object({
            vehicleId: id,
            plate: z.string(),
            open: count,
            /** Driving without a card. */
            trips: tally,
            /** Cards that are not in the fleet. */
            cards: tally,
            /** Distance with no driving recorded, or across days with no file. */
            jumps: tally,
        }),
    ).extend({
        /** The vehicles with a record to check, and those of them left for later pages. */
        total: count,
        remaining: count,
    }),
};

export const exportHours = {
    method: 'GET',
    path: '/exports/hours',
    summary: 'A spreadsheet of hours by driver and day, and of infractions',
    query: ofDrivers,
    status: 200,
};

export const exportStatements = {
    method: 'GET',
    path: '/exports/statements',
    summary:
        "One PDF of the statements that touch the range, each in its driver's language by default",
    query: ofDrivers.extend({
        statementId: id.optional(),
        waiting: flag.optional(),
        q: search,
        language: locale.optional(),
    }),
    status: 200,
};

export const createDownloadLink = {
    method: 'POST',
    path: '/downloads',
    summary:
        'A link to an export that works once, for a minute, with no header',
    body: exportStatements.query.extend({
        ...ofFleet.shape,
        kind: z.enum(['originals', 'hours', 'statements'], 'required'),
    }),
    status: 201,
    reply: z.object({ path: z.string(), name: z.string(), type: z.string() }),
};

export const followDownloadLink = {
    method: 'GET',
    path: '/downloads/:token',
    summary: 'The export that a link was made for',
    params: z.object({ token: z.string() }),
    status: 200,
};
