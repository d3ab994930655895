import {
    compareSources,
    DAY,
    joinActivities,
    mergeActivities,
    toMinutes,
} from '@tachomira/hours';
import { sql } from 'kysely';
import { groupBy } from '../../group-by.js';
import { withHolders } from '../fleet/card-holders.js';
import { unpackSlot } from './day-entries.js';
import { findLegs, findMoves } from './odometer.js';

/** Every version of the span's days, and of the nearest recorded day on each side. */
async function selectVersions({ database }, vehicleId, { start, end }) {
    const days = sql`entries where vehicle_id = ${vehicleId} and kind = 'day'`;
    const before = start - DAY;
    const { rows } = await sql`
        with versions as (
            select id, start, content from ${days} and start
                between coalesce((select max(start) from ${days} and start <= ${before}), ${before})
                and coalesce((select min(start) from ${days} and start >= ${end}), ${end})
        ), links as materialized (
            select file_id, entry_ids from file_entries join files on id = file_id
            where vehicle_id = ${vehicleId}
                and period_end > (select to_timestamp(60 * min(start)) from versions)
                and period_start < (select to_timestamp(60 * (max(start) + ${DAY})) from versions)
        )
        select content, array(select file_id from links where entry_ids @> id) as file_ids
        from versions order by start
    `.execute(database);
    return rows;
}

/** Each version comes with the most trusted of the files that hold it. */
async function loadVersions(context, vehicleId, span) {
    const versions = await selectVersions(context, vehicleId, span);
    const ids = [...new Set(versions.flatMap(({ fileIds }) => fileIds))];
    const files = await context.database
        .selectFrom('files')
        .select(['id', 'name', 'signature', 'downloadedAt', 'sha256 as key'])
        .where('id', '=', sql`any(${ids})`)
        .execute();
    const sources = files
        .map((file) => ({
            ...file,
            downloadedAt: toMinutes(file.downloadedAt),
        }))
        .sort(compareSources);

    return versions.flatMap(({ content, fileIds }) => {
        // A file can be deleted between the two queries.
        const file = sources.find(({ id }) => fileIds.includes(id));
        return file ? { ...JSON.parse(content), file } : [];
    });
}

const byTrust = (a, b) => compareSources(a.file, b.file);

/** The most trusted file gives the day, and the others add only what it lacks. */
function mergeDay(versions) {
    versions.sort(byTrust);
    const mergeSlot = (slot) =>
        mergeActivities(
            versions.map(({ file, [slot]: packed }) => ({
                ...file,
                activities: unpackSlot(packed),
                ...(file.signature !== 'valid' && {
                    fields: { unverified: true, fileId: file.id },
                }),
            })),
        );

    const readings = [];
    for (const version of versions) {
        const reached = readings.at(-1)?.time ?? 0;
        readings.push(...version.readings.filter(({ time }) => time > reached));
    }
    return {
        driver: mergeSlot('driver'),
        coDriver: mergeSlot('coDriver'),
        readings,
    };
}

function mergeDays(versions) {
    const days = Array.from(
        groupBy(versions, ({ start }) => start).values(),
        mergeDay,
    );
    const all = (part) => days.flatMap((day) => day[part]);
    const driver = joinActivities(all('driver'));
    const legs = findLegs(all('readings'), driver);
    return {
        slots: { driver, coDriver: joinActivities(all('coDriver')) },
        legs,
        moves: findMoves(legs, driver),
    };
}

export const loadMoves = async (context, vehicleId, span) =>
    mergeDays(await loadVersions(context, vehicleId, span)).moves;

/** Keeps the last item with each value of `key`. */
const distinct = (items, key) => [
    ...new Map(items.map((item) => [item[key], item])).values(),
];

/**
 * What a vehicle's files say about a span and a little around it: the `slots`,
 * the `cards` that were in them, and the `legs` and `moves` of the odometer.
 */
export async function loadVehicleRecord(context, vehicle, span) {
    const versions = await loadVersions(context, vehicle.id, span);
    const cards = distinct(
        versions
            .toSorted(byTrust)
            .flatMap(({ cards }) => cards)
            .reverse(),
        'cardNumber',
    );

    return {
        ...mergeDays(versions),
        cards: await withHolders(context, vehicle.companyId, cards),
        files: distinct(
            versions.map(({ file }) => file),
            'id',
        ),
    };
}
