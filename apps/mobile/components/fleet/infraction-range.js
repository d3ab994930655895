import { DEFAULT_RANGE_DAYS, MAX_RANGE_DAYS } from '@tachomira/contract';
import { addDays } from '@tachomira/hours';

/** The first day of an analysis whose days were not chosen. */
export const usualFrom = (format) =>
    addDays(format.isoDate(new Date()), 1 - DEFAULT_RANGE_DAYS);

/** The params that open a driver's infractions, going back at least to the instant `oldest`. */
export function infractionsSince(oldest, format) {
    const from = format.isoDate(oldest);
    if (from >= usualFrom(format))
        return { tab: 'infractions', from: undefined, to: undefined };

    const [to] = [
        format.isoDate(new Date()),
        addDays(from, MAX_RANGE_DAYS),
    ].sort();
    return { tab: 'infractions', from, to };
}
