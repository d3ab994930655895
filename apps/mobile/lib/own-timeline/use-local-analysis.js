import { analyseTimeline } from '@tachomira/contract';
import { DAY, toMinutes } from '@tachomira/hours';
import { useMemo } from 'react';
import { useMembership } from '../session';
import { KEPT_DAYS } from './overlay';
import { useQueuedReads } from './queued-read';
import { companyOptions, useOwnTimeline } from './use-own-timeline';

const timelineOfCard = ({ holderName, activities }, company) => ({
    driver: { id: null, fullName: holderName },
    activities,
    options: companyOptions(company),
});

/** Whether the saved timeline holds the range, and more of it than the server's analysis. */
function isAhead({ recordedUntil }, analysis, from) {
    const analysedUntil = toMinutes(analysis?.recordedUntil ?? 0);
    const holdsRange =
        !from || toMinutes(from) > recordedUntil - KEPT_DAYS * DAY;

    return holdsRange && recordedUntil > analysedUntil;
}

/**
 * Takes the query for an analysis, and puts the phone's own in its place where
 * the phone knows more: for the queued read `uploadId`, and for the user's
 * record while a read is queued or the server has not caught up.
 */
export function useLocalAnalysis(
    query,
    { driverId, uploadId, from, to, timeZone },
) {
    const { company, driverId: ownId } = useMembership();
    const own = useOwnTimeline();
    const [read] = useQueuedReads(({ id }) => id === uploadId).reads;
    const unverifiedFiles = query.data?.unverifiedFiles;

    const saved = driverId && driverId === ownId ? own.data : undefined;
    const isQueued = Boolean(read || saved?.hasQueuedRead);
    const isUnreachable = Boolean(query.asOf || query.error?.isUnreachable);
    const standsIn =
        (isUnreachable || query.isFetching) &&
        Boolean(saved) &&
        isAhead(saved, query.data, from);
    const isLocal = isQueued || standsIn;

    const data = useMemo(() => {
        if (!isLocal) {
            return undefined;
        }

        const timeline = read ? timelineOfCard(read.card, company) : saved;
        const now = toMinutes(new Date());

        return {
            ...analyseTimeline(timeline, { from, to, timeZone, now }),
            unverifiedFiles: unverifiedFiles ?? [],
        };
    }, [isLocal, read, company, saved, from, to, timeZone, unverifiedFiles]);

    // The queue's banner already explains a read that has not been sent.
    const asOf = isUnreachable && !isQueued ? own.dataUpdatedAt : null;

    return data ? { ...query, data, asOf, isPlaceholderData: false } : query;
}
