import { useIsFocused } from '@react-navigation/native';
import { routes } from '@tachomira/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiList } from '../../lib/api';

const ROWS_AT_A_TIME = 50;

/** Checking reads every vehicle's days, so a return to the screen repeats it only after a change. */
const FRESH_MS = 5 * 60_000;

const worstFirst = (a, b) => b.open - a.open || a.plate.localeCompare(b.plate);

/** Checks the whole fleet, page after page. `found` is a list of the vehicles with something open. */
export function useUnexplained({ from, to, vehicleId }) {
    const isFocused = useIsFocused();
    const queryClient = useQueryClient();
    const [shown, setShown] = useState(ROWS_AT_A_TIME);
    const check = useApiList(
        routes.listUnexplained,
        { query: { from, to, vehicleId } },
        {
            // A save on a screen above this one would otherwise wait for the whole check.
            enabled: isFocused,
            staleTime: FRESH_MS,
            refetchOnMount: 'always',
            notifyOnChangeProps: ['data', 'error', 'isFetching'],
        },
    );
    const { items, hasNextPage, isFetching, error, fetchNextPage } = check;
    const lastPage = check.data?.pages.at(-1);
    const goesOn = isFocused && hasNextPage && !isFetching && !error;

    useEffect(() => {
        if (goesOn) fetchNextPage({ cancelRefetch: false });
    }, [goesOn, lastPage, fetchNextPage]);

    // A check that went on meanwhile would miss what is saved there, and still count as fresh.
    useEffect(() => {
        if (isFocused) return;
        queryClient.cancelQueries({ queryKey: [routes.listUnexplained.path] });
    }, [isFocused, queryClient]);

    return {
        check,
        lastPage,
        found: {
            items: [...items].sort(worstFirst).slice(0, shown),
            hasNextPage: items.length > shown,
            loadMore: () => setShown(shown + ROWS_AT_A_TIME),
        },
    };
}
