import { Readable } from 'node:stream';
import { onThreads } from '../../threads.js';

// Drawing takes seconds on end, and its libraries much memory. So documents share one thread,
// which ends when none is being written.
const write = onThreads(new URL('document-worker.js', import.meta.url), {
    threads: 1,
    scratchMb: 6,
    heapMb: 256,
    minThreads: 0,
    concurrentTasksPerWorker: 4,
});

/**
 * Streams the document that a module's default export writes: an async generator of bytes, which
 * takes the records and `settings`. `load(item)` gives a record when the writer is ready for it.
 */
export function streamDocument(module, settings, items, load) {
    const { readable, writable: output } = new TransformStream();
    const body = Readable.fromWeb(readable);

    async function* eachRecord() {
        for (const item of items) {
            if (body.destroyed) return;
            yield load(item);
        }
    }
    const records = ReadableStream.from(eachRecord());

    write(
        { writer: module.href, settings, records, output },
        { transferList: [records, output] },
    ).catch((error) => body.destroy(error));
    return { body };
}
