import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const OPENAPI = {
    openapi: '3.1.0',
    info: {
        title: 'Tachomira',
        version: '1',
        description:
            'The header X-Company-Id picks the company. It may be left out with one membership.',
    },
    servers: [{ url: '/api' }],
    components: {
        securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
    },
};

/** Adds what Fastify's schemas leave out: a reply that is no JSON, and the parts of an upload. */
function describeRoute(input) {
    const described = jsonSchemaTransform(input);
    const route = input.route.config?.contract;
    if (!route) return described;

    described.schema.response[route.status] ??= { type: 'null' };
    if (route.parts) {
        const form = route.parts.extend({ file: z.file() });
        described.schema.consumes = ['multipart/form-data'];
        described.schema.body = z.toJSONSchema(form);
    }
    return described;
}

export const openApiOptions = { openapi: OPENAPI, transform: describeRoute };
