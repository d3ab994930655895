import { spanToIso } from '@tachomira/hours';
import { sql } from 'kysely';
import { countWhere } from '../../database/expressions.js';
import { loadOriginal } from '../files/read-original.js';
import { wordingFor } from '../wording.js';
import { downloadName } from './download-name.js';
import { createNamer } from './file-names.js';
import { HELD_UNTIL } from './missing-days.js';
import { resolveScope } from './scope.js';
import { streamZip } from './zip.js';

const FILES_PER_QUERY = 2000;

/**
 * The files that touch the scope's days, unassigned ones included. A file with no days, such as
 * a vehicle's events alone, goes by the day of its download.
 */
function filesIn({ database }, { company, driver, vehicle, span }) {
    const { start, end } = spanToIso(span);
    return database
        .selectFrom('files')
        .where('companyId', '=', company.id)
        .where('status', '=', 'parsed')
        .where(
            sql`coalesce(
                period_start < ${end} and ${HELD_UNTIL} > ${start},
                downloaded_at < ${end} and downloaded_at >= ${start})`,
        )
        .$if(Boolean(driver ?? vehicle), (query) =>
            query.where(
                sql`(driver_id = ${driver?.id ?? null} or vehicle_id = ${vehicle?.id ?? null})`,
            ),
        );
}

export async function previewOriginals(context, caller, query) {
    return filesIn(context, await resolveScope(context, caller, query))
        .select([
            countWhere(sql`kind = 'card'`).as('cardFiles'),
            countWhere(sql`kind = 'vehicle'`).as('vehicleFiles'),
            sql`coalesce(sum(size_bytes), 0)::float8`.as('sizeBytes'),
        ])
        .executeTakeFirstOrThrow();
}

/** The archive's table of contents, from which its length is known before any file is read. */
async function listEntries(context, scope) {
    const nameOf = createNamer(scope.company.country);
    const entries = [];
    let files;
    do {
        files = await filesIn(context, scope)
            .select(['id', 'kind', 'sizeBytes'])
            .select([
                'cardNumber',
                'issuingState',
                'holderName',
                'holderSurname',
            ])
            .select(['plate', 'vin', 'registrationState'])
            .select(
                sql`coalesce(downloaded_at, uploaded_at)`.as('downloadedAt'),
            )
            .where('id', '>', entries.at(-1)?.id ?? 0)
            .orderBy('id')
            .limit(FILES_PER_QUERY)
            .execute();
        for (const file of files) {
            entries.push({
                id: file.id,
                name: nameOf(file),
                size: file.sizeBytes,
                modifiedAt: file.downloadedAt,
            });
        }
    } while (files.length === FILES_PER_QUERY);
    return entries;
}

export async function prepareOriginals(context, caller, query) {
    const scope = await resolveScope(context, caller, query);
    const { t } = await wordingFor(context, caller);

    return {
        name: `${downloadName(t('exports.originals.title'), scope)}.zip`,
        type: 'application/zip',
        open: async () =>
            streamZip(await listEntries(context, scope), ({ id }) =>
                loadOriginal(context, id),
            ),
    };
}
