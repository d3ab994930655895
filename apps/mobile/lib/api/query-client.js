import { QueryCache, QueryClient, onlineManager } from '@tanstack/react-query';

const FRESH_MS = 10_000;
const KEEP_UNUSED_MS = 24 * 60 * 60_000;
const RETRY_UNREACHABLE_MS = 30_000;

/** The query that keeps the session's user and companies up to date. */
export const SESSION_KEY = ['session'];

export const queryClient = new QueryClient({
    queryCache: new QueryCache({
        onError({ status }, { queryKey }) {
            // The role may have changed, or the membership ended.
            if (status === 403 && queryKey[0] !== SESSION_KEY[0]) {
                queryClient.invalidateQueries({ queryKey: SESSION_KEY });
            }
        },
    }),
    defaultOptions: {
        queries: {
            // Fail when offline, so that a screen can say so and does not wait for ever.
            networkMode: 'always',
            refetchOnReconnect: true,
            staleTime: FRESH_MS,
            gcTime: KEEP_UNUSED_MS,
            // One more try hides a dropped connection. A timeout has cost enough time already.
            retry: (failures, { code }) =>
                failures === 0 &&
                code === 'offline' &&
                onlineManager.isOnline(),
            retryDelay: 300,
            refetchInterval: ({ state }) =>
                state.error?.isUnreachable ? RETRY_UNREACHABLE_MS : false,
        },
        mutations: { networkMode: 'always' },
    },
});

/** After a change: fetches again what is on screen, and marks the rest as stale. */
export const refreshQueries = () => queryClient.invalidateQueries();

/** The same, but it does not ask for the deleted record, or anything at an address below it. */
export function refreshAfterDeleting(route, id) {
    queryClient.invalidateQueries({ refetchType: 'none' });
    return queryClient.refetchQueries({
        type: 'active',
        predicate: ({ queryKey: [path, input] }) =>
            !(path.startsWith(route.path) && input.params.id === id),
    });
}

export const refreshIfStale = (filters) =>
    queryClient.refetchQueries(
        { ...filters, type: 'active', stale: true },
        { cancelRefetch: false },
    );

export const refreshStaleSession = () =>
    refreshIfStale({ queryKey: SESSION_KEY });
