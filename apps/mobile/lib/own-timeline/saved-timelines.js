import { routes } from '@tachomira/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { onDelivery } from '../upload-queue';
import { layRead, timelineFromApi, timelineToApi } from './overlay';
import { queuedReadQuery } from './queued-read';

const timelinesOf = (driverIds) => ({
    queryKey: [routes.getDriverTimeline.path],
    predicate: ({ state }) => driverIds.includes(state.data?.driver.id),
});

/** What the phone knows of the user's driver records, in all their companies. */
export const savedDrivers = (queryClient, memberships) =>
    queryClient
        .getQueriesData(timelinesOf(memberships.map((each) => each.driverId)))
        .map(([, timeline]) => timeline.driver);

/**
 * Writes a read into the saved timeline as it leaves the queue, so that it
 * stays on screen even if the signal goes before the next sync.
 */
export function useKeepDeliveredReads() {
    const queryClient = useQueryClient();

    useEffect(
        () =>
            onDelivery(async (upload, { file }) => {
                if (upload.isOwnCard && file?.driverId) {
                    const read = await queryClient.fetchQuery(
                        queuedReadQuery(upload),
                    );

                    queryClient.setQueriesData(
                        timelinesOf([file.driverId]),
                        (saved) =>
                            timelineToApi(
                                layRead(timelineFromApi(saved), read),
                            ),
                    );
                }
            }),
        [queryClient],
    );
}
