import { knownActivities } from './activities.js';
import { LIMITS } from './limits.js';
import { RULE_CODES } from './rule-table.js';
import { indexAfter, lengthOf, spansBetween, touching } from './spans.js';
import { WEEK } from './time.js';
import { buildTimeline, readRecord } from './timeline/timeline.js';

/** How long a pause must be before it can change what a rule finds. */
const PAUSE_THAT_MATTERS = {
    daily_driving: LIMITS.restEndingDay,
    daily_rest: LIMITS.firstRestPart,
    daily_rest_crew: LIMITS.firstRestPart,
    weekly_rest_late: LIMITS.attemptedWeeklyRest,
    weekly_rest_short: LIMITS.attemptedWeeklyRest,
    weekly_rest_two_weeks: LIMITS.attemptedWeeklyRest,
    weekly_rest_compensation: LIMITS.reducedDailyRest,
    night_work: LIMITS.restEndingDay,
};

/** The gaps that, with the rest around them, could make such a pause. */
function gapsThatMatter(ruleCode, gaps, pauses) {
    const shortest = PAUSE_THAT_MATTERS[ruleCode] ?? LIMITS.firstBreakPart;
    const long = gaps.filter((gap) =>
        touching(pauses, gap).some(({ minutes }) => minutes >= shortest),
    );
    return long.length > 0 ? long : gaps;
}

/**
 * The gaps in or next to a finding's stretch. Failing those, the last one before
 * it, which may have used up an extension or a reduction, or else the next.
 */
function gapsBehind({ stretch }, gaps) {
    const near = touching(gaps, {
        start: stretch.start - 1,
        end: stretch.end + 1,
    });
    if (near.length > 0) return near;
    const next = indexAfter(gaps, stretch.start);
    const before = gaps[next - 1];
    const isRecent = before && stretch.start - before.end < WEEK;
    return [isRecent ? before : (gaps[next] ?? before)];
}

/** Every hole between records, with the unconfirmed rules that hang on it. */
export function findGaps(activities, findings = []) {
    const gaps = spansBetween(knownActivities(activities)).map((gap) => ({
        ...gap,
        minutes: lengthOf(gap),
        ruleCodes: [],
    }));
    const unconfirmed = findings.filter(({ confirmed }) => !confirmed);
    if (gaps.length === 0 || unconfirmed.length === 0) return gaps;

    const { breaks } = buildTimeline(readRecord(activities), {
        gapsAsRest: true,
    });
    for (const code of RULE_CODES) {
        const ofRule = unconfirmed.filter(({ ruleCode }) => ruleCode === code);
        if (ofRule.length === 0) continue;
        const candidates = gapsThatMatter(code, gaps, breaks);
        const atStake = new Set(
            ofRule.flatMap((one) => gapsBehind(one, candidates)),
        );
        atStake.forEach((gap) => gap.ruleCodes.push(code));
    }
    return gaps;
}
