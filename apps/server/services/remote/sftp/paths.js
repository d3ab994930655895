import { constants } from 'node:fs';
import { posix } from 'node:path';
import { ApiError } from '../../../errors.js';

const MAX_PATH_BYTES = 1024;

/** Paths are only names: nothing here touches a disk. */
export function resolvePath(path) {
    if (Buffer.byteLength(path) > MAX_PATH_BYTES || path.includes('\0')) {
        throw new ApiError(400, 'invalid_path');
    }
    return posix.resolve('/', path);
}

function describe({ clock }, mode, size) {
    const now = clock.now();
    return { attrs: { mode, size, uid: 0, gid: 0, atime: now, mtime: now } };
}

export const describeFolder = (context) =>
    describe(context, constants.S_IFDIR | 0o777, 0);

export const describeTransfer = (context, transfer) =>
    describe(context, constants.S_IFREG | 0o222, transfer.size);
