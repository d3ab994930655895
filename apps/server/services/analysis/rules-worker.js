import { findInfractions } from '@tachomira/hours';
import { fileIdAt, joinDays } from './join-days.js';

/** A whole record is megabytes of objects, so only its packed days cross threads. */
export default function applyRules({ days, options }) {
    const activities = joinDays(days);
    return {
        start: activities[0]?.start,
        end: activities.at(-1)?.end,
        findings: findInfractions(activities, options).map((finding) => ({
            fileId: fileIdAt(activities, finding.occurredAt),
            ...finding,
        })),
    };
}
