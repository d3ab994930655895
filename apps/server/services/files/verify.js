import { EUROPEAN_ROOTS } from '@tachomira/tachograph/verify';
import { onThreads } from '../../threads.js';

const verifiers = new WeakMap();

const createVerifier = (roots) =>
    onThreads(new URL('verify-worker.js', import.meta.url), {
        threads: 2,
        scratchMb: 3,
        workerData: { roots },
    });

/** Signatures are the costliest part of a file, so they are checked off the main thread. */
export function verifyBytes({ roots = EUROPEAN_ROOTS }, bytes) {
    if (!verifiers.has(roots)) verifiers.set(roots, createVerifier(roots));
    return verifiers.get(roots)(bytes);
}
