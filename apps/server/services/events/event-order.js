import { eventType } from '@tachomira/tachograph';

const GROUP_ORDER = ['tampering', 'overspeed', 'event', 'fault'];

/** Cutting the power, or fooling the motion sensor or satellite receiver, is how driving gets hidden. */
const GROUPS = {
    power_cut: 'tampering',
    motion_conflict: 'tampering',
    motion_data_error: 'tampering',
    gnss_anomaly: 'tampering',
    unit_security: 'tampering',
    sensor_security: 'tampering',
    overspeed: 'overspeed',
    unit_fault: 'fault',
    card_fault: 'fault',
};

export const groupOf = ({ code }) => GROUPS[eventType(code)] ?? 'event';

const rankOf = (event) => GROUP_ORDER.indexOf(groupOf(event));

/** Signs of tampering first, and the newest first in each group. Zero for two records of one event. */
export const compareEvents = (a, b) =>
    rankOf(a) - rankOf(b) || b.start - a.start || a.code - b.code;

/** A valid file's record first, then the fullest. The last test keeps upload order out of it. */
const compareRecords = (a, b) =>
    a.unverified - b.unverified ||
    (b.maxKmh ?? 0) - (a.maxKmh ?? 0) ||
    (b.durationSeconds ?? -1) - (a.durationSeconds ?? -1) ||
    Boolean(b.vehicleId) - Boolean(a.vehicleId) ||
    JSON.stringify(a).localeCompare(JSON.stringify(b));

/** Each event once and in order, however many cards and downloads recorded it. */
export const distinctEvents = (records) =>
    records
        .toSorted((a, b) => compareEvents(a, b) || compareRecords(a, b))
        .filter(
            (record, index, all) =>
                index === 0 || compareEvents(all[index - 1], record) !== 0,
        );
