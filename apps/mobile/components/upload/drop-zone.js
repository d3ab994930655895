import { MAX_FILE_BYTES } from '@tachomira/contract';
import { useTranslation } from 'react-i18next';
import {
    EmptyState,
    ListRow,
    RowCard,
    Touchable,
    useFormat,
    useIsWide,
} from '../design-system';
import { EXTENSIONS, describeZipLimits } from './limits';

export function DropZone({ canDrop, isOver, onPress }) {
    const { t } = useTranslation();
    const format = useFormat();
    // A phone with a stylus reports a fine pointer too.
    const isAtDesk = useIsWide() && canDrop;
    const look = isOver
        ? 'border-brand bg-brand/10'
        : 'border-brand/40 bg-card hover:border-brand';

    return (
        <>
            <Touchable
                className={`grow rounded-xl border-[1.5px] border-dashed ${look}`}
                onPress={onPress}
            >
                <EmptyState
                    icon="upload"
                    title={t(
                        isAtDesk || isOver
                            ? 'files.upload.dropTitle'
                            : 'files.upload.pickTitle',
                    )}
                    message={t('files.upload.pickText')}
                />
            </Touchable>
            <RowCard>
                <ListRow
                    icon="file-text"
                    title={t('files.upload.fileTypes')}
                    subtitle={t('files.upload.fileLimits', {
                        extensions: EXTENSIONS.join(', '),
                        size: format.fileSize(MAX_FILE_BYTES),
                    })}
                />
                <ListRow
                    icon="archive"
                    title={t('files.upload.zip')}
                    subtitle={t(
                        'files.upload.zipLimits',
                        describeZipLimits(format),
                    )}
                />
            </RowCard>
        </>
    );
}
