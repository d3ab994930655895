// Article 8(6): a weekly rest starts within six 24-hour periods of the last.
import { LIMITS } from '../limits.js';
import { lengthOf, spansBetween } from '../spans.js';

export const weeklyRestLate = ({ weeklyRests, driving }) =>
    spansBetween(weeklyRests)
        .filter((span) => lengthOf(span) > LIMITS.betweenWeeklyRests)
        .filter((span) => driving.anyIn(span))
        .map((stretch) => ({
            ruleCode: 'weekly_rest_late',
            occurredAt: stretch.start + LIMITS.betweenWeeklyRests,
            measuredMinutes: lengthOf(stretch),
            limitMinutes: LIMITS.betweenWeeklyRests,
            stretch,
        }));
