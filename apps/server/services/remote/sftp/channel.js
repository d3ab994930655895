import pLimit from 'p-limit';
import ssh2 from 'ssh2';
import { ApiError } from '../../../errors.js';
import { refuseIfRevoked } from '../logins.js';
import { handleRequests, openRequests } from './file-requests.js';
import { createHandles } from './handles.js';
import { pathRequests } from './path-requests.js';

const { OK, FAILURE, NO_SUCH_FILE, PERMISSION_DENIED } =
    ssh2.utils.sftp.STATUS_CODE;

/** Any other refusal is a plain failure, which senders retry. */
const STATUSES = {
    401: PERMISSION_DENIED,
    403: PERMISSION_DENIED,
    404: NO_SUCH_FILE,
};

/**
 * Answers the requests of one SFTP channel. Each gives `{ handle }`, `{ attrs }`,
 * `{ names }`, `{ status }` or nothing for "done", or throws an ApiError.
 */
export function serveChannel(context, connection, sftp) {
    const handles = createHandles(connection);
    const channel = { context, connection, handles };
    const inOrder = pLimit(1);

    function reply(id, { handle, attrs, names, status = OK, message } = {}) {
        if (handles.isClosed()) return;
        if (handle) sftp.handle(id, handle);
        else if (attrs) sftp.attrs(id, attrs);
        else if (names) sftp.name(id, names);
        else sftp.status(id, status, message);
    }

    function refuse(id, error) {
        const isRefusal = error instanceof ApiError;
        const { status, message } = isRefusal
            ? error
            : new ApiError(503, 'unavailable');
        reply(id, { status: STATUSES[status] ?? FAILURE, message });
        if (status === 401) connection.hangUp();
        if (!isRefusal) throw error;
    }

    function answer(requests, run) {
        for (const [type, request] of Object.entries(requests)) {
            sftp.on(type, (id, ...input) =>
                connection.track(() =>
                    run(() => request(channel, ...input)).then(
                        (result) => reply(id, result),
                        (error) => refuse(id, error),
                    ),
                ),
            );
        }
    }

    answer(handleRequests, async (work) => work());
    answer({ ...openRequests, ...pathRequests }, (work) =>
        inOrder(async () => {
            await refuseIfRevoked(context, connection.sender);
            return work();
        }),
    );

    function end() {
        connection.track(handles.closeAll);
        sftp.end();
    }
    sftp.on('error', end).on('end', end);
}
