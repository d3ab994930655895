import { routes } from '@tachomira/contract';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../lib/api';
import { buildOutlook } from '../../lib/own-log';
import { timelineFromApi } from '../../lib/own-timeline/overlay';
import { useNow } from '../../lib/use-now';
import {
    Banner,
    QueryState,
    RowCard,
    Sheet,
    useFormat,
} from '../design-system';
import { LeftTiles } from '../home/left-tiles';
import { DailyRestRow, WeeklyRestRow } from '../home/rest-rows';
import { UnverifiedNotice } from '../home/unverified-notice';
import { useMoment } from '../home/use-moment';
import { StatusTile } from '../roster';

/** The figures of the driver's own Home, from the record alone: their own log stays on their phone. */
function useDriverOutlook(id, timeZone) {
    const now = useNow();
    const query = useApiQuery(
        routes.getDriverTimeline,
        { params: { id } },
        { select: timelineFromApi },
    );
    const timeline = query.data;
    const data = useMemo(
        () =>
            timeline?.recordedUntil
                ? { ...buildOutlook(timeline, [], now), timeZone }
                : undefined,
        [timeline, now, timeZone],
    );

    return { ...query, data, timeline };
}

export function TimeLeftTile({ driver, timeZone }) {
    const { t } = useTranslation();
    const format = useFormat();
    const moment = useMoment(timeZone);
    const query = useDriverOutlook(driver.id, timeZone);
    const [isOpen, setIsOpen] = useState(false);

    function summarise({ allowance, holdsAt, left: { pause } }) {
        const time = moment(holdsAt);
        return pause?.needs
            ? t('fleet.timeLeft.resting', {
                  time,
                  resume: moment(pause.resumeAt),
              })
            : t('fleet.timeLeft.summary', {
                  time,
                  duration: format.duration(allowance.driving),
              });
    }

    const drawFigures = (outlook) => (
        <>
            <Banner
                icon="clock"
                title={summarise(outlook)}
                tone={outlook.freshness === 'stale' ? 'soon' : 'brand'}
            >
                {t('fleet.timeLeft.note')}
            </Banner>
            <UnverifiedNotice timeline={query.timeline} />
            <LeftTiles outlook={outlook} />
            <RowCard>
                <DailyRestRow outlook={outlook} />
                <WeeklyRestRow outlook={outlook} />
            </RowCard>
        </>
    );

    return (
        <>
            <StatusTile
                icon="timer"
                onPress={() => setIsOpen(true)}
                text={
                    query.data
                        ? summarise(query.data)
                        : t('fleet.timeLeft.about')
                }
                title={t('fleet.timeLeft.title')}
            />
            <Sheet
                eyebrow={driver.fullName}
                onClose={() => setIsOpen(false)}
                open={isOpen}
                title={t('fleet.timeLeft.title')}
            >
                <QueryState query={query}>{drawFigures}</QueryState>
            </Sheet>
        </>
    );
}
