// Articles 4(h) and 8(6): even a reduced weekly rest lasts 24 hours. The
// timeline counts a failed attempt among its weekly rests, so that one mistake
// is one finding.
import { LIMITS } from '../limits.js';

export const weeklyRestShort = ({ weeklyRests }) =>
    weeklyRests
        .filter(({ minutes }) => minutes < LIMITS.reducedWeeklyRest)
        .map(({ start, end, minutes }) => ({
            ruleCode: 'weekly_rest_short',
            occurredAt: start,
            measuredMinutes: minutes,
            limitMinutes: LIMITS.reducedWeeklyRest,
            stretch: { start, end: end + LIMITS.reducedWeeklyRest - minutes },
        }));
