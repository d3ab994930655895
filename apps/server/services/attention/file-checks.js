import { subDays } from 'date-fns/subDays';
import { sql } from 'kysely';
import { isNotReplaced } from '../files/replaced-files.js';
import { isSilent, selectLiveSources } from '../remote/sources.js';
import { firstFew } from './first-few.js';

/** By then even a vehicle is due for its next download. */
const NOT_VALID_SHOWN_DAYS = 92;
const DELETION_SHOWN_DAYS = 28;

const selectFiles = ({ database }, { companyId }, status) =>
    database
        .selectFrom('files')
        .select(sql.lit('file').as('subjectType'))
        .select(sql`coalesce(holder_name, plate, name)`.as('subjectName'))
        .select(['id as subjectId', 'uploadedAt as at'])
        .where('companyId', '=', companyId)
        .where('status', '=', status)
        .orderBy('id', 'desc');

export const failedFiles = (context, caller) =>
    firstFew(selectFiles(context, caller, 'failed').select('error as reason'));

export const unassignedFiles = (context, caller) =>
    firstFew(
        selectFiles(context, caller, 'parsed')
            .where('driverId', 'is', null)
            .where('vehicleId', 'is', null),
    );

/** Nobody can download again the card of a driver who left, or a vehicle that is gone. */
const isNotOfRetired = sql`
    not exists (select from drivers where id = files.driver_id and left_at is not null)
    and not exists (select from vehicles where id = files.vehicle_id and deleted_at is not null)`;

export function notValidFiles(context, caller) {
    const since = subDays(context.clock.now(), NOT_VALID_SHOWN_DAYS);
    return firstFew(
        selectFiles(context, caller, 'parsed')
            .select('signature as reason')
            .where('signature', '<>', 'valid')
            .where('uploadedAt', '>', since)
            .where(isNotOfRetired)
            .where(isNotReplaced(caller.companyId)),
    );
}

export const filesDeletedByDrivers = ({ database, clock }, { companyId }) =>
    firstFew(
        database
            .selectFrom('fileDeletions')
            .select(sql.lit('deletion').as('subjectType'))
            .select(sql`coalesce(subject_name, file_name)`.as('subjectName'))
            .select(['id as subjectId', 'deletedAt as at'])
            .select('infractionsRemoved as count')
            .select(
                sql`(select display_name from users where id = deleted_by)`.as(
                    'by',
                ),
            )
            .where('companyId', '=', companyId)
            .where('deleterRole', '=', 'driver')
            .where('deletedAt', '>', subDays(clock.now(), DELETION_SHOWN_DAYS))
            .orderBy('id', 'desc'),
    );

export const silentRemoteSources = (context, { companyId }) =>
    firstFew(
        selectLiveSources(context)
            .select(sql.lit('remote_source').as('subjectType'))
            .select([
                'id as subjectId',
                'name as subjectName',
                'lastDeliveryAt as at',
            ])
            .where('companyId', '=', companyId)
            .where(isSilent(context))
            .orderBy('id'),
    );
