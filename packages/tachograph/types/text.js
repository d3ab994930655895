import { createSinglebyteDecoder } from '@exodus/bytes/single-byte.js';

/** The code pages of chapter 4. Any other is read as Latin-1. */
const ENCODINGS = {
    1: 'iso-8859-1',
    2: 'iso-8859-2',
    3: 'iso-8859-3',
    5: 'iso-8859-5',
    7: 'iso-8859-7',
    9: 'iso-8859-9',
    13: 'iso-8859-13',
    15: 'iso-8859-15',
    16: 'iso-8859-16',
    80: 'koi8-r',
    85: 'koi8-u',
};
const LATIN_1 = 1;
const NAME_LENGTH = 35;
const CONTROL_CHARACTERS = /[^ -~\u00a0-\uffff]/g;

const decoders = {};

const isFiller = (byte) => byte <= 0x20 || byte === 0xff;

/** Text of a fixed length, without the filler at its end. */
export function readText(bytes, at, length, codePage = LATIN_1) {
    let end = at + length;
    while (end > at && isFiller(bytes[end - 1])) end -= 1;

    const encoding = ENCODINGS[codePage] ?? ENCODINGS[LATIN_1];
    decoders[encoding] ??= createSinglebyteDecoder(encoding, true);
    const text = decoders[encoding](bytes.subarray(at, end));
    return text.replace(CONTROL_CHARACTERS, ' ');
}

/** A code page, then text in it. */
export const readCodedText = (bytes, at, length) =>
    readText(bytes, at + 1, length, bytes[at]).trim();

/** Name (2.99). */
export const readName = (bytes, at) => readCodedText(bytes, at, NAME_LENGTH);

/** HolderName (2.83). */
export function readHolderName(bytes, at) {
    const surname = readName(bytes, at);
    const firstNames = readName(bytes, at + 36);
    const holderName = `${firstNames} ${surname}`.trim();
    return { surname, firstNames, holderName };
}
