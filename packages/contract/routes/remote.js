import { z } from 'zod';
import { count, id, idParams, instant, listOf, page, text } from '../fields.js';
import { fileRecord } from '../file-records.js';

const named = z.object({ name: text(80) });

/** The same failure of the same file is listed once, with its newest time. */
const failure = z.object({
    id,
    code: z.string(),
    fileName: z.string().nullable(),
    at: instant,
    count,
});

const remoteSource = z.object({
    id,
    name: z.string(),
    username: z.string(),
    createdAt: instant,
    lastDeliveryAt: instant.nullable(),
    silent: z.boolean(),
    failures: z.array(failure),
});

export const listRemoteSources = {
    method: 'GET',
    path: '/remote-sources',
    summary: 'Remote sources, each with its last delivery and recent failures',
    query: z.object(page),
    status: 200,
    reply: listOf(remoteSource),
};

export const createRemoteSource = {
    method: 'POST',
    path: '/remote-sources',
    summary: 'Add a remote source. Only this reply holds its secret',
    body: named,
    status: 201,
    reply: remoteSource.extend({ secret: z.string() }),
};

export const renameRemoteSource = {
    method: 'PATCH',
    path: '/remote-sources/:id',
    summary: 'Rename a remote source',
    params: idParams,
    body: named,
    status: 200,
    reply: remoteSource,
};

export const revokeRemoteSource = {
    method: 'DELETE',
    path: '/remote-sources/:id',
    summary: 'Revoke a remote source. The files that it delivered stay',
    params: idParams,
    status: 204,
};

export const getRemoteAddresses = {
    method: 'GET',
    path: '/remote-addresses',
    summary:
        'Where remote sources deliver. `sftp` is null while the drop is off',
    status: 200,
    reply: z.object({
        uploadUrl: z.string(),
        sftp: z
            .object({
                host: z.string(),
                port: z.int(),
                fingerprint: z.string(),
            })
            .nullable(),
    }),
};

export const deliverFile = {
    method: 'POST',
    path: '/remote/files',
    summary:
        "Deliver a file, raw or as the multipart part `file`, with a remote source's secret as bearer. A repeat gets 200",
    query: z.object({ name: z.string().optional() }),
    parts: z.object({}),
    status: 201,
    reply: fileRecord,
    /** Of a file that another sender brought first, a source learns only the digest. */
    repeatReply: fileRecord.partial().required({ sha256: true }),
};
