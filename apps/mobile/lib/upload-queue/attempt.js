import { ApiError, uploadFile } from '../api';
import { readBytes } from './file-store';

/** Nobody watches a retry, so a large file may take its time on a weak signal. */
const RETRY_TIMEOUT_MS = 3 * 60_000;

const REFUSING_STATUSES = [400, 403, 404];

/** Only our server's own word settles a file. A hotspot's login page does not. */
function outcomeOf(error) {
    const { code, status, reply } = error;
    const file = reply?.file ?? null;

    if (code === 'already_uploaded') {
        const downloadMoved = Boolean(reply.downloadMoved);

        return { result: 'duplicate', file, downloadMoved };
    }

    const isRefused =
        code === 'file_too_large' ||
        (status === 422 && file) ||
        (REFUSING_STATUSES.includes(status) &&
            reply?.error?.code &&
            code !== 'checksum_mismatch');

    return isRefused
        ? { result: 'refused', code, file }
        : { result: 'waiting', isUnreachable: error.isUnreachable };
}

/** Sends an upload once, to the company that it was queued for. */
export async function attemptUpload(upload, token) {
    const { name, kind, source, readAt, companyId, attempts } = upload;
    const bytes = await readBytes(upload.localPath);

    if (!bytes) {
        return { result: 'refused', code: 'file_missing', file: null };
    }

    try {
        const timeout = attempts > 0 ? RETRY_TIMEOUT_MS : undefined;
        const file = await uploadFile(
            { name, bytes },
            { kind, source, readAt, companyId, token, timeout },
        );

        return { result: 'added', file };
    } catch (error) {
        if (error instanceof ApiError) {
            return outcomeOf(error);
        }
        throw error;
    }
}

/** A file that cannot be parsed is refused, yet the server keeps it. */
export const isOnServer = ({ result, file }) =>
    result === 'duplicate' || Boolean(file);
