import { createHash } from 'node:crypto';
import { routes } from '@tachomira/contract';

const defined = (values = {}) =>
    Object.entries(values).filter(([, value]) => value != null);

export function addressOf(route, { params, query } = {}) {
    const path = route.path.replace(/:(\w+)/g, (_, name) =>
        encodeURIComponent(params[name]),
    );
    const search = new URLSearchParams(defined(query));
    return `/api${path}${search.size > 0 ? `?${search}` : ''}`;
}

async function readBody(response) {
    const isJson = response.headers.get('content-type')?.includes('json');
    return isJson ? response.json() : Buffer.from(await response.arrayBuffer());
}

/** The form and header of an upload. A given `sha256` replaces the true one. */
export function uploadRequest(
    bytes,
    { name = 'upload.ddd', sha256, ...parts } = {},
) {
    const body = new FormData();
    for (const [part, value] of defined(parts)) body.append(part, value);
    body.append('file', new Blob([bytes]), name);
    const digest = sha256 ?? createHash('sha256').update(bytes).digest('hex');
    return { body, headers: { 'x-file-sha256': digest } };
}

/** Calls routes of the contract over HTTP, as the client's `token` and `companyId`. */
export function createClient(url, identity = {}) {
    const client = { ...identity, url, send, call, upload };

    /** Gives `{ status, body, headers }`, whatever the status. */
    async function send(route, { params, query, body, headers } = {}) {
        const isRaw = body instanceof FormData || body instanceof Uint8Array;
        const isJson = body !== undefined && !isRaw;
        const response = await fetch(
            url + addressOf(route, { params, query }),
            {
                method: route.method,
                body: isJson ? JSON.stringify(body) : body,
                headers: defined({
                    authorization: client.token && `Bearer ${client.token}`,
                    'x-company-id': client.companyId,
                    'content-type': isJson ? 'application/json' : null,
                    ...headers,
                }),
            },
        );
        return {
            status: response.status,
            headers: Object.fromEntries(response.headers),
            body: await readBody(response),
        };
    }

    /** Gives the reply, and throws when it is a refusal. */
    async function call(route, input) {
        const { status, body } = await send(route, input);
        if (status < 300) return body;
        throw new Error(
            `${route.method} ${route.path}: ${status} ${JSON.stringify(body)}`,
        );
    }

    function upload(bytes, parts) {
        return send(routes.uploadFile, uploadRequest(bytes, parts));
    }

    return client;
}
