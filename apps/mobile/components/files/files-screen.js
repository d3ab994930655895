import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import { useSearch } from '../../lib/use-search';
import {
    Button,
    IconButton,
    Screen,
    SearchField,
    SplitView,
    useIsCramped,
    useIsWide,
} from '../design-system';
import { useSelection } from '../navigation/use-selection';
import { DropTarget } from '../upload/drop-target';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { AboutDeletions, DeletionLog } from './deletion-log';
import { FileList } from './file-list';
import { FileView } from './file-view';
import { FilterBar } from './filter-bar';
import { filterChoices, isFiltered, readFilters, toFileQuery } from './filters';
import { useFiles } from './use-files';

function UploadButton({ onPress }) {
    const { t } = useTranslation();
    const label = t('files.upload.title');

    return useIsCramped() ? (
        <IconButton
            icon="upload"
            variant="primary"
            label={label}
            onPress={onPress}
        />
    ) : (
        <Button icon="upload" size="sm" onPress={onPress}>
            {label}
        </Button>
    );
}

export default function FilesScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { company, isManager } = useMembership();
    const open = useOpenScreen();
    const {
        id: selectedId,
        select,
        forget,
        onBack,
    } = useSelection('File', 'fileId');

    const choices = filterChoices(isManager);
    const { search, setSearch, q } = useSearch();
    const filters = { ...readFilters(route.params, choices), q };
    const showsDeletions = filters.filter === 'deleted';
    const isWide = useIsWide();
    const showsList = isWide || !selectedId;
    const files = useFiles(toFileQuery(filters), showsList && !showsDeletions);
    const isEmpty =
        !isFiltered(filters) &&
        !files.isPlaceholderData &&
        files.firstPage?.items.length === 0;

    function openFile(file) {
        files.prepareDetail(file);
        select(file.id);
    }

    function clearFilters() {
        setSearch('');
        navigation.setParams(readFilters({}, choices));
    }

    const controls = !isEmpty && (
        <>
            {isManager && !showsDeletions && (
                <SearchField
                    value={search}
                    onChangeText={setSearch}
                    placeholder={t('files.search')}
                />
            )}
            <FilterBar
                choices={showsDeletions ? { filter: choices.filter } : choices}
                filters={filters}
                onChange={(change) => navigation.setParams(change)}
            />
        </>
    );

    const list = (
        <Screen
            eyebrow={company?.name}
            title={t('files.title')}
            scroll={false}
            action={
                <>
                    <IconButton
                        icon="usb"
                        label={t('files.readCard')}
                        onPress={() => open('ReadCard')}
                    />
                    <UploadButton onPress={() => open('Upload')} />
                </>
            }
        >
            {showsDeletions ? (
                <>
                    {controls}
                    <UploadQueueBanner />
                    <DeletionLog />
                </>
            ) : (
                <FileList
                    files={files}
                    filters={filters}
                    controls={controls}
                    selectedId={selectedId}
                    onOpen={openFile}
                    onClearFilters={clearFilters}
                />
            )}
        </Screen>
    );

    const detail = selectedId ? (
        <FileView
            key={selectedId}
            fileId={selectedId}
            onBack={onBack}
            onDeleted={forget}
        />
    ) : null;

    return (
        <>
            {isEmpty && !detail ? (
                list
            ) : (
                <SplitView
                    list={list}
                    detail={
                        isWide && showsDeletions ? <AboutDeletions /> : detail
                    }
                />
            )}
            <DropTarget />
        </>
    );
}
