import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { AsOfBanner, Button, CardList, QueryState } from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { EmptyRoster } from './empty-roster';
import { RosterFilters } from './roster-filters';
import { ALL } from './use-roster';

export function RosterList({ kind, roster, selectedId, onFilter, onOpen }) {
    const { t } = useTranslation();
    const { timeZone } = useMembership().company;
    const { area, retiredFilter, Row } = kind;
    const { list, counts, filter, isSearch, isEmpty } = roster;

    const rows = useRef(null);

    // A link can choose a row that lies far down the list.
    function revealSelected() {
        const index = list.items.findIndex(({ id }) => id === selectedId);
        if (index > 0)
            rows.current?.scrollToIndex({ index, viewPosition: 0.5 });
    }

    const retiredButton = filter === ALL && counts[retiredFilter] > 0 && (
        <Button
            icon="archive"
            onPress={() => onFilter(retiredFilter)}
            size="sm"
            variant="ghost"
        >
            {t(`${area}.retired.count`, { count: counts[retiredFilter] })}
        </Button>
    );

    return (
        <>
            {!isEmpty && (
                <RosterFilters
                    kind={kind}
                    onFilter={onFilter}
                    roster={roster}
                />
            )}
            <UploadQueueBanner />
            {list.items.length > 0 && (
                <AsOfBanner query={list} timeZone={timeZone} />
            )}
            <CardList
                empty={
                    <QueryState query={list}>
                        {() =>
                            !list.isPlaceholderData && (
                                <EmptyRoster kind={kind} roster={roster} />
                            )
                        }
                    </QueryState>
                }
                footer={retiredButton}
                items={list.items}
                // Another filter or search starts from the top.
                key={`${filter} ${isSearch}`}
                onLoad={revealSelected}
                query={list}
                ref={rows}
                renderItem={(record) => (
                    <Row
                        onPress={() => onOpen(record)}
                        record={record}
                        selected={record.id === selectedId}
                    />
                )}
            />
        </>
    );
}
