// CCID bulk messages: type, length (4 bytes), slot, sequence, 3 bytes, data.
import { concatBytes } from '@tachomira/tachograph';
import { viewOf } from '../bytes.js';
import { unreadable } from '../errors.js';

export const MESSAGE = {
    setParameters: 0x61,
    powerOn: 0x62,
    powerOff: 0x63,
    getSlotStatus: 0x65,
    getParameters: 0x6c,
    transferBlock: 0x6f,
};

const HEADER_SIZE = 10;
/** 256 bytes and a status word. */
const MAX_DATA_SIZE = 258;

const CARD_STATE = 0x03;
const NO_CARD = 0x02;
const COMMAND_STATE = 0xc0;
const FAILED = 0x40;
const NEEDS_MORE_TIME = 0x80;

/** What the reader itself may take, on top of the card's waiting time. */
const READER_TIME_MS = 5000;
/** Ends the wait for a reader that only ever stalls or repeats itself. */
const MAX_PACKETS = 1000;

// Counts on across connections, so that a reply which an earlier one left in
// the reader cannot pass for a fresh one.
let sequence = 0;

function frame({ type, parameter = 0, data = [] }, number) {
    const header = Uint8Array.of(type, 0, 0, 0, 0, 0, number, parameter, 0, 0);

    viewOf(header).setUint32(1, data.length, true);

    return concatBytes([header, data]);
}

/** Splits gathered bytes into whole replies and the start of the next. */
function splitReplies(bytes) {
    const replies = [];
    let rest = bytes;

    while (rest.length >= HEADER_SIZE) {
        const dataSize = viewOf(rest).getUint32(1, true);

        // No header, but the tail of a reply that nobody waited for.
        if (dataSize > MAX_DATA_SIZE) {
            return { replies, rest: [] };
        }
        if (rest.length < HEADER_SIZE + dataSize) {
            break;
        }
        replies.push(rest.subarray(0, HEADER_SIZE + dataSize));
        rest = rest.subarray(HEADER_SIZE + dataSize);
    }

    return { replies, rest };
}

/** Sends one message and resolves to the reader's final reply to it. */
export async function request(pipe, message, cardTimeMs = 0) {
    sequence = (sequence + 1) & 0xff;
    const number = sequence;
    let gathered = [];
    let patience = 1;

    await pipe.write(frame(message, number));

    for (let packets = 0; packets < MAX_PACKETS; packets += 1) {
        const packet = await pipe.read(
            (READER_TIME_MS + cardTimeMs) * patience,
        );

        if (!packet) {
            break;
        }

        const { replies, rest } = splitReplies(concatBytes([gathered, packet]));
        gathered = rest;

        for (const reply of replies.filter((each) => each[6] === number)) {
            if ((reply[7] & COMMAND_STATE) !== NEEDS_MORE_TIME) {
                return {
                    hasCard: (reply[7] & CARD_STATE) !== NO_CARD,
                    hasFailed: (reply[7] & COMMAND_STATE) === FAILED,
                    protocol: reply[9],
                    data: reply.subarray(HEADER_SIZE),
                };
            }
            patience = Math.max(reply[8], 1);
        }
    }

    throw unreadable('The reader stopped answering.');
}
