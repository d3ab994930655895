import { z } from 'zod';
import {
    count,
    flag,
    id,
    idParams,
    instant,
    listOf,
    orNull,
    page,
    search,
} from '../fields.js';
import {
    FILE_KINDS,
    FILE_SOURCES,
    FILE_STATUSES,
    fileDeletionRecord,
    fileRecord,
} from '../file-records.js';

export const uploadFile = {
    method: 'POST',
    path: '/files',
    summary:
        'Upload a tachograph file as the multipart part `file`, with its hex digest in X-File-Sha256',
    /** The other parts of the form. */
    parts: z.object({
        /** Replaces the file part's own name, which React Native percent-encodes. */
        name: z.string().optional(),
        kind: orNull(z.enum(FILE_KINDS)).optional(),
        source: orNull(z.enum(['manual', 'reader'])).optional(),
        readAt: orNull(instant).optional(),
    }),
    status: 201,
    reply: fileRecord,
};

export const listFiles = {
    method: 'GET',
    path: '/files',
    summary: 'Files, newest upload first',
    query: z.object({
        q: search,
        driverId: id.optional(),
        vehicleId: id.optional(),
        unassigned: flag.optional(),
        notValid: flag.optional(),
        kind: z.enum(FILE_KINDS).optional(),
        source: z.enum(FILE_SOURCES).optional(),
        status: z.enum(FILE_STATUSES).optional(),
        ...page,
    }),
    status: 200,
    reply: listOf(fileRecord),
};

export const getFile = {
    method: 'GET',
    path: '/files/:id',
    summary: 'A file',
    params: idParams,
    status: 200,
    reply: fileRecord,
};

export const getOriginal = {
    method: 'GET',
    path: '/files/:id/original',
    summary: 'The uploaded bytes, unchanged',
    params: idParams,
    status: 200,
};

export const correctDownload = {
    method: 'PATCH',
    path: '/files/:id',
    summary: 'Correct the download time, between the newest record and now',
    params: idParams,
    body: z.object({ downloadedAt: instant }),
    status: 200,
    reply: fileRecord,
};

export const deleteFile = {
    method: 'DELETE',
    path: '/files/:id',
    summary:
        'Delete a file, with the activities and infractions that came from it',
    params: idParams,
    status: 204,
};

export const assignFile = {
    method: 'POST',
    path: '/files/:id/assign',
    summary: 'Give a file to a driver or vehicle, or create one from it',
    params: idParams,
    body: z
        .object({
            driverId: id.nullish(),
            vehicleId: id.nullish(),
            create: z.boolean().nullish(),
        })
        .refine(
            (choices) => Object.values(choices).filter(Boolean).length === 1,
            { error: 'choose_one_owner', path: ['create'] },
        ),
    status: 200,
    reply: fileRecord,
};

export const assignWaitingFiles = {
    method: 'POST',
    path: '/files/assign-waiting',
    summary:
        'Assign unassigned files, creating their drivers and vehicles. Repeat while some remain',
    status: 200,
    reply: z.object({
        files: count,
        drivers: count,
        vehicles: count,
        remaining: count,
    }),
};

export const listFileDeletions = {
    method: 'GET',
    path: '/file-deletions',
    summary: 'Who deleted which file, newest first',
    query: z.object(page),
    status: 200,
    reply: listOf(fileDeletionRecord),
};
