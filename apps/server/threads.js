import { Piscina } from 'piscina';

/** Far more than any task needs. Under a limit, V8 lets less garbage pile up. */
const MAX_HEAP_MB = 512;

/**
 * Runs a module's default export off the main thread, where it holds up no
 * request. Threads start on demand, and an idle one does not keep the process
 * alive. `scratchMb` is a thread's room for short-lived objects.
 */
export function onThreads(module, { threads, scratchMb, workerData }) {
    const pool = new Piscina({
        filename: module.href,
        workerData,
        minThreads: 0,
        maxThreads: threads,
        idleTimeout: Infinity,
        resourceLimits: {
            maxYoungGenerationSizeMb: scratchMb,
            maxOldGenerationSizeMb: MAX_HEAP_MB,
        },
    });
    return (task) => pool.run(task);
}
