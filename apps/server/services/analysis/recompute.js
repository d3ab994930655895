import { changeRecords, touchDrivers } from '../files/changes.js';
import { shareFleet } from '../files/locks.js';

export const RECOMPUTE_JOB = 'recompute-infractions';

/** After a change of settings. The job is part of the caller's transaction. */
export const queueRecompute = (context, { companyId, driverId }) =>
    context.jobs.send(
        RECOMPUTE_JOB,
        { companyId, driverId },
        { transaction: context.database },
    );

export const recomputeDriver = (context, { id, companyId }) =>
    changeRecords(context, companyId, shareFleet, (context) =>
        touchDrivers(context, companyId, { ids: [id] }),
    );

/** One transaction for each driver, so that uploads go on meanwhile. */
export async function recomputeDrivers(context, { companyId, driverId }) {
    const drivers = await context.database
        .selectFrom('drivers')
        .select(['id', 'companyId'])
        .where('companyId', '=', companyId)
        .$if(Boolean(driverId), (query) => query.where('id', '=', driverId))
        .execute();
    for (const driver of drivers) await recomputeDriver(context, driver);
}
