/** One reader of each kind. Ids and dwFeatures are those of the real models. */
export const READER_MODELS = {
    tpduWithPps: {
        name: 'ACR39U',
        id: [0x072f, 0xb100],
        features: 0x100b2,
        clockKhz: 4800,
        maxRate: 826_000,
    },
    tpduHostPps: {
        name: 'IDBridge CT30',
        id: [0x08e6, 0x3437],
        features: 0x10230,
        clockKhz: 4000,
        maxRate: 344_086,
    },
    shortApdu: {
        name: 'Omnikey 3021',
        id: [0x076b, 0x3021],
        features: 0x207b2,
        clockKhz: 4800,
        maxRate: 412_903,
    },
    // It states a rate that it cannot keep.
    extendedApdu: {
        name: 'Alcor AU9540',
        id: [0x058f, 0x9540],
        features: 0x404be,
        clockKhz: 3700,
        maxRate: 688_172,
        workingRate: 200_000,
    },
};

/** Device, configuration, interface, CCID class and two bulk endpoints. */
export function descriptorsOf({ id, features, clockKhz, maxRate }) {
    const device = new DataView(new ArrayBuffer(18));
    const ccid = new DataView(new ArrayBuffer(54));

    device.setUint16(0, 0x1201);
    device.setUint16(8, id[0], true);
    device.setUint16(10, id[1], true);

    ccid.setUint16(0, 0x3621);
    ccid.setUint8(5, 0x07);
    ccid.setUint32(6, 0x03, true);
    ccid.setUint32(10, clockKhz, true);
    ccid.setUint32(23, maxRate, true);
    ccid.setUint32(40, features, true);
    ccid.setUint32(44, 271, true);

    return Uint8Array.of(
        ...new Uint8Array(device.buffer),
        ...[9, 2, 86, 0, 1, 1, 0, 0x80, 50],
        ...[9, 4, 0, 0, 2, 0x0b, 0, 0, 0],
        ...new Uint8Array(ccid.buffer),
        ...[7, 5, 0x01, 2, 64, 0, 0],
        ...[7, 5, 0x82, 2, 64, 0, 0],
    );
}
