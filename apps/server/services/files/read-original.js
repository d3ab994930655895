import { dateOf, toIso, toMinutes } from '@tachomira/hours';
import {
    cardKey,
    DecodeError,
    decodeFile,
    DECODER_VERSION,
} from '@tachomira/tachograph';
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

export const instantOrNull = (minute) =>
    minute == null ? null : toIso(minute);

function toMultirange(days) {
    const dates = days.map(({ start }) => dateOf(start));
    return `{${dates.map((date) => `[${date},${date}]`).join()}}`;
}

/** The columns of `files` that a reading fills. */
export function columnsOf({ decoded, verdict, error, readable }) {
    const found = decoded ?? readable ?? {};
    return {
        status: error ? 'failed' : 'parsed',
        error: error ?? null,
        decoderVersion: DECODER_VERSION,
        // Where the bytes do not tell the kind, the sender's word stays.
        ...(found.kind && { kind: found.kind }),
        generation: found.generation ?? null,
        warnings: found.warnings ?? [],
        signature: verdict?.signature ?? null,
        signatureCause: verdict?.cause ?? null,
        failedBlocks: JSON.stringify(verdict?.failedBlocks ?? []),
        newestRecordAt: instantOrNull(found.recordedUntil ?? found.periodEnd),
        periodStart: instantOrNull(found.periodStart),
        periodEnd: instantOrNull(found.periodEnd),
        cardNumber: found.cardNumber ?? null,
        cardKey: found.cardNumber ? cardKey(found.cardNumber) : null,
        issuingState: found.issuingState ?? null,
        holderName: found.holderName || null,
        holderSurname: found.surname || null,
        cardExpiry: found.cardExpiry ?? null,
        vin: found.vin ?? null,
        plate: found.plate || null,
        registrationState: found.nation ?? null,
        tachoSerial: found.tachoSerial ?? null,
        lastCalibration: found.lastCalibration ?? null,
        recordedDays:
            decoded?.kind === 'vehicle' ? toMultirange(decoded.days) : null,
    };
}
