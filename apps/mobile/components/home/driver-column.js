import { useTranslation } from 'react-i18next';
import { useOutlook } from '../../lib/own-log';
import { Banner } from '../design-system';
import { GapQuestion } from '../own-log/gap-question';
import { OwnLogCard } from '../own-log/own-log-card';
import { NoCardData } from './card-actions';
import { Columns } from './columns';
import { DriverNotices } from './driver-notices';
import { DrivingCard } from './driving-card';
import { DueCard } from './due-card';
import { Headline } from './headline';
import { LeftTiles } from './left-tiles';
import { PauseCard } from './pause-card';

function Figures({ timeline, isSplit }) {
    const { t } = useTranslation();
    const outlook = useOutlook(timeline);
    if (!outlook) return null;
    const { freshness, canCount, running, left } = outlook;
    const isStale = freshness === 'stale';

    return (
        <Columns isSplit={isSplit}>
            <>
                <Headline outlook={outlook} />
                {isStale && (
                    <Banner
                        icon="id-card"
                        title={t('home.stale.title')}
                        tone="soon"
                    >
                        {t('home.stale.message')}
                    </Banner>
                )}
                {(!isStale || running) && <GapQuestion outlook={outlook} />}
                <LeftTiles outlook={outlook} />
                <DueCard outlook={outlook} timeline={timeline} />
            </>
            <>
                {canCount && (
                    <OwnLogCard outlook={outlook} timeline={timeline} />
                )}
                {freshness === 'current' && left.pause && (
                    <PauseCard pause={left.pause} />
                )}
                <DrivingCard outlook={outlook} timeline={timeline} />
            </>
        </Columns>
    );
}

export function DriverColumn({ timeline, isSplit }) {
    return (
        <>
            <DriverNotices timeline={timeline} />
            {timeline.recordedUntil ? (
                <Figures isSplit={isSplit} timeline={timeline} />
            ) : (
                <NoCardData />
            )}
        </>
    );
}
