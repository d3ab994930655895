import { cardKey, isSameCard } from '@tachomira/tachograph';
import { sql } from 'kysely';

/** Lists a vehicle file's cards, so that a driver who is added later finds it. */
export const heldCards = {
    async add({ database }, file, decoded) {
        if (file.kind !== 'vehicle') return;
        const cards = decoded.drivers.map(
            ({ cardNumber, issuingState, holderName }) => ({
                number: cardNumber,
                key: cardKey(cardNumber),
                state: issuingState,
                holder: holderName || null,
            }),
        );
        await sql`
            insert into file_cards (file_id, card_number, card_key, issuing_state, holder_name)
            select ${file.id}, * from json_to_recordset(${JSON.stringify(cards)})
                as card (number text, key text, state text, holder text)
        `.execute(database);
    },

    async remove({ database }, file) {
        if (file.kind !== 'vehicle') return;
        await database
            .deleteFrom('fileCards')
            .where('fileId', '=', file.id)
            .execute();
    },
};

/** The company's vehicle files that hold a card, assigned or not. */
export async function findVehicleFiles({ database }, companyId, card) {
    if (!card.cardNumber) return [];
    const held = await database
        .selectFrom('fileCards')
        .innerJoin('files', 'files.id', 'fileCards.fileId')
        .select(['id', 'vehicleId', 'vin', 'plate', 'uploadedAt'])
        .select(['kind', 'signature', 'downloadedAt', 'sha256'])
        .select(['fileCards.cardNumber', 'fileCards.issuingState'])
        .where('companyId', '=', companyId)
        .where('fileCards.cardKey', '=', cardKey(card.cardNumber))
        .execute();
    return held.filter((file) => isSameCard(file, card));
}
