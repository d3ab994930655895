export function concatBytes(parts) {
    const bytes = new Uint8Array(
        parts.reduce((total, part) => total + part.length, 0),
    );
    let offset = 0;

    for (const part of parts) {
        bytes.set(part, offset);
        offset += part.length;
    }

    return bytes;
}

export const uint16Bytes = (value) => [value >> 8, value & 0xff];

export const viewOf = (bytes) =>
    new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

/** A big-endian number of any length. */
export const toNumber = (bytes) =>
    bytes.reduce((sum, byte) => sum * 256 + byte, 0);
