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
    const key = progress.reduce((sum, value) => sum * (ENOUGH + 1) + value, 0);
    let group = groups.find((other) => other.key === key);
    if (!group) groups.push((group = { key, progress, histories: [] }));
    return group;
}

/** Judges the earliest open pairs, which no rest to come can touch. */
function judgePairs(groups, pairs, timeline) {
    if (pairs.length === 0) return groups;
    const verdicts = pairs.map((pair) => pairFindings(pair, timeline));
    const next = [];
    for (const { progress, histories } of groups) {
        const findings = verdicts
            .map((findingAt, index) => findingAt(progress[index] ?? NOTHING))
            .filter(Boolean);
        const group = groupFor(next, progress.slice(pairs.length));
        for (const { debts, derogations, cost } of histories) {
            keepIfUseful(group.histories, {
                debts,
                derogations,
                cost: findings.reduce(charge, cost),
            });
        }
    }
    return next;
}

function progressAfter(progress, pairs, { counts }) {
    const after = [];
    for (const pair of pairs) {
        let value =
            after.length < progress.length ? progress[after.length] : NOTHING;
        for (const count of counts) {
            if (holds(pair, count.week)) value = advance(value, pair, count);
        }
        after.push(value);
    }
    return after;
}

const canPay = ({ debts }, { spare }) =>
    debts.some(({ minutes }) => minutes <= spare);

/** Adds to the group whatever can become of the history under this reading. */
function extend(group, history, rest, reading) {
    const isLost = (debt) =>
        debt.deadline <= rest.start ||
        (debt.direct && reading.callsInDebts && !reading.debts.includes(debt));
    const ways = canPay(history, reading)
        ? waysToPay(history.debts, rest.start, reading)
        : [history.debts];
    const derogations = history.derogations + Number(reading.derogates);
    for (const left of ways) {
        const debts = reading.debts.length ? [...left, ...reading.debts] : left;
        keepIfUseful(
            group.histories,
            defaultOn({ debts, derogations, cost: history.cost }, isLost),
        );
    }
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
                extend(group, history, rest, reading);
            }
        }
    }
    return next;
}

/** A daily rest counts in no week, so it matters only where it can pay. */
function takeDailyRest(groups, rest) {
    const reading = uncountedReading(rest.minutes);
    for (const group of groups) {
        if (!group.histories.some((one) => canPay(one, reading))) continue;
        for (const history of group.histories.splice(0)) {
            extend(group, history, rest, reading);
        }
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
        const minutes = countableMinutes(rest);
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
            : [uncountedReading(minutes), ...readings];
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
