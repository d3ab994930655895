// A history is one way of reading the rests so far: its open `debts`, and its
// `cost`, which links back through the findings that it has run into.

export const EMPTY_HISTORY = {
    debts: [],
    derogations: 0,
    cost: {
        failedPairs: 0,
        findings: 0,
        shortfall: 0,
        timeSum: 0,
        finding: null,
        before: null,
    },
};

export const charge = (cost, finding) => ({
    failedPairs:
        cost.failedPairs + Number(finding.ruleCode === 'weekly_rest_two_weeks'),
    findings: cost.findings + 1,
    shortfall: cost.shortfall + finding.limitMinutes - finding.measuredMinutes,
    timeSum: cost.timeSum + finding.occurredAt,
    finding,
    before: cost,
});

export function findingsOf(history) {
    const findings = [];
    for (let { cost } = history; cost.finding; cost = cost.before) {
        findings.push(cost.finding);
    }
    return findings.reverse();
}

/** Turns the debts that pass the test into findings. */
export function defaultOn(history, isLost) {
    if (!history.debts.some(isLost)) return history;
    let { cost } = history;
    const debts = [];
    for (const debt of history.debts) {
        if (isLost(debt)) cost = charge(cost, debt.unpaid);
        else debts.push(debt);
    }
    return { debts, derogations: history.derogations, cost };
}

const owed = ({ debts }) => debts.reduce((sum, debt) => sum + debt.minutes, 0);

/** Sorts the history that is best for the driver first. */
export const compareHistories = (a, b) =>
    a.cost.failedPairs - b.cost.failedPairs ||
    a.cost.findings - b.cost.findings ||
    a.cost.shortfall - b.cost.shortfall ||
    b.cost.timeSum - a.cost.timeSum ||
    a.derogations - b.derogations ||
    owed(a) - owed(b);

/** The smallest of `others` not yet `taken` (a bit each) that is as hard to pay. */
function matchFor(debt, others, taken) {
    let match = -1;
    for (let index = 0; index < others.length; index += 1) {
        const other = others[index];
        if (other.deadline > debt.deadline) break;
        if (taken & (1 << index) || other.minutes < debt.minutes) continue;
        if (debt.direct && !other.direct) continue;
        if (match < 0 || other.minutes < others[match].minutes) match = index;
    }
    return match;
}

/**
 * Whether `a` ends no worse than `b`, whatever follows. It can pay each debt that
 * has a match in `b` when `b` does, and at worst leaves the others unpaid.
 */
function outdoes(a, b) {
    const failedPairs = a.cost.failedPairs - b.cost.failedPairs;
    if (failedPairs !== 0) return failedPairs < 0;
    let findings = a.cost.findings - b.cost.findings;
    let shortfall = a.cost.shortfall - b.cost.shortfall;
    let earliness = b.cost.timeSum - a.cost.timeSum;
    let taken = 0;
    for (const debt of a.debts) {
        if (findings > 0) return false;
        const match = matchFor(debt, b.debts, taken);
        if (match >= 0) {
            taken |= 1 << match;
        } else {
            findings += 1;
            shortfall += debt.minutes;
            earliness -= debt.unpaid.occurredAt;
        }
    }
    const derogations = a.derogations - b.derogations;
    return (findings || shortfall || earliness || derogations) <= 0;
}

/** Adds a history to its rivals, and keeps only those that none outdoes. */
export function keepIfUseful(rivals, history) {
    for (const rival of rivals) {
        if (outdoes(rival, history)) return;
    }
    for (let index = rivals.length - 1; index >= 0; index -= 1) {
        if (outdoes(history, rivals[index])) rivals.splice(index, 1);
    }
    rivals.push(history);
}
