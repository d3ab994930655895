import { descriptorsOf } from './reader-models.js';
import { createSlot } from './slot.js';

const PACKET_SIZE = 64;
const [ACTIVE, UNPOWERED, NO_CARD] = [0, 1, 2];
const FAILED = 0x40;
const NEEDS_MORE_TIME = 0x80;
const MUTE = 0xfe;

const message = (type, sequence, status, error, data = []) =>
    Uint8Array.of(
        ...[type, data.length & 0xff, data.length >> 8, 0, 0],
        ...[0, sequence, status, error, 0],
        ...data,
    );

/**
 * A USB CCID reader holding `card`, behind the functions of the Android module.
 * Set `isPlugged`, `hasPermission` or `hasCard` at any time, and `refusals` to
 * how often the user says no.
 *
 * `quirks`: staleReplies, voltage, declinesPps, failsWhenFast, refusesParameters, isMute.
 */
export function createSimulatedReader(model, card, quirks = {}) {
    const slot = createSlot(model, card, quirks);
    const packets = [];

    /** By message type: the reply's type, and what makes its data. */
    const handlers = {
        0x61: [0x82, slot.setParameters],
        0x62: [0x80, slot.powerOn],
        0x63: [0x81, slot.powerOff],
        0x65: [0x81, () => []],
        0x6c: [0x82, () => [slot.rate, 0, 0, 0x0a, 0]],
        0x6f: [0x80, slot.transfer],
    };

    /** A reply that fills its last packet is ended by an empty one. */
    function queue(reply) {
        for (let at = 0; at <= reply.length; at += PACKET_SIZE) {
            packets.push(reply.slice(at, at + PACKET_SIZE));
        }
    }

    function respond(request) {
        const [type, handle] = handlers[request[0]];
        const sequence = request[6];
        const command = request.subarray(10);
        const data = reader.hasCard ? handle(request[7], command) : null;
        const power = slot.isPowered ? ACTIVE : UNPOWERED;
        const status = reader.hasCard ? power : NO_CARD;

        if (quirks.staleReplies) {
            queue(message(type, sequence - 1, ACTIVE, 0, [0x6a, 0x82]));
        }
        // Hashing and signing outlast the waiting time.
        if (command[1] === 0x2a) {
            queue(message(type, sequence, NEEDS_MORE_TIME, 2));
        }
        queue(
            data
                ? message(type, sequence, status, 0, data)
                : message(type, sequence, status | FAILED, MUTE),
        );
    }

    function ensure(condition) {
        if (!reader.isPlugged || !condition) {
            throw new Error('The USB device cannot be used.');
        }
    }

    const reader = {
        slot,
        isPlugged: true,
        isOpen: false,
        hasPermission: true,
        refusals: 0,
        hasCard: true,

        findReader: async () =>
            reader.isPlugged
                ? { name: model.name, hasPermission: reader.hasPermission }
                : null,

        requestPermission: async () =>
            (reader.hasPermission ||= reader.refusals-- <= 0),

        async open() {
            ensure(reader.hasPermission);
            reader.isOpen = true;

            return descriptorsOf(model);
        },

        async write(bytes) {
            ensure(reader.isOpen);
            respond(bytes);
        },

        async read() {
            ensure(reader.isOpen);

            return packets.shift() ?? null;
        },

        async close() {
            reader.isOpen = false;
        },
    };

    return reader;
}
