import { touchDrivers, touchVehicles } from './changes.js';
import { DERIVATIONS } from './derivations.js';
import { downloadTime } from './download-time.js';
import { cardKeysIn, findLinkedDriverIds } from './driver-days.js';

// Every change to a stored file passes through here, inside `changeRecords`.

/** Takes back all that came from a file, and locks whoever it counted, or will count, for. */
export async function withdrawFile(context, file, next = {}) {
    context.touched.files.add(file.id);
    const linkedIds = await findLinkedDriverIds(context, file);
    await touchDrivers(context, file.companyId, {
        ids: [file.driverId, next.driverId, ...linkedIds].filter(Boolean),
        cardKeys: next.cardKeys,
    });
    await touchVehicles(
        context,
        [file.vehicleId, next.vehicleId].filter(Boolean),
    );

    if (file.status !== 'parsed') return;
    for (const step of DERIVATIONS.toReversed())
        await step.remove(context, file);
}

/** Saves changes to a file and derives everything from it anew. A failed file has no `decoded`. */
export async function refile(context, file, changes, decoded) {
    const next = { ...file, ...changes };
    await withdrawFile(context, file, {
        ...next,
        cardKeys: next.vehicleId ? cardKeysIn(decoded) : [],
    });

    const saved = await context.database
        .updateTable('files')
        .set({
            ...changes,
            downloadedAt: decoded ? downloadTime(next, decoded) : null,
        })
        .where('id', '=', file.id)
        .returningAll()
        .executeTakeFirstOrThrow();
    if (decoded) {
        for (const step of DERIVATIONS) await step.add(context, saved, decoded);
    }
    return saved;
}
