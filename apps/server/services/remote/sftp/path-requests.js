import { notFound } from '../../../errors.js';
import { renameDelivery } from '../deliveries.js';
import { addFolder, isFolder, removeFolder } from './folders.js';
import { describeFolder, describeTransfer, resolvePath } from './paths.js';

async function stat({ context, connection: { files, sender } }, name) {
    const path = resolvePath(name);
    const transfer = await files.find(path);
    if (transfer) return describeTransfer(context, transfer);
    if (await isFolder(context, sender, path)) return describeFolder(context);
    throw notFound();
}

async function rename({ context, connection: { files, sender } }, ...names) {
    const [from, to] = names.map(resolvePath);
    const transfer = await files.find(from);

    if (transfer) {
        files.forget(from);
        transfer.path = to;
        files.add(transfer);
        const file = await transfer.settled;
        if (file) await renameDelivery(context, sender, { id: file.id, to });
    } else if (await isFolder(context, sender, from)) {
        await removeFolder(context, sender, from);
        await addFolder(context, sender, to);
    } else {
        // Unless it was lost on this connection, the file may have come over another.
        const isRenamed =
            !files.forget(from) &&
            (await renameDelivery(context, sender, { from, to }));
        if (!isRenamed) throw notFound();
    }
}

/** The requests that name a path. ssh2 answers those for links as unsupported. */
export const pathRequests = {
    STAT: stat,
    LSTAT: stat,
    RENAME: rename,

    REALPATH(channel, name) {
        const path = resolvePath(name);
        return { names: [{ filename: path, longname: path }] };
    },

    MKDIR: ({ context, connection }, name) =>
        addFolder(context, connection.sender, resolvePath(name)),

    RMDIR: ({ context, connection }, name) =>
        removeFolder(context, connection.sender, resolvePath(name)),

    /** Only the name goes. A source cannot delete what it has delivered. */
    REMOVE({ connection }, name) {
        connection.files.forget(resolvePath(name));
    },

    /** Times and permissions are accepted and not kept. */
    SETSTAT() {},
};
