import { subHours } from 'date-fns/subHours';
import { visibleFiles } from '../../policies/files.js';
import { ingestFile } from '../files/ingest.js';
import { tidyName } from '../files/tidy-name.js';
import { noteFailure } from './failures.js';
import { refuseIfRevoked } from './logins.js';
import { noteDelivery } from './sources.js';

const RENAME_WITHIN_HOURS = 24;

/** Takes a file from HTTPS or SFTP. Resolves to `{ file, repeat }` once the original is committed. */
export async function deliverFile(context, sender, { bytes, name }) {
    await refuseIfRevoked(context, sender);
    const outcome = await ingestFile(context, sender, {
        bytes,
        name,
        source: 'remote',
    });

    const { status, error } = outcome.file;
    if (status === 'failed') await noteFailure(context, sender, error, name);
    else await noteDelivery(context, sender);
    return outcome;
}

/**
 * Gives its final name to a file that this source has just sent under a temporary one.
 * It is found by `id`, or else by that name. Resolves to whether there was such a file.
 */
export async function renameDelivery(context, sender, { id, from, to }) {
    const since = subHours(context.clock.now(), RENAME_WITHIN_HOURS);
    const newest = visibleFiles(context, sender)
        .select('id')
        .where((where) => where.and(id ? { id } : { name: tidyName(from) }))
        .where('uploadedAt', '>', since)
        .orderBy('id', 'desc')
        .limit(1);
    const { numUpdatedRows } = await context.database
        .updateTable('files')
        .set({ name: tidyName(to) })
        .where('id', '=', newest)
        .executeTakeFirst();
    return numUpdatedRows > 0;
}
