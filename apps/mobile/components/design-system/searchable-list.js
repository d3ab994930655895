import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { useSearch } from '../../lib/use-search';
import { QueryState } from './query-state';
import { SearchField } from './search-field';
import { ShowMore } from './show-more';
import { Text } from './text';

const SEARCH_FROM = 8;

/**
 * The items of a list route that pass `isWanted`, with a search once there are many.
 * `children(items)` draws them, and `emptyText` stands in when there are none.
 */
export function SearchableList({
    route,
    query,
    companyId,
    isWanted = () => true,
    placeholder,
    emptyText,
    children,
}) {
    const { t } = useTranslation();
    const { search, setSearch, q } = useSearch(null);
    const list = useApiList(route, { companyId, query: { ...query, q } });
    const items = list.items.filter(isWanted);
    const isLong = items.length >= SEARCH_FROM || list.hasNextPage;

    function drawItems() {
        if (items.length > 0) return children(items);

        const text = q ? t('common.noMatches') : !list.hasNextPage && emptyText;
        return text ? <Text tone="muted">{text}</Text> : null;
    }

    return (
        <>
            {(isLong || search !== null) && (
                <SearchField
                    onChangeText={setSearch}
                    placeholder={placeholder ?? t('common.search')}
                    value={search ?? ''}
                />
            )}
            <QueryState query={list}>{drawItems}</QueryState>
            <ShowMore list={list} />
        </>
    );
}
