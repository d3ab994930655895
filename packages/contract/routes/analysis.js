import { z } from 'zod';
import {
    analysisRecord,
    GAP_REASONS,
    gapNoteRecord,
    ruleOptionsRecord,
} from '../analysis-records.js';
import {
    count,
    date,
    dateRange,
    id,
    idParams,
    instant,
    longText,
    orNull,
    span,
    text,
} from '../fields.js';

export const getDriverAnalysis = {
    method: 'GET',
    path: '/drivers/:id/analysis',
    summary: "A driver's merged record, for the last 28 days by default",
    params: idParams,
    query: dateRange,
    status: 200,
    reply: analysisRecord,
};

export const getFileAnalysis = {
    method: 'GET',
    path: '/files/:id/analysis',
    summary: 'One file alone, for its period by default',
    params: idParams,
    query: dateRange.extend({ cardNumber: text(40).optional() }),
    status: 200,
    reply: analysisRecord,
};

export const getDriverTimeline = {
    method: 'GET',
    path: '/drivers/:id/timeline',
    summary: "The 120 days up to a driver's last record, for use offline",
    params: idParams,
    status: 200,
    reply: z.object({
        driver: z.object({
            id,
            fullName: z.string(),
            /** The name on the card, once a file of it is there. */
            holderName: z.string().nullish(),
            cardNumber: z.string().nullable(),
            issuingState: z.string().nullable(),
            cardExpiry: date.nullable(),
        }),
        /** A manager who is the only driver takes an unknown card as their own. */
        isOnlyDriver: z.boolean(),
        lastCardDownload: instant.nullable(),
        recordedUntil: instant.nullable(),
        options: ruleOptionsRecord,
        /** Read with `unpackActivities`. */
        activities: z.array(count),
    }),
};

export const createGapNote = {
    method: 'POST',
    path: '/drivers/:id/gap-notes',
    summary: 'Say what a gap was. It never becomes rest',
    params: idParams,
    body: span.extend({
        reason: z.enum(GAP_REASONS, 'required'),
        text: orNull(longText(500)).optional(),
    }),
    status: 201,
    reply: gapNoteRecord,
};

export const deleteGapNote = {
    method: 'DELETE',
    path: '/gap-notes/:id',
    summary: 'Delete a note, as its author or a manager',
    params: idParams,
    status: 204,
};
