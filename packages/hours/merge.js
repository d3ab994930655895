import { byStart, joinActivities, knownActivities } from './activities.js';
import { ALL_TIME, clip, spansAround, touching } from './spans.js';

const compareText = (a, b) => Number(a > b) - Number(a < b);

const contentOf = ({ activities, fields }) =>
    JSON.stringify([activities, fields]);

/** The most trusted source first. Upload order plays no part. */
export const compareSources = (a, b) =>
    (b.signature === 'valid') - (a.signature === 'valid') ||
    (b.kind === 'card') - (a.kind === 'card') ||
    (b.downloadedAt ?? 0) - (a.downloadedAt ?? 0) ||
    compareText(a.key ?? '', b.key ?? '') ||
    compareText(contentOf(a), contentOf(b));

/** Each layer gives only the minutes that the layers before it left unknown. */
export function layerActivities(layers) {
    const taken = [];
    let holes = [ALL_TIME];
    for (const { activities, fields } of layers) {
        const known = knownActivities(activities);
        holes = holes.flatMap((hole) => {
            const parts = touching(known, hole).map((part) => clip(part, hole));
            for (const part of parts) {
                taken.push(fields ? { ...part, ...fields } : part);
            }
            return spansAround(parts, hole);
        });
    }
    return joinActivities(taken.sort(byStart));
}

/**
 * One timeline from several files, each given as
 * `{ activities, kind, signature, downloadedAt, key, fields }`. The first test
 * that decides settles a minute: known over unknown, a valid signature over any
 * other, card over vehicle, the later download, and last the lower `key`.
 * A source's `fields` are added to each activity that it gives.
 */
export const mergeActivities = (sources) =>
    layerActivities([...sources].sort(compareSources));
