import { toMinutes } from '@tachomira/hours';
import { DecodeError, decodeFile } from '@tachomira/tachograph';
import { notFound } from '../../errors.js';
import { verifyBytes } from './verify.js';

export async function loadOriginal({ database }, fileId) {
    const { bytes } = await database
        .selectFrom('fileOriginals')
        .select('bytes')
        .where('fileId', '=', fileId)
        .executeTakeFirstOrThrow(notFound);
    return bytes;
}

/** Days after the upload are impossible, however much later the file is read again. */
const decode = (bytes, uploadedAt) =>
    decodeFile(bytes, { now: toMinutes(uploadedAt) });

/** For a file that is `parsed`. */
export const decodeOriginal = async (context, file) =>
    decode(await loadOriginal(context, file.id), file.uploadedAt);

function tryDecode({ log }, bytes, uploadedAt) {
    try {
        return { decoded: decode(bytes, uploadedAt) };
    } catch (error) {
        if (error instanceof DecodeError)
            return { error: error.code, readable: error.file };
        // The original is kept, and the next version of the decoder tries it again.
        log.error(error, 'The decoder failed');
        return { error: 'file_unreadable' };
    }
}

/** A reading is `{ decoded, verdict }`, or `{ error, readable }` for a file that fails. */
export async function readBytes(context, bytes, uploadedAt) {
    const verifying = verifyBytes(context, bytes);
    const reading = tryDecode(context, bytes, uploadedAt);
    const verdict = await verifying;
    return reading.error ? reading : { ...reading, verdict };
}

export const readOriginal = async (context, file) =>
    readBytes(context, await loadOriginal(context, file.id), file.uploadedAt);
