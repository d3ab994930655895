import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** Resolves to the chosen files, each `{ name, size, read }`; none if the user backs out. */
export async function pickFiles() {
    // Phones filter by media type, and tachograph files have none of their own.
    const { assets } = await getDocumentAsync({ multiple: true });

    return (assets ?? []).map(({ name, uri }) => {
        const file = new File(uri);

        return { name, size: file.size, read: () => file.bytes() };
    });
}
