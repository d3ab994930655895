const REMEMBERED_FILES = 1000;

/** A connection's latest transfers by path, so that it can check and rename what it sent. */
export function createSentFiles() {
    const byPath = new Map();

    function add(transfer) {
        byPath.set(transfer.path, transfer);
        if (byPath.size > REMEMBERED_FILES) {
            const [oldest] = byPath.keys();
            byPath.delete(oldest);
        }
    }

    /** Waits for a close that is under way, since a client may send its rename before the answer. */
    async function find(path) {
        const transfer = byPath.get(path);
        await transfer?.settled;
        return transfer?.isLost ? undefined : transfer;
    }

    return { add, find, forget: (path) => byPath.delete(path) };
}
