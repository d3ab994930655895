import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { errorReply, fieldErrors } from '@tachomira/contract';
import { serializerCompiler } from 'fastify-type-provider-zod';
import { ApiError, invalidInput, notFound } from '../errors.js';
import { anyone } from '../policies/roles.js';
import { endpoints } from '../routes/index.js';
import { openApiOptions } from './open-api.js';

export async function api(server, { context }) {
    server.decorateRequest('caller', null);
    server.setValidatorCompiler(validatorCompiler);
    server.setSerializerCompiler(serializerCompiler);
    // Like a form, a raw body is left for its handler to read.
    server.addContentTypeParser('application/octet-stream', async () => {});
    server.addHook('onRequest', async ({ headers }, reply) => {
        reply.header('cache-control', 'no-store');
        // Many clients name a content type even when they send nothing.
        if (!hasBody(headers)) delete headers['content-type'];
    });

    await server.register(multipart);
    await server.register(swagger, openApiOptions);

    for (const endpoint of endpoints) {
        server.route(toFastifyRoute(context, endpoint));
    }
    server.all('/*', { schema: { hide: true } }, async () => {
        throw notFound();
    });
}

/** Joins a route of the contract to its policy, which runs before the body is read. */
export function toFastifyRoute(context, { route, policy, handler, options }) {
    if (typeof policy !== 'function') {
        throw new Error(`${route.method} ${route.path} names no policy`);
    }
    return {
        method: route.method,
        url: route.path,
        exposeHeadRoute: false,
        ...options,
        config: { contract: route },
        schema: {
            summary: route.summary,
            security: policy === anyone ? [] : [{ bearer: [] }],
            ...(route.params && { params: route.params }),
            ...(route.query && { querystring: route.query }),
            ...(route.body && { body: route.body }),
            response: {
                ...(route.reply && { [route.status]: route.reply }),
                '4xx': errorReply,
            },
            ...options?.schema,
        },
        async onRequest(request) {
            request.caller = await policy(context, request);
            if (route.body) requireJson(request.headers);
        },
        async handler(request, reply) {
            reply.code(route.status);
            return handler(context, request, reply);
        },
    };
}

const hasBody = (headers) =>
    'transfer-encoding' in headers || Number(headers['content-length']) > 0;

/** Any other body would pass for an empty one, and so for a change of nothing. */
function requireJson(headers) {
    const isJson = /^application\/json/i.test(headers['content-type']);
    if (hasBody(headers) && !isJson) throw new ApiError(400, 'bad_request');
}

const validatorCompiler =
    ({ schema, httpPart }) =>
    (input) => {
        const { data, error } = schema.safeParse(input ?? {});
        if (!error) return { value: data };
        return httpPart === 'params'
            ? { error: notFound() }
            : { error: invalidInput(fieldErrors(error.issues)) };
    };
