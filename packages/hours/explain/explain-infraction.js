import { LIMITS } from '../limits.js';
import { RULES } from '../rule-table.js';
import { touching } from '../spans.js';
import { WEEK } from '../time.js';
import { isWeeklyRest } from '../timeline/rests.js';
import { buildTimeline, readRecord } from '../timeline/timeline.js';
import { explainDailyRest } from './daily-rest.js';
import { activitiesIn } from './periods.js';
import {
    explainContinuousDriving,
    explainContinuousWork,
    explainDailyDriving,
    explainNightWork,
    explainWeekOfWork,
    explainWeeksOfDriving,
    explainWorkBreaks,
} from './sums.js';
import {
    explainCompensation,
    explainTwoWeeks,
    explainWeeklyRestLate,
    explainWeeklyRestShort,
} from './weekly-rest.js';

const EXPLAINERS = {
    continuous_driving: explainContinuousDriving,
    daily_driving: explainDailyDriving,
    weekly_driving: explainWeeksOfDriving,
    fortnightly_driving: explainWeeksOfDriving,
    daily_rest: explainDailyRest,
    daily_rest_crew: explainDailyRest,
    weekly_rest_late: explainWeeklyRestLate,
    weekly_rest_short: explainWeeklyRestShort,
    weekly_rest_two_weeks: explainTwoWeeks,
    weekly_rest_compensation: explainCompensation,
    continuous_work: explainContinuousWork,
    work_breaks: explainWorkBreaks,
    weekly_working_time: explainWeekOfWork,
    night_work: explainNightWork,
};

const NOTE_APPLIES = {
    no_extension_left: ({ ruleCode, limitMinutes }) =>
        ruleCode === 'daily_driving' && limitMinutes === LIMITS.dailyDriving,
    no_reduction_left: ({ ruleCode, limitMinutes }) =>
        ruleCode === 'daily_rest' && limitMinutes === LIMITS.dailyRest,
    crew_window: ({ ruleCode }) => ruleCode === 'daily_rest_crew',
    ferry_bunk_assumed: ({ stretch }, { joinedRests }) =>
        touching(joinedRests, stretch).some(isWeeklyRest),
    ferry_not_joined: ({ ruleCode, stretch }, { rests }) =>
        RULES[ruleCode].topic === 'daily_rest' &&
        touching(rests, stretch).some(({ ferryMinutes }) => ferryMinutes > 0),
    gaps_assumed_rest: ({ confirmed, stretch }, timeline) =>
        confirmed &&
        activitiesIn(timeline, stretch).some(({ type }) => type === 'unknown'),
    international_goods: (finding) => finding.liftedByInternationalGoods,
};

export const EXPLANATION_NOTES = Object.keys(NOTE_APPLIES);

/** The activities that an explanation needs: enough to see whole rests. */
export const explanationSpan = ({ stretch }) => ({
    start: stretch.start - WEEK,
    end: stretch.end + WEEK,
});

/**
 * Why a finding came about: the `stretch` to draw, the `excess` to mark in it,
 * the `periods` whose counted minutes add up to its figure, and `notes`.
 */
export function explainInfraction(finding, activities) {
    const { act, article } = RULES[finding.ruleCode];
    const bare = {
        act,
        article,
        stretch: finding.stretch,
        excess: [],
        periods: [],
        notes: [],
    };
    const record = readRecord(activities);
    if (!record) return bare;

    const timeline = buildTimeline(record, { gapsAsRest: finding.confirmed });
    return {
        ...bare,
        ...EXPLAINERS[finding.ruleCode](finding, timeline),
        notes: EXPLANATION_NOTES.filter((note) =>
            NOTE_APPLIES[note](finding, timeline),
        ),
    };
}
