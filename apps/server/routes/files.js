import { routes } from '@tachomira/contract';
import contentDisposition from 'content-disposition';
import { notFound } from '../errors.js';
import { visibleFile } from '../policies/files.js';
import { managers, members } from '../policies/roles.js';
import { assignFile, assignWaitingFiles } from '../services/files/assign.js';
import { correctDownload } from '../services/files/correct-download.js';
import { deleteFile, listFileDeletions } from '../services/files/deletions.js';
import { describeFile, listFiles } from '../services/files/list.js';
import { loadOriginal } from '../services/files/read-original.js';
import { uploadFile } from '../services/files/upload.js';

async function getFile(context, caller, id) {
    const file = await describeFile(context, caller, id);
    if (!file) throw notFound();
    return file;
}

export default [
    {
        route: routes.uploadFile,
        policy: members,
        handler: (context, request) =>
            uploadFile(context, request.caller, request),
    },
    {
        route: routes.listFiles,
        policy: members,
        handler: (context, { caller, query }) =>
            listFiles(context, caller, query),
    },
    {
        route: routes.getFile,
        policy: members,
        handler: (context, { caller, params }) =>
            getFile(context, caller, params.id),
    },
    {
        route: routes.getOriginal,
        policy: members,
        async handler(context, { caller, params }, reply) {
            const file = await visibleFile(context, caller, params.id);
            const bytes = await loadOriginal(context, file.id);
            reply.type('application/octet-stream');
            reply.header('content-disposition', contentDisposition(file.name));
            return bytes;
        },
    },
    {
        route: routes.correctDownload,
        policy: managers,
        async handler(context, { caller, params, body }) {
            await correctDownload(context, caller, params.id, body);
            return getFile(context, caller, params.id);
        },
    },
    {
        route: routes.deleteFile,
        policy: members,
        handler: (context, { caller, params }) =>
            deleteFile(context, caller, params.id),
    },
    {
        route: routes.assignFile,
        policy: managers,
        async handler(context, { caller, params, body }) {
            await assignFile(context, caller, params.id, body);
            return getFile(context, caller, params.id);
        },
    },
    {
        route: routes.assignWaitingFiles,
        policy: managers,
        handler: (context, { caller }) => assignWaitingFiles(context, caller),
    },
    {
        route: routes.listFileDeletions,
        policy: managers,
        handler: (context, { caller, query }) =>
            listFileDeletions(context, caller, query),
    },
];
