import { dateOf, toIso } from '@tachomira/hours';
import { cardKey, DECODER_VERSION } from '@tachomira/tachograph';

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
