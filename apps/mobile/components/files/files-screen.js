import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { useMembership } from '../../lib/session';
import {
    Button,
    EmptyState,
    IconButton,
    Screen,
    SplitView,
    useIsWide,
} from '../design-system';
import { DeletionLog } from './deletion-log';
import { FileList } from './file-list';
import { FileView } from './file-view';
import { FilterBar } from './filter-bar';
import { filterChoices, readFilters } from './filters';

export default function FilesScreen({ route, navigation }) {
    const { t } = useTranslation();
    const { company, isManager } = useMembership();
    const open = useOpenScreen();
    const isWide = useIsWide();

    const choices = filterChoices(isManager);
    const filters = readFilters(route.params, choices);
    const showsDeletions = filters.filter === 'deleted';
    const selectedId = route.params?.file;
    const select = (file) => navigation.setParams({ file });
    const deselect = () => select(undefined);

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
                    <Button
                        icon="upload"
                        size="sm"
                        onPress={() => open('Upload')}
                    >
                        {t('files.upload.title')}
                    </Button>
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
                    filters={filters}
                    selectedId={selectedId}
                    onOpen={
                        isWide ? select : (fileId) => open('File', { fileId })
                    }
                    onClearFilters={() =>
                        navigation.setParams(readFilters({}, choices))
                    }
                />
            )}
        </Screen>
    );

    return (
        <SplitView
            list={list}
            detail={
                selectedId ? (
                    <FileView
                        key={selectedId}
                        fileId={selectedId}
                        onBack={isWide ? undefined : deselect}
                        onDeleted={deselect}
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
