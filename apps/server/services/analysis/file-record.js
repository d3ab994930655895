import { isSameCard } from '@tachomira/tachograph';

// A record is one timeline out of a decoded file, with the vehicles it was made in.

export const EMPTY_RECORD = { activities: [], vehicleUses: [] };

export const cardRecord = (card) => ({
    cardNumber: card.cardNumber,
    issuingState: card.issuingState,
    holderName: card.holderName,
    activities: card.activities,
    distances: new Map(
        card.days.map(({ start, distanceKm }) => [start, distanceKm]),
    ),
    // A use that was never closed lasts until the next one.
    vehicleUses: card.vehicleUses.map(
        ({ start, end, plate, vin }, index, uses) => ({
            start,
            end: end ?? uses[index + 1]?.start ?? card.recordedUntil,
            plate,
            vin,
        }),
    ),
});

/** Any timeline of a vehicle file: a driver's, or a slot's. */
export function vehicleRecord({ vehicleId, plate, vin }, timeline) {
    const vehicleUses = [];
    let use;
    for (const { start, end } of timeline.activities) {
        if (use?.end !== start) {
            use = { start, end, plate, vin, vehicleId };
            vehicleUses.push(use);
        }
        use.end = end;
    }
    return { ...timeline, vehicleUses };
}

/** What a vehicle file holds about a card, if anything. */
export function vehicleRecordOfCard(file, decoded, card) {
    const driver = decoded.drivers.find((driver) => isSameCard(driver, card));
    return driver && vehicleRecord(file, driver);
}
