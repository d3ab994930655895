import { useOutlook } from '../../lib/own-log';
import { GapQuestion } from '../own-log/gap-question';
import { OwnLogCard } from '../own-log/own-log-card';
import {
    PastStatements,
    WaitingStatements,
} from '../statements/own-statements';
import { NoCardData, OutOfDate } from './card-actions';
import { Columns } from './columns';
import { DrivingCard } from './driving-card';
import { DueCard } from './due-card';
import { Headline } from './headline';
import { LeftTiles } from './left-tiles';
import { PauseCard } from './pause-card';
import { UnverifiedNotice } from './unverified-notice';

function Figures({ timeline, isSplit }) {
    const outlook = useOutlook(timeline);
    if (!outlook) return null;
    const { freshness, canCount, running, left } = outlook;
    const isStale = freshness === 'stale';
    // Once the rests are long past, the recorded days matter more and take their place.
    const due = <DueCard outlook={outlook} timeline={timeline} />;
    const driving = <DrivingCard outlook={outlook} timeline={timeline} />;

    return (
        <Columns isSplit={isSplit}>
            <>
                <Headline outlook={outlook} />
                {isStale && <OutOfDate />}
                {(!isStale || running) && <GapQuestion outlook={outlook} />}
                <LeftTiles outlook={outlook} />
                <UnverifiedNotice timeline={timeline} />
                {isStale ? driving : due}
            </>
            <>
                {canCount && (
                    <OwnLogCard outlook={outlook} timeline={timeline} />
                )}
                {freshness === 'current' && left.pause && (
                    <PauseCard pause={left.pause} />
                )}
                {isStale ? due : driving}
                <PastStatements />
            </>
        </Columns>
    );
}

export function DriverColumn({ timeline, isSplit }) {
    return (
        <>
            <WaitingStatements />
            {timeline.recordedUntil ? (
                <Figures isSplit={isSplit} timeline={timeline} />
            ) : (
                <NoCardData />
            )}
        </>
    );
}
