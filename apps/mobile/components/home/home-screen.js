import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { refreshQueries } from '../../lib/api';
import { useOwnTimeline } from '../../lib/own-timeline';
import { useMembership } from '../../lib/session';
import { useNow } from '../../lib/use-now';
import { FleetAttention } from '../attention/fleet-attention';
import { QueryState, Screen, useFormat, useRoom } from '../design-system';
import { UploadQueueBanner } from '../upload-queue/upload-queue-banner';
import { Columns } from './columns';
import { DriverColumn } from './driver-column';
import { useDriverFrame } from './use-driver-frame';

/** Beside the sidebar, each column is then at least as wide as a phone. */
const TWO_COLUMNS_FROM = 1000;

function usePullToRefresh() {
    const [refreshing, setRefreshing] = useState(false);

    async function onRefresh() {
        setRefreshing(true);
        await refreshQueries();
        setRefreshing(false);
    }

    return { refreshing, onRefresh };
}

/** A driver's hours, a manager's fleet, or both for a manager who drives. */
export default function HomeScreen() {
    const { t } = useTranslation();
    const format = useFormat();
    const now = useNow();
    const { width } = useRoom();
    const { driverId, isManager } = useMembership();
    const query = useOwnTimeline();
    const { action, footer, below } = useDriverFrame(query);
    const isEmpty = query.data?.recordedUntil === null;
    const isSplit = Boolean(driverId) && !isEmpty && width >= TWO_COLUMNS_FROM;

    return (
        <Screen
            action={action}
            eyebrow={format.longDay(now)}
            footer={footer}
            title={t('home.title')}
            width={isSplit || !driverId ? 'full' : 'normal'}
            {...usePullToRefresh()}
        >
            <UploadQueueBanner />
            <Columns isSplit={isSplit && isManager}>
                {driverId && (
                    <>
                        <QueryState query={query}>
                            {(timeline) => (
                                <DriverColumn
                                    isSplit={isSplit && !isManager}
                                    timeline={timeline}
                                />
                            )}
                        </QueryState>
                        {below}
                    </>
                )}
                {isManager && <FleetAttention />}
            </Columns>
        </Screen>
    );
}
