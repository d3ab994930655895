import { packActivities } from '@tachomira/contract';
import {
    clipActivities,
    listDays,
    rangeBounds,
    spanToIso,
    touching,
} from '@tachomira/hours';
import { vehicleRange } from '../analysis/range.js';
import { loadVehicleRecord } from './load-record.js';
import { distancesIn, hasNoCard, measure, sumKm } from './odometer.js';
import { findQuestions } from './questions.js';
import { withVehicleNotes } from './vehicle-notes.js';
import { findStints, sumByDriver } from './who-drove.js';

async function findRecordedFrom({ database }, vehicleId) {
    const { start } = await database
        .selectFrom('files')
        .select(({ fn }) => fn.min('periodStart').as('start'))
        .where('vehicleId', '=', vehicleId)
        .executeTakeFirstOrThrow();
    return start;
}

/** Each recorded day's distance, and the totals of all the distance that is known. */
function describeUse({ slots, moves }, range, bounds) {
    const withoutCard = moves.filter(hasNoCard);
    const days = listDays(range)
        .filter((day) => touching(slots.driver, day).length > 0)
        .map((day) => ({
            date: day.date,
            km: measure(moves, day).km,
            withoutCard: measure(withoutCard, day),
        }));
    const totals = {
        km: sumKm(distancesIn(moves, bounds)),
        withoutCard: {
            ...measure(withoutCard, bounds),
            km: sumKm(distancesIn(withoutCard, bounds)),
        },
    };
    return { days, totals };
}

/** Reads what is stored: it decodes no original. */
export async function analyseVehicle(context, company, vehicle, query) {
    const range = vehicleRange(context, company, vehicle, query);
    const bounds = rangeBounds(range.from, range.to, range.timeZone);
    const record = await loadVehicleRecord(context, vehicle, bounds);

    const activities = clipActivities(record.slots.driver, bounds);
    const unverifiedIds = new Set(activities.map(({ fileId }) => fileId));
    const stints = findStints(record, bounds);
    const drivers = sumByDriver(stints, record.moves);
    const questions = await withVehicleNotes(
        context,
        vehicle.id,
        findQuestions(record, drivers, bounds),
    );

    return {
        ...range,
        ...describeUse(record, range, bounds),
        recordedFrom: await findRecordedFrom(context, vehicle.id),
        recordedUntil: vehicle.recordedUntil,
        activities: packActivities(activities),
        stints: stints.map(spanToIso),
        drivers: drivers.map(spanToIso),
        questions: questions.map(spanToIso),
        unverifiedFiles: record.files
            .filter(({ id }) => unverifiedIds.has(id))
            .sort((a, b) => a.id - b.id),
    };
}
