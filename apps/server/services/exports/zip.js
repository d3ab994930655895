import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { ZipFile } from 'yazl';

/** Other requests get their turn while a long list is added. */
const ENTRIES_PER_TURN = 1000;

/**
 * yazl counts a ZIP64 ending into the length once the directory passes 64 kB, but writes one
 * only if told to. Our names cannot reach that size with this many entries or fewer.
 */
const MOST_WITHOUT_ZIP64 = 300;

/**
 * Streams `entries` of `{ name, size, modifiedAt }`. They are stored, not compressed, so the
 * length is known at once. `load(entry)` runs only when the client has taken the entry before.
 */
export async function streamZip(entries, load) {
    const zip = new ZipFile();
    const body = zip.outputStream;
    zip.on('error', (error) => body.destroy(error));
    // Loading waits for the reply to be piped, since an error before that would have no listener.
    const wanted = new Promise((resolve) => body.once('resume', resolve));

    for (const [index, entry] of entries.entries()) {
        if (index % ENTRIES_PER_TURN === 0) await setImmediate();
        const { name, size, modifiedAt } = entry;
        const options = { size, mtime: new Date(modifiedAt), compress: false };
        zip.addReadStreamLazy(name, options, (give) => {
            if (body.destroyed) return;
            wanted
                .then(() => load(entry))
                .then((bytes) => give(null, Readable.from(bytes)), give);
        });
    }

    const forceZip64Format = entries.length > MOST_WITHOUT_ZIP64;
    const length = await new Promise((resolve) =>
        zip.end({ forceZip64Format }, resolve),
    );
    return { body, length };
}
