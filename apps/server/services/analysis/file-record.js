import { joinActivities } from '@tachomira/hours';
import { isSameCard } from '@tachomira/tachograph';

// A record is one timeline out of a decoded file, with the vehicles it was made in.

export const EMPTY_RECORD = { activities: [], vehicleUses: [] };

export const cardRecord = (card) => ({
    cardNumber: card.cardNumber,
    issuingState: card.issuingState,
    holderName: card.holderName,
    activities: card.activities,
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
    const spans = timeline.activities.map(({ start, end }) => ({ start, end }));
    return {
        ...timeline,
        vehicleUses: joinActivities(spans).map(({ start, end }) => ({
            start,
            end,
            plate,
            vin,
            vehicleId,
        })),
    };
}

/** What a vehicle file holds about a card, if anything. */
export function vehicleRecordOfCard(file, decoded, card) {
    const driver = decoded.drivers.find((driver) => isSameCard(driver, card));
    return driver && vehicleRecord(file, driver);
}
