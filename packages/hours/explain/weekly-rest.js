import { byStart } from '../activities.js';
import {
    closestRest,
    countableMinutes,
    isRegular,
} from '../rules/weekly-rest-two-weeks.js';
import { clip, lengthOf, spansAround, touching } from '../spans.js';
import { isWeeklyRest, restInside } from '../timeline/rests.js';
import { isManualIn, period } from './periods.js';

/** A row for the part of a rest that lies inside the data. */
const restRow = (rest, timeline, fields) =>
    period('rest', clip(rest, timeline), {
        minutes: restInside(rest, timeline),
        manual: isManualIn(timeline, rest),
        ...fields,
    });

const recordedIn = (rests, span, timeline) =>
    touching(rests, clip(span, timeline));

/** The rest that the finding measures, among others that did not help. */
function explainShortRest(finding, timeline, rest, others, reasonFor) {
    const { measuredMinutes, limitMinutes, stretch } = finding;
    const rows = others
        .filter((other) => other !== rest)
        .map((other) => restRow(other, timeline, { reason: reasonFor(other) }));
    if (!rest) return { excess: [], periods: rows };

    const missing = {
        start: rest.end,
        end: rest.end + limitMinutes - measuredMinutes,
    };
    return {
        stretch: {
            start: Math.min(stretch.start, rest.start),
            end: Math.max(stretch.end, missing.end),
        },
        excess: [missing],
        periods: [
            restRow(rest, timeline, { counted: measuredMinutes }),
            ...rows,
        ].sort(byStart),
    };
}

export function explainWeeklyRestLate({ stretch, occurredAt }, timeline) {
    const nights = touching(timeline.dayEndingRests, stretch).map((rest) =>
        period('rest', clip(rest, stretch), {
            reason: 'too_short_for_weekly_rest',
            manual: isManualIn(timeline, rest),
        }),
    );
    const shifts = spansAround(nights, stretch).map((shift) =>
        period('duty', shift),
    );
    return {
        excess: [{ start: occurredAt, end: stretch.end }],
        periods: [...nights, ...shifts]
            .sort(byStart)
            .map((row) => ({ ...row, counted: lengthOf(row) })),
    };
}

export function explainWeeklyRestShort(finding, timeline) {
    const [attempt] = touching(timeline.dailyRests, finding.stretch);
    return explainShortRest(finding, timeline, attempt, []);
}

export function explainTwoWeeks(finding, timeline) {
    const { stretch, limitMinutes } = finding;
    const longest = closestRest(timeline, stretch, limitMinutes).rest;
    const weekly = recordedIn(timeline.rests, stretch, timeline).filter(
        isWeeklyRest,
    );
    // Of the regular rests, one that no other week can claim is the one counted.
    const [regular] = weekly
        .filter(
            (rest) =>
                isRegular(countableMinutes(rest)) && !isRegular(limitMinutes),
        )
        .sort(
            (a, b) =>
                restInside(b, stretch) / b.minutes -
                restInside(a, stretch) / a.minutes,
        );

    return explainShortRest(finding, timeline, longest, weekly, (rest) => {
        if (rest === regular) return 'regular_weekly_rest';
        return countableMinutes(rest) < limitMinutes
            ? 'not_longest_rest'
            : 'counted_for_other_week';
    });
}

export function explainCompensation(finding, timeline) {
    const [reduced, ...later] = recordedIn(
        timeline.dailyRests,
        finding.stretch,
        timeline,
    );
    const [longestDaily] = later
        .filter((rest) => !isWeeklyRest(rest))
        .sort((a, b) => b.minutes - a.minutes);
    const candidates = later.filter(
        (rest) => isWeeklyRest(rest) || rest === longestDaily,
    );
    return explainShortRest(
        finding,
        timeline,
        reduced,
        candidates,
        () => 'too_short_to_compensate',
    );
}
