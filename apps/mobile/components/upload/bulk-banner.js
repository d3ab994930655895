import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Banner } from '../design-system';
import { useBulkPhase, useBulkRun } from './bulk-runs';

const TEXTS = {
    sending: 'files.upload.underWay',
    finished: 'files.upload.summaryReady',
};

/** Leads back to a bulk upload that the user walked away from. */
export function BulkBanner() {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const phase = useBulkPhase();
    const unsent = useBulkRun((run) =>
        run?.phase === 'finished' ? run.total - run.done : 0,
    );
    if (!phase) return null;

    return (
        <Banner
            tone={unsent > 0 ? 'soon' : 'brand'}
            icon="upload"
            action={{ label: t('common.show'), onPress: () => open('Upload') }}
        >
            {unsent > 0
                ? t('files.upload.summary.unsent', { count: unsent })
                : t(TEXTS[phase])}
        </Banner>
    );
}
