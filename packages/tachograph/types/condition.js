import { readSeconds } from './time.js';

// SpecificConditionType (2.154). Only the second generation ends a crossing.
export const OUT_OF_SCOPE_BEGIN = 1;
export const OUT_OF_SCOPE_END = 2;
export const FERRY_BEGIN = 3;
export const FERRY_END = 4;

/** SpecificConditionRecord (2.152). */
export const CONDITION = {
    size: 5,
    read: (bytes, at) => ({
        seconds: readSeconds(bytes, at),
        type: bytes[at + 4],
    }),
};
