import { toMinutes } from '@tachomira/hours';
import { decodeFile } from '@tachomira/tachograph';
import { useQueries } from '@tanstack/react-query';
import { readBytes, useUploads } from '../upload-queue';

/** Decodes a queued read once, for every screen that shows it. */
export const queuedReadQuery = ({ localPath, readAt }) => ({
    queryKey: ['queued-read', localPath],
    queryFn: async () => ({
        card: decodeFile(await readBytes(localPath), {
            now: toMinutes(readAt),
        }),
        readAt,
    }),
    staleTime: 'static',
    gcTime: 60_000,
});

const combine = (results) => ({
    reads: results.flatMap((result) => result.data ?? []),
    isDecoding: results.some((result) => result.isPending),
});

/** The wanted reads in the user's queue, as `{ card, readAt }`, oldest first. */
export const useQueuedReads = (isWanted) =>
    useQueries({ queries: useUploads(isWanted).map(queuedReadQuery), combine });
