import { sql } from 'kysely';
import { missingPeriods } from '../fleet/missing-periods.js';
import { findReplacedFileIds } from './replaced-files.js';

/**
 * Updates what a locked vehicle's files say about it. A file with no days
 * moves no download deadline. A typed serial number stays, unless the files
 * show that its tachograph was replaced.
 */
export async function refreshVehicle({ database }, vehicleId) {
    await sql`
        with held as (
            select
                max(downloaded_at) filter (where not isempty(recorded_days)) as downloaded_at,
                max(period_end) as period_end,
                max(last_calibration) as calibration,
                array_agg(tacho_serial order by downloaded_at desc nulls last, sha256)
                    filter (where tacho_serial is not null) as serials
            from files where vehicle_id = ${vehicleId}
        )
        update vehicles set
            last_vu_download = held.downloaded_at,
            recorded_until = held.period_end,
            file_calibration = held.calibration,
            replaced_file_ids = ${findReplacedFileIds('vehicleId', vehicleId)},
            missing_days = (
                select coalesce(sum(last_day - first_day + 1), 0)
                from ${missingPeriods(vehicleId)}
            ),
            tacho_serial = case
                when typed_serial is null or typed_serial = any(held.serials)
                then held.serials[1] else typed_serial end
        from held where id = ${vehicleId}
    `.execute(database);
}
