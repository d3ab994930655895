import { runningTimeline } from '../timeline/timeline.js';
import { drivingLeft, drivingSoFar, NOTHING_DRIVEN } from './driving-left.js';
import { currentPause, startOfLastRun } from './pause.js';
import { NO_RESTS_DUE, restsDue } from './rests-due.js';

function currentActivity({ known }) {
    const { type } = known.at(-1);
    return { type, start: startOfLastRun(known, (one) => one.type === type) };
}

/**
 * What a driver may still do, in minutes. The figures hold at the last record:
 * time since then is unknown and restores nothing, so `now` only picks the week.
 */
export function timeLeft(activities, now, options = {}) {
    const timeline = runningTimeline(activities);
    const soFar = timeline ? drivingSoFar(timeline, now) : NOTHING_DRIVEN;
    const left = drivingLeft(soFar);
    return {
        recordedUntil: timeline && timeline.end,
        ...left,
        ...soFar,
        ...(timeline ? restsDue(timeline, options) : NO_RESTS_DUE),
        current: timeline && currentActivity(timeline),
        pause: timeline && currentPause(timeline, left, now, options),
    };
}
