import { concatBytes, isPadding, readUint16 } from '../types/bytes.js';
import { fileName } from './files.js';

// A card download is a run of blocks: file id (2), appendix (1), length (2)
// and value. A signature follows its data (Appendix 7, DDP_040 to DDP_046).
const HEADER_SIZE = 5;
const SIGNATURE = 0x01;
const SECOND_APPLICATION = 0x02;

/** Some download tools set the appendix's top bit, which means nothing. */
const UNUSED_APPENDIX_BITS = 0x7c;

/** A card downloaded through a tachograph starts with that transfer's tag. */
const TRANSFER_TAG = 0x7606;

// The fullest card has about 40 files, and offsets within one have 15 bits.
const MAX_FILES = 100;
const MAX_FILE_SIZE = 0x8000;

/**
 * Splits a download into `{ application, id, data, signature }`. `flaw` says
 * why reading stopped early, if it did.
 */
export function readCardBlocks(bytes) {
    const blocks = [];
    let at = readUint16(bytes, 0) === TRANSFER_TAG ? 2 : 0;

    while (!isPadding(bytes, at)) {
        const id = readUint16(bytes, at);
        const appendix = bytes[at + 2];
        const size = readUint16(bytes, at + 3);
        const end = at + HEADER_SIZE + size;
        if (id === 0 || appendix & UNUSED_APPENDIX_BITS) {
            return { blocks, flaw: 'stray_bytes' };
        }
        if (end > bytes.length) {
            return { blocks, flaw: fileName(id) ? 'cut_short' : 'stray_bytes' };
        }

        const application = appendix & SECOND_APPLICATION ? 2 : 1;
        const last = blocks.at(-1);
        const value = () => bytes.subarray(at + HEADER_SIZE, end);
        if (!(appendix & SIGNATURE)) {
            if (
                blocks.length === MAX_FILES ||
                (fileName(id) && size > MAX_FILE_SIZE)
            ) {
                return { blocks, flaw: 'too_many_records' };
            }
            blocks.push({ application, id, data: value(), signature: null });
        } else if (last?.id === id && last.application === application) {
            last.signature ??= value();
        }
        at = end;
    }
    return { blocks, flaw: null };
}

function writeBlock(id, appendix, value) {
    const { length } = value;
    return [[id >> 8, id & 0xff, appendix, length >> 8, length & 0xff], value];
}

/** Makes a download from `{ application, id, data, signature? }`. */
export function joinCardFiles(files) {
    const chunks = files.flatMap(({ application, id, data, signature }) => {
        const appendix = application === 2 ? SECOND_APPLICATION : 0;
        return [
            ...writeBlock(id, appendix, data),
            ...(signature
                ? writeBlock(id, appendix | SIGNATURE, signature)
                : []),
        ];
    });
    return concatBytes(chunks);
}
