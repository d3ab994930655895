import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import { Spinner } from './spinner';
import { useRowKeys } from './use-row-keys';

const CONTENT = { paddingHorizontal: 14, paddingBottom: 14 };

/**
 * A long list drawn as one card; only the rows on screen exist. It fills a `Screen` that does not
 * scroll. Given its `query`, it refreshes on a pull and fetches the next page near the end.
 */
export function CardList({
    items,
    renderItem,
    keyOf = (item) => item.id,
    header,
    empty,
    footer,
    query,
    dividers = true,
    ref,
    ...props
}) {
    const [isPulled, setIsPulled] = useState(false);
    const list = useRef(null);
    const rowKeys = useRowKeys(list, items.length);
    useImperativeHandle(ref, () => list.current);

    async function refresh() {
        setIsPulled(true);
        await query.refetch();
        setIsPulled(false);
    }

    function loadMore() {
        if (query?.hasNextPage && !query.isFetchingNextPage)
            query.fetchNextPage();
    }

    function renderSlice({ item, index }) {
        const rule = dividers ? 'border-t' : '';
        const top = index === 0 ? 'rounded-t-lg border-t' : rule;
        const bottom =
            index === items.length - 1 ? 'rounded-b-lg border-b' : '';

        return (
            <View
                className={`border-line bg-card overflow-hidden border-x ${top} ${bottom}`}
            >
                {renderItem(item, index)}
            </View>
        );
    }

    return (
        <View className="-mx-3.5 flex-1">
            <FlashList
                ListEmptyComponent={empty}
                ListFooterComponent={
                    query?.isFetchingNextPage ? (
                        <Spinner />
                    ) : footer ? (
                        <View className="gap-2.5 pt-2.5">{footer}</View>
                    ) : null
                }
                ListHeaderComponent={
                    header ? (
                        <View className="gap-2.5 pb-2.5">{header}</View>
                    ) : null
                }
                contentContainerStyle={CONTENT}
                data={items}
                keyExtractor={(item) => String(keyOf(item))}
                keyboardShouldPersistTaps="handled"
                maintainVisibleContentPosition={{ disabled: true }}
                onEndReached={loadMore}
                onEndReachedThreshold={1}
                onRefresh={query ? refresh : undefined}
                ref={list}
                refreshing={isPulled}
                renderItem={renderSlice}
                {...rowKeys}
                {...props}
            />
        </View>
    );
}
