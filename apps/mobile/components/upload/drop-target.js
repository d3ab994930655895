import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenScreen } from '../../lib/navigation';
import { EmptyState } from '../design-system';
import { droppedFiles } from './dropped-files';
import { useFileDrop } from './use-file-drop';

/** Lets files be dropped on the screen that holds it, and carries on in Upload. */
export function DropTarget() {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const { isOver } = useFileDrop((files) => {
        droppedFiles.current = files;
        open('Upload');
    });
    if (!isOver) return null;

    return (
        <View className="bg-page pointer-events-none absolute inset-0 p-3.5">
            <View className="border-brand bg-brand/10 grow rounded-xl border-[1.5px] border-dashed">
                <EmptyState
                    icon="upload"
                    title={t('files.upload.dropTitle')}
                    message={t('files.upload.pickText')}
                />
            </View>
        </View>
    );
}
