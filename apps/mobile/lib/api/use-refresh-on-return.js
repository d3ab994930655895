import { NavigationContext } from '@react-navigation/native';
import { hashKey } from '@tanstack/react-query';
import { useContext, useEffect } from 'react';
import { refreshIfStale } from './query-client';

/** Screens stay mounted behind one another, so coming back to one must refresh what has aged. */
export function useRefreshOnReturn(queryKey) {
    const navigation = useContext(NavigationContext);
    const queryHash = hashKey(queryKey);

    useEffect(
        () =>
            navigation?.addListener('focus', () =>
                refreshIfStale({
                    predicate: (query) => query.queryHash === queryHash,
                }),
            ),
        [navigation, queryHash],
    );
}
