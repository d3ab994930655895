import { readInt24 } from './bytes.js';

/** Coordinates are ±DDMM.M times ten. */
const toDegrees = (value) => Math.trunc(value / 1000) + (value % 1000) / 600;

/** The GeoCoordinates (2.76) of a GNSSPlaceRecord (2.80), or null with no fix. */
export function readPosition(bytes, at) {
    const latitude = toDegrees(readInt24(bytes, at + 5));
    const longitude = toDegrees(readInt24(bytes, at + 8));
    const isOnEarth = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
    const isBlank = latitude === 0 && longitude === 0;
    return isOnEarth && !isBlank ? { latitude, longitude } : null;
}
