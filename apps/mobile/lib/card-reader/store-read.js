import { toMinutes } from '@tachomira/hours';
import { decodeFile } from '@tachomira/tachograph';
import { queueRead } from '../upload-queue';
import { routeCard } from './route-card';

/** As download tools name them: C_20260410_1405_<card number>.ddd, in UTC. */
function fileNameOf({ cardNumber }, readAt) {
    const [date, time] = readAt.toISOString().replace(/[-:]/g, '').split('T');
    const parts = ['C', date, time.slice(0, 4), cardNumber?.replace(/\W/g, '')];

    return `${parts.filter(Boolean).join('_')}.ddd`;
}

function decode({ bytes, readAt }) {
    try {
        return { card: decodeFile(bytes, { now: toMinutes(readAt) }) };
    } catch (failure) {
        return { card: failure.file ?? {}, failure };
    }
}

/**
 * Queues a read for each company that gets it. Resolves, once every copy is on
 * disk, to the open company's `{ upload, outcome }`.
 */
export async function storeRead(read, account) {
    const { card, failure } = decode(read);
    const { userId, companyId } = account.membership;
    // A card that cannot be decoded is still the legal record, so it is kept.
    const targets = failure
        ? [{ companyId, isOwnCard: false }]
        : routeCard(card, account);

    if (!targets) {
        throw Object.assign(new Error("This is another driver's card."), {
            code: 'card_mismatch',
        });
    }

    const [queued] = await Promise.all(
        targets.map((target) =>
            queueRead({
                ...target,
                userId,
                bytes: read.bytes,
                readAt: read.readAt,
                name: fileNameOf(card, read.readAt),
                holderName: card.holderName,
            }),
        ),
    );

    if (failure) {
        throw failure;
    }

    return queued;
}
