import { z } from 'zod';
import { count, date, id, instant } from './fields.js';

export const FILE_KINDS = ['card', 'vehicle'];
export const FILE_SOURCES = ['reader', 'manual', 'remote'];
export const FILE_STATUSES = ['uploaded', 'parsed', 'failed'];
export const SIGNATURES = ['valid', 'invalid', 'unverifiable'];

const textOrNull = z.string().nullable();

/** What comes from the bytes is null when they could not be read. */
export const fileRecord = z.object({
    id,
    companyId: id,
    driverId: id.nullable(),
    driverName: textOrNull,
    vehicleId: id.nullable(),
    vehiclePlate: textOrNull,
    name: z.string(),
    kind: z.enum(FILE_KINDS).nullable(),
    source: z.enum(FILE_SOURCES),
    storageId: z.string(),
    sha256: z.string(),
    sizeBytes: count,
    status: z.enum(FILE_STATUSES),
    error: textOrNull,
    uploadedBy: id.nullable(),
    uploaderName: textOrNull,
    uploadedAt: instant,
    downloadedAt: instant.nullable(),
    newestRecordAt: instant.nullable(),
    periodStart: instant.nullable(),
    periodEnd: instant.nullable(),
    generation: z.enum(['1', '2v1', '2v2']).nullable(),
    cardNumber: textOrNull,
    issuingState: textOrNull,
    holderName: textOrNull,
    cardExpiry: date.nullable(),
    vin: textOrNull,
    plate: textOrNull,
    /** The driver cards in a vehicle file that the caller may see. */
    cards: z.array(
        z.object({ cardNumber: z.string(), holderName: textOrNull }),
    ),
    signature: z.enum(SIGNATURES).nullable(),
    signatureCause: textOrNull,
    failedBlocks: z.array(z.object({ name: z.string(), date: date.nullish() })),
    warnings: z.array(z.string()),
    canDelete: z.boolean(),
});

export const fileDeletionRecord = z.object({
    id,
    fileName: z.string(),
    kind: z.enum(FILE_KINDS).nullable(),
    /** The card's holder or the vehicle's plate. */
    subjectName: textOrNull,
    driverId: id.nullable(),
    vehicleId: id.nullable(),
    periodStart: instant.nullable(),
    periodEnd: instant.nullable(),
    deletedBy: id.nullable(),
    deleterName: textOrNull,
    deleterRole: z.enum(['manager', 'driver']),
    deletedAt: instant,
    infractionsRemoved: count,
});
