import pLimit from 'p-limit';

/** Enough to keep every thread busy, and few enough to leave connections for other requests. */
const FILES_AT_ONCE = 6;

const queues = new Map();

/** However many files a company sends at once, this process works on a few at a time. */
export async function inTurn(companyId, work) {
    const queue = queues.get(companyId) ?? {
        run: pLimit(FILES_AT_ONCE),
        files: 0,
    };
    queues.set(companyId, queue);
    queue.files += 1;
    try {
        return await queue.run(work);
    } finally {
        queue.files -= 1;
        if (queue.files === 0) queues.delete(companyId);
    }
}
