import {
    applyOwnLog,
    DAY,
    fillGaps,
    LIMITS,
    timeLeft,
    WEEK,
} from '@tachomira/hours';
import { allowanceFrom } from './allowance';
import { isRunning, standingEntries } from './entries';

/** For this long, figures that hold at the last known minute still speak for the present. */
const CURRENT_FOR = 30;
const STALE_AFTER = DAY;

/** How far back a driver is asked to remember. */
const RECENT = WEEK;

const lengthOf = ({ start, end }) => end - start;

function freshnessAt(age) {
    if (age > STALE_AFTER) return 'stale';
    return age > CURRENT_FOR ? 'earlier' : 'current';
}

function unknownTime({ activities }, entries, now) {
    const untilNow = { start: activities[0].start, end: now };

    return fillGaps(applyOwnLog(activities, entries, now), untilNow)
        .filter(({ type }) => type === 'unknown')
        .map(({ start, end }) => ({ start, end }));
}

/**
 * What Home and the alerts show, from a timeline with at least one activity and the saved log.
 *
 * The log carries the figures on from the last record, and they hold at `holdsAt`. A long hole in
 * it stops them until the driver says what it was. A short one is `assumed` to be driving, so that
 * a late tap never gives more time than is left.
 */
export function buildOutlook(timeline, saved, now) {
    const { activities, options, recordedUntil } = timeline;
    const entries = standingEntries(saved, timeline, now);
    const running = entries.find(isRunning);
    const loggedUntil = running ? now : (entries.at(-1)?.end ?? 0);

    const unknown = unknownTime(timeline, entries, now);
    const holes = unknown.filter(({ start }) => start >= recordedUntil);
    const longHole = holes.find((hole) => lengthOf(hole) > CURRENT_FOR);
    const holdsAt = longHole?.start ?? Math.max(recordedUntil, loggedUntil);
    const assumed = holes.filter(({ end }) => end <= holdsAt);

    const counted = applyOwnLog(
        activities,
        [...entries, ...assumed.map((hole) => ({ ...hole, type: 'driving' }))],
        holdsAt,
    );
    const freshness = freshnessAt(now - holdsAt);
    // Stale figures keep their own week. A later one would show in full, though nothing is known of it.
    const left = timeLeft(
        counted,
        freshness === 'stale' ? holdsAt : now,
        options,
    );

    return {
        now,
        holdsAt,
        freshness,
        left,
        allowance: allowanceFrom(
            longHole ? holdsAt : Math.max(now, holdsAt),
            left,
        ),
        entries,
        running,
        usesLog:
            counted.some(({ own }) => own) || Boolean(running && !longHole),
        canCount: now - holdsAt <= RECENT,
        longHole,
        assumed,
        recordGaps: unknown.filter(
            (gap) =>
                gap.end < recordedUntil &&
                gap.end > now - RECENT &&
                lengthOf(gap) >= LIMITS.firstBreakPart,
        ),
    };
}
