import { isAfter } from 'date-fns/isAfter';
import { notFound } from '../../errors.js';
import { followCard } from './adopt.js';
import { changeRecords } from './changes.js';
import { refile } from './filing.js';
import { lockFile, lockFleet } from './locks.js';
import { matchOwner } from './matching.js';
import { settleStoredFile } from './settle.js';

/**
 * The same card file again can still say two things: that a waiting file is
 * the sender's, and that an unused card, whose bytes never change, was read anew.
 */
function repeatCard(context, sender, { id }, { reading, readAt }) {
    return changeRecords(
        context,
        sender.companyId,
        lockFleet,
        async (context) => {
            let file = await lockFile(context, id);
            if (!file) throw notFound();

            const driverId =
                file.driverId ??
                (await matchOwner(context, sender, reading)).driverId;
            const downloadMoved =
                Boolean(readAt) && isAfter(readAt, file.downloadedAt ?? 0);
            if (downloadMoved || driverId !== file.driverId) {
                const changes = {
                    driverId,
                    ...(downloadMoved && { readAt, correctedDownload: null }),
                };
                file = await refile(context, file, changes, reading.decoded);
                await followCard(context, file);
            }
            return { file, repeat: true, downloadMoved };
        },
    );
}

/** The outcome for bytes that the company already has, or nothing if that file has just been deleted. */
export async function answerRepeat(context, sender, row, read) {
    let file = await context.database
        .selectFrom('files')
        .selectAll()
        .where('companyId', '=', row.companyId)
        .where('sha256', '=', row.sha256)
        .executeTakeFirst();
    if (file?.status === 'uploaded')
        file = await settleStoredFile(context, file);
    if (!file) return undefined;

    const readAt = row.source === 'reader' ? row.readAt : null;
    const isCard = file.status === 'parsed' && file.kind === 'card';
    if (isCard && (readAt || (sender.driverId && !file.driverId))) {
        return repeatCard(context, sender, file, {
            reading: await read(),
            readAt,
        });
    }
    return { file, repeat: true, downloadMoved: false };
}
