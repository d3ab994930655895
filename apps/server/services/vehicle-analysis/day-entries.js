import { packActivities, unpackActivities } from '@tachomira/contract';
import { DAY } from '@tachomira/hours';
import { groupBy } from '../../group-by.js';
import { hasNoCard, within } from './odometer.js';

/** A slot's day as `[cardNumber, packed activities]` for each card, with null for no card. */
const packSlot = (activities) =>
    Array.from(
        groupBy(activities, ({ cardNumber }) => cardNumber),
        ([cardNumber, own]) => [cardNumber, packActivities(own)],
    );

export const unpackSlot = (slot) =>
    slot
        .flatMap(([cardNumber, packed]) =>
            unpackActivities(packed).map((activity) =>
                Object.assign(activity, { cardNumber }),
            ),
        )
        .sort((a, b) => a.start - b.start);

/** The tachograph notes the odometer whenever a card goes in or comes out. */
const cardReadings = (insertions) =>
    insertions
        .flatMap(({ start, end, odometerStartKm, odometerEndKm }) => [
            { time: start, km: odometerStartKm },
            { time: end, km: odometerEndKm },
        ])
        .filter(({ time, km }) => time && km)
        .sort((a, b) => a.time - b.time || a.km - b.km);

/** Each UTC day of a vehicle file: both slots, the cards in them, and the odometer's readings. */
export function dayEntries({ days, slots, insertions, periodEnd }) {
    const readings = groupBy(
        cardReadings(insertions),
        ({ time }) => time - (time % DAY),
    );
    const cards = new Map(
        insertions.map(({ cardNumber, issuingState, cardType, holderName }) => [
            cardNumber,
            { cardNumber, issuingState, cardType, holderName },
        ]),
    );

    return days.flatMap(({ start, odometerKm }) => {
        const day = { start, end: Math.min(start + DAY, periodEnd) };
        const driver = packSlot(within(slots.driver, day));
        const coDriver = packSlot(
            within(slots.coDriver, day).filter((each) => !hasNoCard(each)),
        );
        if (driver.length === 0) return [];

        const content = {
            start,
            driver,
            coDriver,
            cards: [...driver, ...coDriver].flatMap(
                ([cardNumber]) => cards.get(cardNumber) ?? [],
            ),
            readings: [
                ...(readings.get(start) ?? []).filter(
                    ({ time }) => time <= day.end,
                ),
                ...(odometerKm
                    ? [{ time: day.end, km: odometerKm, endsDay: true }]
                    : []),
            ],
        };
        return { kind: 'day', start, content };
    });
}
