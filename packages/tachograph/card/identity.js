import { readCardNumber } from '../types/full-card-number.js';
import { readNation } from '../types/nation.js';
import { readHolderName } from '../types/text.js';
import { readTime } from '../types/time.js';

const SIZE = 143;

/** CardIdentification (2.24) and DriverCardHolderIdentification (2.62). */
export function readIdentity(bytes) {
    const cardNumber = bytes?.length >= SIZE && readCardNumber(bytes, 1);
    if (!cardNumber) return null;
    return {
        cardNumber,
        issuingState: readNation(bytes, 0),
        expiry: readTime(bytes, 61),
        ...readHolderName(bytes, 65),
    };
}
