import { useIsFocused } from '@react-navigation/native';
import { routes } from '@tachomira/contract';
import { fetchQuery, useApiList, useApiQuery } from '../../lib/api';
import { useMembership } from '../../lib/session';
import { useBulkPhase } from '../upload/bulk-runs';

const POLL_MS = 8000;

/** Each page costs a request, so a list that is scrolled far is read less often. */
const pollInterval = ({ state }) => POLL_MS * (state.data?.pages?.length ?? 1);

/** Files also come from other phones and remote sources, so what is on show is read again. */
function usePolling(isWanted) {
    const isFocused = useIsFocused();
    const isUploading = useBulkPhase() === 'sending';

    return {
        refetchInterval: isFocused && pollInterval,
        // Redrawing a hidden list would only slow a bulk upload down.
        enabled: isWanted && (isFocused || !isUploading),
    };
}

export function useFiles(query, isShown = true) {
    const files = useApiList(
        routes.listFiles,
        { query },
        {
            ...usePolling(isShown),
            // A search may read every file of the company.
            ...(query.q && { refetchInterval: false }),
        },
    );

    /** A row holds the whole record, so its detail can open at once, and offline. */
    const prepareDetail = (file) =>
        fetchQuery(
            routes.getFile,
            { params: { id: file.id } },
            {
                initialData: file,
                initialDataUpdatedAt: files.dataUpdatedAt,
                staleTime: 'static',
            },
        );

    return { ...files, prepareDetail };
}

export const useFile = (id) =>
    useApiQuery(
        routes.getFile,
        { params: { id } },
        {
            refetchInterval: ({ state }) =>
                state.data?.status === 'uploaded' && POLL_MS,
        },
    );

/** How many files wait for this user to assign them. */
export function useUnassignedCount() {
    const { isManager } = useMembership();
    const { data } = useApiQuery(
        routes.getAttention,
        {},
        usePolling(isManager),
    );

    return (
        data?.groups.find(({ kind }) => kind === 'files_unassigned')?.count ?? 0
    );
}
