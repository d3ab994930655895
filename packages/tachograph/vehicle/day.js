import { readUint16 } from '../types/bytes.js';
import { CONDITION } from '../types/condition.js';
import { readTime, startOfDay } from '../types/time.js';
import { readOdometer } from '../types/vehicle.js';
import { INSERTION } from './insertions.js';
import { PART, readPart } from './parts.js';

const DATE = { size: 4, read: readTime };
const ODOMETER = { size: 3, read: readOdometer };
const CHANGE = { size: 2, read: readUint16 };

/** Units stamp a day with any time in it, often 23:59:59. */
export function readDayStart(block) {
    const [time = null] = readPart(block, PART.date, DATE);
    return time === null ? null : startOfDay(time);
}

/** The activity block of one day (DDP_030). */
export const readDay = (block) => ({
    start: readDayStart(block),
    odometerKm: readPart(block, PART.odometer, ODOMETER)[0] ?? null,
    insertions: readPart(block, PART.insertions, INSERTION),
    changes: readPart(block, PART.changes, CHANGE),
    conditions: readPart(block, PART.conditions, CONDITION),
});
