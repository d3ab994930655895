import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-name';

let downloadsUnderWay = 0;

/** The receiving app may read a file after the sheet closes, so each share removes the one before. */
function fileToShare(name) {
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists && downloadsUnderWay === 0) folder.delete();
    if (!folder.exists) folder.create();

    const file = new File(folder, safeFileName(name));
    if (file.exists) file.delete();
    return file;
}

async function share(name, contents, options) {
    const file = fileToShare(name);
    file.create();
    file.write(contents);
    await shareAsync(file.uri, options);
}

/** Opens the share sheet, from which a phone saves or sends a file. */
export const saveFile = ({ name, bytes, mimeType }) =>
    share(name, bytes, { mimeType, dialogTitle: name });

/** On Android, expo-sharing shares only files. */
export const shareText = ({ name, title, text }) =>
    share(name, text, {
        mimeType: 'text/plain',
        UTI: 'public.plain-text',
        dialogTitle: title,
    });

/** Streams an address to disk, then shares it. `onProgress` gets a share from 0 to 1, if the length is known. */
export async function saveFromLink({ url, name, mimeType, onProgress }) {
    const file = fileToShare(name);
    downloadsUnderWay += 1;
    try {
        await File.downloadFileAsync(url, file, {
            onProgress({ bytesWritten, totalBytes }) {
                if (totalBytes > 0) onProgress(bytesWritten / totalBytes);
            },
        });
    } finally {
        downloadsUnderWay -= 1;
    }
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
