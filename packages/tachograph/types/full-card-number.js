import { readNation } from './nation.js';
import { readText } from './text.js';

/** The cards among the values of EquipmentType (2.67). */
export const CARD_TYPES = [null, 'driver', 'workshop', 'control', 'company'];

/** CardNumber (2.26). */
export const readCardNumber = (bytes, at) => readText(bytes, at, 16);

/** FullCardNumber (2.73), or null for an empty slot. */
export function readFullCardNumber(bytes, at) {
    const cardType = CARD_TYPES[bytes[at]];
    const cardNumber = cardType && readCardNumber(bytes, at + 2);
    if (!cardNumber) return null;
    return { cardNumber, issuingState: readNation(bytes, at + 1), cardType };
}
