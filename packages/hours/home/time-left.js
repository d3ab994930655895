import { buildTimeline, readRecord } from '../timeline/timeline.js';
import { drivingLeft, drivingSoFar, NOTHING_DRIVEN } from './driving-left.js';
import { currentPause, startOfLastRun } from './pause.js';
import { NO_RESTS_DUE, restsDue } from './rests-due.js';

const NO_RECORD = {
    recordedUntil: null,
    ...drivingLeft(NOTHING_DRIVEN),
    ...NOTHING_DRIVEN,
    ...NO_RESTS_DUE,
    current: null,
    pause: null,
};

function currentActivity({ known }) {
    const { type } = known.at(-1);
    return { type, start: startOfLastRun(known, (one) => one.type === type) };
}

/**
 * What a driver may still do, in minutes. The figures hold at the last record:
 * time since then is unknown and restores nothing, so `now` only picks the week.
 */
export function timeLeft(activities, now, options = {}) {
    const record = readRecord(activities);
    if (!record) return NO_RECORD;

    const timelines = (record.gaps.length > 0 ? [false, true] : [false]).map(
        (gapsAsRest) =>
            buildTimeline(record, { gapsAsRest, stillRunning: true }),
    );
    const soFar = drivingSoFar(timelines, now);
    const left = { ...drivingLeft(soFar), ...soFar };
    return {
        recordedUntil: record.end,
        ...left,
        ...restsDue(timelines, options),
        current: currentActivity(record),
        pause: currentPause(timelines, left, now, options),
    };
}
