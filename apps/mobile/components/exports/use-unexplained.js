import { useIsFocused } from '@react-navigation/native';
import { routes } from '@tachomira/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useApiList } from '../../lib/api';
import { useBulkPhase } from '../upload/bulk-runs';

const ROWS_AT_A_TIME = 50;

const worstFirst = (a, b) => b.open - a.open || a.plate.localeCompare(b.plate);

/** Checks the whole fleet, page after page. `found` is a list of the vehicles with something open. */
export function useUnexplained({ from, to, vehicleId }) {
    // A save on a screen above would wait for the whole check, and each file of an upload restart it.
    const isUploading = useBulkPhase() === 'sending';
    const mayRun = useIsFocused() && !isUploading;
    const queryClient = useQueryClient();
    const [shown, setShown] = useState(ROWS_AT_A_TIME);
    const check = useApiList(
        routes.listUnexplained,
        { query: { from, to, vehicleId } },
        {
            enabled: mayRun,
            // It reads every vehicle's days, so a return to the screen repeats it only after a change.
            staleTime: Infinity,
            refetchOnMount: 'always',
            notifyOnChangeProps: ['data', 'error', 'isFetching'],
        },
    );
    const { items, hasNextPage, isFetching, error, fetchNextPage } = check;
    const lastPage = check.data?.pages.at(-1);
    const goesOn = mayRun && hasNextPage && !isFetching && !error;

    useEffect(() => {
        if (goesOn) fetchNextPage({ cancelRefetch: false });
    }, [goesOn, lastPage, fetchNextPage]);

    // A check that went on meanwhile would miss what is saved there, and still count as fresh.
    useEffect(() => {
        if (mayRun) return;
        queryClient.cancelQueries({ queryKey: [routes.listUnexplained.path] });
    }, [mayRun, queryClient]);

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
