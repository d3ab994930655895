import { readEvent } from '../types/event.js';
import { readNation } from '../types/nation.js';
import { readPlate } from '../types/vehicle.js';
import { readRecords } from './records.js';

/** CardEventRecord (2.20) and CardFaultRecord (2.22), which share a layout. */
export const readEvents = (file) =>
    readRecords(file, {
        size: 24,
        timeAt: 1,
        read: (bytes, at) => ({
            nation: readNation(bytes, at + 9),
            plate: readPlate(bytes, at + 10),
            ...readEvent(bytes, at, at + 1),
        }),
    });
