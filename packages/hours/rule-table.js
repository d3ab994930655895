/** Raise this when a result can change, so that stored findings are rebuilt. */
export const RULES_VERSION = 1;

export const SEVERITIES = ['minor', 'serious', 'very_serious'];

/** The most minutes off the limit that are still minor, and still serious. */
const DEFAULT_BANDS = { minor: 60, serious: 120 };

/** Night time for the working-time rules, in minutes of the local day. */
export const DEFAULT_NIGHT = { start: 0, end: 240 };

const HOURS = '561/2006';
const WORKING_TIME = '2002/15';

const ROWS = [
    ['continuous_driving', HOURS, '7', 'maximum', 'breaks'],
    ['daily_driving', HOURS, '6(1)', 'maximum', 'driving'],
    ['weekly_driving', HOURS, '6(2)', 'maximum', 'driving'],
    ['fortnightly_driving', HOURS, '6(3)', 'maximum', 'driving'],
    ['daily_rest', HOURS, '8(2)', 'minimum', 'daily_rest'],
    ['daily_rest_crew', HOURS, '8(5)', 'minimum', 'daily_rest'],
    ['weekly_rest_late', HOURS, '8(6)', 'maximum', 'weekly_rest'],
    ['weekly_rest_short', HOURS, '8(6)', 'minimum', 'weekly_rest'],
    ['weekly_rest_two_weeks', HOURS, '8(6)', 'minimum', 'weekly_rest'],
    ['weekly_rest_compensation', HOURS, '8(6b)', 'minimum', 'weekly_rest'],
    ['continuous_work', WORKING_TIME, '5(1)', 'maximum', 'working_time'],
    ['work_breaks', WORKING_TIME, '5(1)', 'minimum', 'working_time'],
    ['weekly_working_time', WORKING_TIME, '4(a)', 'maximum', 'working_time'],
    ['night_work', WORKING_TIME, '7(1)', 'maximum', 'working_time'],
];

export const RULES = Object.fromEntries(
    ROWS.map(([code, act, article, kind, topic]) => [
        code,
        { code, act, article, kind, topic, bands: DEFAULT_BANDS },
    ]),
);

export const RULE_CODES = Object.keys(RULES);
