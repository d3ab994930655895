import { routes } from '@tachomira/contract';
import { useMemo } from 'react';
import { useApiQuery } from '../api';
import { useMembership } from '../session';
import { useIsQueueRestored } from '../upload-queue';
import { layRead, timelineFromApi } from './overlay';
import { useQueuedReads } from './queued-read';

export const companyOptions = ({ ruleSettings, timeZone }) => ({
    ...ruleSettings,
    timeZone,
});

/** Stands under a read when the phone has never had the server's timeline. */
const blankTimeline = ({ user, company, driverId }) => ({
    driver: { id: driverId, fullName: user.displayName },
    options: companyOptions(company),
    lastCardDownload: null,
    activities: [],
});

/**
 * The user's last 120 days as a query result: the saved timeline, with their
 * own reads that still wait in the upload queue laid over it. Times in
 * `activities` and `recordedUntil` are minutes.
 */
export function useOwnTimeline() {
    const membership = useMembership();
    const { company, driverId } = membership;
    const query = useApiQuery(
        routes.getDriverTimeline,
        { params: { id: driverId } },
        { enabled: Boolean(driverId), pinned: true },
    );
    const { reads, isDecoding } = useQueuedReads(
        ({ isOwnCard, companyId, refusal }) =>
            isOwnCard && driverId && companyId === company.id && !refusal,
    );
    // Older figures must not show for a moment, as they may allow more driving.
    const isReady = useIsQueueRestored() && !isDecoding;
    const saved = query.data;

    const data = useMemo(() => {
        const hasQueuedRead = reads.length > 0;

        if (!isReady || !(saved || hasQueuedRead)) {
            return undefined;
        }

        const base = saved ? timelineFromApi(saved) : blankTimeline(membership);

        return { ...reads.reduce(layRead, base), hasQueuedRead };
    }, [isReady, saved, reads, membership]);

    return {
        ...query,
        data,
        error: isReady ? query.error : null,
        isPending: !data && (query.isPending || !isReady),
        // A queued read is newer than anything that the server could send.
        asOf: data?.hasQueuedRead ? null : query.asOf,
    };
}
