import { useTranslation } from 'react-i18next';
import { useView } from '../analysis';
import { Banner, useFormat } from '../design-system';
import { infractionsSince, usualFrom } from './infraction-range';

/** A driver's count of open infractions has no range, so it may hold some that the analysis leaves out. */
export function OlderInfractions({ oldest, params, setParams }) {
    const { t } = useTranslation();
    const { view, timeZone } = useView(params);
    const format = useFormat(timeZone);
    if (!oldest || format.isoDate(oldest) >= (view.from ?? usualFrom(format)))
        return null;

    const show = () => setParams(infractionsSince(oldest, format));

    return (
        <Banner
            action={{ label: t('common.show'), onPress: show }}
            icon="triangle-alert"
            tone="soon"
        >
            {t('fleet.olderInfractions', { date: format.date(oldest) })}
        </Banner>
    );
}
