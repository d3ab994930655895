import { packActivities, unpackActivities } from '@tachomira/contract';
import {
    clipActivities,
    DAY,
    mergeActivities,
    recordedUntil,
    toIso,
} from '@tachomira/hours';

export const KEPT_DAYS = 120;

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

/** As the server would send it: the last days only, packed. */
export function timelineToApi({ activities, recordedUntil: end, ...rest }) {
    const kept = clipActivities(activities, {
        start: end - KEPT_DAYS * DAY,
        end,
    });

    return {
        ...rest,
        activities: packActivities(kept),
        recordedUntil: end && toIso(end),
    };
}

/** The timeline that the server will have once it gets this read. */
export function layRead(timeline, { card, readAt }) {
    const { cardNumber, issuingState, cardExpiry } = card;
    const activities = mergeActivities([timeline, card].map(asSource));
    const { lastCardDownload } = timeline;

    return {
        ...timeline,
        driver: {
            ...timeline.driver,
            cardNumber,
            issuingState,
            cardExpiry,
            holderName: card.holderName || null,
        },
        activities,
        recordedUntil: recordedUntil(activities),
        lastCardDownload:
            Date.parse(lastCardDownload) > Date.parse(readAt)
                ? lastCardDownload
                : readAt,
    };
}
