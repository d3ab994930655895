import { concatBytes } from '@tachomira/tachograph';
import { unreadable } from '../errors.js';
import { readBinary } from './commands.js';
import { refusal, STATUS } from './exchange.js';

/** Some readers take only 263-byte messages. */
const MAX_READ = 240;
/** A higher offset would address another file (TCS_49). */
const MAX_OFFSET = 0x7fff;

const WITH_DATA = [STATUS.ok, STATUS.corruptData];
const AT_END = [
    STATUS.endOfFile,
    STATUS.wrongLength,
    STATUS.wrongParameters,
    STATUS.offsetPastEnd,
    STATUS.nothingLeft,
];

const tooLarge = () => unreadable('A file is larger than any driver card has.');

/** Reads the selected file from its start, for as far as it is asked to. */
export function createFileCursor(transmit, onCorruptData) {
    const parts = [];
    let offset = 0;
    let step = MAX_READ;
    let isAtEnd = false;

    async function readNext(length) {
        if (offset > MAX_OFFSET) {
            throw tooLarge();
        }

        const { data, status } = await readBinary(transmit, offset, length);

        if (!WITH_DATA.includes(status) && !AT_END.includes(status)) {
            throw refusal('READ BINARY', status);
        }
        // A refusal gives no hint of how much is left, so close in on it.
        if (data.length === 0 && length > 1) {
            step = length >> 1;
            return;
        }
        if (status === STATUS.corruptData) {
            onCorruptData?.();
        }

        parts.push(data);
        offset += data.length;
        isAtEnd = data.length === 0 || AT_END.includes(status);
    }

    /** The file's first `size` bytes, or all of a shorter file. */
    async function readUpTo(size) {
        while (!isAtEnd && offset < size) {
            await readNext(Math.min(step, size - offset));
        }

        return concatBytes(parts);
    }

    /**
     * A signature covers the whole file, so the card must confirm a likely size
     * by refusing one byte more. The sizes are tried smallest first.
     */
    async function readWhole(...likelySizes) {
        for (const size of likelySizes) {
            if (size > MAX_OFFSET) {
                throw tooLarge();
            }

            await readUpTo(size);
            await readUpTo(size + 1);
        }

        return readUpTo(Infinity);
    }

    return { readUpTo, readWhole };
}
