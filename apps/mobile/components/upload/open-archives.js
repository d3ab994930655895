import { unzipSync } from 'fflate';
import { MAX_ZIP_BYTES, MAX_ZIP_ENTRIES, isZipName } from './limits';

class ArchiveLimit extends Error {}

/** Reads the ZIP's directory alone, so one past a limit is refused before anything is unpacked. */
function listEntries(unzip) {
    const entries = [];
    let unpackedBytes = 0;

    unzip((entry) => {
        entries.push(entry);
        unpackedBytes += entry.originalSize;
        if (entries.length > MAX_ZIP_ENTRIES)
            throw new ArchiveLimit('zip_too_many_entries');
        if (unpackedBytes > MAX_ZIP_BYTES)
            throw new ArchiveLimit('zip_too_large');
        return false;
    });

    return entries;
}

/** Goes by position, since two entries may share a name. */
function unpack(unzip, { name, originalSize }, position) {
    let seen = 0;
    const bytes = unzip(() => seen++ === position)[name];
    if (bytes.length !== originalSize)
        throw new Error('The entry is damaged or encrypted.');

    return bytes;
}

async function openArchive({ name, size, read }) {
    if (size > MAX_ZIP_BYTES) return [{ name, problem: 'zip_too_large' }];

    try {
        const archive = await read();
        const unzip = (filter) => unzipSync(archive, { filter });

        return listEntries(unzip)
            .map((entry, position) => ({
                // Some Windows tools write backslashes. A folder is left with no name.
                name: entry.name.split(/[/\\]/).at(-1),
                size: entry.originalSize,
                read: async () => unpack(unzip, entry, position),
                readProblem: 'zip_unreadable',
                problem: isZipName(entry.name) ? 'zip_nested' : undefined,
            }))
            .filter((file) => file.name);
    } catch (error) {
        return [
            {
                name,
                problem:
                    error instanceof ArchiveLimit
                        ? error.message
                        : 'zip_unreadable',
            },
        ];
    }
}

/**
 * Replaces each ZIP among the chosen files with the files in it, which are unpacked only when
 * read. What cannot be used has a `problem`.
 */
export async function openArchives(files) {
    const opened = await Promise.all(
        files.map((file) => (isZipName(file.name) ? openArchive(file) : file)),
    );

    return opened.flat();
}
