import { Piscina } from 'piscina';
import { HEAP_LIMIT } from './heap-limit.js';

const SPARE_THREAD_IDLE_MS = 5000;

/**
 * Runs a module's default export off the main thread, where it holds up no
 * request. Threads start on demand, and an idle one does not keep the process
 * alive. `scratchMb` is a thread's room for short-lived objects, and `heapMb`
 * for the rest. Other options go to Piscina.
 */
export function onThreads(module, { threads, scratchMb, heapMb, ...others }) {
    const options = {
        filename: module.href,
        minThreads: 1,
        maxThreads: threads,
        idleTimeout: SPARE_THREAD_IDLE_MS,
        resourceLimits: {
            maxOldGenerationSizeMb: heapMb ?? HEAP_LIMIT.maxOldGenerationSizeMb,
            maxYoungGenerationSizeMb: scratchMb,
        },
        ...others,
    };
    let pool;
    return (...task) => (pool ??= new Piscina(options)).run(...task);
}
