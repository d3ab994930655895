import { ApiError, notFound } from '../../../errors.js';

/** The open files and folders of one channel. They count against its connection. */
export function createHandles(connection) {
    const open = new Map();
    let opened = 0;
    let isClosed = false;

    function add(target) {
        const { openFilesPerConnection } = connection.drop.limits;
        if (isClosed || connection.openHandles >= openFilesPerConnection) {
            throw new ApiError(429, 'too_many_at_once');
        }
        const handle = String(++opened);
        open.set(handle, target);
        connection.openHandles++;
        return Buffer.from(handle);
    }

    function get(handle) {
        const target = open.get(handle.toString());
        if (!target) throw notFound();
        return target;
    }

    function remove(handle) {
        const target = get(handle);
        open.delete(handle.toString());
        connection.openHandles--;
        return target;
    }

    /** A file that is still open when its channel ends was cut off. */
    async function closeAll() {
        isClosed = true;
        const targets = [...open.keys()].map(remove);
        await Promise.all(targets.map((target) => target.abandon?.()));
    }

    return { add, get, remove, closeAll, isClosed: () => isClosed };
}
