import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import { useUploads } from '../../lib/upload-queue';
import {
    AsOfBanner,
    Button,
    CardList,
    EmptyState,
    QueryState,
} from '../design-system';
import { useFirstRow } from '../navigation/use-first-row';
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
    const hasRows = files.items.length > 0;
    const list = useRef(null);

    useFirstRow({ list: files, selectedId, onOpen });
    useEffect(() => {
        list.current?.scrollToOffset({ offset: 0, animated: false });
    }, [filters.filter, filters.kind, filters.source, filters.q]);

    // The queue shows even when the server's list cannot be loaded.
    const header = (bulkPhase ||
        hasQueue ||
        unassigned > 0 ||
        offersTidyUp) && (
        <>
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
            {hasRows && <AsOfBanner query={files} timeZone={timeZone} />}
            <CardList
                ref={list}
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
