import { RULE_CODES } from './rule-table.js';

/** A finding is known by its rule and its time; its figures may change. */
export function isAmong(findings) {
    const times = new Map(RULE_CODES.map((code) => [code, new Set()]));
    for (const { ruleCode, occurredAt } of findings) {
        times.get(ruleCode).add(occurredAt);
    }
    return ({ ruleCode, occurredAt }) => times.get(ruleCode).has(occurredAt);
}
