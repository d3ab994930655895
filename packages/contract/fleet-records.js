import { DEADLINE_KINDS, DEADLINE_STATES } from '@tachomira/hours';
import { z } from 'zod';
import { count, id, instant } from './fields.js';

const due = z.object({
    dueAt: z.iso.date().nullable(),
    daysLeft: z.int().nullable(),
    state: z.enum(DEADLINE_STATES),
});

export const deadlineRecord = due.extend({
    subjectType: z.enum(['driver', 'vehicle']),
    subjectId: id,
    subjectName: z.string(),
    kind: z.enum(DEADLINE_KINDS),
    day90: z.iso
        .date()
        .nullable()
        .describe('The legal limit of 90 days, when it comes before dueAt'),
});

export const driverRecord = z.object({
    id,
    companyId: id,
    userId: id.nullable(),
    fullName: z.string(),
    cardNumber: z.string().nullable(),
    cardExpiry: z.iso.date().nullable(),
    cardExpiryNotice: due.nullable().describe('From 60 days before expiry'),
    lastCardDownload: instant.nullable(),
    recordedUntil: instant.nullable(),
    inviteCode: z.string().nullable(),
    inviteExpiresAt: instant.nullable(),
    internationalGoods: z.boolean(),
    leftAt: instant.nullable(),
    openInfractions: count,
    oldestOpenInfraction: instant.nullable(),
    deadlines: z.array(deadlineRecord),
});

export const vehicleRecord = z.object({
    id,
    companyId: id,
    plate: z.string(),
    vin: z.string(),
    tachoSerial: z.string().nullable(),
    lastCalibration: z.iso.date().nullable(),
    fileCalibration: z.iso
        .date()
        .nullable()
        .describe('The newest calibration in the files of the vehicle'),
    lastVuDownload: instant.nullable(),
    recordedUntil: instant.nullable(),
    missingDays: count,
    deletedAt: instant.nullable(),
    deadlines: z.array(deadlineRecord),
});
