import { routes } from '@tachomira/contract';
import { addDays } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { viewFromParams } from '../analysis/view-params';
import { Banner } from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { infractionsSince, usualFrom } from './infraction-range';

const LARGEST_PAGE = 200;

/** A driver's count of open infractions has no range, so it may hold some that the analysis leaves out. */
export function OlderInfractions({ driverId, params, setParams }) {
    const { t } = useTranslation();
    const format = useCompanyFormat();
    const today = format.isoDate(new Date());
    const { from = usualFrom(today) } = viewFromParams(params);
    const older = useApiQuery(routes.listInfractions, {
        query: {
            driverId,
            open: true,
            to: addDays(from, -1),
            limit: LARGEST_PAGE,
        },
    });
    const oldest = older.data?.items.at(-1)?.occurredAt;
    if (!oldest) return null;

    const show = () =>
        setParams(infractionsSince(format.isoDate(oldest), today));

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
