// Explanations for the rules that add up driving, work or breaks.
import { countedType, joinActivities } from '../activities.js';
import { lengthOf, spansAround, touching } from '../spans.js';
import { isBreak } from '../timeline/rests.js';
import { activitiesIn, joinPeriods, period } from './periods.js';

/** Stops in traffic up to this long do not get a row of their own. */
const BRIEF_STOP = 4;

const isDriving = (activity) => countedType(activity) === 'driving';
const isWorking = ({ type }) => type === 'driving' || type === 'work';

/** The counted minutes from the first one past the limit. */
const minutesOver = ({ occurredAt, stretch }, timeline, counts) =>
    joinActivities(
        activitiesIn(timeline, { start: occurredAt, end: stretch.end })
            .filter(counts)
            .map(({ start, end }) => ({ start, end })),
    );

/** A drive with its brief stops is one row, which counts only the driving. */
function foldBriefStops(periods) {
    const rows = [];
    for (const next of periods) {
        const [before, stop] = rows.slice(-2);
        const folds =
            stop?.minutes <= BRIEF_STOP &&
            before.counted > 0 &&
            next.counted > 0 &&
            before.type === next.type;
        if (!folds) {
            rows.push(next);
            continue;
        }
        rows.pop();
        before.end = next.end;
        before.minutes = lengthOf(before);
        before.counted += stop.counted + next.counted;
    }
    return rows;
}

const listActivities = ({ stretch }, timeline, counts, reasonFor) =>
    joinPeriods(
        activitiesIn(timeline, stretch).map((activity) =>
            period(activity.type, activity, {
                counted: counts(activity) ? lengthOf(activity) : 0,
                reason: counts(activity) ? null : reasonFor(activity),
                manual: Boolean(activity.manual),
            }),
        ),
    );

const explainSum = (finding, timeline, counts, reasonFor) => ({
    excess: minutesOver(finding, timeline, counts),
    periods: foldBriefStops(
        listActivities(finding, timeline, counts, reasonFor),
    ),
});

function whyNoBreak(activity) {
    if (activity.type === 'unknown') return 'not_recorded';
    if (isBreak(activity)) return 'break_too_short';
    if (activity.manual) return 'manual_entry';
    if (activity.type === 'available') return 'available_not_break';
    return activity.type === 'driving' ? 'out_of_scope' : 'work_not_break';
}

export function explainContinuousDriving(finding, timeline) {
    const [firstPart] = touching(timeline.breaks, finding.stretch);
    return explainSum(finding, timeline, isDriving, (activity) => {
        const [part] = touching(timeline.breaks, activity);
        if (!part) return whyNoBreak(activity);
        return part === firstPart ? 'first_part_only' : 'second_part_too_short';
    });
}

export function explainDailyDriving(finding, timeline) {
    const counts = (activity) => timeline.dailyDriving.anyIn(activity);
    return explainSum(finding, timeline, counts, ({ type, out }) => {
        if (type === 'driving') return out ? 'out_of_scope' : 'ferry_movement';
        if (type === 'unknown') return 'not_recorded';
        return type === 'rest' ? 'rest_too_short_to_end_day' : null;
    });
}

export const explainContinuousWork = (finding, timeline) =>
    explainSum(finding, timeline, isWorking, whyNoBreak);

export const explainNightWork = (finding, timeline) =>
    explainSum(finding, timeline, isWorking, () => null);

export function explainWorkBreaks(finding, timeline) {
    const { stretch, limitMinutes, measuredMinutes } = finding;
    const counts = (activity) => touching(timeline.breaks, activity).length > 0;
    return {
        excess: [
            {
                start: stretch.end - limitMinutes + measuredMinutes,
                end: stretch.end,
            },
        ],
        periods: joinPeriods(
            listActivities(finding, timeline, counts, (activity) =>
                isWorking(activity) ? null : whyNoBreak(activity),
            ).map((row) => (isWorking(row) ? { ...row, type: 'duty' } : row)),
        ),
    };
}

/** Over a week or two there is one row for each shift. */
const explainByShift = (type, setName, counts) => (finding, timeline) => {
    const { stretch } = finding;
    const set = timeline[setName];
    const nights = touching(timeline.dayEndingRests, stretch)
        .filter(({ end }) => end < stretch.end)
        .map(({ end }) => ({ start: end, end }));
    const shifts = spansAround(nights, stretch);
    return {
        excess: minutesOver(finding, timeline, counts),
        periods: shifts
            .filter((shift) => set.anyIn(shift))
            .map((shift) =>
                period(type, set.extentIn(shift), {
                    counted: set.countIn(shift),
                }),
            ),
    };
};

export const explainWeeksOfDriving = explainByShift(
    'driving_day',
    'driving',
    isDriving,
);

export const explainWeekOfWork = explainByShift(
    'working_day',
    'working',
    isWorking,
);
