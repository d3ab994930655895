import { compareSources } from '@tachomira/hours';
import { sql } from 'kysely';

// The queries behind day-versions.js. A `scope` is `{ driverId, firstDay, lastDay }`.

const MS_PER_MINUTE = 60_000;

export function loadVersions({ database }, { driverId, firstDay, lastDay }) {
    return database
        .selectFrom('dayVersions')
        .select(['day', 'id', 'activities', 'vehicles', 'distanceKm'])
        .select(['holders', 'fileId', 'rank', 'uncovered'])
        .where('driverId', '=', driverId)
        .where((where) => where.between('day', firstDay, lastDay))
        .execute();
}

/** A file, as `compareSources` ranks it. */
export const toSource = ({ id, kind, signature, downloadedAt, sha256 }) => ({
    fileId: id,
    kind,
    signature,
    downloadedAt: Date.parse(downloadedAt) / MS_PER_MINUTE,
    key: sha256,
});

/** The driver's files that touch these days, by id, in the order in which they win. */
export async function loadSources(
    { database },
    { driverId, firstDay, lastDay },
) {
    const files = await database
        .selectFrom('driverFiles')
        .innerJoin('files', 'files.id', 'driverFiles.fileId')
        .select(['id', 'kind', 'signature', 'downloadedAt', 'sha256'])
        .where('driverFiles.driverId', '=', driverId)
        .where('firstDay', '<=', lastDay)
        .where('lastDay', '>=', firstDay)
        .execute();
    const sources = files.map(toSource).sort(compareSources);
    return new Map(sources.map((source) => [source.fileId, source]));
}

/** Yields each file with the versions that it holds, reading no further than is asked. */
export async function* eachHolding({ database }, { driverId }, fileIds) {
    for (let from = 0; from < fileIds.length; from = 2 * from + 1) {
        const batch = fileIds.slice(from, 2 * from + 1);
        const links = await database
            .selectFrom('driverFiles')
            .select(['fileId', 'versionIds'])
            .where('driverId', '=', driverId)
            .where('fileId', 'in', batch)
            .execute();
        yield* batch.map((id) => links.find(({ fileId }) => fileId === id));
    }
}

/** Resolves to the ids of the new versions. */
export async function insertVersions({ database }, { driverId }, versions) {
    if (versions.length === 0) return [];
    const { rows } = await sql`
        insert into day_versions
            (driver_id, day, activities, vehicles, distance_km, holders, file_id, rank, uncovered)
        select ${driverId}, *
        from json_to_recordset(${JSON.stringify(versions)}) as version (
            day integer, activities text, vehicles text, "distanceKm" integer,
            holders integer, "fileId" bigint, rank integer, uncovered text)
        returning id
    `.execute(database);
    return rows.map(({ id }) => id);
}

export async function updateVersions({ database }, scope, versions) {
    if (versions.length === 0) return;
    const column = (name) => versions.map((version) => version[name]);
    await sql`
        update day_versions as stored
        set (holders, file_id, rank, uncovered)
            = (version.holders, version.file_id, version.rank, version.uncovered)
        from unnest(
            ${column('day')}::integer[], ${column('id')}::bigint[],
            ${column('holders')}::integer[], ${column('fileId')}::bigint[],
            ${column('rank')}::integer[], ${column('uncovered')}::text[]
        ) as version (day, id, holders, file_id, rank, uncovered)
        where stored.driver_id = ${scope.driverId}
            and (stored.day, stored.id) = (version.day, version.id)
    `.execute(database);
}

export async function deleteVersions({ database }, { driverId }, versions) {
    if (versions.length === 0) return;
    await database
        .deleteFrom('dayVersions')
        .where('driverId', '=', driverId)
        .where('id', '=', sql`any(${versions.map(({ id }) => id)})`)
        .execute();
}
