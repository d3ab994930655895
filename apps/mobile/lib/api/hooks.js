import {
    hashKey,
    keepPreviousData,
    useInfiniteQuery,
    useMutation,
    useQuery,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useIsOnline } from '../connection';
import { useSession } from '../session/store';
import { callApi } from './client';
import { queryClient, refreshQueries } from './query-client';
import { useRefreshOnReturn } from './use-refresh-on-return';

// Results are copied below, so React Query cannot see what a screen reads. Without these lists,
// every screen would be drawn again whenever its data merely aged.
const OUTCOME = ['data', 'error', 'isPlaceholderData'];
const QUERY_CHANGES = [...OUTCOME, 'isFetching'];
const LIST_CHANGES = [...OUTCOME, 'isFetchingNextPage'];

const scopeOf = ({ user, companyId }) => ({ userId: user?.id, companyId });

const useScope = () => useSession(useShallow(scopeOf));

/** The key names user and company, so one's data can never show under another's. */
function queryOptions(current, route, input = {}, options = {}) {
    const { params, query, companyId = current.companyId } = input;
    const scope = { ...current, companyId };
    const { pinned = false, keepPrevious, paged = false, ...rest } = options;
    return {
        queryKey: [route.path, { params, query, paged }, scope],
        queryFn: ({ signal, pageParam }) =>
            callApi(route, {
                params,
                query: { cursor: pageParam, ...query },
                companyId: scope.companyId,
                signal,
            }),
        meta: { scope, pinned },
        notifyOnChangeProps: paged ? LIST_CHANGES : QUERY_CHANGES,
        ...(pinned && { gcTime: Infinity }),
        ...(keepPrevious && { placeholderData: keepPreviousData }),
        ...rest,
    };
}

/** React Query forgets a failure while it tries again, so a polled screen would blink. */
function useLastingFailure(result, queryKey) {
    const key = hashKey(queryKey);
    const [errors, setErrors] = useState({});
    const error = errors[key];
    if (result.error && result.error !== error)
        setErrors({ [key]: result.error });

    const hasNoData = result.data === undefined || result.isPlaceholderData;
    return error && hasNoData && result.errorUpdateCount > 0
        ? { ...result, error, data: undefined, isPlaceholderData: false }
        : result;
}

/** Adds `asOf`: the time of the last sync, while showing saved data that could not be refreshed. */
function useSyncState(query, { queryKey }) {
    const result = useLastingFailure(query, queryKey);
    const isOnline = useIsOnline();
    const data = result.error?.isRefusal ? undefined : result.data;
    const isBehind = data !== undefined && (result.isError || !isOnline);
    return {
        ...result,
        data,
        asOf: (isBehind && result.dataUpdatedAt) || null,
    };
}

/**
 * Reads a route through the offline cache. Takes React Query's options, and also `pinned` (the
 * last to be dropped from the cache) and `keepPrevious` (show the old data while `input` changes).
 */
export function useApiQuery(route, input, options) {
    const settings = queryOptions(useScope(), route, input, options);
    useRefreshOnReturn(settings.queryKey);
    return useSyncState(useQuery(settings), settings);
}

/** Reads a list a page at a time. */
export function useApiList(route, input, options) {
    const settings = queryOptions(useScope(), route, input, {
        paged: true,
        keepPrevious: true,
        initialPageParam: null,
        getNextPageParam: (page) => page.nextCursor,
        ...options,
    });
    useRefreshOnReturn(settings.queryKey);
    const list = useSyncState(useInfiniteQuery(settings), settings);
    const pages = list.data?.pages;
    const items = useMemo(
        () => pages?.flatMap((page) => page.items) ?? [],
        [pages],
    );

    function loadMore() {
        if (list.hasNextPage && !list.isFetchingNextPage) list.fetchNextPage();
    }

    return { ...list, items, firstPage: pages?.[0], loadMore };
}

/** A change. It stays pending until what is on screen shows it. */
export function useApiMutation(route, { onSuccess, ...options } = {}) {
    return useMutation({
        mutationFn: (request) => callApi(route, request),
        async onSuccess(...outcome) {
            await onSuccess?.(...outcome);
            await refreshQueries();
        },
        ...options,
    });
}

export const fetchQuery = (route, input, options) =>
    queryClient.fetchQuery(
        queryOptions(scopeOf(useSession.getState()), route, input, options),
    );
