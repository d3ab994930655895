import { createHash } from 'node:crypto';
import { ApiError } from '../../errors.js';

export const sha256Of = (bytes) =>
    createHash('sha256').update(bytes).digest('hex');

/** Refuses bytes that are not what the sender hashed. */
export function checkDigest(bytes, digest = '') {
    if (digest.trim().toLowerCase() !== sha256Of(bytes)) {
        throw new ApiError(400, 'checksum_mismatch');
    }
}
