import { changeRecords, touchDrivers } from '../files/changes.js';
import { shareFleet } from '../files/locks.js';

export const RECOMPUTE_JOB = 'recompute-infractions';

/** After a change of settings. The job is part of the caller's transaction. */
export const queueRecompute = (context, { companyId }) =>
    context.jobs.send(
        RECOMPUTE_JOB,
        { companyId },
        { transaction: context.database },
    );

export const recomputeDriver = (context, { id, companyId }) =>
    changeRecords(context, companyId, shareFleet, (context) =>
        touchDrivers(context, companyId, { ids: [id] }),
    );

/** One transaction for each driver, so that uploads go on meanwhile. */
export async function recomputeDrivers(context, { companyId }) {
    const drivers = await context.database
        .selectFrom('drivers')
        .select(['id', 'companyId'])
        .where('companyId', '=', companyId)
        .execute();
    for (const driver of drivers) await recomputeDriver(context, driver);
}
