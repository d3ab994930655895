import { MAX_SPREADSHEET_ROWS } from '@tachomira/contract';
import { daysBetween, splitIntoDays, toMinutes } from '@tachomira/hours';
import { sql } from 'kysely';
import { countRows, folded } from '../../database/expressions.js';
import { ApiError } from '../../errors.js';
import { dayOf } from '../analysis/day-content.js';
import { loadInfractions } from '../analysis/infractions.js';
import { resolveRange } from '../analysis/range.js';
import { loadTimeline, loadVehicleUses } from '../analysis/timeline.js';
import { withVehicles } from '../analysis/vehicles-used.js';
import { wordingFor } from '../wording.js';
import { distanceOn, loadDrives } from './distances.js';
import { streamDocument } from './documents.js';
import { downloadName } from './download-name.js';
import { resolveScope } from './scope.js';

const WRITER = new URL('write-workbook.js', import.meta.url);

/** The drivers with a record in the scope, by name, each with a count of its UTC days. */
function findDrivers({ database }, { company, driver, span }) {
    return database
        .selectFrom('drivers')
        .innerJoin('dayVersions', 'driverId', 'drivers.id')
        .select(['drivers.id', 'fullName', 'cardNumber', countRows.as('days')])
        .where('companyId', '=', company.id)
        .$if(Boolean(driver), (all) => all.where('drivers.id', '=', driver.id))
        .where('day', '>=', dayOf(span.start))
        .where('day', '<=', dayOf(span.end - 1))
        .where('rank', '=', 0)
        .groupBy('drivers.id')
        .orderBy(folded(sql.ref('fullName')))
        .orderBy('drivers.id')
        .execute();
}

function describeDay({ date, totals, activities }) {
    const onDuty = activities.filter(
        ({ type }) => type !== 'rest' && type !== 'unknown',
    );
    return {
        date,
        totals,
        start: onDuty[0]?.start,
        end: onDuty.at(-1)?.end,
        plates: [...new Set(onDuty.flatMap(({ plate }) => plate ?? []))],
    };
}

/** A driver's recorded days and confirmed infractions, from the same stores as Analysis. */
async function loadHours(context, scope, { id, fullName, cardNumber }) {
    const { company, span } = scope;
    const record = {
        activities: await loadTimeline(context, id, span),
        vehicleUses: await loadVehicleUses(context, id, span),
    };
    const { activities } = await withVehicles(
        context,
        company.id,
        record,
        span,
    );
    const drives = await loadDrives(context, id, span);
    const infractions = await loadInfractions(context, id, span);

    return {
        driver: { fullName, cardNumber },
        days: splitIntoDays(activities, scope)
            .filter(({ totals, start, end }) => totals.unknown < end - start)
            .map((day) => ({
                ...describeDay(day),
                distanceKm: distanceOn(day, drives),
            })),
        infractions: infractions.filter(({ confirmed, occurredAt }) => {
            const minute = toMinutes(occurredAt);
            return confirmed && minute >= span.start && minute < span.end;
        }),
    };
}

export async function prepareHours(context, caller, query) {
    const scope = await resolveScope(context, caller, query);
    const { from, to, timeZone } = resolveRange(query, scope);
    const drivers = await findDrivers(context, scope);

    const mostDays = daysBetween(from, to) + 1;
    const rows = drivers.reduce(
        (sum, { days }) => sum + Math.min(days, mostDays),
        0,
    );
    if (rows > MAX_SPREADSHEET_ROWS) throw new ApiError(400, 'too_many_rows');

    const { t, language } = await wordingFor(context, caller);

    return {
        name: `${downloadName(t('exports.sheet.hours'), scope)}.xlsx`,
        type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
        open: () =>
            streamDocument(WRITER, { language, timeZone }, drivers, (driver) =>
                loadHours(context, scope, driver),
            ),
    };
}
