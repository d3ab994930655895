import { countedType, knownActivities } from '../activities.js';
import { NEVER, spansBetween } from '../spans.js';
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

/**
 * What activities say however gaps are read. Null if no minute is known.
 * They come in `parts`, each of which ends before the next begins.
 */
export function countMinutes(parts) {
    const record = {
        start: NEVER,
        end: NEVER,
        gaps: [],
        driving: new MinuteSet(),
        soloDriving: new MinuteSet(),
        working: new MinuteSet(),
        duty: new MinuteSet(),
        recordedRest: new MinuteSet(),
        recordedBreak: new MinuteSet(),
        crew: new MinuteSet(),
        ferry: new MinuteSet(),
    };
    for (const part of parts) {
        for (const activity of knownActivities(part)) count(record, activity);
    }
    return record.start < record.end ? record : null;
}

function count(record, activity) {
    const { start, end, crew, ferry } = activity;
    const type = countedType(activity);
    if (start < record.start) record.start = start;
    if (start > record.end) record.gaps.push({ start: record.end, end: start });
    record.end = end;

    if (crew) record.crew.add(start, end);
    if (type === 'rest') record.recordedRest.add(start, end);
    else record.duty.add(start, end);
    if (type === 'rest' && ferry) record.ferry.add(start, end);
    if (isBreak(activity)) record.recordedBreak.add(start, end);
    if (type === 'driving' || type === 'work') record.working.add(start, end);
    if (type === 'driving') record.driving.add(start, end);
    if (type === 'driving' && !crew) record.soloDriving.add(start, end);
}

/** The same for one list, with its `known` activities. */
export function readRecord(activities) {
    const known = knownActivities(activities);
    const record = countMinutes([known]);
    return record && { ...record, known };
}

/**
 * The record with the rests, breaks and driving days that the rules speak of.
 * `gapsAsRest` reads every gap as rest. `stillRunning` imagines no rest after
 * the last record, for questions about what is left.
 */
export function buildTimeline(record, { gapsAsRest, stillRunning }) {
    const { start, end, gaps } = record;
    const assumedRests = [
        { start: start - IMAGINED_REST, end: start },
        ...(gapsAsRest ? gaps : []),
        ...(stillRunning ? [] : [{ start: end, end: end + IMAGINED_REST }]),
    ];
    const resting = record.recordedRest.including(assumedRests);
    const pausing = record.recordedBreak.including(assumedRests);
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
