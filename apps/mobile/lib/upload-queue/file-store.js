import { File, Paths } from 'expo-file-system';

// Paths are kept relative, because iOS moves the document folder with each update.
const fileAt = (localPath) => new File(Paths.document, localPath);

export async function writeBytes(localPath, bytes) {
    const file = fileAt(localPath);

    file.create({ intermediates: true });
    file.write(bytes);
}

/** Resolves to undefined if the file is gone. */
export async function readBytes(localPath) {
    const file = fileAt(localPath);

    return file.exists ? file.bytes() : undefined;
}

export async function removeBytes(localPath) {
    const file = fileAt(localPath);

    if (file.exists) {
        file.delete();
    }
}
