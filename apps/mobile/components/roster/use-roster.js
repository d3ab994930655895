import { useState } from 'react';
import { useApiList } from '../../lib/api';

export const ALL = 'all';

/** The records of `route` under the search, and the filter that the address asks for if it exists. */
export function useRoster(route, wantedFilter, options) {
    const [search, setSearch] = useState('');
    const q = search.trim() || undefined;
    const filter = route.query.shape.filter.catch(ALL).parse(wantedFilter);
    const list = useApiList(route, { query: { q, filter } }, options);
    const counts = list.firstPage?.counts ?? {};
    const isEmpty =
        !q && filter === ALL && counts.all === 0 && !list.isPlaceholderData;

    return {
        list,
        counts,
        filter,
        search,
        setSearch,
        isSearch: Boolean(q),
        isEmpty,
    };
}
