import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { Button, QueryState, SearchField, Text } from '../design-system';

const SEARCH_FROM = 8;

/** The items of a list route, with a search once there are many. `children(items)` draws them. */
export function SearchableList({ route, query, companyId, children }) {
    const { t } = useTranslation();
    const [search, setSearch] = useState(null);
    const list = useApiList(route, {
        companyId,
        query: { ...query, q: search || undefined },
    });

    return (
        <>
            {(search !== null || list.items.length >= SEARCH_FROM) && (
                <SearchField
                    value={search ?? ''}
                    onChangeText={setSearch}
                    placeholder={t('common.search')}
                />
            )}
            <QueryState query={list}>
                {() =>
                    search && !list.items.length ? (
                        <Text tone="muted">{t('common.noMatches')}</Text>
                    ) : (
                        children(list.items)
                    )
                }
            </QueryState>
            {list.hasNextPage && (
                <Button
                    variant="ghost"
                    loading={list.isFetchingNextPage}
                    onPress={list.loadMore}
                >
                    {t('settings.showMore')}
                </Button>
            )}
        </>
    );
}
