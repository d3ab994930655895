import {
    byStart,
    clipActivities,
    plainActivity,
    recordedUntil,
} from '../activities.js';
import { layerActivities } from '../merge.js';
import { ALL_TIME, allTimeUntil } from '../spans.js';

const ownLayer = (entries, now) => ({
    activities: clipActivities(
        entries.map(({ type, start, end }) => plainActivity(type, start, end)),
        allTimeUntil(now),
    ),
    fields: { own: true },
});

/**
 * Lays the driver's own log into the time that the tachograph left unknown. A tap,
 * `{ type, start }`, runs to the next tap or to `now`, and lapses once a record
 * ends after it. An answer about a gap is `{ type, start, end }`; the last wins.
 */
export function applyOwnLog(activities, entries, now) {
    const lastRecord = recordedUntil(activities) ?? ALL_TIME.start;
    const taps = entries
        .filter(({ start, end }) => end == null && start >= lastRecord)
        .sort(byStart)
        .map((tap, index, all) => ({
            ...tap,
            end: all[index + 1]?.start ?? now,
        }));
    const answers = entries.filter(({ end }) => end != null).reverse();
    return layerActivities([
        { activities },
        ...answers.map((answer) => ownLayer([answer], now)),
        ownLayer(taps, now),
    ]);
}
