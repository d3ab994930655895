import { getRandomBytes } from 'expo-crypto';
import { v4 as uuid } from 'uuid';
import { create } from 'zustand';
import { reportError } from '../crash-reports';
import { readAllJson, readJson, removeJson, writeJson } from '../storage';
import { removeBytes, writeBytes } from './file-store';

/** An upload's `localPath` names both its file and its record in AsyncStorage. */
const FOLDER = 'upload-queue/';

/** The pending uploads of every account on this device, oldest first. */
export const useUploadStore = create(() => ({
    uploads: [],
    isRestored: false,
    isSending: false,
}));

const change = (update) =>
    useUploadStore.setState(({ uploads }) => ({ uploads: update(uploads) }));

const isQueued = ({ id }) =>
    useUploadStore.getState().uploads.some((each) => each.id === id);

/** Another browser tab may have sent or discarded it. */
export const isStored = async ({ localPath }) =>
    (await readJson(localPath)) !== null;

export async function restoreUploads() {
    try {
        const stored = await readAllJson(FOLDER);

        change((uploads) =>
            [...stored.filter((each) => !isQueued(each)), ...uploads].sort(
                (a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt),
            ),
        );
    } catch (error) {
        reportError(error);
    }
    useUploadStore.setState({ isRestored: true });
}

/** Resolves once the file and its record are on disk. */
export async function addUpload(details, bytes) {
    const id = uuid({ random: getRandomBytes(16) });
    const upload = {
        ...details,
        id,
        localPath: FOLDER + id,
        createdAt: new Date().toISOString(),
        attempts: 0,
        refusal: null,
    };

    try {
        await writeBytes(upload.localPath, bytes);
        await writeJson(upload.localPath, upload);
    } catch (cause) {
        await removeBytes(upload.localPath).catch(reportError);
        throw Object.assign(new Error('The file was not saved.', { cause }), {
            code: 'storage_full',
        });
    }
    change((uploads) => [...uploads.filter((each) => each.id !== id), upload]);

    return upload;
}

export async function updateUpload(upload, changes) {
    const updated = { ...upload, ...changes };

    change((uploads) =>
        uploads.map((each) => (each.id === upload.id ? updated : each)),
    );
    if ((await isStored(upload)) && isQueued(upload)) {
        await writeJson(upload.localPath, updated);
    }
}

export async function removeUpload({ id, localPath }) {
    change((uploads) => uploads.filter((each) => each.id !== id));
    await removeJson(localPath);
    await removeBytes(localPath);
}
