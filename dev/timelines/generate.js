import {
    clipActivities,
    DAY,
    HOUR,
    LIMITS,
    WEEK,
    weekStart,
} from '@tachomira/hours';
import { createRandom } from './random.js';
import {
    crewShift,
    ferryNight,
    minutesOf,
    soloShift,
    timeOff,
} from './shifts.js';

const NO_FLAGS = { manual: false, crew: false, ferry: false, out: false };
const MISTAKES = ['late_break', 'late_break', 'long_day', 'short_rest'];
const SHORTEST_DRIVING_DAY = 2 * HOUR;
/** Leaves room in the 24 hours for a full rest, even one with a ferry in it. */
const LONGEST_SOLO_SHIFT = 12.5 * HOUR;

/** The latest start of a week's last shift, from Monday 00:00. */
const LAST_START = {
    friday: 4 * DAY + 14 * HOUR,
    saturday: 5 * DAY + 9 * HOUR,
    sunday: 6 * DAY + 9 * HOUR,
};

function planDriving(random, week, mistake) {
    if (mistake === 'long_day') return random.between(605, 690);
    const extend =
        week.extensions < LIMITS.extensionsPerWeek && random.chance(0.15);
    const wanted = extend ? random.between(545, 590) : random.between(370, 535);
    return Math.min(wanted, week.allowance - week.driven);
}

function planShift(random, week, mistake, rates) {
    const { crewRate, shortStopRate } = rates;
    let driving = planDriving(random, week, mistake);
    if (!mistake && random.chance(crewRate)) {
        return crewShift(random, { driving, shortStopRate });
    }
    const lateBreak = mistake === 'late_break';
    const splitsBreak = !week.nearEdge && random.chance(0.3);
    for (; ; driving -= 10) {
        const shift = soloShift(random, {
            driving,
            lateBreak,
            splitsBreak,
            shortStopRate,
        });
        if (mistake || minutesOf(shift) <= LONGEST_SOLO_SHIFT) return shift;
    }
}

function planNight(random, week, { usualRest, mistake }, rates) {
    if (mistake === 'short_rest')
        return timeOff(random, random.between(430, 535), {});
    if (!week.nearEdge && random.chance(rates.ferryRate)) {
        return ferryNight(random);
    }
    const reduces =
        week.reductions < LIMITS.reductionsBetweenWeeklyRests &&
        random.chance(0.12);
    if (reduces) week.reductions += 1;
    return timeOff(random, reduces ? random.between(560, 650) : usualRest, {
        atHome: random.chance(0.25),
        forgotten: random.chance(rates.gapRate),
    });
}

/** Writes shifts and nights until the weekend, and gives the minutes driven. */
function workWeek(random, log, plan, rates) {
    const week = { ...plan, driven: 0, extensions: 0, reductions: 0 };
    for (let day = 1; ; day += 1) {
        // A split break or a ferry rest that lost a part would not be lawful.
        week.nearEdge =
            log.now < plan.kept.start || log.now + 2 * DAY > plan.kept.end;
        const mistake =
            random.chance(rates.infractionRate) && random.pick(MISTAKES);
        const shift = planShift(random, week, mistake, rates);
        const driving = minutesOf(shift, 'driving');
        log.write(shift);
        week.driven += driving;
        if (driving > LIMITS.dailyDriving) week.extensions += 1;

        const usualStart =
            plan.firstStart + day * DAY + random.between(-40, 40);
        const usualRest = Math.max(
            usualStart - log.now,
            random.between(662, 690),
        );
        const isOver =
            log.now + usualRest > plan.lastStart ||
            week.allowance - week.driven < SHORTEST_DRIVING_DAY;
        if (isOver) return week.driven;

        const night = planNight(random, week, { usualRest, mistake }, rates);
        log.write(night);
        week.driven += minutesOf(night, 'driving');
    }
}

function createLog(start) {
    const log = {
        now: start,
        activities: [],
        write(steps) {
            for (const { type, minutes, ...flags } of steps) {
                const span = { start: log.now, end: log.now + minutes };
                log.now = span.end;
                if (type === 'unknown') continue;
                log.activities.push({ type, ...span, ...NO_FLAGS, ...flags });
            }
        },
    };
    return log;
}

function lastWorkingDay(random, owed, { infractionRate }) {
    if (random.chance(infractionRate / 2)) return 'sunday';
    return owed === 0 && random.chance(0.2) ? 'saturday' : 'friday';
}

/**
 * A lorry driver's activities for the `days` up to the minute `end`. Each rate is
 * a chance per shift, and the work is lawful while `infractionRate` is 0. A gap is
 * a hole in the list. A `shortStopRate` of 1 gives about 10,000 activities a year.
 */
export function generateWork({
    seed = 1,
    end,
    days,
    infractionRate = 0,
    gapRate = 0,
    ferryRate = 0,
    crewRate = 0,
    shortStopRate = 1,
}) {
    const rates = {
        infractionRate,
        gapRate,
        ferryRate,
        crewRate,
        shortStopRate,
    };
    const random = createRandom(seed);
    const start = end - days * DAY;
    const startOfDay = random.between(4 * HOUR, 7 * HOUR);
    const log = createLog(weekStart(start));
    log.write(timeOff(random, startOfDay, {}));

    let driven = 0;
    let owed = 0;
    for (let monday = weekStart(start); log.now < end; monday += WEEK) {
        const plan = {
            kept: { start, end },
            firstStart: monday + startOfDay,
            lastStart: monday + LAST_START[lastWorkingDay(random, owed, rates)],
            allowance: Math.min(
                LIMITS.weeklyDriving,
                LIMITS.fortnightlyDriving - driven,
            ),
        };
        driven = workWeek(random, log, plan, rates);

        const mayReduce = plan.lastStart > monday + LAST_START.friday;
        const weekend = Math.max(
            plan.firstStart + WEEK + random.between(-30, 30) - log.now,
            mayReduce ? LIMITS.reducedWeeklyRest : LIMITS.weeklyRest + owed,
        );
        owed = Math.max(0, LIMITS.weeklyRest - weekend);
        log.write(
            timeOff(random, weekend, {
                atHome: true,
                forgotten: random.chance(gapRate),
            }),
        );
    }
    return clipActivities(log.activities, { start, end });
}
