import { countedWeeklyRests } from './attribution/counted-weekly-rests.js';
import { continuousDriving } from './rules/continuous-driving.js';
import { continuousWork } from './rules/continuous-work.js';
import { dailyDriving } from './rules/daily-driving.js';
import { dailyRest } from './rules/daily-rest.js';
import { fortnightlyDriving } from './rules/fortnightly-driving.js';
import { nightWork } from './rules/night-work.js';
import { weeklyDriving } from './rules/weekly-driving.js';
import { weeklyRestLate } from './rules/weekly-rest-late.js';
import { weeklyRestShort } from './rules/weekly-rest-short.js';
import { weeklyWorkingTime } from './rules/weekly-working-time.js';
import { workBreaks } from './rules/work-breaks.js';
import { isAmong } from './same-finding.js';
import { grade } from './severity.js';
import { buildTimeline, countMinutes } from './timeline/timeline.js';

const HOURS_RULES = [
    continuousDriving,
    dailyDriving,
    weeklyDriving,
    fortnightlyDriving,
    dailyRest,
    weeklyRestLate,
    weeklyRestShort,
    countedWeeklyRests,
];

const ALL_RULES = [
    ...HOURS_RULES,
    continuousWork,
    workBreaks,
    weeklyWorkingTime,
    nightWork,
];

function applyRules(record, gapsAsRest, options) {
    const timeline = buildTimeline(record, { gapsAsRest });
    const rules = options.workingTime ? ALL_RULES : HOURS_RULES;
    return rules.flatMap((rule) => rule(timeline, options));
}

function report(finding, confirmed, options) {
    const { severity, euCategory } = grade(finding, options);
    return {
        ruleCode: finding.ruleCode,
        occurredAt: finding.occurredAt,
        measuredMinutes: finding.measuredMinutes,
        limitMinutes: finding.limitMinutes,
        severity,
        euCategory,
        confirmed,
        stretch: finding.stretch,
        liftedByInternationalGoods: finding.liftedByInternationalGoods ?? false,
    };
}

/**
 * Every finding in one driver's activities, oldest first. A finding is confirmed
 * if it stands even when every gap was rest, so no manual entry could excuse it.
 */
export const findInfractions = (activities, options) =>
    findInfractionsByDay([activities], options);

/** The same for days that come in order, so that years are never in memory at once. */
export function findInfractionsByDay(days, options = {}) {
    const record = countMinutes(days);
    if (!record) return [];
    const confirmed = applyRules(record, true, options);
    const findings = confirmed.map((finding) => report(finding, true, options));
    if (record.gaps.length > 0) {
        const isConfirmed = isAmong(confirmed);
        for (const finding of applyRules(record, false, options)) {
            if (isConfirmed(finding)) continue;
            findings.push(report(finding, false, options));
        }
    }
    return findings.sort((a, b) => a.occurredAt - b.occurredAt);
}
