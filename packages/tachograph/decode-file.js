import { decodeCard } from './card/decode-card.js';
import { detectKind } from './detect-kind.js';
import { DecodeError, WARNING_CODES } from './errors.js';
import { DAY } from './types/time.js';
import { decodeVehicle } from './vehicle/decode-vehicle.js';

/** Raise it when the same bytes decode differently; stored files are then read again. */
export const DECODER_VERSION = 1;

/** How far a tachograph's clock may run ahead of the caller's. */
const CLOCK_TOLERANCE = DAY;

const DECODERS = { card: decodeCard, vehicle: decodeVehicle };

/**
 * Turns a driver card or vehicle unit download into records, or throws a
 * DecodeError. Times, `now` included, are whole minutes since 1970 UTC.
 */
export function decodeFile(input, { now = Infinity } = {}) {
    // A plain view, because slicing a Node Buffer is several times slower.
    const bytes = new Uint8Array(input.buffer, input.byteOffset, input.length);
    if (bytes.length === 0) throw new DecodeError('empty_file');

    const kind = detectKind(bytes);
    if (!kind) throw new DecodeError('not_a_tachograph_file');

    const warnings = new Set();
    const latest = now + CLOCK_TOLERANCE;
    const file = DECODERS[kind](bytes, { latest, warnings });
    return {
        kind,
        warnings: WARNING_CODES.filter((code) => warnings.has(code)),
        ...file,
    };
}
