import { RULES_VERSION } from '@tachomira/hours';
import { DECODER_VERSION } from '@tachomira/tachograph';
import { recomputeDriver } from '../analysis/recompute.js';
import { tryEach } from '../try-each.js';
import { changeRecords, touchDrivers } from './changes.js';
import { forgetEntries } from './entries.js';
import { columnsOf } from './file-columns.js';
import { refile } from './filing.js';
import { lockFile, lockFleet, shareFleet } from './locks.js';
import { NOBODY } from './matching.js';
import { readOriginal } from './read-original.js';
import { settleStoredFile } from './settle.js';

/** A job takes this many files and drivers, so that it never holds up a shutdown. */
const BATCH_SIZE = 100;

/** Reads a parsed file again. It stays with its owner, unless it now fails. */
async function reread(context, fileId) {
    const file = await lockFile(context, fileId);
    if (file?.status !== 'parsed') return;
    const reading = await readOriginal(context, file);
    const changes = { ...columnsOf(reading), ...(reading.error && NOBODY) };
    await refile(context, file, changes, reading.decoded);
}

/** Finishes the files whose request ended after the original was stored. */
export async function finishUploads(context) {
    const files = await context.database
        .selectFrom('files')
        .selectAll()
        .where('status', '=', 'uploaded')
        .orderBy('id')
        .execute();
    await tryEach(context, files, (file) => settleStoredFile(context, file));
}

/**
 * Redoes a batch of what an older decoder or older rules made, newest files
 * first. Resolves to how many it did: call again until that is none.
 */
export async function rebuildOutdated(context) {
    const files = await context.database
        .selectFrom('files')
        .selectAll()
        .where('decoderVersion', '<', DECODER_VERSION)
        .orderBy('id', 'desc')
        .limit(BATCH_SIZE)
        .execute();
    const filesDone = await tryEach(context, files, (file) =>
        file.status === 'failed'
            ? settleStoredFile(context, file)
            : changeRecords(context, file.companyId, shareFleet, (context) =>
                  reread(context, file.id),
              ),
    );

    const drivers = await context.database
        .selectFrom('drivers')
        .select(['id', 'companyId'])
        .where('rulesVersion', '<', RULES_VERSION)
        .limit(BATCH_SIZE)
        .execute();
    const driversDone = await tryEach(context, drivers, (driver) =>
        recomputeDriver(context, driver),
    );
    return filesDone + driversDone;
}

/**
 * Throws away all that is derived for a company, and builds it again from the
 * originals in one transaction. Owners, download dates and all that people wrote stay.
 */
export function rebuildCompany(context, companyId) {
    return changeRecords(context, companyId, lockFleet, async (context) => {
        const idsOf = (table) =>
            context.database
                .selectFrom(table)
                .select('id')
                .where('companyId', '=', companyId);

        const drivers = await idsOf('drivers').execute();
        await touchDrivers(context, companyId, {
            ids: drivers.map(({ id }) => id),
        });
        for (const table of ['dayVersions', 'driverFiles', 'infractions']) {
            await context.database
                .deleteFrom(table)
                .where('driverId', 'in', idsOf('drivers'))
                .execute();
        }
        await forgetEntries(context, companyId);
        for (const { id } of await idsOf('files').execute())
            await reread(context, id);
    });
}
