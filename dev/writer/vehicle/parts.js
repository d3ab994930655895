import {
    CARD_OUT,
    CO_DRIVER,
    CREW,
    findMarks,
    writeChanges,
    writeMark,
} from '../changes.js';
import * as field from '../fields.js';
import { DAY, splitByDay } from '../timeline.js';
import {
    CALIBRATION,
    EVENT,
    FAULT,
    INSERTION,
    OVERSPEED,
    UNIT,
} from './records.js';

// The parts of each block (Appendix 7, DDP_029 to DDP_033). A part has its
// RecordType (2.120) for the second generation, and for the first the size of
// the count before it.

const one = (type, data) => ({ type, countSize: 0, size: data.length, data });

const empty = (type, size) => ({
    type,
    countSize: 1,
    size,
    data: field.zeros(0),
});

function list(type, countSize, layout, records, vehicle) {
    const size = layout.size(vehicle);
    const write = (record) =>
        Buffer.concat([field.join(layout.write(record, vehicle))], size);
    return { type, countSize, size, data: field.join(records.map(write)) };
}

export const certificateParts = ({ state, equipment }) => [
    one(0x04, state),
    one(0x0f, equipment),
];

export function overviewParts(vehicle) {
    const { generation, isSmart, days, downloadedAt } = vehicle;
    return [
        one(0x0a, field.ascii(17, vehicle.vin)),
        generation === '2v1'
            ? one(0x0b, field.codedText(13, vehicle.plate))
            : one(0x24, field.registration(vehicle)),
        one(0x03, field.time(downloadedAt)),
        one(0x13, field.join([days[0], downloadedAt].map(field.time))),
        one(0x02, field.zeros(1)),
        one(0x14, field.zeros(isSmart ? 59 : 58)),
        empty(0x10, 99),
        empty(0x11, 32),
    ];
}

function slotWriter(activities, slotBit) {
    const days = splitByDay(activities);
    return (day) =>
        writeChanges(day, days.get(day) ?? [], {
            gap: slotBit | CARD_OUT,
            statusOf: ({ crew, noCard }) =>
                slotBit | (crew ? CREW : 0) | (noCard ? CARD_OUT : 0),
        });
}

/** The parts of each day's block. */
export function dailyParts(vehicle) {
    const { slots, downloadedAt } = vehicle;
    const marks = findMarks(slots.driver, vehicle.isSmart);
    const writers = [
        slotWriter(slots.driver, 0),
        slotWriter(slots.coDriver, CO_DRIVER),
    ];

    return vehicle.days.map((day) => {
        const dayEnd = Math.min(day + DAY, downloadedAt);
        const insertions = vehicle.insertions.filter(
            ({ start, end }) => start < dayEnd && end > day,
        );
        const changes = field.join(writers.map((write) => write(day)));
        const conditions = field.join(
            marks.filter(({ at }) => at >= day && at < dayEnd).map(writeMark),
        );
        return [
            one(0x06, field.time(day)),
            one(0x05, field.odometer(vehicle.odometerAt(dayEnd))),
            list(0x0d, 2, INSERTION, insertions, vehicle),
            { type: 0x01, countSize: 2, size: 2, data: changes },
            empty(0x1c, 40),
            { type: 0x09, countSize: 2, size: 5, data: conditions },
        ];
    });
}

export const eventParts = (vehicle) => [
    list(0x18, 1, FAULT, vehicle.faults, vehicle),
    list(0x15, 1, EVENT, vehicle.events, vehicle),
    one(0x1a, field.zeros(9)),
    list(0x1b, 1, OVERSPEED, vehicle.overspeeds, vehicle),
    empty(0x1e, 99),
];

/** One minute at a standstill. */
export function speedParts({ downloadedAt }) {
    const data = field.join(field.time(downloadedAt - 1), field.zeros(60));
    return [{ type: 0x12, countSize: 2, size: data.length, data }];
}

export const technicalParts = (vehicle) => [
    list(0x19, 0, UNIT, [vehicle], vehicle),
    one(0x20, field.zeros(vehicle.isSmart ? 28 : 20)),
    list(0x0c, 1, CALIBRATION, vehicle.calibrations, vehicle),
];
