import { applyConditions } from '../timeline/conditions.js';
import { append } from '../timeline/join.js';
import {
    activityOf,
    hasCrewBit,
    isCardOut,
    isCoDriver,
    walkChanges,
} from '../types/activity-change.js';
import { DAY } from '../types/time.js';

/** A card was in the slot, but no insertion says whose. */
const UNNAMED_CARD = '';

/**
 * A function that names the card in a slot for spans asked in time order.
 * Insertions have seconds and changes do not, so the longest overlap decides.
 */
function createCardFinder(insertions) {
    const stays = insertions.map(({ card, insertedAt, withdrawnAt }, index) => {
        const nextIn = insertions[index + 1]?.insertedAt ?? Infinity;
        const to = Math.min(withdrawnAt ?? Infinity, nextIn);
        return { cardNumber: card.cardNumber, from: insertedAt, to };
    });
    let first = 0;

    return (from, to) => {
        while (stays[first]?.to <= from) first += 1;

        let cardNumber = UNNAMED_CARD;
        let longest = 0;
        for (let index = first; stays[index]?.from < to; index += 1) {
            const stay = stays[index];
            const overlap = Math.min(stay.to, to) - Math.max(stay.from, from);
            if (overlap > longest) {
                longest = overlap;
                cardNumber = stay.cardNumber;
            }
        }
        return cardNumber;
    };
}

function readSlot(slot, { days, insertions, until, warnings }) {
    const findCard = createCardFinder(
        insertions.filter((insertion) => insertion.slot === slot),
    );
    const isInSlot = (change) => isCoDriver(change) === (slot === 'coDriver');
    const activities = [];

    function addSpan(change, start, spanEnd) {
        const end = spanEnd > until ? until : spanEnd;
        if (end <= start) return;
        append(activities, {
            type: activityOf(change),
            start,
            end,
            manual: false,
            crew: hasCrewBit(change),
            ferry: false,
            out: false,
            cardNumber: isCardOut(change)
                ? null
                : findCard(start * 60, end * 60),
        });
    }

    for (const day of days) {
        // With no download time to go by, the newest day ends at its last change.
        const isOpenEnded = until === Infinity && day === days.at(-1);
        const lastsUntil = isOpenEnded ? day.start : day.start + DAY;
        const changes = day.changes.filter(isInSlot);
        const walk = walkChanges(changes, day.start, lastsUntil, addSpan);
        if (walk.isDamaged) warnings.add('damaged_days');
    }
    return activities;
}

/** The timelines of both slots up to `until`, each activity with its card. */
export function readSlots({ isSmart, ...source }) {
    const driverCards = source.insertions.filter(
        ({ card }) => card.cardType === 'driver',
    );
    const marks = {
        isSmart,
        conditions: source.days.flatMap((day) => day.conditions),
        insertions: driverCards.map(({ insertedAt }) => insertedAt),
        withdrawals: driverCards.flatMap(
            ({ withdrawnAt }) => withdrawnAt ?? [],
        ),
    };
    return {
        driver: applyConditions(readSlot('driver', source), marks),
        coDriver: applyConditions(readSlot('coDriver', source), marks),
    };
}
