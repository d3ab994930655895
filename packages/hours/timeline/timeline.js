import { countedType, knownActivities } from '../activities.js';
import { LIMITS } from '../limits.js';
import { spansBetween } from '../spans.js';
import { WEEK } from '../time.js';
import { joinFerryRests } from './ferry.js';
import { MinuteSet } from './minute-set.js';
import {
    endsDrivingDay,
    findRuns,
    isBreak,
    isDailyRest,
    isRest,
} from './rests.js';
import { findWeeklyRests } from './weekly-rests.js';

/** Rest imagined on each side, so a finding holds whatever really was there. */
const IMAGINED_REST = 2 * WEEK;

/** What the activities say however gaps are read. Null if no minute is known. */
export function readRecord(activities) {
    const known = knownActivities(activities);
    if (known.length === 0) return null;
    const record = {
        known,
        start: known[0].start,
        end: known[0].start,
        hasGaps: false,
        driving: new MinuteSet(),
        soloDriving: new MinuteSet(),
        working: new MinuteSet(),
        duty: new MinuteSet(),
        crew: new MinuteSet(),
        ferry: new MinuteSet(),
    };
    for (const activity of known) {
        const { start, end, crew, ferry } = activity;
        const type = countedType(activity);
        if (start > record.end) record.hasGaps = true;
        record.end = end;

        if (crew) record.crew.add(start, end);
        if (type === 'rest') {
            if (ferry) record.ferry.add(start, end);
            continue;
        }
        record.duty.add(start, end);
        if (type !== 'available') record.working.add(start, end);
        if (type === 'driving') record.driving.add(start, end);
        if (type === 'driving' && !crew) record.soloDriving.add(start, end);
    }
    return record;
}

/**
 * The record with the rests, breaks and driving days that the rules speak of.
 * `gapsAsRest` reads every gap as rest. `stillRunning` imagines no rest after
 * the last record, for questions about what is left.
 */
export function buildTimeline(record, { gapsAsRest, stillRunning } = {}) {
    const { known, start, end } = record;
    const outer = {
        start: start - IMAGINED_REST,
        end: stillRunning ? end : end + IMAGINED_REST,
    };
    const rests = joinFerryRests(
        findRuns(known, isRest, { outer, gapsAsRest }),
        record,
    );
    const joinedRests = rests.filter(({ pieces }) => pieces);
    const dayEndingRests = rests.filter(endsDrivingDay);
    const dailyRests = dayEndingRests.filter(isDailyRest);
    return {
        ...record,
        rests,
        joinedRests,
        dayEndingRests,
        dailyRests,
        weeklyRests: findWeeklyRests(dailyRests, record.driving, end),
        // No rule gives any weight to a break shorter than a first part.
        breaks: findRuns(known, isBreak, {
            outer,
            gapsAsRest,
            minimum: LIMITS.firstBreakPart,
        }),
        drivingDays: spansBetween([...dayEndingRests, { start: end }]),
        // Boarding and leaving a ferry belongs to no day's driving.
        dailyDriving: record.driving.outside(joinedRests),
    };
}

/** The timeline as it stands at the last record, or null if there is none. */
export function runningTimeline(activities) {
    const record = readRecord(activities);
    return record && buildTimeline(record, { stillRunning: true });
}
