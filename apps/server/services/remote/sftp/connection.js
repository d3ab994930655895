import ssh2 from 'ssh2';
import { authenticate } from './authenticate.js';
import { serveChannel } from './channel.js';
import { createSentFiles } from './sent-files.js';

/** Time for the last replies to reach a client that does not hang up in turn. */
const GOODBYE_MS = 1000;

/**
 * One socket, from its greeting to its end. ssh2 refuses whatever has no
 * listener, and that is how shells, commands and forwarding are kept out.
 */
export function serveConnection(context, drop, socket) {
    const { limits } = drop;
    const waiting = new Set();
    let client;
    let channels = 0;
    let timer = setTimeout(hangUp, limits.loginMs);

    /** What the channels share. */
    const connection = {
        drop,
        sender: null,
        files: createSentFiles(),
        openHandles: 0,
        track,
        hangUp,
    };

    function hangUp() {
        client?.end();
        socket.end();
        setTimeout(() => socket.destroy(), GOODBYE_MS).unref();
    }

    /** Only SFTP requests count as life, so keep-alives hold no connection open. */
    function restartIdleTimer() {
        clearTimeout(timer);
        if (socket.destroyed) return;
        const isDone =
            drop.isStopping && waiting.size + connection.openHandles === 0;
        timer = setTimeout(
            hangUp,
            isDone ? limits.shutdownIdleMs : limits.idleMs,
        );
    }

    /** Runs work that must be over before the database may close. */
    async function track(work) {
        const running = work().catch((err) =>
            context.log.error({ err }, 'SFTP request failed'),
        );
        waiting.add(running);
        if (waiting.size > limits.waitingRequestsPerConnection)
            socket.destroy();
        restartIdleTimer();
        await running;
        waiting.delete(running);
        restartIdleTimer();
    }

    function admit(sender) {
        const { remoteSourceId } = sender;
        if (!socket.writable || !drop.logins.take(remoteSourceId)) return false;
        socket.once('close', () => drop.logins.release(remoteSourceId));
        connection.sender = sender;
        restartIdleTimer();
        return true;
    }

    function openChannel(accept, reject) {
        if (channels >= limits.channelsPerConnection) return reject();
        channels++;
        accept()
            .once('close', () => channels--)
            .once('sftp', (accept) =>
                serveChannel(context, connection, accept()),
            );
    }

    const settings = {
        hostKeys: [drop.hostKey.privateKey],
        ident: 'Tachomira',
        algorithms: { compress: ['none'] },
    };
    new ssh2.Server(settings, (greeted, { ip }) => {
        client = greeted
            .on('error', hangUp)
            .on(
                'authentication',
                authenticate(context, { address: ip, limits, admit, hangUp }),
            )
            .on('session', openChannel);
    }).injectSocket(socket);

    const ended = new Promise((resolve) => socket.once('close', resolve)).then(
        () => {
            clearTimeout(timer);
            return Promise.all(waiting);
        },
    );

    function finish() {
        restartIdleTimer();
        setTimeout(() => socket.destroy(), limits.shutdownMs).unref();
        return ended;
    }

    return { ended, finish };
}
