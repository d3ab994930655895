// Which week each weekly rest belongs to, and which rest pays which debt, is the
// driver's choice, and a greedy one raises false alarms. So this walks the rests
// in order with every history that could still turn out best. Histories are
// grouped by their `progress` in each pair of weeks that is not yet judged.
import { allowsTwoReduced } from '../rules/international-goods.js';
import { waysToPay } from '../rules/weekly-rest-compensation.js';
import {
    advance,
    countableMinutes,
    ENOUGH,
    NOTHING,
    pairFindings,
    pairsToJudge,
} from '../rules/weekly-rest-two-weeks.js';
import { holds, indexAfter, touching } from '../spans.js';
import { weeksTouching } from '../time.js';
import {
    charge,
    compareHistories,
    defaultOn,
    EMPTY_HISTORY,
    findingsOf,
    keepIfUseful,
} from './histories.js';
import { countedReadings, uncountedReading } from './readings.js';

function groupFor(groups, progress) {
    let group = groups.find((other) =>
        other.progress.every((value, index) => value === progress[index]),
    );
    if (!group) groups.push((group = { progress, histories: [] }));
    return group;
}

/** Judges the earliest open pairs, which no rest to come can touch. */
function judgePairs(groups, pairs, timeline) {
    if (pairs.length === 0) return groups;
    const verdicts = pairs.map((pair) => pairFindings(pair, timeline));
    const next = [];
    for (const { progress, histories } of groups) {
        const findings = verdicts.flatMap((findingAt, index) =>
            progress[index] === ENOUGH ? [] : findingAt(progress[index]),
        );
        const group = groupFor(next, progress.slice(pairs.length));
        for (const { debts, derogations, cost } of histories) {
            group.histories = keepIfUseful(group.histories, {
                debts,
                derogations,
                cost: findings.reduce(charge, cost),
            });
        }
    }
    return next;
}

const progressAfter = (progress, pairs, { counts }) =>
    pairs.map((pair, index) =>
        counts.reduce(
            (value, count) =>
                holds(pair, count.week) ? advance(value, pair, count) : value,
            progress[index] ?? NOTHING,
        ),
    );

const canPay = ({ debts }, { spare }) =>
    debts.some(({ minutes }) => minutes <= spare);

function historiesAfter(history, rest, reading) {
    const isLost = ({ deadline, direct }) =>
        deadline <= rest.start || (direct && reading.regular);
    const ways = canPay(history, reading)
        ? waysToPay(history.debts, rest.start, reading)
        : [history.debts];
    const derogations = history.derogations + Number(reading.derogates);
    return ways.map((left) => {
        const debts = reading.debts.length ? [...left, ...reading.debts] : left;
        return defaultOn({ debts, derogations, cost: history.cost }, isLost);
    });
}

/** Branches on each reading of a weekly rest, which touches `pairs`. */
function takeWeeklyRest(groups, rest, readings, pairs) {
    const next = [];
    for (const { progress, histories } of groups) {
        for (const reading of readings) {
            const group = groupFor(
                next,
                progressAfter(progress, pairs, reading),
            );
            for (const history of histories) {
                group.histories = historiesAfter(history, rest, reading).reduce(
                    keepIfUseful,
                    group.histories,
                );
            }
        }
    }
    return next;
}

/** A daily rest counts in no week, so it matters only where it can pay. */
function takeDailyRest(groups, rest) {
    const reading = uncountedReading(rest, rest.minutes);
    for (const group of groups) {
        if (!group.histories.some((one) => canPay(one, reading))) continue;
        group.histories = group.histories
            .flatMap((history) => historiesAfter(history, rest, reading))
            .reduce(keepIfUseful, []);
    }
}

/**
 * The findings and open debts of the reading that is best for the driver.
 * Debts due after `debtsDueBy` are forgotten, and `mustCount` is no extra.
 */
export function attributeRests(
    timeline,
    { internationalGoods, mustCount, debtsDueBy = timeline.end },
) {
    const pairs = pairsToJudge(timeline);
    const twoReducedFrom = new Set(
        pairs
            .filter(
                (pair) =>
                    internationalGoods && allowsTwoReduced(pair, timeline),
            )
            .map(({ start }) => start),
    );

    function readingsOf(rest, open) {
        const minutes = countableMinutes(rest, timeline);
        const weeks = weeksTouching(rest).filter(
            (week) =>
                rest === mustCount || open.some((pair) => holds(pair, week)),
        );
        const readings = countedReadings(rest, minutes, weeks, twoReducedFrom);
        for (const reading of readings) {
            reading.debts = reading.debts.filter(
                ({ deadline }) => deadline <= debtsDueBy,
            );
        }
        return rest === mustCount
            ? readings
            : [uncountedReading(rest, minutes), ...readings];
    }

    const weeklyRests = new Set(timeline.weeklyRests);
    let groups = [{ progress: [], histories: [EMPTY_HISTORY] }];
    let judged = 0;
    for (const rest of timeline.dailyRests) {
        if (!weeklyRests.has(rest)) {
            takeDailyRest(groups, rest);
            continue;
        }
        const over = indexAfter(pairs, rest.start);
        groups = judgePairs(groups, pairs.slice(judged, over), timeline);
        judged = over;
        const open = touching(pairs, rest);
        groups = takeWeeklyRest(groups, rest, readingsOf(rest, open), open);
    }

    const [best] = judgePairs(groups, pairs.slice(judged), timeline)
        .flatMap(({ histories }) => histories)
        .map((one) =>
            defaultOn(one, ({ deadline }) => deadline <= timeline.end),
        )
        .sort(compareHistories);
    return { findings: findingsOf(best), debts: best.debts };
}
