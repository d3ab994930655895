import { readUint16 } from '../types/bytes.js';

/** The elementary files of a driver card (Appendix 2, TCS_148 to TCS_155). */
export const FILE_IDS = {
    icc: 0x0002,
    ic: 0x0005,
    application: 0x0501,
    events: 0x0502,
    faults: 0x0503,
    activity: 0x0504,
    vehicleUses: 0x0505,
    places: 0x0506,
    currentUse: 0x0507,
    control: 0x0508,
    download: 0x050e,
    identity: 0x0520,
    licence: 0x0521,
    conditions: 0x0522,
    vehicleUnits: 0x0523,
    positions: 0x0524,
    applicationV2: 0x0525,
    placeAuthentications: 0x0526,
    positionAuthentications: 0x0527,
    borderCrossings: 0x0528,
    loadOperations: 0x0529,
    loadTypes: 0x0530,
    cardCertificate: 0xc100,
    signCertificate: 0xc101,
    stateCertificate: 0xc108,
    linkCertificate: 0xc109,
};

const NAMES = new Map(Object.entries(FILE_IDS).map(([name, id]) => [id, name]));

export const fileName = (id) => NAMES.get(id) ?? null;

// A size is a function of the application's files, a Map from id to bytes,
// because each card states in its identification how many records it holds.
const count8 = (at) => (files) => files.get(FILE_IDS.application)[at];
const count16 = (at) => (files) =>
    readUint16(files.get(FILE_IDS.application), at);
const countV2 = (at) => (files) =>
    readUint16(files.get(FILE_IDS.applicationV2), at);

const fixed = (size) => () => size;
const list = (head, record, count) => (files) => head + record * count(files);
const BY_CURVE = fixed(null);

const OPTIONAL = { mandatory: false };

const unsigned = (name, size, options) => ({
    id: FILE_IDS[name],
    name,
    size,
    signed: false,
    mandatory: true,
    ...options,
});
const signed = (...file) => ({ ...unsigned(...file), signed: true });

export const MASTER_FILES = [
    unsigned('icc', fixed(25), OPTIONAL),
    unsigned('ic', fixed(8), OPTIONAL),
];

const GENERATION_1 = [
    signed('application', fixed(10)),
    unsigned('cardCertificate', fixed(194)),
    unsigned('stateCertificate', fixed(194)),
    signed('identity', fixed(143)),
    signed('licence', fixed(53), OPTIONAL),
    signed('events', list(0, 6 * 24, count8(3))),
    signed('faults', list(0, 2 * 24, count8(4))),
    signed('activity', list(4, 1, count16(5))),
    signed('vehicleUses', list(2, 31, count16(7))),
    signed('places', list(1, 10, count8(9))),
    signed('currentUse', fixed(19), OPTIONAL),
    signed('control', fixed(46)),
    signed('conditions', fixed(280)),
];

const GENERATION_2V1 = [
    signed('application', fixed(17)),
    unsigned('signCertificate', BY_CURVE),
    unsigned('stateCertificate', BY_CURVE),
    unsigned('linkCertificate', BY_CURVE, OPTIONAL),
    signed('identity', fixed(143)),
    signed('licence', fixed(53), OPTIONAL),
    signed('events', list(0, 11 * 24, count8(3))),
    signed('faults', list(0, 2 * 24, count8(4))),
    signed('activity', list(4, 1, count16(5))),
    signed('vehicleUses', list(2, 48, count16(7))),
    signed('places', list(2, 21, count16(9))),
    signed('currentUse', fixed(19), OPTIONAL),
    signed('control', fixed(46)),
    signed('conditions', list(2, 5, count16(13))),
    signed('vehicleUnits', list(2, 10, count16(15))),
    signed('positions', list(2, 18, count16(11))),
];

const GENERATION_2V2 = [
    ...GENERATION_2V1,
    signed('applicationV2', fixed(10)),
    signed('placeAuthentications', list(2, 5, count16(9))),
    signed('positionAuthentications', list(2, 5, count16(11))),
    signed('borderCrossings', list(2, 17, countV2(2))),
    signed('loadOperations', list(2, 20, countV2(4))),
    signed('loadTypes', list(2, 5, countV2(6))),
];

const FILES = { 1: GENERATION_1, '2v1': GENERATION_2V1, '2v2': GENERATION_2V2 };

/** The files that a download takes from one application (Appendix 7, DDP_035). */
export const listCardFiles = (generation) => FILES[generation];
