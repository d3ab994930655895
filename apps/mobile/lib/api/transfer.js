import { toHex } from '@exodus/bytes/hex.js';
import { routes } from '@tachomira/contract';
import { saveFile } from '../save-file';
import { useSession } from '../session/store';
import { TIMEOUT_MS, callApi } from './client';
import { withFilePart } from './file-part';
import { sha256 } from './sha256';

/** A fleet's archive takes far longer than an ordinary call may. */
const DOWNLOAD_TIMEOUT_MS = 10 * 60_000;

/** A large vehicle file gets the time that a weak signal needs, or it would never arrive. */
const SLOWEST_BYTES_PER_MS = 20;

/** Sends `{ name, bytes }` once. Screens use the upload queue, which calls this until it succeeds. */
export async function uploadFile(
    file,
    { source, kind, readAt, ...request } = {},
) {
    // Taken now, so that a change of account or company while hashing cannot redirect the file.
    const { token, companyId } = useSession.getState();
    const headers = {
        // On Android, a form cannot be sent under the type that axios would give it.
        'Content-Type': 'multipart/form-data',
        'X-File-Sha256': toHex(await sha256(file.bytes)),
    };

    return withFilePart(file, (part) => {
        // The name is also a part of its own, because React Native percent-encodes a file's.
        const parts = { name: file.name, source, kind, readAt, file: part };
        const body = new FormData();
        for (const [key, value] of Object.entries(parts)) {
            if (value) body.append(key, value);
        }
        return callApi(routes.uploadFile, {
            token,
            companyId,
            timeout: Math.max(
                TIMEOUT_MS,
                Math.ceil(file.bytes.length / SLOWEST_BYTES_PER_MS),
            ),
            ...request,
            body,
            headers,
        });
    });
}

/** Fetches a route's bytes and lets the user keep them under `name`. */
export async function downloadFile(route, { name, mimeType, ...request }) {
    const buffer = await callApi(route, {
        responseType: 'arraybuffer',
        timeout: DOWNLOAD_TIMEOUT_MS,
        ...request,
    });
    await saveFile({ name, mimeType, bytes: new Uint8Array(buffer) });
}
