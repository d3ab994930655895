import { execFile } from 'node:child_process';
import { pipeline } from 'node:stream/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

// A workbook is built whole in memory, for seconds on end. So each gets a short-lived process,
// one at a time, and the server keeps its thread and its memory.

const CHILD = fileURLToPath(new URL('workbook-child.js', import.meta.url));
const HEAP_LIMIT = '--max-old-space-size=256';

let queue = Promise.resolve();

async function* asLines(records) {
    for await (const record of records) yield `${JSON.stringify(record)}\n`;
}

async function run(records, { language, timeZone }) {
    const running = promisify(execFile)(
        process.execPath,
        [HEAP_LIMIT, CHILD, language, timeZone],
        { encoding: 'buffer', maxBuffer: Infinity },
    );
    const [{ stdout }] = await Promise.all([
        running,
        pipeline(records, asLines, running.child.stdin),
    ]);
    return stdout;
}

/** Resolves to the bytes of an .xlsx file. `records` are read only when its turn comes. */
export function buildWorkbook(records, settings) {
    const workbook = queue.then(() => run(records, settings));
    queue = Promise.allSettled([workbook]);
    return workbook;
}
