import { cardKey, isSameCard } from '@tachomira/tachograph';
import { sql } from 'kysely';

/**
 * Gives each card its `driverId` and `name`: the fleet's, or else the one on the
 * card. Drivers are looked up on reading, so one added later shows on old days too.
 */
export async function withHolders({ database }, companyId, cards) {
    const keys = cards.flatMap(({ cardNumber }) =>
        cardNumber ? cardKey(cardNumber) : [],
    );
    const drivers = await database
        .selectFrom('drivers')
        .select(['id', 'fullName', 'cardNumber', 'issuingState'])
        .where('companyId', '=', companyId)
        .where('cardKey', '=', sql`any(${keys})`)
        .orderBy('id')
        .execute();

    return cards.map((card) => {
        const driver = drivers.find((each) => isSameCard(each, card));
        return {
            ...card,
            driverId: driver?.id ?? null,
            name: driver?.fullName ?? (card.holderName || null),
        };
    });
}
