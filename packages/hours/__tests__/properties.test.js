import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { createRandom, generateWork } from '../../../dev/timelines/index.js';
import {
    clipActivities,
    DAY,
    explainInfraction,
    fillGaps,
    findGaps,
    findInfractions,
    findInfractionsByDay,
    mergeActivities,
    PERIOD_REASONS,
    RULE_CODES,
    RULES,
    timeLeft,
    WEEK,
} from '../index.js';
import { afterWeekend, MONDAY, weeksWithRests } from './helpers.js';

const ALL_RULES = { workingTime: true };
const VARIETY = {
    gapRate: 0.05,
    ferryRate: 0.15,
    crewRate: 0.15,
    shortStopRate: 0.3,
};

/** Checks a property on seeded months of work that end at any time of the week. */
function forMonthsOfWork(rates, check) {
    const property = fc.property(fc.nat(), (seed) => {
        const random = createRandom(seed);
        const end = MONDAY + random.between(0, WEEK);
        check(
            generateWork({ seed, end, days: 60, ...VARIETY, ...rates }),
            random,
            end,
        );
    });
    fc.assert(property, { seed: 561, numRuns: 40, endOnFailure: true });
}

const forCarelessWork = (check) =>
    forMonthsOfWork({ infractionRate: 0.35 }, check);

test('generated work is lawful unless asked otherwise', () => {
    forMonthsOfWork({ gapRate: 0 }, (activities) => {
        assert.deepEqual(findInfractions(activities), []);
    });
});

test('cutting activities in two changes nothing', () => {
    forCarelessWork((activities, random, now) => {
        const halves = activities.flatMap((activity) => {
            const cut = random.between(activity.start, activity.end);
            return [
                { ...activity, end: cut },
                { ...activity, start: cut },
            ];
        });
        assert.deepEqual(
            findInfractions(halves, ALL_RULES),
            findInfractions(activities, ALL_RULES),
        );
        assert.deepEqual(timeLeft(halves, now), timeLeft(activities, now));
    });
});

test('a record given day by day has the findings of the whole', () => {
    forCarelessWork((activities, random, now) => {
        const days = Array.from({ length: 70 }, (_, index) => {
            const start = now + (index - 69) * DAY;
            return clipActivities(activities, {
                start,
                end: start + DAY,
            }).reverse();
        });
        assert.deepEqual(
            findInfractionsByDay(days.values(), ALL_RULES),
            findInfractions(activities, ALL_RULES),
        );
    });
});

test('order, unknown in place of holes, and flags left out change nothing', () => {
    forCarelessWork((activities, random, now) => {
        const restated = fillGaps(activities, {
            start: now - 70 * DAY,
            end: now + DAY,
        })
            .map((activity) =>
                Object.fromEntries(
                    Object.entries(activity).filter(([, value]) => value),
                ),
            )
            .reverse();
        assert.deepEqual(
            findInfractions(restated, ALL_RULES),
            findInfractions(activities, ALL_RULES),
        );
    });
});

test('cutting the data into overlapping files changes nothing', () => {
    forCarelessWork((activities, random, now) => {
        const files = [0, 1, 2, 3].map((index) => ({
            kind: random.pick(['card', 'vehicle']),
            signature: random.pick(['valid', 'invalid']),
            downloadedAt: random.between(0, 3),
            activities: clipActivities(activities, {
                start: now - (index + 1) * 15 * DAY - random.between(0, WEEK),
                end: now - index * 15 * DAY,
            }),
        }));
        assert.deepEqual(
            findInfractions(mergeActivities(files), ALL_RULES),
            findInfractions(activities, ALL_RULES),
        );
    });
});

test('shifting by whole weeks only shifts the results', () => {
    forCarelessWork((activities, random) => {
        const by = random.between(-500, 500) * WEEK;
        const shift = (span) => ({
            ...span,
            start: span.start + by,
            end: span.end + by,
        });
        assert.deepEqual(
            findInfractions(activities.map(shift), ALL_RULES),
            findInfractions(activities, ALL_RULES).map((finding) => ({
                ...finding,
                occurredAt: finding.occurredAt + by,
                stretch: shift(finding.stretch),
            })),
        );
    });
});

test('driving for exactly the time left adds no break or driving infraction', () => {
    const drivingFindings = (activities) =>
        findInfractions(activities)
            .filter(({ ruleCode }) =>
                ['breaks', 'driving'].includes(RULES[ruleCode].topic),
            )
            .map(({ ruleCode, occurredAt }) => [ruleCode, occurredAt]);

    forCarelessWork((activities, random, now) => {
        const drive = {
            type: 'driving',
            start: now,
            end: now + timeLeft(activities, now).driving,
        };
        assert.deepEqual(
            drivingFindings([...activities, drive]),
            drivingFindings(activities),
        );
    });
});

test('every unconfirmed rule is asked about under some gap', () => {
    forCarelessWork((activities) => {
        const findings = findInfractions(activities, ALL_RULES);
        assert.deepEqual(
            new Set(
                findGaps(activities, findings).flatMap(
                    ({ ruleCodes }) => ruleCodes,
                ),
            ),
            new Set(
                findings
                    .filter(({ confirmed }) => !confirmed)
                    .map(({ ruleCode }) => ruleCode),
            ),
        );
    });
});

test('for every rule, the periods of an explanation add up to the figure', () => {
    const explained = new Set();
    const checkExplanations = (activities) => {
        for (const finding of findInfractions(activities, ALL_RULES)) {
            const { periods, excess, stretch } = explainInfraction(
                finding,
                activities,
            );
            assert.equal(
                periods.reduce((sum, { counted }) => sum + counted, 0),
                finding.measuredMinutes,
            );
            assert.ok(
                periods.every(
                    ({ reason }) => !reason || PERIOD_REASONS.includes(reason),
                ),
            );
            assert.ok(
                excess.every(
                    ({ start, end }) =>
                        stretch.start <= start && end <= stretch.end,
                ),
            );
            explained.add(finding.ruleCode);
        }
    };
    forCarelessWork(checkExplanations);
    checkExplanations(afterWeekend('D4:00+crew A18:00+crew R9:00 D1:00'));
    checkExplanations(afterWeekend('D4:00 R23:00 D4:00 A140:00'));
    checkExplanations(weeksWithRests(45, 30, 45, 45, 45, 45));
    assert.deepEqual(explained, new Set(RULE_CODES));
});
