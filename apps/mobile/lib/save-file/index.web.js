import { safeFileName } from './file-name';

/** A browser does not say when it has finished reading a download's address. */
const KEEP_URL_MS = 60_000;

function download(name, contents, type) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([contents], { type }));
    link.download = safeFileName(name);
    link.click();
    setTimeout(() => URL.revokeObjectURL(link.href), KEEP_URL_MS);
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
