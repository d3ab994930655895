import { packActivities, unpackActivities } from '@tachomira/contract';
import {
    clipActivities,
    DAY,
    mergeActivities,
    recordedUntil,
    toIso,
} from '@tachomira/hours';

const KEPT_DAYS = 120;

/** A card read on this phone has had no chance to be edited. */
const asSource = ({ activities }, order) => ({
    activities,
    kind: 'card',
    signature: 'valid',
    downloadedAt: order,
});

export const timelineFromApi = (reply) => {
    const activities = unpackActivities(reply.activities);

    return { ...reply, activities, recordedUntil: recordedUntil(activities) };
};

export const timelineToApi = (timeline) => ({
    ...timeline,
    activities: packActivities(timeline.activities),
    recordedUntil: timeline.recordedUntil && toIso(timeline.recordedUntil),
});

/** The timeline that the server will have once it gets this read. */
export function layRead(timeline, { card, readAt }) {
    const { cardNumber, issuingState, cardExpiry } = card;
    const merged = mergeActivities([timeline, card].map(asSource));
    const end = recordedUntil(merged);
    const { lastCardDownload } = timeline;

    return {
        ...timeline,
        driver: { ...timeline.driver, cardNumber, issuingState, cardExpiry },
        activities: clipActivities(merged, {
            start: end - KEPT_DAYS * DAY,
            end,
        }),
        recordedUntil: end,
        lastCardDownload:
            Date.parse(lastCardDownload) > Date.parse(readAt)
                ? lastCardDownload
                : readAt,
    };
}
