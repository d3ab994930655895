import { MAX_RANGE_DAYS } from '@tachomira/contract';
import { addDays } from '@tachomira/hours';

const USUAL_DAYS = 28;

/** The first day of an analysis whose days were not chosen. */
export const usualFrom = (today) => addDays(today, 1 - USUAL_DAYS);

/** The params that open a driver's infractions, going back at least to the date `oldest`. */
export function infractionsSince(oldest, today) {
    if (oldest >= usualFrom(today))
        return { tab: 'infractions', from: undefined, to: undefined };
    const furthest = addDays(oldest, MAX_RANGE_DAYS);

    return {
        tab: 'infractions',
        from: oldest,
        to: furthest < today ? furthest : today,
    };
}
