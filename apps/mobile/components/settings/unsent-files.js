import { useTranslation } from 'react-i18next';
import { useUploads } from '../../lib/upload-queue';
import { Banner } from '../design-system';

/** Counts the files that wait on this device, if any. `fate` is the key of what becomes of them. */
export function UnsentFiles({ fate }) {
    const { t } = useTranslation();
    const count = useUploads().length;
    if (count === 0) return null;

    return (
        <Banner
            tone="soon"
            icon="upload"
            title={t('reader.queue.title', { count })}
        >
            {t(fate, { count })}
        </Banner>
    );
}
