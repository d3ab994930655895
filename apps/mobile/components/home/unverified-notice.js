import { WEEK } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { useOpenScreen } from '../../lib/navigation';
import { Banner } from '../design-system';

/** Compensation, the figure that looks back furthest, comes from a rest up to four weeks old. */
const FIGURES_LOOK_BACK = 4 * WEEK;

const restsOnUnverified = ({ activities, recordedUntil }) =>
    activities.some(
        ({ unverified, end }) =>
            unverified && end > recordedUntil - FIGURES_LOOK_BACK,
    );

export function UnverifiedNotice({ timeline }) {
    const { t } = useTranslation();
    const open = useOpenScreen();
    if (!restsOnUnverified(timeline)) return null;

    return (
        <Banner
            action={{
                label: t('home.unverified.details'),
                onPress: () => open('Files', { filter: 'untrusted' }),
            }}
            icon="shield-alert"
            title={t('home.unverified.title')}
            tone="soon"
        >
            {t('home.unverified.message')}
        </Banner>
    );
}
