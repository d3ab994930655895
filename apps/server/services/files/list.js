import { isSameCard } from '@tachomira/tachograph';
import { sql } from 'kysely';
import { matchesSearch } from '../../database/expressions.js';
import { paginate } from '../../database/paging.js';
import { mayDeleteFile, visibleFiles } from '../../policies/files.js';
import { isManager } from '../../policies/roles.js';
import { findDriver, IS_UNASSIGNED } from './matching.js';

const CARDS = sql`(
    select coalesce(json_agg(json_build_object(
        'cardNumber', card.card_number,
        'issuingState', card.issuing_state,
        'holderName', card.holder_name
    ) order by card.holder_name, card.card_number), '[]')
    from file_cards as card where card.file_id = files.id)`;

const IS_NOT_VALID = sql`(files.signature <> 'valid')`;

const SEARCHED = [
    'drivers.fullName',
    'vehicles.plate',
    'files.holderName',
    'files.cardNumber',
    'files.plate',
    'files.vin',
    'files.name',
];

const selectFiles = (context, caller) =>
    visibleFiles(context, caller)
        .leftJoin('drivers', 'drivers.id', 'files.driverId')
        .leftJoin('vehicles', 'vehicles.id', 'files.vehicleId')
        .leftJoin('users', 'users.id', 'files.uploadedBy')
        .selectAll('files')
        .select([
            'files.id as storageId',
            'drivers.fullName as driverName',
            'vehicles.plate as vehiclePlate',
            sql`coalesce(users.display_name, files.sender_name)`.as(
                'uploaderName',
            ),
            CARDS.as('cards'),
        ]);

/** Only a manager learns who else drove a vehicle. */
async function toRecords(context, caller, files) {
    const seesAll = isManager(caller);
    const own = seesAll
        ? undefined
        : await findDriver(context, caller.driverId);
    return files.map((file) => ({
        ...file,
        cards: file.cards.filter(
            (card) => seesAll || (own && isSameCard(card, own)),
        ),
        canDelete: mayDeleteFile(caller, file),
    }));
}

/** The file as the API gives it, or nothing if the caller may not see it. */
export async function describeFile(context, caller, id) {
    const files = await selectFiles(context, caller)
        .where('files.id', '=', id)
        .execute();
    const [record] = await toRecords(context, caller, files);
    return record;
}

const whereEqual = (column, value) => (query) =>
    value === undefined ? query : query.where(`files.${column}`, '=', value);

const whereHolds = (condition, wanted) => (query) =>
    wanted === undefined
        ? query
        : query.where(wanted ? condition : sql`${condition} is not true`);

export async function listFiles(context, caller, filters) {
    const query = selectFiles(context, caller)
        .where(matchesSearch(SEARCHED, filters.q))
        .$call(whereEqual('driverId', filters.driverId))
        .$call(whereEqual('vehicleId', filters.vehicleId))
        .$call(whereEqual('kind', filters.kind))
        .$call(whereEqual('source', filters.source))
        .$call(whereEqual('status', filters.status))
        .$call(whereHolds(IS_UNASSIGNED, filters.unassigned))
        .$call(whereHolds(IS_NOT_VALID, filters.notValid));

    const { items, nextCursor } = await paginate(query, filters, {
        by: 'files.uploadedAt',
        id: 'files.id',
        descending: true,
    });
    return { items: await toRecords(context, caller, items), nextCursor };
}
