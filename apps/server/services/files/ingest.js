import { MAX_FILE_BYTES } from '@tachomira/contract';
import { clamp } from 'date-fns/clamp';
import { sql } from 'kysely';
import { inTransaction } from '../../database/transaction.js';
import { ApiError, notFound } from '../../errors.js';
import { sha256Of } from './digest.js';
import { shareFleet } from './locks.js';
import { matchOwner } from './matching.js';
import { readBytes } from './read-original.js';
import { answerRepeat } from './repeats.js';
import { settleFile } from './settle.js';
import { tidyName } from './tidy-name.js';
import { inTurn } from './turns.js';

/** A driver card that fails for these reasons may still say whose it is. */
const PARTIAL_CARD = ['file_cut_short', 'no_activity_data'];

const cardMismatch = () => new ApiError(403, 'card_mismatch');

/** Commits the original. Resolves to nothing if the company already has it. */
function storeOriginal({ database }, row, bytes) {
    return database
        .with('added', (query) =>
            query
                .insertInto('files')
                .values(row)
                .onConflict((conflict) =>
                    conflict.columns(['companyId', 'sha256']).doNothing(),
                )
                .returning('id'),
        )
        .insertInto('fileOriginals')
        .columns(['fileId', 'bytes'])
        .expression(sql`select id, ${bytes} from added`)
        .returning('fileId')
        .executeTakeFirst();
}

/** A driver may send no card but their own, and nothing of another is stored. */
async function refuseOtherCard(context, sender, reading) {
    const { decoded = reading.readable, verdict = {}, error } = reading;
    if (!decoded?.cardNumber || (error && !PARTIAL_CARD.includes(error)))
        return;
    const { driverId } = await inTransaction(context, async (context) => {
        await shareFleet(context, sender.companyId);
        return matchOwner(context, sender, { decoded, verdict });
    });
    if (!driverId) throw cardMismatch();
}

async function answerNew(context, sender, fileId, reading) {
    const file = await settleFile(context, sender, fileId, reading);
    if (!file) throw notFound();

    // A colleague claimed this card between the first check and now.
    if (
        sender.role === 'driver' &&
        reading.decoded?.kind === 'card' &&
        !file.driverId
    ) {
        await context.database
            .deleteFrom('files')
            .where('id', '=', fileId)
            .where('driverId', 'is', null)
            .execute();
        throw cardMismatch();
    }
    return { file, repeat: false, downloadMoved: false };
}

async function takeIn(context, sender, upload) {
    const { bytes, name, kind, source, readAt } = upload;
    if (bytes.length > MAX_FILE_BYTES)
        throw new ApiError(413, 'file_too_large');

    const now = context.clock.now();
    let reading;
    const read = () => (reading ??= readBytes(context, bytes, now));
    if (sender.role === 'driver')
        await refuseOtherCard(context, sender, await read());

    const row = {
        companyId: sender.companyId,
        name: tidyName(name),
        sha256: sha256Of(bytes),
        sizeBytes: bytes.length,
        kind,
        source,
        uploadedBy: sender.userId,
        remoteSourceId: sender.remoteSourceId,
        senderName: sender.name,
        uploadedAt: now,
        readAt: readAt ? clamp(readAt, { start: 0, end: now }) : null,
    };
    const stored = await storeOriginal(context, row, bytes);
    if (stored) return answerNew(context, sender, stored.fileId, await read());

    // If the stored copy was deleted in the meantime, this is a new file after all.
    return (
        (await answerRepeat(context, sender, row, read)) ??
        takeIn(context, sender, upload)
    );
}

/**
 * The one way in, for the reader, the picker and remote sources alike. A sender
 * is a signed-in caller, or `{ companyId, role: 'remote', remoteSourceId, name }`.
 * Resolves to `{ file, repeat, downloadMoved }` once analysis and deadlines
 * include the file. One that cannot be read is kept, with the status `failed`.
 */
export const ingestFile = (context, sender, upload) =>
    inTurn(sender.companyId, () => takeIn(context, sender, upload));
