import { MAX_FILE_BYTES } from '@tachomira/contract';
import { useSession } from '../session';
import { awaitOutcome, MAX_IN_FLIGHT, retryUploads } from './sender';
import { addUpload, removeUpload, updateUpload, useUploadStore } from './store';

const refused = (code) => ({ result: 'refused', code, file: null });

function currentOwner() {
    const { user, companyId } = useSession.getState();

    return { userId: user?.id, companyId };
}

async function sendPicked({ name, bytes, kind = null }, owner, onLater) {
    if (!owner.userId) {
        return refused('unauthorized');
    }
    if (bytes.length > MAX_FILE_BYTES) {
        return refused('file_too_large');
    }

    return addUpload({ ...owner, name, kind, source: 'manual' }, bytes).then(
        (upload) => awaitOutcome(upload, onLater),
        (error) => refused(error.code),
    );
}

/**
 * Queues a picked file and resolves to its first outcome, whose `result` is
 * `added`, `duplicate`, `refused` or `waiting`. After a wait, `onLater` gets the last.
 */
export function sendFile(file, onLater) {
    retryUploads();

    return sendPicked(file, currentOwner(), onLater);
}

/**
 * Sends many files, taking them from an iterable or async iterable only as
 * fast as they go out. All go to the company that is open at the start.
 * `onOutcome(id, outcome)` names a file by its `id`, and comes twice for one that had to wait.
 */
export async function sendFiles(files, { onOutcome, signal } = {}) {
    const owner = currentOwner();
    const iterator =
        files[Symbol.asyncIterator]?.() ?? files[Symbol.iterator]();

    // Holds the id alone, so that the bytes of waiting files do not stay in memory.
    const reporterOf = (id) => (outcome) => onOutcome?.(id, outcome);

    async function work() {
        while (!signal?.aborted) {
            const { done, value: file } = await iterator.next();

            if (done) {
                return;
            }

            const report = reporterOf(file.id);

            report(await sendPicked(file, owner, report));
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
