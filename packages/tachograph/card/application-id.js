import { CARD_TYPES } from '../types/full-card-number.js';

// DriverCardApplicationIdentification (2.61): the card's type, then the
// version of its structure (2.36).

export const readCardType = (bytes) => CARD_TYPES[bytes[0]] ?? null;

/** The version of a smart card, from its second application. */
export const smartGeneration = (bytes) => (bytes[2] >= 1 ? '2v2' : '2v1');
