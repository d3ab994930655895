import { readUint32 } from '../types/bytes.js';
import { readName } from '../types/text.js';
import { isPossible, readTime, toDate } from '../types/time.js';
import { readOdometer } from '../types/vehicle.js';
import { PART, readPart } from './parts.js';

/** CalibrationPurpose (2.8). */
const PURPOSES = {
    1: 'activation',
    2: 'first_installation',
    3: 'installation',
    4: 'inspection',
};

/** The purposes that start the two years until the next inspection. */
const FULL_CALIBRATIONS = ['first_installation', 'installation', 'inspection'];

/** VuCalibrationRecord (2.174). Its time is the clock's new one, else its old. */
const CALIBRATION = {
    size: 167,
    read: (bytes, at) => ({
        purpose: PURPOSES[bytes[at]] ?? 'other',
        workshop: readName(bytes, at + 1),
        speedLimitKmh: bytes[at + 148],
        odometerKm: readOdometer(bytes, at + 152),
        time: readTime(bytes, at + 159) ?? readTime(bytes, at + 155),
        nextDue: toDate(readTime(bytes, at + 163)),
    }),
};

/** The serial number (2.72) in VuIdentification (2.205). */
const SERIAL = { size: 96, read: (bytes, at) => readUint32(bytes, at + 88) };
const UNSET_SERIALS = [0, 0xffffffff];

/** The tachograph and its calibrations (DDP_033). */
export function readTechnicalBlock(block, latest) {
    const records = (type, layout) =>
        block ? readPart(block, type, layout) : [];

    const [serial = 0] = records(PART.unit, SERIAL);
    const calibrations = records(PART.calibrations, CALIBRATION)
        .filter(({ time }) => isPossible(time, latest))
        .sort((a, b) => a.time - b.time);
    const last = calibrations.findLast(({ purpose }) =>
        FULL_CALIBRATIONS.includes(purpose),
    );
    return {
        tachoSerial: UNSET_SERIALS.includes(serial) ? null : String(serial),
        lastCalibration: last ? toDate(last.time) : null,
        calibrations,
    };
}
