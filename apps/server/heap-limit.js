import { Worker } from 'node:worker_threads';

/**
 * Far more than the server needs. The limit also sets how much garbage V8 lets
 * pile up: on a large machine's default, the heap grows to four times its contents.
 */
export const HEAP_LIMIT = { maxOldGenerationSizeMb: 1024 };

/** Runs a program on a thread, where Node lets us set that limit. Its exit code becomes ours. */
export const runUnderHeapLimit = (program) =>
    new Worker(program, { resourceLimits: HEAP_LIMIT }).on('exit', (code) => {
        process.exitCode = code;
    });
