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
    const [showsAll, setShowsAll] = useState(false);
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
                        onShowAll={setShowsAll}
                        showsAll={showsAll}
                        timeZone={timeZone}
                    />
                )}
            </QueryState>
        ),
    };
}
