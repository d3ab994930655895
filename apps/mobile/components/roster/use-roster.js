import { useState } from 'react';
import { useApiList } from '../../lib/api';
import { useSearch } from '../../lib/use-search';

export const ALL = 'all';

/** Most fleets fit one page, so a link finds its row and the whole list is there offline. */
const PAGE_SIZE = 100;

/** The records of `route` under the search, and the filter that the address asks for if it exists. */
export function useRoster(route, wantedFilter, options) {
    const { search, setSearch, q } = useSearch();
    const [isFromFiles, setIsFromFiles] = useState(false);
    const filter = route.query.shape.filter.catch(ALL).parse(wantedFilter);
    const list = useApiList(
        route,
        { query: { q, filter, limit: PAGE_SIZE } },
        options,
    );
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
        hasRecords: !isEmpty || Object.values(counts).some(Boolean),
        isFromFiles,
        onFilledFromFiles: () => setIsFromFiles(true),
    };
}
