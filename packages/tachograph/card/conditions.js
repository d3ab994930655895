import { applyConditions } from '../timeline/conditions.js';
import { CONDITION } from '../types/condition.js';
import { readRecords } from './records.js';

/**
 * A card knows only the minute in which it was inserted or withdrawn. Any mark
 * on it from that minute was made while it was in.
 */
function findCardMoves(activities) {
    const insertions = [];
    const withdrawals = [];
    let inUntil = null;
    for (const { start, end, manual } of activities) {
        if (manual) continue;
        if (start !== inUntil) insertions.push(start * 60);
        withdrawals[insertions.length - 1] = end * 60 + 59;
        inUntil = end;
    }
    return { insertions, withdrawals };
}

/** Flags activities from the card's SpecificConditions (2.153). */
export function applyCardConditions(activities, file, isSmart) {
    const head = isSmart ? 2 : 0;
    const conditions = readRecords(file, { head, ...CONDITION });
    if (conditions.length === 0) return activities;
    return applyConditions(activities, {
        conditions,
        isSmart,
        ...findCardMoves(activities),
    });
}
