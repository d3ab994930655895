import { once } from 'node:events';
import { createServer } from 'node:net';
import pLimit from 'p-limit';
import { serveConnection } from './connection.js';
import { loadHostKey } from './host-key.js';
import { LIMITS } from './limits.js';
import { createQuota } from './quota.js';

/** An SFTP server that takes files in and gives nothing out. */
export function createSftpDrop(context, { host, port, limits: given }) {
    const limits = { ...LIMITS, ...given };
    const addresses = createQuota({
        total: limits.connections,
        each: limits.connectionsPerAddress,
    });
    const connections = new Set();

    /** What the connections share. */
    const drop = {
        limits,
        hostKey: null,
        isStopping: false,
        logins: createQuota({ each: limits.connectionsPerSource }),
        memory: createQuota({
            total: limits.bufferedBytes,
            each: limits.bufferedBytesPerSource,
        }),
        queueDelivery: pLimit(limits.deliveriesAtOnce),
    };

    // The sockets are ours, because ssh2 tells of a connection only once the client has spoken.
    const listener = createServer({ noDelay: true }, async (socket) => {
        const address = socket.remoteAddress;
        if (!addresses.take(address)) return socket.destroy();

        const connection = serveConnection(context, drop, socket);
        connections.add(connection);
        await connection.ended;
        connections.delete(connection);
        addresses.release(address);
    });

    async function start() {
        drop.hostKey = await loadHostKey(context);
        await once(listener.listen(port, host), 'listening');
        listener.on('error', (err) =>
            context.log.error({ err }, 'SFTP connection failed'),
        );
        ({ port } = listener.address());
        context.log.info({ port }, 'SFTP drop listening');
    }

    /** Lets transfers under way finish, but waits for no idle or stalled client. */
    async function stop() {
        drop.isStopping = true;
        listener.close();
        await Promise.all([...connections].map(({ finish }) => finish()));
    }

    const address = () => ({
        host: new URL(context.publicUrl).hostname,
        port,
        fingerprint: drop.hostKey.fingerprint,
    });

    return { start, stop, address };
}
