import { readUint24 } from './bytes.js';
import { readCodedText, readText } from './text.js';

const UNSET_ODOMETER = 0xffffff;

/** OdometerShort (2.113), in kilometres. */
export function readOdometer(bytes, at) {
    const km = readUint24(bytes, at);
    return km === UNSET_ODOMETER ? null : km;
}

/** VehicleIdentificationNumber (2.164). A workshop types it, in either case. */
export const readVin = (bytes, at) =>
    readText(bytes, at, 17).trim().toUpperCase() || null;

/** VehicleRegistrationNumber (2.167). */
export const readPlate = (bytes, at) => readCodedText(bytes, at, 13);
