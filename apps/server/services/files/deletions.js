import { sql } from 'kysely';
import { paginate } from '../../database/paging.js';
import { inTransaction } from '../../database/transaction.js';
import { notAllowed, notFound } from '../../errors.js';
import { mayDeleteFile, visibleFile } from '../../policies/files.js';
import { changeRecords } from './changes.js';
import { withdrawFile } from './filing.js';
import { lockFile, shareFleet } from './locks.js';

async function findInfractionIds({ database }, driverIds) {
    const infractions = await database
        .selectFrom('infractions')
        .select('id')
        .where('driverId', '=', sql`any(${driverIds})`)
        .where('confirmed', '=', true)
        .execute();
    return infractions.map(({ id }) => id);
}

/** Resolves to the file, its drivers, and their infractions before the rules ran again. */
async function removeFile(context, id) {
    const file = await lockFile(context, id);
    if (!file) throw notFound();
    await withdrawFile(context, file);
    await context.database.deleteFrom('files').where('id', '=', id).execute();

    const driverIds = [...context.touched.drivers];
    return {
        file,
        driverIds,
        before: await findInfractionIds(context, driverIds),
    };
}

export async function deleteFile(context, caller, id) {
    const { companyId } = caller;
    if (!mayDeleteFile(caller, await visibleFile(context, caller, id)))
        throw notAllowed();

    await inTransaction(context, async (context) => {
        const { file, driverIds, before } = await changeRecords(
            context,
            companyId,
            shareFleet,
            (context) => removeFile(context, id),
        );
        const after = new Set(await findInfractionIds(context, driverIds));

        await context.database
            .insertInto('fileDeletions')
            .values({
                companyId,
                fileName: file.name,
                kind: file.kind,
                subjectName: file.holderName ?? file.plate,
                driverId: file.driverId,
                vehicleId: file.vehicleId,
                periodStart: file.periodStart,
                periodEnd: file.periodEnd,
                deletedBy: caller.userId,
                deleterRole: caller.role,
                deletedAt: context.clock.now(),
                infractionsRemoved: before.filter((id) => !after.has(id))
                    .length,
            })
            .execute();
    });
}

export function listFileDeletions({ database }, { companyId }, page) {
    const query = database
        .selectFrom('fileDeletions')
        .leftJoin('users', 'users.id', 'deletedBy')
        .selectAll('fileDeletions')
        .select('displayName as deleterName')
        .where('companyId', '=', companyId);
    return paginate(query, page, { id: 'fileDeletions.id', descending: true });
}
