import { readNation } from '../types/nation.js';
import { readPosition } from '../types/position.js';
import { readTime } from '../types/time.js';
import { readOdometer } from '../types/vehicle.js';
import { readRecords } from './records.js';

/** CardBorderCrossingRecord (2.11b). */
export const readBorderCrossings = (file) =>
    readRecords(file, {
        head: 2,
        size: 17,
        timeAt: 2,
        read: (bytes, at) => ({
            from: readNation(bytes, at),
            to: readNation(bytes, at + 1),
            time: readTime(bytes, at + 2),
            position: readPosition(bytes, at + 2),
            odometerKm: readOdometer(bytes, at + 14),
        }),
    });
