import { useTranslation } from 'react-i18next';
import { useReloadForUpdate } from '../../lib/releases';
import { Banner } from '../design-system';

export function UpdateBanner() {
    const { t } = useTranslation();
    const reload = useReloadForUpdate();
    if (!reload) return null;

    return (
        <Banner
            action={{ label: t('common.update.reload'), onPress: reload }}
            className="wide:mx-5 mx-3.5 mt-2.5"
            tone="brand"
        >
            {t('common.update.ready')}
        </Banner>
    );
}
