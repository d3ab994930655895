import { findInfractions, recordedUntil } from '@tachomira/hours';
import { unpack } from './day-content.js';

/** The activities of packed days, and each minute from which a file's record runs on. */
function unpackDays(days) {
    const activities = [];
    const runs = [];
    for (const { fileId, shown } of days) {
        let end;
        for (const activity of unpack(shown)) {
            if (activity.start !== end) {
                runs.push({ start: activity.start, fileId });
            }
            end = activity.end;
            activities.push(activity);
        }
    }
    return { activities, runs: runs.sort((a, b) => a.start - b.start) };
}

/** The file that recorded a minute, or else the last minute known before it. */
function fileIdAt(runs, minute) {
    let [low, high] = [0, runs.length - 1];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (runs[middle].start <= minute) low = middle;
        else high = middle - 1;
    }
    return runs[low].fileId;
}

/** A whole record is megabytes of objects, so only its packed days cross threads. */
export default function applyRules({ days, options }) {
    const { activities, runs } = unpackDays(days);
    return {
        start: runs[0]?.start,
        end: recordedUntil(activities),
        findings: findInfractions(activities, options).map((finding) => ({
            fileId: fileIdAt(runs, finding.occurredAt),
            ...finding,
        })),
    };
}
