import { DecodeError } from '../errors.js';
import { isSameCard } from '../same-card.js';
import { toDate } from '../types/time.js';
import { indexApplications } from './applications.js';
import { readCardBlocks } from './blocks.js';
import { readIdentity } from './identity.js';
import { mergeApplications } from './merge-applications.js';
import { readApplication } from './read-application.js';

const identityOf = ({ files }) => readIdentity(files.identity?.data);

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

/** Whose card it is, and the applications that are theirs. */
function identifyCard(blocks, warnings) {
    const all = indexApplications(blocks);
    const { generation, cardType } = all.find((each) => each.cardType) ?? {};
    const identities = all.map(identityOf);
    const identity = identities.find(Boolean);

    // Each application is signed apart, so one could come from another card.
    const applications = all.filter(
        (_, index) =>
            !identities[index] || isSameCard(identities[index], identity),
    );
    if (applications.length < all.length) warnings.add('mixed_cards');
    return { generation, cardType, identity, applications };
}

export function decodeCard(bytes, { latest, warnings }) {
    const { blocks, flaw } = readCardBlocks(bytes);
    const card = identifyCard(blocks, warnings);
    const { generation, applications } = card;
    const { expiry, ...holder } = card.identity ?? {};

    const refusal = findRefusal({ ...card, flaw });
    if (refusal) {
        throw new DecodeError(refusal, { kind: 'card', generation, ...holder });
    }
    if (flaw) warnings.add(flaw);
    const missing = applications.flatMap((application) => application.missing);
    if (missing.some(({ signed }) => signed)) warnings.add('missing_blocks');

    const { lastChange, ...records } = applications
        .map((each) => readApplication(each, { expiry, latest, warnings }))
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
