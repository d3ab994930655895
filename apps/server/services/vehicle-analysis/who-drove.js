import { clipActivities, joinActivities } from '@tachomira/hours';
import { cardKey } from '@tachomira/tachograph';
import { groupBy } from '../../group-by.js';
import { distancesIn, hasNoCard, measure, sumKm } from './odometer.js';

const UNNAMED = { name: null, cardType: null, driverId: null };

/** Each time within a span that a card was in either slot, with its holder. */
export function findStints({ slots, cards }, span) {
    const holders = new Map(cards.map((card) => [card.cardNumber, card]));
    return Object.entries(slots)
        .flatMap(([slot, activities]) =>
            joinActivities(
                clipActivities(activities, span)
                    .filter((activity) => !hasNoCard(activity))
                    .map(({ start, end, cardNumber }) => ({
                        start,
                        end,
                        cardNumber,
                        slot,
                    })),
            ),
        )
        .map((stint) => ({
            ...(holders.get(stint.cardNumber) ?? UNNAMED),
            ...stint,
        }))
        .sort((a, b) => a.start - b.start);
}

/** A renewed card is the same person's. */
const holderOf = ({ cardNumber, issuingState }) =>
    `${issuingState} ${cardKey(cardNumber)}`;

/** Each card holder's driving, from their first stint to their last. Whoever drove most comes first. */
export function sumByDriver(stints, moves) {
    return Array.from(groupBy(stints, holderOf).values(), (own) => {
        const span = { start: own[0].start, end: own.at(-1).end };
        const numbers = new Set(own.map(({ cardNumber }) => cardNumber));
        const ownMoves = moves.filter(({ cardNumber }) =>
            numbers.has(cardNumber),
        );
        return {
            ...own.at(-1),
            ...span,
            minutes: measure(ownMoves, span).minutes,
            km: sumKm(distancesIn(ownMoves, span)),
        };
    }).sort((a, b) => b.minutes - a.minutes);
}
