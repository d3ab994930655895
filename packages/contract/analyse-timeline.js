import { addDays, dateOf, findInfractions, toIso } from '@tachomira/hours';
import { describeRange } from './describe-range.js';
import { withInfractionIds } from './findings.js';
import { DEFAULT_RANGE_DAYS } from './limits.js';

/**
 * A whole analysis, in the API's form, from a timeline alone. It has no files,
 * reviews or notes, which only the server knows.
 */
export function analyseTimeline(
    { driver, activities, options },
    { from, to, timeZone, now },
) {
    const lastDate = to ?? dateOf(now, timeZone);
    const found = findInfractions(activities, options);
    const findings = withInfractionIds(driver.id, found).map((finding) => ({
        ...finding,
        driverId: driver.id,
        fileId: null,
        onRecord: false,
        reviewedAt: null,
        reviewerName: null,
        commentCount: 0,
    }));
    const hasRecord = activities.length > 0;

    return {
        ...describeRange(activities, findings, {
            from: from ?? addDays(lastDate, 1 - DEFAULT_RANGE_DAYS),
            to: lastDate,
            timeZone,
        }),
        driverId: driver.id,
        name: driver.fullName,
        options,
        recordedFrom: hasRecord ? toIso(activities[0].start) : null,
        recordedUntil: hasRecord ? toIso(activities.at(-1).end) : null,
        vehicles: [],
        unverifiedFiles: [],
    };
}
