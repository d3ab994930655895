import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import {
    Button,
    EmptyState,
    IconButton,
    Screen,
    SplitView,
    useIsCramped,
    useIsWide,
} from '../design-system';
import { useSelection } from '../navigation/use-selection';
import { DeletionLog } from './deletion-log';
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
    const filters = readFilters(route.params, choices);
    const showsDeletions = filters.filter === 'deleted';
    const showsList = useIsWide() || !selectedId;
    const files = useFiles(toFileQuery(filters), showsList && !showsDeletions);
    const isEmpty =
        !isFiltered(filters) &&
        !files.isPlaceholderData &&
        files.firstPage?.items.length === 0;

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
            <FilterBar
                choices={showsDeletions ? { filter: choices.filter } : choices}
                filters={filters}
                onChange={(change) => navigation.setParams(change)}
            />
            {showsDeletions ? (
                <DeletionLog />
            ) : (
                <FileList
                    files={files}
                    filters={filters}
                    selectedId={selectedId}
                    onOpen={select}
                    onClearFilters={() =>
                        navigation.setParams(readFilters({}, choices))
                    }
                />
            )}
        </Screen>
    );

    if (isEmpty && !selectedId) return list;

    return (
        <SplitView
            list={list}
            detail={
                selectedId ? (
                    <FileView
                        key={selectedId}
                        fileId={selectedId}
                        onBack={onBack}
                        onDeleted={forget}
                    />
                ) : null
            }
            placeholder={
                <EmptyState
                    icon="file-text"
                    tone="neutral"
                    title={t('files.choose.title')}
                    message={t('files.choose.text')}
                />
            }
        />
    );
}
