import { createHash } from 'node:crypto';

/** The same bytes for a label in every process, so that no private key is stored. */
export const seededBytes = (label, size) =>
    createHash('shake256', { outputLength: size })
        .update(`Tachomira test key: ${label}`)
        .digest();

export const keyId = (label) => seededBytes(`${label} id`, 8);
