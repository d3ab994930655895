// Directive 2002/15, Article 7(1): with night work, at most ten hours of work in 24.
import { fromWallClock, toWallClock } from '../calendar.js';
import { LIMITS } from '../limits.js';
import { DEFAULT_NIGHT } from '../rule-table.js';
import { clip } from '../spans.js';
import { DAY } from '../time.js';
import { overLimit } from './over-limit.js';

function worksAtNight(day, working, { night = DEFAULT_NIGHT, timeZone }) {
    const nightEnd = night.end > night.start ? night.end : night.end + DAY;
    // A night that runs over midnight may have begun on the date before.
    const firstDate = Math.floor(toWallClock(day.start, timeZone) / DAY) - 1;
    for (let midnight = firstDate * DAY; ; midnight += DAY) {
        const start = fromWallClock(midnight + night.start, timeZone);
        if (start >= day.end) return false;
        const end = fromWallClock(midnight + nightEnd, timeZone);
        if (working.anyIn(clip({ start, end }, day))) return true;
    }
}

export const nightWork = ({ drivingDays, working }, options) =>
    drivingDays
        .filter((day) => worksAtNight(day, working, options))
        .flatMap((day) => {
            const start = working.firstFrom(day.start);
            const stretch = { start, end: start + DAY };
            return overLimit('night_work', working, stretch, LIMITS.nightWork);
        });
