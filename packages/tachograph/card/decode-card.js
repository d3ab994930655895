import { DecodeError } from '../errors.js';
import { toDate } from '../types/time.js';
import { readCardBlocks } from './blocks.js';
import { identifyCard } from './identify-card.js';
import { mergeApplications } from './merge-applications.js';
import { readApplication } from './read-application.js';

/** Why a card download gives no result, or null if it gives one. */
function findRefusal({ cardType, identity, applications, flaw }) {
    if (flaw === 'too_many_records') return flaw;
    if (cardType && cardType !== 'driver') return `${cardType}_card`;

    const isIdentified = cardType && identity;
    const hasActivities = applications.some(({ files }) => files.activity);
    if (isIdentified && hasActivities) return null;
    if (flaw === 'cut_short') return 'file_cut_short';
    return isIdentified ? 'no_activity_data' : 'no_identity';
}

export function decodeCard(bytes, { latest, warnings }) {
    const { blocks, flaw } = readCardBlocks(bytes);
    const card = identifyCard(blocks);
    const { generation, applications } = card;
    const { expiry, ...holder } = card.identity ?? {};

    const refusal = findRefusal({ ...card, flaw });
    if (refusal) {
        throw new DecodeError(refusal, { kind: 'card', generation, ...holder });
    }
    if (flaw) warnings.add(flaw);
    if (card.strangers.length > 0) warnings.add('mixed_cards');
    const missing = applications.flatMap((application) => application.missing);
    if (missing.some(({ signed }) => signed)) warnings.add('missing_blocks');

    const context = { expiry, latest, warnings, seenDays: new Map() };
    const { lastChange, ...records } = applications
        .map((each) => readApplication(each, context))
        .reduce(mergeApplications);
    const periodEnd = records.activities.at(-1)?.end ?? null;
    return {
        generation,
        ...holder,
        cardExpiry: toDate(expiry),
        periodStart: records.activities[0]?.start ?? null,
        periodEnd,
        recordedUntil: lastChange && Math.max(lastChange, periodEnd),
        ...records,
    };
}
