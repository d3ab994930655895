import { readNation } from '../types/nation.js';
import { readPosition } from '../types/position.js';
import { readTime } from '../types/time.js';
import { readOdometer } from '../types/vehicle.js';
import { readRecords } from './records.js';

/** PlaceRecord (2.117): where a daily work period began or ended. */
export const readPlaces = (file, isSmart) =>
    readRecords(file, {
        head: isSmart ? 2 : 1,
        size: isSmart ? 21 : 10,
        read: (bytes, at) => ({
            time: readTime(bytes, at),
            type: bytes[at + 4] % 2 === 0 ? 'begin' : 'end',
            nation: readNation(bytes, at + 5),
            odometerKm: readOdometer(bytes, at + 7),
            position: isSmart ? readPosition(bytes, at + 10) : null,
        }),
    });
