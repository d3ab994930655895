import { safeFileName } from './file-name';

/** A browser does not say when it has finished reading a download's address. */
const KEEP_URL_MS = 60_000;

/** The browser streams it to disk, and shows the progress among its downloads. */
export function saveFromLink({ url, name }) {
    const link = document.createElement('a');
    link.href = url;
    link.download = safeFileName(name);
    link.click();
}

function download(name, contents, type) {
    const url = URL.createObjectURL(new Blob([contents], { type }));
    saveFromLink({ url, name });
    setTimeout(() => URL.revokeObjectURL(url), KEEP_URL_MS);
}

export async function saveFile({
    name,
    bytes,
    mimeType = 'application/octet-stream',
}) {
    download(name, bytes, mimeType);
}

/** Opens the system's share sheet, or downloads the text where a browser has none. */
export async function shareText({ name, title, text }) {
    try {
        await navigator.share({ title, text });
    } catch (error) {
        const wasClosed = error.name === 'AbortError';
        if (!wasClosed) download(name, text, 'text/plain;charset=utf-8');
    }
}
