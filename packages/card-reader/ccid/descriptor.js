import { viewOf } from '../bytes.js';
import { unreadable } from '../errors.js';

const DEVICE_TYPE = 0x01;
/** A keyboard's HID descriptor has this type too, but another size. */
const CCID_TYPE = 0x21;
const CCID_SIZE = 54;

/** Bits of dwFeatures. */
const AUTOMATIC_VOLTAGE = 0x0c;
const AUTOMATIC_NEGOTIATION = 0x40;
const AUTOMATIC_PPS = 0x80;
const EXCHANGE_LEVEL = 0x70000;
const TPDU_LEVEL = 0x10000;

/** 5 V and 3 V have the same values in bVoltageSupport and bPowerSelect. */
const VOLTAGES = [0x01, 0x02];
const ANY_VOLTAGE = 0x00;

/** Readers that fail at the rate they state, by vendor and product id. */
const RATE_CAPS = new Map([[0x058f_9540, 200_000]]);

export const unsupportedReader = () =>
    unreadable('This kind of reader is not supported.', 'unsupported_reader');

function splitDescriptors(bytes) {
    const descriptors = [];

    for (let at = 0; bytes[at] > 0; at += bytes[at]) {
        descriptors.push(bytes.subarray(at, at + bytes[at]));
    }

    return descriptors;
}

function rateCapOf(device) {
    const view = viewOf(device);
    const id = view.getUint16(8, true) * 0x10000 + view.getUint16(10, true);

    return RATE_CAPS.get(id) ?? Infinity;
}

/** What a reader does by itself, from its raw USB descriptors. */
export function parseDescriptors(bytes) {
    const descriptors = splitDescriptors(bytes);
    const device = descriptors.find(([, type]) => type === DEVICE_TYPE);
    const ccid = descriptors.find(
        (each) => each[1] === CCID_TYPE && each.length === CCID_SIZE,
    );

    if (!device || !ccid) {
        throw unsupportedReader();
    }

    const field = (offset) => viewOf(ccid).getUint32(offset, true);
    const features = field(40);

    // A character-level reader leaves all of T=0 to the host.
    if ((features & EXCHANGE_LEVEL) === 0) {
        throw unsupportedReader();
    }

    return {
        isTpdu: (features & EXCHANGE_LEVEL) === TPDU_LEVEL,
        negotiates: (features & AUTOMATIC_NEGOTIATION) !== 0,
        sendsPps: (features & AUTOMATIC_PPS) !== 0,
        voltages:
            features & AUTOMATIC_VOLTAGE
                ? [ANY_VOLTAGE]
                : VOLTAGES.filter((voltage) => ccid[5] & voltage),
        clockKhz: field(10),
        maxBitsPerSecond: Math.min(field(23), rateCapOf(device)),
    };
}
