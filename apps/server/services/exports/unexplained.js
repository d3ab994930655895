import { id, needsReason } from '@tachomira/contract';
import { spanToIso } from '@tachomira/hours';
import { sql } from 'kysely';
import { readCursor, writeCursor } from '../../database/paging.js';
import { resolveRange } from '../analysis/range.js';
import { sumKm } from '../vehicle-analysis/odometer.js';
import { analyseVehicle } from '../vehicle-analysis/vehicle-analysis.js';
import { resolveScope } from './scope.js';

/** A page ends after this long, so a large fleet shows progress and never meets the app's timeout. */
const PAGE_BUDGET_MS = 1000;

/** The vehicles whose record reaches into the span, those that have gone included. */
function findVehicles({ database }, { company, vehicle, span }) {
    const { start, end } = spanToIso(span);
    return database
        .selectFrom('vehicles')
        .selectAll()
        .where('companyId', '=', company.id)
        .$if(Boolean(vehicle), (all) => all.where('id', '=', vehicle.id))
        .where('recordedUntil', '>', start)
        .where(
            sql`exists (select from files where vehicle_id = vehicles.id and period_start < ${end})`,
        )
        .orderBy('id')
        .execute();
}

function sumUp(questions, ...kinds) {
    const own = questions.filter(({ kind }) => kinds.includes(kind));
    return { count: own.length, km: sumKm(own.map(({ km }) => km)) };
}

async function checkVehicle(context, company, vehicle, range) {
    const analysis = await analyseVehicle(context, company, vehicle, range);
    const open = analysis.questions.filter(needsReason);
    return {
        vehicleId: vehicle.id,
        plate: vehicle.plate,
        open: open.length,
        trips: sumUp(open, 'driving'),
        cards: sumUp(open, 'card'),
        jumps: sumUp(open, 'distance', 'missing_days'),
    };
}

/** One vehicle at a time, so that other requests get their turn in between. */
export async function listUnexplained(context, caller, query) {
    const scope = await resolveScope(context, caller, query);
    const range = resolveRange(query, scope);
    const after = BigInt(query.cursor ? readCursor(query.cursor, id) : 0);
    const vehicles = await findVehicles(context, scope);
    const waiting = vehicles.filter((vehicle) => BigInt(vehicle.id) > after);

    const stopAt = performance.now() + PAGE_BUDGET_MS;
    const checked = [];
    for (const vehicle of waiting.slice(0, query.limit)) {
        checked.push(
            await checkVehicle(context, scope.company, vehicle, range),
        );
        if (performance.now() > stopAt) break;
    }

    const remaining = waiting.length - checked.length;
    return {
        items: checked.filter(({ open }) => open > 0),
        nextCursor:
            remaining > 0 ? writeCursor(checked.at(-1).vehicleId) : null,
        total: vehicles.length,
        remaining,
    };
}
