import { sql } from 'kysely';
import { folded, matchesSearch } from '../../database/expressions.js';
import { visibleVehicle } from '../../policies/records.js';
import { calendarOf } from '../calendar.js';
import { stateConditions, toDeadline } from '../deadlines/deadline-rows.js';
import { filteredList } from './filtered-list.js';
import { listMissingPeriods } from './missing-periods.js';

const KINDS = ['vu_download', 'calibration'];

/** The earlier of the two due dates, to within a day. It only orders the list. */
const FIRST_DUE = sql`least(
    coalesce(last_vu_download, 'epoch') at time zone 'UTC' + interval '3 months',
    coalesce(last_calibration, 'epoch') + interval '2 years'
)`;

const ORDERS = {
    due: { by: FIRST_DUE },
    name: { by: folded(sql.ref('plate')) },
};

function present(vehicle, calendar) {
    const { id, plate, deletedAt } = vehicle;
    const row = { ...vehicle, subjectId: id, subjectName: plate };
    const kinds = deletedAt ? [] : KINDS;
    return {
        ...vehicle,
        deadlines: kinds.map((kind) => toDeadline(kind, row, calendar)),
    };
}

export function listVehicles(context, caller, query) {
    const calendar = calendarOf(context, caller.company);
    const [download, calibration] = KINDS.map((kind) =>
        stateConditions(kind, calendar),
    );
    const eitherIs = (state) =>
        sql`deleted_at is null and (${download[state]} or ${calibration[state]})`;
    const filters = {
        all: sql`deleted_at is null`,
        overdue: eitherIs('overdue'),
        due_soon: eitherIs('due_soon'),
        missing_days: sql`deleted_at is null and missing_days > 0`,
        deleted: sql`deleted_at is not null`,
    };
    return filteredList(
        context.database
            .selectFrom('vehicles')
            .selectAll()
            .where('companyId', '=', caller.companyId)
            .where(matchesSearch(['plate', 'vin', 'tachoSerial'], query.q)),
        { filters, orders: ORDERS, present: (row) => present(row, calendar) },
        query,
    );
}

export async function getVehicle(context, caller, id) {
    const vehicle = await visibleVehicle(context, caller, id);
    return {
        ...present(vehicle, calendarOf(context, caller.company)),
        missingPeriods: await listMissingPeriods(context, id),
    };
}
