import { readUint16 } from '../types/bytes.js';

/** RecordType (2.120). */
export const PART = {
    changes: 0x01,
    slots: 0x02,
    downloadTime: 0x03,
    stateCertificate: 0x04,
    odometer: 0x05,
    date: 0x06,
    signature: 0x08,
    conditions: 0x09,
    vin: 0x0a,
    plate: 0x0b,
    calibrations: 0x0c,
    insertions: 0x0d,
    unitCertificate: 0x0f,
    locks: 0x10,
    controls: 0x11,
    speeds: 0x12,
    period: 0x13,
    previousDownload: 0x14,
    events: 0x15,
    faults: 0x18,
    unit: 0x19,
    overspeedControl: 0x1a,
    overspeeds: 0x1b,
    places: 0x1c,
    clockChanges: 0x1e,
    sensor: 0x20,
    registration: 0x24,
};

const one = (type, size) => ({ type, size, countSize: 0 });
const list8 = (type, size) => ({ type, size, countSize: 1 });
const list16 = (type, size) => ({ type, size, countSize: 2 });
const RSA_SIGNATURE = one(PART.signature, 128);

/** First-generation parts have no header: a list has a count, and that is all. */
const FIXED_LAYOUTS = {
    overview: [
        one(PART.stateCertificate, 194),
        one(PART.unitCertificate, 194),
        one(PART.vin, 17),
        one(PART.registration, 15),
        one(PART.downloadTime, 4),
        one(PART.period, 8),
        one(PART.slots, 1),
        one(PART.previousDownload, 58),
        list8(PART.locks, 98),
        list8(PART.controls, 31),
        RSA_SIGNATURE,
    ],
    activity: [
        one(PART.date, 4),
        one(PART.odometer, 3),
        list16(PART.insertions, 129),
        list16(PART.changes, 2),
        list8(PART.places, 28),
        list16(PART.conditions, 5),
        RSA_SIGNATURE,
    ],
    events: [
        list8(PART.faults, 82),
        list8(PART.events, 83),
        one(PART.overspeedControl, 9),
        list8(PART.overspeeds, 31),
        list8(PART.clockChanges, 98),
        RSA_SIGNATURE,
    ],
    speed: [list16(PART.speeds, 64), RSA_SIGNATURE],
    technical: [
        one(PART.unit, 116),
        one(PART.sensor, 20),
        list8(PART.calibrations, 167),
        RSA_SIGNATURE,
    ],
};

const ARRAY_HEADER_SIZE = 5;

/** The block that each of these parts opens. */
const OPENS = {
    [PART.stateCertificate]: 'overview',
    [PART.date]: 'activity',
    [PART.faults]: 'events',
    [PART.speeds]: 'speed',
    [PART.unit]: 'technical',
};

/** The fullest block has a dozen parts. */
const MAX_PARTS = 32;

function readFixedParts(bytes, from, layout) {
    const parts = [];
    let at = from;
    for (const { type, size, countSize } of layout) {
        const count = [1, bytes[at], readUint16(bytes, at)][countSize] ?? 0;
        const start = at + countSize;
        at = start + size * count;
        if (at > bytes.length) return null;
        parts.push({ type, size, count, start, end: at });
    }
    return parts;
}

/** A second-generation part states its type, record size and count. */
function readRecordArrays(bytes, from, name) {
    // A block's tag is not signed, so it could pass a day off as something else.
    if ((OPENS[bytes[from]] ?? name) !== name) return null;

    const parts = [];
    let at = from;
    while (parts.length < MAX_PARTS) {
        const type = bytes[at];
        const size = readUint16(bytes, at + 1);
        const count = readUint16(bytes, at + 3);
        const start = at + ARRAY_HEADER_SIZE;
        at = start + size * count;
        if (at > bytes.length) return null;
        parts.push({ type, size, count, start, end: at });
        if (type === PART.signature) return parts;
    }
    return null;
}

/** A block's parts, the signature last, or null if they do not fit the file. */
export const readParts = (bytes, from, { name, isSmart }) =>
    isSmart
        ? readRecordArrays(bytes, from, name)
        : readFixedParts(bytes, from, FIXED_LAYOUTS[name]);

export const findPart = (block, type) =>
    block.parts.find((part) => part.type === type);

/**
 * The records of one part. Later versions add fields at a record's end, so it
 * steps by the stated size, and `size` is only what `read` needs.
 */
export function readPart(block, type, { size, read }) {
    const part = findPart(block, type);
    if (!part || part.size < size) return [];

    const records = [];
    for (let at = part.start; at < part.end; at += part.size) {
        records.push(read(block.bytes, at, block.isSmart));
    }
    return records;
}
