import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { safeFileName } from './file-name';

/** The receiving app may read a file after the sheet closes, so each share removes the one before. */
async function share(name, contents, options) {
    const folder = new Directory(Paths.cache, 'shared');
    if (folder.exists) folder.delete();
    folder.create();

    const file = new File(folder, safeFileName(name));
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
