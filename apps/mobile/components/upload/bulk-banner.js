import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Banner } from '../design-system';
import { useBulkPhase } from './bulk-runs';

/** Leads back to a bulk upload that the user walked away from. */
export function BulkBanner() {
    const { t } = useTranslation();
    const open = useOpenScreen();
    const phase = useBulkPhase();
    if (!phase) return null;

    return (
        <Banner
            tone="brand"
            icon="upload"
            action={{ label: t('common.show'), onPress: () => open('Upload') }}
        >
            {t(
                phase === 'sending'
                    ? 'files.upload.underWay'
                    : 'files.upload.summaryReady',
            )}
        </Banner>
    );
}
