import { EUROPEAN_ROOTS } from '@tachomira/tachograph/verify';
import { Piscina } from 'piscina';

const pools = new WeakMap();

/** Threads start with the first file, and an idle one does not keep the process alive. */
const createPool = (roots) =>
    new Piscina({
        filename: new URL('verify-worker.js', import.meta.url).href,
        workerData: { roots },
        minThreads: 1,
        maxThreads: 2,
        idleTimeout: 60_000,
    });

/** Signatures are the costliest part of a file, so they are checked off the main thread. */
export function verifyBytes({ roots = EUROPEAN_ROOTS }, bytes) {
    if (!pools.has(roots)) pools.set(roots, createPool(roots));
    return pools.get(roots).run(bytes);
}
