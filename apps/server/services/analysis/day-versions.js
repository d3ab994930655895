import { compareSources, mergeActivities } from '@tachomira/hours';
import { cardKey } from '@tachomira/tachograph';
import { groupBy } from '../../group-by.js';
import { isWholeDay, pack, packDays, unpack } from './day-content.js';
import {
    deleteVersions,
    eachHolding,
    insertVersions,
    loadSources,
    loadVersions,
    toSource,
    updateVersions,
} from './day-store.js';

// A card read daily gives 365 files a year, each repeating most of a year, so
// each distinct version of a driver's day is stored once. A version knows how
// many files hold it (`holders`), the best of them (`fileId`) and its `rank`
// among that day's versions. The first shows whole, and the others show only
// their `uncovered` minutes. A day is merged again only when its ranking changes.
// Callers hold the driver's lock.

const groupByDay = (versions) => groupBy(versions, ({ day }) => day);

/** Sorts a day's versions, best first, and tells whether any of them moved. */
function rankDay(versions, sources) {
    versions.sort((a, b) =>
        compareSources(sources.get(a.fileId), sources.get(b.fileId)),
    );
    return versions.some(({ rank }, index) => rank !== index);
}

const mergeVersions = (versions, sources) =>
    mergeActivities(
        versions.map(({ fileId, activities }) => ({
            ...sources.get(fileId),
            activities: unpack(activities),
            fields: { fileId },
        })),
    );

function mergeDay(versions, sources) {
    const [first, ...others] = versions;
    Object.assign(first, { rank: 0, uncovered: null });
    if (others.length === 0) return;

    const merged = isWholeDay(first) ? [] : mergeVersions(versions, sources);
    others.forEach((version, index) => {
        version.rank = index + 1;
        version.uncovered = pack(
            merged.filter(({ fileId }) => fileId === version.fileId),
        );
    });
}

/** Merges the days that need it and saves. Resolves to the ids of new versions. */
async function mergeAndSave(context, scope, { days, sources, changed }) {
    const toSave = new Set(changed);
    for (const versions of days.values()) {
        if (!rankDay(versions, sources)) continue;
        mergeDay(versions, sources);
        versions.forEach((version) => toSave.add(version));
    }
    const stored = [...toSave].filter(({ id }) => id);
    const added = [...toSave].filter(({ id }) => !id);
    await updateVersions(context, scope, stored);
    return insertVersions(context, scope, added);
}

function findOrAddVersion(days, { day, activities, vehicles, distanceKm }) {
    const versions = days.get(day) ?? [];
    const known = versions.find(
        (version) =>
            version.activities === activities &&
            version.vehicles === vehicles &&
            version.distanceKm === distanceKm,
    );
    if (known) return known;

    const added = {
        day,
        activities,
        vehicles,
        distanceKm,
        holders: 0,
        fileId: null,
    };
    days.set(day, [...versions, added]);
    return added;
}

/** Adds what a file holds about one card to a driver's timeline. */
export async function addDays(context, driverId, file, record) {
    const contents = packDays(record);
    if (contents.length === 0) return;

    const scope = {
        driverId,
        firstDay: contents[0].day,
        lastDay: contents.at(-1).day,
    };
    const source = toSource(file);
    const sources = await loadSources(context, scope);
    sources.set(file.id, source);
    const days = groupByDay(await loadVersions(context, scope));

    const held = contents.map((content) => findOrAddVersion(days, content));
    for (const version of held) {
        const best = sources.get(version.fileId);
        if (!best || compareSources(source, best) < 0) {
            version.fileId = file.id;
        }
        version.holders += 1;
    }

    const newIds = await mergeAndSave(context, scope, {
        days,
        sources,
        changed: held,
    });
    await context.database
        .insertInto('driverFiles')
        .values({
            ...scope,
            fileId: file.id,
            cardKey: cardKey(record.cardNumber),
            versionIds: [...held.flatMap(({ id }) => id ?? []), ...newIds],
        })
        .execute();
}

/** Passes versions that lost their best file to the next one that holds them. */
async function findHeirs(context, scope, versions, sources) {
    const waiting = new Map(versions.map((version) => [version.id, version]));
    if (waiting.size === 0) return;

    const holdings = eachHolding(context, scope, [...sources.keys()]);
    for await (const { fileId, versionIds } of holdings) {
        for (const id of versionIds.filter((id) => waiting.has(id))) {
            waiting.get(id).fileId = fileId;
            waiting.delete(id);
        }
        if (waiting.size === 0) return;
    }
}

/** Takes a file out of a driver's timeline, uncovering what lay beneath it. */
export async function removeDays(context, driverId, fileId) {
    const { versionIds, ...scope } = await context.database
        .deleteFrom('driverFiles')
        .where('driverId', '=', driverId)
        .where('fileId', '=', fileId)
        .returning(['driverId', 'firstDay', 'lastDay', 'versionIds'])
        .executeTakeFirstOrThrow();
    const sources = await loadSources(context, scope);
    const versions = await loadVersions(context, scope);

    const heldIds = new Set(versionIds);
    const held = versions.filter(({ id }) => heldIds.has(id));
    for (const version of held) version.holders -= 1;

    const isKept = ({ holders }) => holders > 0;
    const changed = held.filter(isKept);
    const orphans = changed.filter((version) => version.fileId === fileId);
    await deleteVersions(
        context,
        scope,
        held.filter((version) => !isKept(version)),
    );
    await findHeirs(context, scope, orphans, sources);

    const days = groupByDay(versions.filter(isKept));
    await mergeAndSave(context, scope, { days, sources, changed });
}
