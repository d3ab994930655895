import { getDocumentAsync } from 'expo-document-picker';
import { fromBrowserFile } from './browser-file';
import { EXTENSIONS } from './limits';

// Browsers on phones filter by media type, and know none of these extensions.
const TYPES = [...EXTENSIONS, '.zip', 'application/octet-stream'];

/** Resolves to the chosen files, each `{ name, size, read }`; none if the user backs out. */
export async function pickFiles() {
    const { assets } = await getDocumentAsync({
        type: TYPES,
        multiple: true,
        base64: false,
    });

    return (assets ?? []).map(({ file }) => fromBrowserFile(file));
}
