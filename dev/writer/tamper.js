import { detectKind } from '@tachomira/tachograph';
import { RING_SIZE } from './card/activity-ring.js';
import { join, uint } from './fields.js';

const ACTIVITY_HEADER = join(0x05, 0x04, 0x00, uint(2, 4 + RING_SIZE));

/** The oldest day's "length of the previous record". */
function unusedCardByte(bytes) {
    const file = bytes.indexOf(ACTIVITY_HEADER) + ACTIVITY_HEADER.length;
    return file + 4 + bytes.readUInt16BE(file);
}

/** A copy of a written file that decodes the same, but is `invalid`. */
export function tamper(original) {
    const bytes = Buffer.from(original);
    const isCard = detectKind(bytes) === 'card';
    bytes[isCard ? unusedCardByte(bytes) : bytes.length - 1] ^= 0x01;
    return new Uint8Array(bytes);
}
