// Directive 2002/15, Article 5: over six hours of work need 30 minutes of breaks
// and over nine hours 45, in parts of 15 minutes or more.
import { touching } from '../spans.js';

const BREAKS_NEEDED = [
    { workOver: 540, minutes: 45 },
    { workOver: 360, minutes: 30 },
];

export const workBreaks = ({ drivingDays, working, breaks }) =>
    drivingDays.flatMap((day) => {
        const worked = working.countIn(day);
        const needed = BREAKS_NEEDED.find(({ workOver }) => worked > workOver);
        if (!needed) return [];

        const stretch = working.extentIn(day);
        const taken = touching(breaks, stretch).reduce(
            (sum, { minutes }) => sum + minutes,
            0,
        );
        if (taken >= needed.minutes) return [];
        return {
            ruleCode: 'work_breaks',
            occurredAt: stretch.end - 1,
            measuredMinutes: taken,
            limitMinutes: needed.minutes,
            stretch,
        };
    });
