import { readEvent } from '../types/event.js';
import { readFullCardNumber } from '../types/full-card-number.js';
import { isPossible, readSeconds } from '../types/time.js';
import { PART, readPart } from './parts.js';

const BEGIN_AT = 2;

const cardAt = (bytes, at) => readFullCardNumber(bytes, at)?.cardNumber ?? null;

/** VuEventRecord (2.198) and VuFaultRecord (2.201), with the cards at the begin. */
const EVENT = {
    size: 48,
    read: (bytes, at, isSmart) => ({
        cardNumber: cardAt(bytes, at + 10),
        coDriverCardNumber: cardAt(bytes, at + (isSmart ? 29 : 28)),
        ...readEvent(bytes, at, at + BEGIN_AT),
    }),
};

/** VuOverSpeedingEventRecord (2.215). */
const OVERSPEED = {
    size: 30,
    read: (bytes, at) => ({
        maxKmh: bytes[at + 10],
        averageKmh: bytes[at + 11],
        cardNumber: cardAt(bytes, at + 12),
        ...readEvent(bytes, at, at + BEGIN_AT),
    }),
};

/** A unit stores an event once for each reason to keep it, such as "longest of the day". */
function readDistinct(blocks, type, { size, read }, latest) {
    const withSeconds = (bytes, at, isSmart) => ({
        seconds: readSeconds(bytes, at + BEGIN_AT),
        event: read(bytes, at, isSmart),
    });
    const compare = (a, b) =>
        a.seconds - b.seconds || a.event.code - b.event.code;

    return blocks
        .flatMap((block) => readPart(block, type, { size, read: withSeconds }))
        .filter(({ event }) => isPossible(event.start, latest))
        .sort(compare)
        .filter((each, index, all) => !index || compare(all[index - 1], each))
        .map(({ event }) => event);
}

/** The events, faults and overspeeds of a download (DDP_031). */
export const readEventBlocks = (blocks, latest) => ({
    events: readDistinct(blocks, PART.events, EVENT, latest),
    faults: readDistinct(blocks, PART.faults, EVENT, latest),
    overspeeds: readDistinct(blocks, PART.overspeeds, OVERSPEED, latest),
});
