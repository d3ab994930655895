import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import {
    AsOfBanner,
    Button,
    CardList,
    QueryState,
    useHasRoomToPin,
} from '../design-system';
import { TidyUp } from '../files/tidy-up';
import { useListPosition } from '../navigation/use-list-position';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { EmptyRoster } from './empty-roster';
import { RosterFilters } from './roster-filters';
import { ALL } from './use-roster';

export function RosterList({ kind, roster, selectedId, onFilter, onOpen }) {
    const { t } = useTranslation();
    const { timeZone } = useMembership().company;
    const { area, retiredFilter, Row } = kind;
    const { list, counts, filter, search, isEmpty, isFromFiles } = roster;
    const position = useListPosition({
        list,
        filters: { filter, search },
        selectedId,
    });
    const isPinned = useHasRoomToPin();

    const filters = (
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
        </>
    );
    const header = (!isPinned || isFromFiles) && (
        <>
            {!isPinned && filters}
            {isFromFiles && <TidyUp />}
        </>
    );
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
            {isPinned && filters}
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
                header={header}
                items={list.items}
                query={list}
                renderItem={(record) => (
                    <Row
                        onPress={() => onOpen(record)}
                        record={record}
                        selected={record.id === selectedId}
                    />
                )}
                {...position}
            />
        </>
    );
}
