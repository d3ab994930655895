import { DEFAULT_HOLDER } from '../defaults.js';
import * as field from '../fields.js';
import { DAY, toMinutes } from '../timeline.js';

const { join, uint, zeros } = field;

const PURPOSES = {
    activation: 1,
    first_installation: 2,
    installation: 3,
    inspection: 4,
    other: 0x80,
};
const CALIBRATION_SIZES = { 1: 167, '2v1': 222, '2v2': 252 };
const UNIT_SIZES = { 1: 116, '2v1': 126, '2v2': 138 };
const INSPECTION_INTERVAL = 730 * DAY;
const WORKSHOP_CARD = {
    ...DEFAULT_HOLDER,
    cardType: 'workshop',
    cardNumber: 'TESTWORKSHOP0100',
};

/** The second generation adds the card's generation to its number (2.74). */
const card = (holder, { isSmart }) =>
    join(field.fullCardNumber(holder), isSmart ? 2 : []);

function cardByNumber(cardNumber, vehicle) {
    const holder = vehicle.drivers.find(
        (each) => each.cardNumber === cardNumber,
    );
    return card(holder ?? { ...DEFAULT_HOLDER, cardNumber }, vehicle);
}

// A layout has a record's size and writes its start. The rest stays zero.

/** VuCardIWRecord (2.177). */
export const INSERTION = {
    size: ({ isSmart }) => (isSmart ? 131 : 129),
    write: ({ holder, slot, start, end }, vehicle) => [
        field.name(holder.surname),
        field.name(holder.firstNames),
        card(holder, vehicle),
        field.time(holder.cardExpiry),
        field.time(start),
        field.odometer(vehicle.odometerAt(start)),
        slot === 'driver' ? 0 : 1,
        end > vehicle.downloadedAt
            ? []
            : [field.time(end), field.odometer(vehicle.odometerAt(end))],
    ],
};

/** VuFaultRecord (2.201). */
export const FAULT = {
    size: ({ isSmart }) => (isSmart ? 90 : 82),
    write(event, vehicle) {
        const cards = [event.cardNumber, event.coDriverCardNumber].map(
            (cardNumber) => cardByNumber(cardNumber, vehicle),
        );
        return [
            field.eventCode(event),
            0,
            field.eventTimes(event),
            cards,
            cards,
        ];
    },
};

/** VuEventRecord (2.198): a fault's fields, and a count of similar events. */
export const EVENT = {
    size: (vehicle) => FAULT.size(vehicle) + 1,
    write: (event, vehicle) => [FAULT.write(event, vehicle), 1],
};

/** VuOverSpeedingEventRecord (2.215). */
export const OVERSPEED = {
    size: ({ isSmart }) => (isSmart ? 32 : 31),
    write: ({ maxKmh = 98, averageKmh = 94, ...event }, vehicle) => [
        field.eventCode({ type: 'overspeed' }),
        4,
        field.eventTimes(event),
        maxKmh,
        averageKmh,
        cardByNumber(event.cardNumber, vehicle),
        1,
    ],
};

/** VuCalibrationRecord (2.174). */
export const CALIBRATION = {
    size: ({ generation }) => CALIBRATION_SIZES[generation],
    write: (
        {
            time,
            purpose = 'inspection',
            workshop = 'TEST WORKSHOP',
            speedLimitKmh = 90,
            odometerKm = 0,
            nextDue = toMinutes(time) + INSPECTION_INTERVAL,
        },
        vehicle,
    ) => [
        PURPOSES[purpose],
        [workshop, ''].map(field.name),
        field.fullCardNumber(WORKSHOP_CARD),
        field.time(WORKSHOP_CARD.cardExpiry),
        field.ascii(17, vehicle.vin),
        field.registration(vehicle),
        zeros(6),
        field.ascii(15, '315/70 R22.5'),
        speedLimitKmh,
        [odometerKm, odometerKm].map(field.odometer),
        [time, time, nextDue].map(field.time),
    ],
};

/** VuIdentification (2.205). */
export const UNIT = {
    size: ({ generation }) => UNIT_SIZES[generation],
    write({ tachoSerial }) {
        if (!/^\d+$/.test(tachoSerial)) {
            throw new Error('A tachograph serial is a whole number.');
        }
        return [
            ['TEST MAKER', ''].map(field.name),
            field.ascii(16, 'TEST UNIT'),
            uint(4, Number(tachoSerial)),
        ];
    },
};
