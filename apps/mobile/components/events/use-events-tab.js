import { routes } from '@tachomira/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList } from '../../lib/api';
import { useView } from '../analysis';
import { QueryState } from '../design-system';
import { EventList } from './event-list';

/** The Events tab of a driver's or a vehicle's analysis, for the days that `params` choose. */
export function useEventsTab({ driverId, vehicleId }, params) {
    const { t } = useTranslation();
    const { days, timeZone } = useView(params);
    // Choosing other days leaves "all dates" again.
    const chosen = `${days.from} ${days.to}`;
    const [ignoredDays, setIgnoredDays] = useState(null);
    const showsAll = ignoredDays === chosen;
    const events = useApiList(
        driverId ? routes.listDriverEvents : routes.listVehicleEvents,
        {
            params: { id: driverId ?? vehicleId },
            query: showsAll ? { all: true } : days,
        },
        // One driver's events must not stay on screen under another's name.
        { keepPrevious: false },
    );

    return {
        value: 'events',
        label: t('events.tab'),
        count: events.firstPage?.total,
        render: () => (
            <QueryState query={{ ...events, asOf: null }}>
                {() => (
                    <EventList
                        events={events}
                        names={driverId ? 'plate' : 'driverName'}
                        onShowAll={(all) => setIgnoredDays(all ? chosen : null)}
                        showsAll={showsAll}
                        timeZone={timeZone}
                    />
                )}
            </QueryState>
        ),
    };
}
