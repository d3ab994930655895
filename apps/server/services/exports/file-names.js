import { toIso, toMinutes } from '@tachomira/hours';
import { plainWords } from './download-name.js';
import { nationSign } from './nation-signs.js';

// The regulation fixes a file's content but not its name, so each country has its own.

const words = (text) => plainWords(text, '_').toUpperCase();
const code = (text) => plainWords(text, '').toUpperCase();
const padded = (text, length) =>
    words(text).slice(0, length).padEnd(length, '_');

/** YYYYMMDD_HHMM, in UTC like every time in the file. */
const stamp = (minute) =>
    toIso(minute).slice(0, 16).replace(/[-:]/g, '').replace('T', '_');

/** YYMMDDHHMM */
const shortStamp = (minute) => stamp(minute).slice(2).replace('_', '');

const CUSTOMARY = {
    card: ({ holderName, holderSurname, cardNumber }, at) =>
        `C_${stamp(at)}_${code(holderName).slice(0, 1)}_${words(holderSurname)}_${code(cardNumber)}.DDD`,
    vehicle: ({ plate, vin }, at) =>
        `M_${stamp(at)}_${words(plate)}_${code(vin)}.DDD`,
};

const NATIONAL = {
    ES: {
        card: ({ cardNumber, issuingState }, at) =>
            `C_${code(cardNumber)}_${nationSign(issuingState)}_${stamp(at)}.TGD`,
        vehicle: ({ plate, registrationState }, at) =>
            `V_${code(plate)}_${nationSign(registrationState)}_${stamp(at)}.TGD`,
    },
    // Arrêté of 6 July 2005, article 2.
    FR: {
        card: ({ cardNumber, issuingState }, at) =>
            `${padded(nationSign(issuingState), 3)}${padded(cardNumber, 14)}${shortStamp(at)}.C1B`,
        vehicle: ({ plate, registrationState }, at) =>
            `${padded(nationSign(registrationState), 3)}${padded(plate, 13)}${shortStamp(at)}.V1B`,
    },
};

/**
 * Gives a function that names the files of one archive. No convention has room for a counter,
 * so a second download in the same minute takes the next free minute.
 */
export function createNamer(country) {
    const convention = NATIONAL[country] ?? CUSTOMARY;
    /** Each name that is taken, with the minute to try after it. */
    const taken = new Map();

    return (file) => {
        // The newest tachographs can give a plate without its country.
        const registrationState = file.registrationState ?? country;
        const nameAt = (minute) =>
            convention[file.kind]({ ...file, registrationState }, minute);
        const downloaded = toMinutes(file.downloadedAt);

        let minute = downloaded;
        while (taken.has(nameAt(minute))) minute = taken.get(nameAt(minute));

        const name = nameAt(minute);
        taken.set(name, minute + 1);
        if (minute > downloaded) taken.set(nameAt(downloaded), minute + 1);
        return name;
    };
}
