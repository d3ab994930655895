// Section numbers throughout this package are those of Appendix 1 to Annex IC
// of Regulation (EU) 2016/799. Integers are big-endian.

export const readUint16 = (bytes, at) => (bytes[at] << 8) | bytes[at + 1];

export const readUint24 = (bytes, at) =>
    (bytes[at] << 16) | readUint16(bytes, at + 1);

export const readInt24 = (bytes, at) => (readUint24(bytes, at) << 8) >> 8;

export const readUint32 = (bytes, at) =>
    bytes[at] * 0x1000000 + readUint24(bytes, at + 1);

/** Download tools fill a file up to a round size with 00 or FF. */
export function isPadding(bytes, from, to = bytes.length) {
    for (let at = from; at < to; at += 1) {
        if (bytes[at] !== 0x00 && bytes[at] !== 0xff) return false;
    }
    return true;
}

export function concatBytes(parts) {
    const size = parts.reduce((sum, part) => sum + part.length, 0);
    const bytes = new Uint8Array(size);
    let at = 0;
    for (const part of parts) {
        bytes.set(part, at);
        at += part.length;
    }
    return bytes;
}
