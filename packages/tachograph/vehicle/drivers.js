import { cardKey } from '../same-card.js';
import { fillGaps } from '../timeline/join.js';

/** Each holder of a driver card, with what they did in either slot. */
export function collectDrivers(insertions, slots) {
    const drivers = new Map();
    const byCardNumber = new Map();
    for (const { card, holderName } of insertions) {
        if (card.cardType !== 'driver') continue;
        const key = `${card.issuingState} ${cardKey(card.cardNumber)}`;
        const inSlot = drivers.get(key)?.inSlot ?? { driver: [], coDriver: [] };
        drivers.set(key, { card, holderName, inSlot });
        byCardNumber.set(card.cardNumber, inSlot);
    }

    for (const [slot, activities] of Object.entries(slots)) {
        for (const activity of activities) {
            const { type, start, end, manual, crew, ferry, out } = activity;
            const own = byCardNumber.get(activity.cardNumber)?.[slot];
            own?.push({ type, start, end, manual, crew, ferry, out });
        }
    }

    return [...drivers.values()].map(({ card, holderName, inSlot }) => ({
        cardNumber: card.cardNumber,
        issuingState: card.issuingState,
        holderName,
        activities: fillGaps(inSlot.driver, inSlot.coDriver),
    }));
}
