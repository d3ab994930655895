import { MAX_FILE_BYTES } from '@tachomira/contract';
import { useSession } from '../session';
import { awaitOutcome, MAX_IN_FLIGHT, retryUploads } from './sender';
import { addUpload, removeUpload, updateUpload, useUploadStore } from './store';

const refused = (code) => ({ result: 'refused', code, file: null });

function currentOwner() {
    const { user, companyId } = useSession.getState();

    return { userId: user?.id, companyId };
}

async function sendPicked({ name, bytes, kind = null }, owner) {
    if (!owner.userId) {
        return refused('unauthorized');
    }
    if (bytes.length > MAX_FILE_BYTES) {
        return refused('file_too_large');
    }

    return addUpload({ ...owner, name, kind, source: 'manual' }, bytes).then(
        awaitOutcome,
        (error) => refused(error.code),
    );
}

/**
 * Queues a picked file and resolves to its first outcome, whose `result` is
 * `added`, `duplicate`, `refused` or `waiting`.
 */
export function sendFile(file) {
    retryUploads();

    return sendPicked(file, currentOwner());
}

/**
 * Sends many files, taking them from an iterable or async iterable only as
 * fast as they go out. All go to the company that is open at the start.
 */
export async function sendFiles(files, { onOutcome, signal } = {}) {
    const owner = currentOwner();
    const iterator =
        files[Symbol.asyncIterator]?.() ?? files[Symbol.iterator]();

    async function work() {
        while (!signal?.aborted) {
            const { done, value: file } = await iterator.next();

            if (done) {
                return;
            }

            const outcome = await sendPicked(file, owner);

            onOutcome?.(file, outcome);
        }
    }

    retryUploads();
    await Promise.all(Array.from({ length: MAX_IN_FLIGHT }, work));
}

/**
 * Queues a card read for one company. Resolves once it is on disk, to the
 * upload and a promise of its first outcome.
 */
export async function queueRead({ bytes, readAt, ...details }) {
    retryUploads();

    const upload = await addUpload(
        {
            ...details,
            kind: 'card',
            source: 'reader',
            readAt: readAt.toISOString(),
        },
        bytes,
    );

    return { upload, outcome: awaitOutcome(upload) };
}

/** Gives a refused file another chance, as after a card number is corrected. */
export async function resendUpload(upload) {
    await updateUpload(upload, { refusal: null });
    retryUploads();
}

/** The files of a deleted account could never be sent, or seen. */
export const discardUploadsOf = (userId) =>
    Promise.all(
        useUploadStore
            .getState()
            .uploads.filter((upload) => upload.userId === userId)
            .map(removeUpload),
    );
