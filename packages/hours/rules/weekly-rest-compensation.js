// Article 8(6b) and (7): what a reduced weekly rest lacks is made good in one
// piece, attached to another rest, by the end of the third week after.
import { LIMITS } from '../limits.js';
import { WEEK } from '../time.js';

const DUE_AFTER_WEEK_START = 4 * WEEK;

/** What is owed for counting a reduced rest of `minutes` in `week`. */
export function debtFor(rest, { week, minutes, ofTwoReduced }) {
    const deadline = week + DUE_AFTER_WEEK_START;
    return {
        minutes: LIMITS.weeklyRest - minutes,
        deadline,
        // Two reduced rests in a row are paid for before the next weekly rest.
        direct: Boolean(ofTwoReduced),
        unpaid: {
            ruleCode: 'weekly_rest_compensation',
            occurredAt: deadline - 1,
            measuredMinutes: minutes,
            limitMinutes: LIMITS.weeklyRest,
            stretch: { start: rest.start, end: deadline },
            euCategory: ofTwoReduced ? 'VSI' : null,
        },
    };
}

/**
 * What may be left of the debts, which are in deadline order, after a rest that
 * begins at `start` has paid some from its `spare` minutes. Payments come first
 * in the rest, and each must end by its deadline.
 */
export function waysToPay(debts, start, { spare, regular }) {
    const ways = [];
    const visit = (index, paid, left) => {
        if (index === debts.length) {
            ways.push(left);
            return;
        }
        const debt = debts[index];
        const total = paid + debt.minutes;
        const fits = total <= spare && start + total <= debt.deadline;
        if (fits && (regular || !debt.direct)) {
            const found = ways.length;
            visit(index + 1, total, left);
            // Holding a debt back only helps if that makes room for a later one.
            if (ways[found].length === left.length) return;
        }
        visit(index + 1, paid, [...left, debt]);
    };
    visit(0, 0, []);
    return ways;
}
