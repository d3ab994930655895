import { readSeconds, toMinute } from './time.js';

const GENERAL_EVENTS = {
    0x01: 'invalid_card',
    0x02: 'card_conflict',
    0x03: 'time_overlap',
    0x04: 'driving_without_card',
    0x05: 'insertion_while_driving',
    0x06: 'card_not_closed',
    0x07: 'overspeed',
    0x08: 'power_cut',
    0x09: 'motion_data_error',
    0x0a: 'motion_conflict',
    0x0b: 'time_conflict',
    0x0c: 'radio_error',
    0x0d: 'no_position',
    0x0e: 'gnss_error',
    0x0f: 'gnss_anomaly',
};

/** The other codes are named by their first digit. */
const GROUPS = {
    0x1: 'unit_security',
    0x2: 'sensor_security',
    0x3: 'unit_fault',
    0x4: 'card_fault',
};

export const EVENT_TYPES = [
    ...Object.values(GENERAL_EVENTS),
    ...Object.values(GROUPS),
    'other',
];

/** Names an EventFaultType (2.70). */
export const eventType = (code) =>
    GENERAL_EVENTS[code] ?? GROUPS[code >> 4] ?? 'other';

/** What every event and fault has: a type, and a begin followed by an end. */
export function readEvent(bytes, typeAt, beginAt) {
    const code = bytes[typeAt];
    const begin = readSeconds(bytes, beginAt);
    const end = readSeconds(bytes, beginAt + 4);
    const hasEnded = end !== null && end >= begin;
    return {
        type: eventType(code),
        code,
        start: toMinute(begin),
        end: hasEnded ? toMinute(end) : null,
        durationSeconds: hasEnded ? end - begin : null,
    };
}
