import { DEADLINE_KINDS, DEADLINE_STATES } from '@tachomira/hours';
import { z } from 'zod';
import { count, id, instant } from './fields.js';
import { band, ruleSettings } from './rule-settings.js';

export { band, ruleSettings };

export const role = z.enum(['manager', 'driver']);

export const notifications = z.object({
    email: z.boolean().describe('Deadline reminders by e-mail'),
    device: z.boolean().describe('Deadline reminders on the device'),
    breaks: z.boolean().describe('Alerts before a break or rest is due'),
    ...Object.fromEntries(DEADLINE_KINDS.map((kind) => [kind, z.boolean()])),
});

export const user = z.object({
    id,
    email: z.string(),
    displayName: z.string(),
    locale: z.string(),
    notifications,
    createdAt: instant,
});

export const company = z.object({
    id,
    name: z.string(),
    country: z.string(),
    timeZone: z.string(),
    ownerId: id.nullable(),
    ruleSettings,
    createdAt: instant,
});

export const membership = z.object({
    id,
    userId: id,
    companyId: id,
    role,
    driverId: id.nullable(),
});

const due = z.object({
    dueAt: z.iso.date().nullable(),
    daysLeft: z.int().nullable(),
    state: z.enum(DEADLINE_STATES),
});

export const deadline = due.extend({
    subjectType: z.enum(['driver', 'vehicle']),
    subjectId: id,
    subjectName: z.string(),
    kind: z.enum(DEADLINE_KINDS),
    day90: z.iso
        .date()
        .nullable()
        .describe('The legal limit of 90 days, when it comes before dueAt'),
});

export const driver = z.object({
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
    deadlines: z.array(deadline),
});

export const vehicle = z.object({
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
    deadlines: z.array(deadline),
});
