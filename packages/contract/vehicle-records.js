import { z } from 'zod';
import { analysisRecord, gapNoteRecord } from './analysis-records.js';
import { count, id, span } from './fields.js';

/**
 * What an inspector asks about: driving with no card, distance with neither a
 * card nor any driving, distance across days that no file holds, and a driver
 * card that is not in the fleet.
 */
export const QUESTION_KINDS = ['driving', 'distance', 'missing_days', 'card'];

export const VEHICLE_REASONS = [
    'yard',
    'workshop',
    'out_of_scope',
    'card_problem',
    'card_forgotten',
    'outside_driver',
    'hired_out',
    'other',
];

/** Null where the odometer does not tell. */
const km = count.nullable();

export const vehicleNoteRecord = gapNoteRecord.extend({
    reason: z.enum(VEHICLE_REASONS),
});

const holder = {
    /** Empty when a card was in the slot but no file says whose. */
    cardNumber: z.string(),
    name: z.string().nullable(),
};

const use = { km, withoutCard: z.object({ minutes: count, km }) };

export const vehicleAnalysisRecord = analysisRecord
    .pick({
        from: true,
        to: true,
        timeZone: true,
        recordedFrom: true,
        recordedUntil: true,
        unverifiedFiles: true,
    })
    .extend({
        /** The driver's slot. Read with `unpackActivities`. */
        activities: z.array(count),
        totals: z.object(use),
        days: z.array(z.object({ date: z.iso.date(), ...use })),
        /** Each time that a card was in a slot. */
        stints: z.array(
            span.extend({ ...holder, slot: z.enum(['driver', 'coDriver']) }),
        ),
        /** Each card, from its first stint to its last. */
        drivers: z.array(
            span.extend({
                ...holder,
                cardType: z.string().nullable(),
                driverId: id.nullable(),
                minutes: count,
                km,
            }),
        ),
        /** Newest first. `minutes` are those of driving. */
        questions: z.array(
            span.extend({
                kind: z.enum(QUESTION_KINDS),
                minutes: count,
                km,
                out: z.boolean(),
                isYardMove: z.boolean(),
                cardNumber: z.string().nullable(),
                name: z.string().nullable(),
                notes: z.array(vehicleNoteRecord),
            }),
        ),
    });
