export const uint16Bytes = (value) => [value >> 8, value & 0xff];

export const viewOf = (bytes) =>
    new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
