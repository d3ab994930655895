import ssh2 from 'ssh2';
import { ApiError, notAllowed, notFound } from '../../../errors.js';
import { notingRefusal, transferBroken } from '../failures.js';
import { isFolder } from './folders.js';
import { describeFolder, describeTransfer, resolvePath } from './paths.js';
import { createTransfer } from './transfer.js';

const { OPEN_MODE, STATUS_CODE } = ssh2.utils.sftp;

const FOLDER = Symbol('folder');

function transferOf({ handles }, handle) {
    const target = handles.get(handle);
    if (target === FOLDER) throw notAllowed();
    return target;
}

/** The requests that give a handle. */
export const openRequests = {
    async OPEN({ context, connection, handles }, name, flags, attrs) {
        if (!(flags & OPEN_MODE.WRITE)) throw notAllowed();

        return notingRefusal(context, connection.sender, name, async () => {
            if (connection.drop.isStopping)
                throw new ApiError(503, 'unavailable');
            const path = resolvePath(name);
            const isAppending = Boolean(flags & OPEN_MODE.APPEND);
            // A stored original never changes.
            if (isAppending && (await connection.files.find(path))?.size)
                throw transferBroken();

            const transfer = createTransfer(context, connection, {
                path,
                isAppending,
            });
            const handle = handles.add(transfer);
            transfer.announce(attrs);
            connection.files.add(transfer);
            return { handle };
        });
    },

    async OPENDIR({ context, connection, handles }, name) {
        if (!(await isFolder(context, connection.sender, resolvePath(name))))
            throw notFound();
        return { handle: handles.add(FOLDER) };
    },
};

/** The requests on a handle. Each takes effect as it arrives, so they keep their order. */
export const handleRequests = {
    WRITE: (channel, handle, offset, data) =>
        transferOf(channel, handle).write(offset, data),

    FSETSTAT: (channel, handle, attrs) =>
        transferOf(channel, handle).announce(attrs),

    FSTAT({ context, handles }, handle) {
        const target = handles.get(handle);
        return target === FOLDER
            ? describeFolder(context)
            : describeTransfer(context, target);
    },

    async CLOSE({ handles }, handle) {
        const target = handles.remove(handle);
        if (target !== FOLDER) await target.commit();
    },

    READ() {
        throw notAllowed();
    },

    READDIR: () => ({ status: STATUS_CODE.EOF }),
};
