import { concatBytes } from '@tachomira/tachograph';
import { viewOf } from '../bytes.js';
import { cardRemoved, isReaderError, unreadable } from '../errors.js';

/** Status words (Appendix 2, TCS_29). */
export const STATUS = {
    ok: 0x9000,
    corruptData: 0x6281,
    endOfFile: 0x6282,
    wrongLength: 0x6700,
    fileNotFound: 0x6a82,
    wrongParameters: 0x6a86,
    offsetPastEnd: 0x6b00,
    nothingLeft: 0x6c00,
};

const MORE_DATA = 0x61;
const EXACT_LENGTH = 0x6c;
const GET_RESPONSE = [0x00, 0xc0, 0x00, 0x00];
const MAX_FETCHES = 32;
const HEADER_SIZE = 4;

async function sendOnce(transmit, apdu) {
    let reply;

    try {
        reply = Uint8Array.from(await transmit(Uint8Array.from(apdu)));
    } catch (cause) {
        throw isReaderError(cause) ? cause : cardRemoved({ cause });
    }

    // Some stacks report a pulled card as an empty reply.
    if (reply.length < 2) {
        throw cardRemoved();
    }

    return {
        data: reply.subarray(0, -2),
        status: viewOf(reply).getUint16(reply.length - 2),
    };
}

/** 6Cxx names the length to ask for. 6C00 means none, not 256. */
async function sendWithExactLength(transmit, apdu) {
    const reply = await sendOnce(transmit, apdu);
    const length = reply.status & 0xff;
    const asksForData = apdu.length === HEADER_SIZE + 1;

    return asksForData && reply.status >> 8 === EXACT_LENGTH && length > 0
        ? sendOnce(transmit, [...apdu.slice(0, HEADER_SIZE), length])
        : reply;
}

/** Sends a command and gathers its whole answer as `{ data, status }`. */
export async function exchange(transmit, apdu) {
    let reply = await sendWithExactLength(transmit, apdu);
    const parts = [reply.data];

    while (reply.status >> 8 === MORE_DATA) {
        if (parts.length > MAX_FETCHES) {
            throw unreadable('The card never finishes its answer.');
        }

        reply = await sendWithExactLength(transmit, [
            ...GET_RESPONSE,
            reply.status & 0xff,
        ]);
        parts.push(reply.data);
    }

    return { data: concatBytes(parts), status: reply.status };
}

export const refusal = (command, status) =>
    unreadable(
        `The card answered ${status.toString(16).toUpperCase()} to ${command}.`,
    );
