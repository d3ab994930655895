import { useTranslation } from 'react-i18next';
import { useIsOnline } from '../../lib/connection';
import { useOpenScreen } from '../../lib/navigation';
import { useUploads } from '../../lib/upload-queue';
import { Banner } from '../design-system';
import { BulkBanner } from '../upload/bulk-banner';
import { useBulkPhase } from '../upload/bulk-runs';

export function QueuedFilesBanner() {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const isOnline = useIsOnline();
    const waiting = useUploads((upload) => !upload.refusal);
    const refused = useUploads((upload) => upload.refusal);
    const hasFailed = waiting.some((upload) => upload.attempts > 0);
    const onlineText = hasFailed
        ? 'reader.queue.retrying'
        : 'reader.queue.sending';

    return (
        <>
            {waiting.length > 0 && (
                <Banner
                    icon={isOnline ? 'upload' : 'clock'}
                    tone={isOnline && !hasFailed ? 'brand' : 'soon'}
                >
                    {t(isOnline ? onlineText : 'reader.queue.offline', {
                        count: waiting.length,
                    })}
                </Banner>
            )}
            {refused.length > 0 && (
                <Banner
                    action={{
                        label: t('common.show'),
                        onPress: () => open('Files'),
                    }}
                    tone="bad"
                >
                    {t('reader.queue.refused', { count: refused.length })}
                </Banner>
            )}
        </>
    );
}

/** Shows for as long as anything is unsent. A bulk upload's files pass too fast to be counted. */
export function UploadQueueBanner() {
    const isSendingMany = useBulkPhase() === 'sending';

    return (
        <>
            <BulkBanner />
            {!isSendingMany && <QueuedFilesBanner />}
        </>
    );
}
