import { ACTIVITY_TYPES, SEVERITIES } from '@tachomira/hours';
import { z } from 'zod';
import { count, date, id, instant, span } from './fields.js';
import { SIGNATURES } from './file-records.js';

export const GAP_REASONS = ['leave', 'sickness', 'other_work', 'other'];

/** The options of `@tachomira/hours` that are in force for a driver. */
export const ruleOptionsRecord = z.record(z.string(), z.unknown());

const activityRecord = span.extend({
    type: z.enum(ACTIVITY_TYPES),
    fileId: id.nullable(),
    vehicleId: id.nullable(),
    plate: z.string().nullable(),
    manual: z.boolean(),
    crew: z.boolean(),
    ferry: z.boolean(),
    out: z.boolean(),
});

export const infractionRecord = z.object({
    id: z.string(),
    driverId: id.nullable(),
    fileId: id.nullable(),
    ruleCode: z.string(),
    severity: z.enum(SEVERITIES),
    euCategory: z.string().nullable(),
    occurredAt: instant,
    measuredMinutes: count,
    limitMinutes: count,
    confirmed: z.boolean(),
    stretch: span,
    liftedByInternationalGoods: z.boolean(),
    /** False when one file alone shows it, but no driver's merged record does. */
    onRecord: z.boolean(),
    reviewedAt: instant.nullable(),
    reviewerName: z.string().nullable(),
    commentCount: count,
});

const written = {
    id,
    authorId: id.nullable(),
    authorName: z.string().nullable(),
    createdAt: instant,
};

export const commentRecord = z.object({ ...written, text: z.string() });

export const gapNoteRecord = span.extend({
    ...written,
    reason: z.enum(GAP_REASONS),
    text: z.string().nullable(),
});

export const analysisRecord = z.object({
    driverId: id.nullable(),
    /** The driver, the card's holder or the vehicle's plate. */
    name: z.string().nullable(),
    from: z.iso.date(),
    to: z.iso.date(),
    timeZone: z.string(),
    options: ruleOptionsRecord,
    /** The bounds of the whole record, whatever the range. */
    recordedFrom: instant.nullable(),
    recordedUntil: instant.nullable(),
    days: z.array(
        z.object({
            date,
            totals: z.object({
                driving: count,
                work: count,
                available: count,
                rest: count,
                unknown: count,
            }),
        }),
    ),
    activities: z.array(activityRecord),
    infractions: z.array(infractionRecord),
    /** Whole weeks and whole gaps that touch the range. */
    weeks: z.array(
        span.extend({ driving: count, work: count, fortnightDriving: count }),
    ),
    gaps: z.array(
        span.extend({
            minutes: count,
            ruleCodes: z.array(z.string()),
            notes: z.array(gapNoteRecord),
        }),
    ),
    /** Activities outside the range that explain its infractions. */
    context: z.object({
        before: z.array(activityRecord),
        after: z.array(activityRecord),
    }),
    vehicles: z.array(z.object({ id, plate: z.string() })),
    /** The files behind these activities that are not `valid`. */
    unverifiedFiles: z.array(
        z.object({ id, name: z.string(), signature: z.enum(SIGNATURES) }),
    ),
});
