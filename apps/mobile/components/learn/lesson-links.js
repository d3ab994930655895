// Kept apart from the lessons, so that linking to one loads none of them.

/** The lesson that explains time with no record. */
export const GAP_LESSON = 'manual-entries';

/** The lesson that explains each rule, by rule code. */
export const RULE_LESSONS = {
    continuous_driving: 'breaks',
    daily_driving: 'driving-limits',
    weekly_driving: 'driving-limits',
    fortnightly_driving: 'driving-limits',
    daily_rest: 'rest',
    daily_rest_crew: 'ferry-and-crew',
    weekly_rest_late: 'rest',
    weekly_rest_short: 'rest',
    weekly_rest_two_weeks: 'rest',
    weekly_rest_compensation: 'rest',
    continuous_work: 'breaks',
    work_breaks: 'breaks',
    weekly_working_time: 'driving-limits',
    night_work: 'driving-limits',
};
