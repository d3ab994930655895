import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { useUploads } from '../../lib/upload-queue';
import {
    AsOfBanner,
    Button,
    CardList,
    EmptyState,
    QueryState,
    useHasRoomToPin,
} from '../design-system';
import { useFirstRow } from '../navigation/use-first-row';
import { useListPosition } from '../navigation/use-list-position';
import { BulkBanner } from '../upload/bulk-banner';
import { useBulkPhase } from '../upload/bulk-runs';
import { UploadQueueList } from '../upload-queue/upload-queue-list';
import { AssignAll } from './assign-all';
import { FileRow } from './file-row';
import { isFiltered } from './filters';
import { NoFiles } from './no-files';
import { TidyUp } from './tidy-up';
import { useUnassignedCount } from './use-files';

function NoMatches({ onClear }) {
    const { t } = useTranslation();

    return (
        <EmptyState
            icon="search"
            tone="neutral"
            title={t('files.filters.none')}
        >
            <Button variant="secondary" onPress={onClear}>
                {t('files.filters.clear')}
            </Button>
        </EmptyState>
    );
}

export function FileList({
    files,
    filters,
    controls,
    selectedId,
    onOpen,
    onClearFilters,
}) {
    const timeZone = useMembership().company?.timeZone;
    const bulkPhase = useBulkPhase();
    // A bulk upload's files pass through the queue too fast to be listed.
    const hasQueue = useUploads(() => bulkPhase !== 'sending').length > 0;
    const unassigned = useUnassignedCount();
    const [offersTidyUp, setOffersTidyUp] = useState(false);
    const isPinned = useHasRoomToPin();
    const position = useListPosition({ list: files, filters, selectedId });
    useFirstRow({ list: files, selectedId, onOpen });

    const top = (
        <>
            {controls}
            {files.items.length > 0 && (
                <AsOfBanner query={files} timeZone={timeZone} />
            )}
        </>
    );
    // The queue shows even when the server's list cannot be loaded.
    const hasNotices = bulkPhase || hasQueue || unassigned > 0 || offersTidyUp;
    const header = (!isPinned || hasNotices) && (
        <>
            {!isPinned && top}
            <BulkBanner />
            {hasQueue && <UploadQueueList />}
            <AssignAll
                count={unassigned}
                onDone={() => setOffersTidyUp(true)}
            />
            {offersTidyUp && <TidyUp />}
        </>
    );

    return (
        <>
            {isPinned && top}
            <CardList
                {...position}
                query={files}
                items={files.items}
                header={header}
                renderItem={(file) => (
                    <FileRow
                        file={file}
                        selected={file.id === selectedId}
                        onPress={() => onOpen(file)}
                    />
                )}
                empty={
                    <QueryState query={files} timeZone={timeZone}>
                        {() =>
                            isFiltered(filters) ? (
                                <NoMatches onClear={onClearFilters} />
                            ) : (
                                !hasQueue && <NoFiles />
                            )
                        }
                    </QueryState>
                }
            />
        </>
    );
}
