import { readNation } from '../types/nation.js';
import { readTime } from '../types/time.js';
import { readOdometer, readPlate, readVin } from '../types/vehicle.js';
import { readRecords } from './records.js';

/** CardVehicleRecord (2.37). */
export const readVehicleUses = (file, isSmart) =>
    readRecords(file, {
        head: 2,
        size: isSmart ? 48 : 31,
        timeAt: 6,
        read: (bytes, at) => ({
            odometerStartKm: readOdometer(bytes, at),
            odometerEndKm: readOdometer(bytes, at + 3),
            start: readTime(bytes, at + 6),
            end: readTime(bytes, at + 10),
            nation: readNation(bytes, at + 14),
            plate: readPlate(bytes, at + 15),
            vin: isSmart ? readVin(bytes, at + 31) : null,
        }),
    });
