import { followCard } from './adopt.js';
import { changeRecords } from './changes.js';
import { columnsOf } from './file-columns.js';
import { refile } from './filing.js';
import { lockFile, lockFleet, shareFleet } from './locks.js';
import { awaitsCard, matchOwner } from './matching.js';
import { readOriginal } from './read-original.js';

/**
 * Takes a stored file from its reading to deadlines and infractions, unless
 * another request or process got there first. Resolves to nothing if it is gone.
 */
export async function settleFile(context, sender, fileId, reading) {
    const lock = (await awaitsCard(context, sender)) ? lockFleet : shareFleet;

    return changeRecords(context, sender.companyId, lock, async (context) => {
        const file = await lockFile(context, fileId);
        if (!file || file.status === 'parsed') return file;

        const owner = await matchOwner(context, sender, reading);
        const changes = { ...columnsOf(reading), ...owner };
        const settled = await refile(context, file, changes, reading.decoded);
        await followCard(context, settled);
        return settled;
    });
}

/** A member who has since gone is trusted no more than a driver with no card. */
async function findSender({ database }, { companyId, source, uploadedBy }) {
    if (source === 'remote') return { companyId, role: 'remote' };
    const member = await database
        .selectFrom('activeMemberships')
        .select(['role', 'driverId'])
        .where('companyId', '=', companyId)
        .where('userId', '=', uploadedBy)
        .executeTakeFirst();
    return { companyId, role: 'driver', ...member };
}

/** Settles a file outside the request that brought it. */
export async function settleStoredFile(context, file) {
    const sender = await findSender(context, file);
    return settleFile(
        context,
        sender,
        file.id,
        await readOriginal(context, file),
    );
}
