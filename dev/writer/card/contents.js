import { CARD_TYPES } from '@tachomira/tachograph';
import { findMarks, writeMark } from '../changes.js';
import { DEFAULT_VEHICLE, withDefaults } from '../defaults.js';
import * as field from '../fields.js';
import { DAY, toMinutes } from '../timeline.js';
import { RING_SIZE, writeActivityRing } from './activity-ring.js';

const { join, uint } = field;

const VALIDITY = 5 * 365 * DAY;
const BIRTH_DATE = [0x19, 0x80, 0x01, 0x01];
const STRUCTURE_VERSIONS = { 1: [0, 0], '2v1': [1, 0], '2v2': [1, 1] };

/** How many records the largest cards hold (Appendix 2, TCS_150 and TCS_155). */
const CAPACITY = {
    eventsPerType: 12,
    faultsPerType: 24,
    vehicleUses: 200,
    places: 112,
    positions: 336,
    conditions: 112,
    vehicleUnits: 200,
    borderCrossings: 1120,
    loadOperations: 1624,
    loadTypes: 336,
};

const capacities = (...names) => names.map((name) => uint(2, CAPACITY[name]));

const application = ({ card, generation, isSmart }) =>
    join(
        CARD_TYPES.indexOf(card.cardType),
        STRUCTURE_VERSIONS[generation],
        CAPACITY.eventsPerType,
        CAPACITY.faultsPerType,
        uint(2, RING_SIZE),
        capacities('vehicleUses'),
        isSmart
            ? capacities('places', 'positions', 'conditions', 'vehicleUnits')
            : CAPACITY.places,
    );

const applicationV2 = () =>
    join(
        uint(2, 8),
        capacities('borderCrossings', 'loadOperations', 'loadTypes'),
        uint(2, 3072),
    );

function identity({ card }) {
    const issued = card.cardExpiry && toMinutes(card.cardExpiry) - VALIDITY;
    return join(
        field.nation(card.issuingState),
        field.ascii(16, card.cardNumber),
        field.name('TEST AUTHORITY'),
        [issued, issued, card.cardExpiry].map(field.time),
        field.name(card.surname),
        field.name(card.firstNames),
        BIRTH_DATE,
        field.ascii(2, 'en'),
    );
}

const event = (record) =>
    join(
        field.eventCode(record),
        field.eventTimes(record),
        field.registration(withDefaults(DEFAULT_VEHICLE, record)),
    );

const vehicleUse = (record, isSmart) =>
    join(
        [record.odometerStartKm, record.odometerEndKm].map(field.odometer),
        [record.start, record.end].map(field.time),
        field.registration(withDefaults(DEFAULT_VEHICLE, record)),
        field.zeros(2),
        isSmart ? field.ascii(17, record.vin) : [],
    );

const place = (record, isSmart) =>
    join(
        field.time(record.time),
        record.type === 'end' ? 1 : 0,
        field.nation(record.nation),
        0,
        field.odometer(record.odometerKm),
        isSmart ? field.gnssPlace(record) : [],
    );

const borderCrossing = (record) =>
    join(
        [record.from, record.to].map(field.nation),
        field.gnssPlace(record),
        1,
        field.odometer(record.odometerKm),
    );

/** The newest records that fit. Spare bytes at the start point to the last one. */
function list(records, write, { size, isSmart }) {
    if (records.length === 0) return null;

    const recordSize = write(records[0], isSmart).length;
    const kept = records.slice(-Math.floor(size / recordSize));
    const headSize = size % recordSize;
    const head = headSize ? [uint(headSize, kept.length - 1)] : [];
    const written = kept.map((record) => write(record, isSmart));
    return Buffer.concat([...head, ...written], size);
}

/** How each elementary file is written. Any other, or one that gives null, is blank. */
export const CONTENTS = {
    application,
    applicationV2,
    identity,
    cardCertificate: ({ chain }) => chain.equipment,
    signCertificate: ({ chain }) => chain.equipment,
    stateCertificate: ({ chain }) => chain.state,
    linkCertificate: ({ chain }) =>
        chain.link ?? field.zeros(chain.state.length),
    activity: ({ card }) => writeActivityRing(card),
    events: (file) => list(file.card.events, event, file),
    faults: (file) => list(file.card.faults, event, file),
    vehicleUses: (file) => list(file.card.vehicleUses, vehicleUse, file),
    places: (file) => list(file.card.places, place, file),
    borderCrossings: (file) =>
        list(file.card.borderCrossings, borderCrossing, file),
    conditions: (file) =>
        list(findMarks(file.card.activities, file.isSmart), writeMark, file),
};
