import { errorReply, routes } from '@tachomira/contract';
import { remoteSources, visibleSource } from '../policies/remote.js';
import { managers } from '../policies/roles.js';
import {
    receiveDelivery,
    treatAsRawUnlessForm,
    uploadUrl,
} from '../services/remote/https-intake.js';
import {
    createSource,
    listSources,
    renameSource,
    revokeSource,
} from '../services/remote/sources.js';

export default [
    {
        route: routes.listRemoteSources,
        policy: managers,
        handler: (context, { caller, query }) =>
            listSources(context, caller, query),
    },
    {
        route: routes.createRemoteSource,
        policy: managers,
        handler: (context, { caller, body }) =>
            createSource(context, caller, body),
    },
    {
        route: routes.renameRemoteSource,
        policy: managers,
        async handler(context, { caller, params, body }) {
            const source = await visibleSource(context, caller, params.id);
            return renameSource(context, source, body);
        },
    },
    {
        route: routes.revokeRemoteSource,
        policy: managers,
        async handler(context, { caller, params }) {
            const source = await visibleSource(context, caller, params.id);
            await revokeSource(context, source);
        },
    },
    {
        route: routes.getRemoteAddresses,
        policy: managers,
        handler: (context) => ({
            uploadUrl: uploadUrl(context),
            sftp: context.sftpDrop?.address() ?? null,
        }),
    },
    {
        route: routes.deliverFile,
        policy: remoteSources,
        options: {
            preParsing: treatAsRawUnlessForm,
            schema: {
                response: {
                    200: routes.deliverFile.repeatReply,
                    201: routes.deliverFile.reply,
                    '4xx': errorReply,
                },
            },
        },
        async handler(context, request, reply) {
            const { file, repeat } = await receiveDelivery(
                context,
                request.caller,
                request,
            );
            if (repeat) reply.code(200);
            return file;
        },
    },
];
