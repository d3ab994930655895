import { readFullCardNumber } from '../types/full-card-number.js';
import { readHolderName } from '../types/text.js';
import { readSeconds, toMinute } from '../types/time.js';
import { readOdometer } from '../types/vehicle.js';

/** VuCardIWRecord (2.177). Its times stay in seconds until it is presented. */
export const INSERTION = {
    size: 110,
    read(bytes, at, isSmart) {
        // The second generation adds a byte to the card's number.
        const rest = at + (isSmart ? 1 : 0);
        return {
            holderName: readHolderName(bytes, at).holderName,
            card: readFullCardNumber(bytes, at + 72),
            insertedAt: readSeconds(bytes, rest + 94),
            odometerStartKm: readOdometer(bytes, rest + 98),
            slot: bytes[rest + 101] === 0 ? 'driver' : 'coDriver',
            withdrawnAt: readSeconds(bytes, rest + 102),
            odometerEndKm: readOdometer(bytes, rest + 106),
        };
    },
};

/** An insertion repeats on each day that it spans. This keeps one of each. */
export function collectInsertions(days) {
    const distinct = new Map();
    for (const insertion of days.flatMap((day) => day.insertions)) {
        const { card, slot, insertedAt } = insertion;
        if (!card || insertedAt === null) continue;
        const key = `${card.cardNumber} ${slot} ${insertedAt}`;
        if (!distinct.get(key)?.withdrawnAt) distinct.set(key, insertion);
    }
    return [...distinct.values()].sort((a, b) => a.insertedAt - b.insertedAt);
}

export const presentInsertion = (insertion) => ({
    holderName: insertion.holderName,
    slot: insertion.slot,
    start: toMinute(insertion.insertedAt),
    end: toMinute(insertion.withdrawnAt),
    odometerStartKm: insertion.odometerStartKm,
    odometerEndKm: insertion.withdrawnAt && insertion.odometerEndKm,
    ...insertion.card,
});
