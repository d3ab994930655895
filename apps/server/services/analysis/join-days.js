import { joinActivities } from '@tachomira/hours';
import { unpack } from './day-content.js';

/** Spelt out, because a spread that adds fields is several times slower. */
export function fromFile(activity, fileId) {
    const { type, start, end, manual, crew, ferry, out } = activity;
    return {
        type,
        start,
        end,
        manual,
        crew,
        ferry,
        out,
        fileId,
        vehicleId: null,
        plate: null,
    };
}

/** One timeline out of packed days, each activity with its `fileId`. */
export function joinDays(days) {
    const activities = [];
    for (const { fileId, shown } of days) {
        for (const activity of unpack(shown)) {
            activities.push(fromFile(activity, fileId));
        }
    }
    return joinActivities(activities.sort((a, b) => a.start - b.start));
}

/** The file that recorded a minute, or else the last minute known before it. */
export function fileIdAt(activities, minute) {
    let [low, high] = [0, activities.length - 1];
    while (low < high) {
        const middle = Math.ceil((low + high) / 2);
        if (activities[middle].start <= minute) low = middle;
        else high = middle - 1;
    }
    return activities[low].fileId;
}
