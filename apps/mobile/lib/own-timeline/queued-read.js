import { toMinutes } from '@tachomira/hours';
import { decodeFile } from '@tachomira/tachograph';
import { readBytes } from '../upload-queue';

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
