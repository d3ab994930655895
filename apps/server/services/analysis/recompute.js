import { changeRecords, touchDrivers } from '../files/changes.js';
import { shareFleet } from '../files/locks.js';

/** A rules version below any real one, so that the job `rebuild-outdated` picks the driver up. */
const OUTDATED = 0;

/**
 * After a change of settings, under `lockFleet`. Each driver stays marked until
 * a job has redone them, so a crash halfway leaves nobody on the old rules.
 */
export async function queueRecompute({ database, jobs }, { companyId }) {
    await database
        .updateTable('drivers')
        .set({ rulesVersion: OUTDATED })
        .where('companyId', '=', companyId)
        .execute();
    await jobs.send('rebuild-outdated', {}, { transaction: database });
}

export const recomputeDriver = (context, { id, companyId }) =>
    changeRecords(context, companyId, shareFleet, (context) =>
        touchDrivers(context, companyId, { ids: [id] }),
    );
