import { CARD_OUT, CO_DRIVER, CREW, writeChanges } from '../changes.js';
import { join, uint, zeros } from '../fields.js';
import { distanceKm, splitByDay, startOfDay, toMinutes } from '../timeline.js';

export const RING_SIZE = 13776;

const HEADER_SIZE = 12;

const STATUS = {
    gap: CARD_OUT,
    statusOf: ({ manual, crew, slot }) =>
        (slot === 'coDriver' ? CO_DRIVER : 0) |
        (manual ? CARD_OUT : 0) |
        (manual || crew ? CREW : 0),
};

const toBcd = (number) => parseInt(String(number % 10000), 16);

/** One CardActivityDailyRecord (2.9) for each day with an activity. */
function writeDays({ activities, distances }) {
    const days = splitByDay(activities);
    // A withdrawal ends the last activity, even if that takes a day of its own.
    const lastDay = activities.length > 0 && startOfDay(activities.at(-1).end);
    if (lastDay && !days.has(lastDay)) days.set(lastDay, []);

    const statedKm = new Map(
        Object.entries(distances).map(([date, km]) => [toMinutes(date), km]),
    );
    let previousSize = 0;
    return [...days].map(([day, parts], index) => {
        const changes = writeChanges(day, parts, STATUS);
        const record = zeros(HEADER_SIZE + changes.length);
        record.writeUInt16BE(previousSize, 0);
        record.writeUInt16BE(record.length, 2);
        record.writeUInt32BE(day * 60, 4);
        record.writeUInt16BE(toBcd(index + 1), 8);
        record.writeUInt16BE(statedKm.get(day) ?? distanceKm(parts), 10);
        record.set(changes, HEADER_SIZE);
        previousSize = record.length;
        return record;
    });
}

/** CardDriverActivity (2.17). As on a real card, new days overwrite the oldest. */
export function writeActivityRing(card) {
    const ring = zeros(RING_SIZE);
    const starts = [];
    let written = 0;
    for (const record of writeDays(card)) {
        starts.push(written);
        for (const byte of record) ring[written++ % RING_SIZE] = byte;
    }
    const oldest = starts.find((start) => written - start <= RING_SIZE) ?? 0;
    const newest = starts.at(-1) ?? 0;
    return join(uint(2, oldest % RING_SIZE), uint(2, newest % RING_SIZE), ring);
}
