import { z } from 'zod';
import { count, id, instant } from '../fields.js';

/** Most urgent first. The comments name the fields that each kind's items add. */
const kind = z.enum([
    'card_download_overdue', // dueAt, daysLeft, day90
    'vu_download_overdue',
    'calibration_overdue',
    'open_infractions', // count, at (the oldest)
    'files_not_valid', // at, reason (the signature)
    'files_deleted', // at, by, count (the infractions that went with it)
    'card_download_due_soon', // dueAt, daysLeft, day90
    'vu_download_due_soon',
    'calibration_due_soon',
    'card_expiry', // dueAt, daysLeft. Expired cards are a group of their own, in the tone 'bad'
    'missing_days', // count
    'remote_silent', // at (the last delivery, if any)
    'files_failed', // at, reason (an error code)
    'files_unassigned', // at
]);

const item = z.object({
    subjectType: z.enum([
        'driver',
        'vehicle',
        'file',
        'deletion',
        'remote_source',
    ]),
    subjectId: id,
    subjectName: z.string(),
    dueAt: z.iso.date().nullish(),
    daysLeft: z.int().nullish(),
    day90: z.iso.date().nullish(),
    count: count.optional(),
    at: instant.nullish(),
    by: z.string().nullish(),
    reason: z.string().nullish(),
});

export const getAttention = {
    method: 'GET',
    path: '/attention',
    summary:
        "What needs a manager's attention: each kind's count and first few",
    status: 200,
    reply: z.object({
        groups: z.array(
            z.object({
                kind,
                tone: z.enum(['bad', 'soon']),
                count,
                items: z.array(item),
            }),
        ),
        totals: z.object({
            drivers: count,
            vehicles: count,
            openInfractions: count,
            hasFiles: z.boolean(),
        }),
    }),
};
