import { countedType, knownActivities } from '../activities.js';
import { spansBetween } from '../spans.js';
import { WEEK } from '../time.js';
import { joinFerryRests } from './ferry.js';
import { MinuteSet } from './minute-set.js';
import {
    endsDrivingDay,
    isBreak,
    isDailyRest,
    listBreaks,
    listRests,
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
        driving: new MinuteSet(known.length),
        soloDriving: new MinuteSet(known.length),
        working: new MinuteSet(known.length),
        duty: new MinuteSet(known.length),
        crew: new MinuteSet(known.length),
        ferry: new MinuteSet(known.length),
    };
    known.forEach((activity) => {
        const { start, end, crew, ferry } = activity;
        const type = countedType(activity);
        if (start > record.end) record.hasGaps = true;
        record.end = end;

        if (crew) record.crew.add(start, end);
        if (type !== 'rest') record.duty.add(start, end);
        else if (ferry) record.ferry.add(start, end);
        if (type === 'driving' || type === 'work')
            record.working.add(start, end);
        if (type === 'driving') record.driving.add(start, end);
        if (type === 'driving' && !crew) record.soloDriving.add(start, end);
    });
    return record;
}

/** The minutes of rest, and of break. The time from `outer` to the data is both. */
function timeOff(known, outer, gapsAsRest) {
    const resting = new MinuteSet(known.length + 1);
    const pausing = new MinuteSet(known.length + 1);
    const addRest = (start, end) => {
        if (start === end) return;
        resting.add(start, end);
        pausing.add(start, end);
    };
    let reached = known[0].start;
    addRest(outer.start, reached);
    known.forEach((activity) => {
        const { type, start, end } = activity;
        if (gapsAsRest) addRest(reached, start);
        if (type === 'rest') addRest(start, end);
        else if (isBreak(activity)) pausing.add(start, end);
        reached = end;
    });
    addRest(reached, outer.end);
    return { resting, pausing };
}

/**
 * The record with the rests, breaks and driving days that the rules speak of.
 * `gapsAsRest` reads every gap as rest. `stillRunning` imagines no rest after
 * the last record, for questions about what is left.
 */
export function buildTimeline(record, { gapsAsRest, stillRunning }) {
    const { known, start, end } = record;
    const outer = {
        start: start - IMAGINED_REST,
        end: stillRunning ? end : end + IMAGINED_REST,
    };
    const { resting, pausing } = timeOff(known, outer, gapsAsRest);
    const rests = joinFerryRests(listRests(resting, record.ferry), record.crew);
    const joinedRests = rests.filter(({ pieces }) => pieces);
    const dayEndingRests = rests.filter(endsDrivingDay);
    const dailyRests = dayEndingRests.filter(isDailyRest);
    return {
        ...record,
        gapsAsRest,
        breaks: listBreaks(pausing),
        resting,
        rests,
        joinedRests,
        dayEndingRests,
        dailyRests,
        weeklyRests: findWeeklyRests(dailyRests, record.driving, end),
        drivingDays: spansBetween([...dayEndingRests, { start: end }]),
        // Boarding and leaving a ferry belongs to no day's driving.
        dailyDriving: record.driving.outside(joinedRests),
    };
}
