import { cardKey } from '@tachomira/tachograph';

/** Gives the cards that were in a vehicle's slots at an event, the driver's first. */
function cardsFinder({ insertions }) {
    const holders = new Map(insertions.map((each) => [each.cardNumber, each]));
    return (event) =>
        [event.cardNumber, event.coDriverCardNumber].map((cardNumber) => {
            const { issuingState, holderName } = holders.get(cardNumber) ?? {};
            return cardNumber ? { cardNumber, issuingState, holderName } : {};
        });
}

/** A file's events, faults and overspeeds. A card names the plate, and a vehicle the cards. */
export function eventEntries(file, decoded) {
    const { events, faults, overspeeds = [] } = decoded;
    const findCards = file.vehicleId ? cardsFinder(decoded) : undefined;
    const unverified = file.signature !== 'valid';

    return [...events, ...faults, ...overspeeds].map((event) => {
        const { code, start, durationSeconds, maxKmh, averageKmh, plate } =
            event;
        const cards = findCards?.(event);
        return {
            kind: 'event',
            start,
            cardKeys: cards?.flatMap(({ cardNumber }) =>
                cardNumber ? cardKey(cardNumber) : [],
            ),
            content: {
                start,
                code,
                durationSeconds,
                maxKmh,
                averageKmh,
                plate,
                cards,
                unverified,
            },
        };
    });
}
