import { routes } from '@tachomira/contract';
import { createClient } from './api-client.js';

/** A new remote source, with a client that holds its secret and can `deliver` a raw file. */
export async function addRemoteSource(manager, name = 'Telematics portal') {
    const source = await manager.call(routes.createRemoteSource, {
        body: { name },
    });
    const client = createClient(manager.url, { token: source.secret });
    const deliver = (bytes, name, headers) =>
        client.send(routes.deliverFile, {
            body: bytes,
            query: { name },
            headers: { 'content-type': 'application/octet-stream', ...headers },
        });
    return { ...source, ...client, deliver };
}
