// A period is one row of an explanation. `counted` is what it adds to the
// finding's figure, and `reason` says why it adds nothing or did not help.
import { fillGaps } from '../activities.js';
import { lengthOf, touching } from '../spans.js';

export const PERIOD_REASONS = [
    'available_not_break',
    'available_not_rest',
    'work_not_break',
    'out_of_scope',
    'not_recorded',
    'break_too_short',
    'first_part_only',
    'second_part_too_short',
    'rest_too_short_to_end_day',
    'ferry_movement',
    'outside_window',
    'not_longest_rest',
    'interrupts_rest',
    'manual_entry',
    'assumed_rest',
    'too_short_for_weekly_rest',
    'counted_for_other_week',
    'regular_weekly_rest',
    'too_short_to_compensate',
];

export const period = (type, { start, end }, fields) => ({
    type,
    start,
    end,
    minutes: end - start,
    counted: 0,
    reason: null,
    manual: false,
    ...fields,
});

/** Activities that cover the span from end to end. */
export const activitiesIn = ({ known }, span) =>
    fillGaps(touching(known, span), span);

export const isManualIn = ({ known }, span) =>
    touching(known, span).some(({ manual }) => manual);

/** Rest that counts, with any unrecorded part of it in a row of its own. */
export const countedRest = (timeline, span) =>
    activitiesIn(timeline, span).map((activity) =>
        period(activity.type, activity, {
            counted: lengthOf(activity),
            reason: activity.type === 'unknown' ? 'assumed_rest' : null,
            manual: Boolean(activity.manual),
        }),
    );

const readsTheSame = (a, b) =>
    a.end === b.start &&
    a.type === b.type &&
    a.reason === b.reason &&
    a.manual === b.manual &&
    a.counted > 0 === b.counted > 0;

export function joinPeriods(periods) {
    const joined = [];
    for (const next of periods) {
        const last = joined.at(-1);
        if (last && readsTheSame(last, next)) {
            last.end = next.end;
            last.minutes += next.minutes;
            last.counted += next.counted;
        } else {
            joined.push({ ...next });
        }
    }
    return joined;
}
