import { useIsFocused } from '@react-navigation/native';
import { routes } from '@tachomira/contract';
import { useApiList, useApiQuery } from '../../lib/api';
import { useMembership } from '../../lib/session';

const POLL_MS = 8000;

/** Each page costs a request, so a list that is scrolled far is read less often. */
const pollInterval = ({ state }) => POLL_MS * (state.data?.pages?.length ?? 1);

/** Files also come from other phones and remote sources, so what is on show is read again. */
const usePolling = () => ({ refetchInterval: useIsFocused() && pollInterval });

export const useFiles = (query) =>
    useApiList(routes.listFiles, { query }, usePolling());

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
        { enabled: isManager, ...usePolling() },
    );

    return (
        data?.groups.find(({ kind }) => kind === 'files_unassigned')?.count ?? 0
    );
}
