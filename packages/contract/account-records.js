import { DEADLINE_KINDS } from '@tachomira/hours';
import { z } from 'zod';
import { id, instant } from './fields.js';
import { ruleSettings } from './rule-settings.js';

export const notificationSettings = z.object({
    email: z.boolean().describe('Deadline reminders by e-mail'),
    device: z.boolean().describe('Deadline reminders on the device'),
    breaks: z.boolean().describe('Alerts before a break or rest is due'),
    ...Object.fromEntries(DEADLINE_KINDS.map((kind) => [kind, z.boolean()])),
});

export const userRecord = z.object({
    id,
    email: z.string(),
    displayName: z.string(),
    locale: z.string(),
    notifications: notificationSettings,
    createdAt: instant,
});

export const companyRecord = z.object({
    id,
    name: z.string(),
    country: z.string(),
    timeZone: z.string(),
    ownerId: id.nullable(),
    ruleSettings,
    createdAt: instant,
});

export const membershipRecord = z.object({
    id,
    userId: id,
    companyId: id,
    role: z.enum(['manager', 'driver']),
    driverId: id.nullable(),
});
