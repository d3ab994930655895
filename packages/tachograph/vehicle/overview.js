import { readNation } from '../types/nation.js';
import { readSeconds } from '../types/time.js';
import { readPlate, readVin } from '../types/vehicle.js';
import { PART, readPart } from './parts.js';

/** VehicleRegistrationIdentification (2.166). */
const REGISTRATION = {
    size: 15,
    read: (bytes, at) => ({
        nation: readNation(bytes, at),
        plate: readPlate(bytes, at + 1),
    }),
};

/** Version 1 of the second generation leaves the nation out. */
const PLATE = {
    size: 14,
    read: (bytes, at) => ({ nation: null, plate: readPlate(bytes, at) }),
};

/** The vehicle, and the time of the download (DDP_029). */
export function readOverview(block) {
    const [vin = null] = readPart(block, PART.vin, { size: 17, read: readVin });
    const [downloadedAtSeconds = null] = readPart(block, PART.downloadTime, {
        size: 4,
        read: readSeconds,
    });
    const [registration = { nation: null, plate: '' }] = [
        ...readPart(block, PART.registration, REGISTRATION),
        ...readPart(block, PART.plate, REGISTRATION),
        ...readPart(block, PART.plate, PLATE),
    ];
    return {
        generation: block.generation,
        vin,
        downloadedAtSeconds,
        ...registration,
    };
}
