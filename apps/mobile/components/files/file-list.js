import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUploads } from '../../lib/upload-queue';
import {
    AsOfBanner,
    Button,
    CardList,
    EmptyState,
    QueryState,
} from '../design-system';
import { BulkBanner } from '../upload/bulk-banner';
import { useBulkPhase } from '../upload/bulk-runs';
import { UploadQueueList } from '../upload-queue/upload-queue-list';
import { AssignAll } from './assign-all';
import { FileRow } from './file-row';
import { toFileQuery } from './filters';
import { NoFiles } from './no-files';
import { TidyUp } from './tidy-up';
import { useFiles, useUnassignedCount } from './use-files';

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

export function FileList({ filters, selectedId, onOpen, onClearFilters }) {
    const files = useFiles(toFileQuery(filters));
    const bulkPhase = useBulkPhase();
    // A bulk upload's files pass through the queue too fast to be listed.
    const hasQueue = useUploads(() => bulkPhase !== 'sending').length > 0;
    const unassigned = useUnassignedCount();
    const [offersTidyUp, setOffersTidyUp] = useState(false);
    const isFiltered = Object.values(filters).some(Boolean);
    const hasRows = files.items.length > 0;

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
            {hasRows && <AsOfBanner query={files} />}
            <CardList
                query={files}
                items={files.items}
                header={header}
                renderItem={(file) => (
                    <FileRow
                        file={file}
                        selected={file.id === selectedId}
                        onPress={() => {
                            files.prepareDetail(file);
                            onOpen(file.id);
                        }}
                    />
                )}
                empty={
                    <QueryState query={files}>
                        {() =>
                            isFiltered ? (
                                <NoMatches onClear={onClearFilters} />
                            ) : (
                                <NoFiles />
                            )
                        }
                    </QueryState>
                }
            />
        </>
    );
}
