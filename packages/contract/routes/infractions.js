import { z } from 'zod';
import { commentRecord, infractionRecord } from '../analysis-records.js';
import { count, date, flag, id, listOf, longText, page } from '../fields.js';

const infractionId = z.string('invalid').regex(/^[\w-]{1,80}$/, 'invalid');

const params = z.object({ id: infractionId });

export const listInfractions = {
    method: 'GET',
    path: '/infractions',
    summary: 'Confirmed infractions, newest first',
    query: z.object({
        driverId: id.optional(),
        open: flag.optional(),
        from: date.optional(),
        to: date.optional(),
        ...page,
    }),
    status: 200,
    reply: listOf(infractionRecord.extend({ driverName: z.string() })),
};

export const reviewInfractions = {
    method: 'POST',
    path: '/infractions/review',
    summary: 'Mark infractions as reviewed, or open them again',
    body: z.object({
        ids: z.array(infractionId).min(1, 'required').max(2000, 'too_long'),
        reviewed: z.boolean().default(true),
    }),
    status: 200,
    reply: z.object({ count }),
};

export const countOldInfractions = {
    method: 'GET',
    path: '/infractions/old',
    summary: 'How many open infractions are over 56 days old',
    status: 200,
    reply: z.object({ count }),
};

export const reviewOldInfractions = {
    method: 'POST',
    path: '/infractions/old/review',
    summary: 'Mark every infraction over 56 days old as reviewed',
    status: 200,
    reply: z.object({ count }),
};

export const listComments = {
    method: 'GET',
    path: '/infractions/:id/comments',
    summary: 'The comments on an infraction, oldest first',
    params,
    query: z.object(page),
    status: 200,
    reply: listOf(commentRecord),
};

export const createComment = {
    method: 'POST',
    path: '/infractions/:id/comments',
    summary: 'Comment on an infraction, as its driver or a manager',
    params,
    body: z.object({ text: longText(2000) }),
    status: 201,
    reply: commentRecord,
};
