import { Piscina } from 'piscina';

/** Far more than any task needs. Under a limit, V8 lets less garbage pile up. */
const MAX_HEAP_MB = 512;
const SPARE_THREAD_IDLE_MS = 5000;

/**
 * Runs a module's default export off the main thread, where it holds up no
 * request. Threads start on demand, and an idle one does not keep the process
 * alive. `scratchMb` is a thread's room for short-lived objects.
 */
export function onThreads(module, { threads, scratchMb, workerData }) {
    const options = {
        filename: module.href,
        workerData,
        minThreads: 1,
        maxThreads: threads,
        idleTimeout: SPARE_THREAD_IDLE_MS,
        resourceLimits: {
            maxYoungGenerationSizeMb: scratchMb,
            maxOldGenerationSizeMb: MAX_HEAP_MB,
        },
    };
    let pool;
    return (task) => (pool ??= new Piscina(options)).run(task);
}
