import { sql } from 'kysely';
import { paginate } from '../../database/paging.js';
import { calendarOf } from '../calendar.js';
import { resolveScope } from './scope.js';

// Cards and vehicles both record by UTC day, so that is the day that is missing or not.

const utcDate = (instant) => sql`(${instant} at time zone 'UTC')::date`;

/** A card that lay unused has no record of the days before its download, and its file proves that. */
export const HELD_UNTIL = sql`
    case kind when 'card' then greatest(period_end, downloaded_at) else period_end end`;

const CARD_DAYS = sql`daterange(
    ${utcDate(sql`period_start`)},
    ${utcDate(sql`greatest(period_start, ${HELD_UNTIL} - interval '1 minute')`)}, '[]')`;

/** The scope's drivers and vehicles, each with the days that its own files hold. */
function subjectsIn({ company, driver, vehicle }) {
    const chosen = (record) =>
        driver || vehicle ? sql`id = ${record?.id ?? null}` : sql`true`;

    return sql`
        select 'driver' as subject_type, id as subject_id, full_name as name, left_at as gone_at,
            (select range_agg(${CARD_DAYS}) from files
                where driver_id = drivers.id and period_start is not null) as held
        from drivers where company_id = ${company.id} and ${chosen(driver)}
        union all
        select 'vehicle', id, plate, deleted_at,
            (select range_agg(recorded_days) from files where vehicle_id = vehicles.id)
        from vehicles where company_id = ${company.id} and ${chosen(vehicle)}`;
}

/**
 * The days that need a file: up to yesterday. For a driver or vehicle that has gone, up to its last file,
 * since it may have been marked as gone much later.
 */
const owedUntil = (today) => sql`case
    when gone_at is null then daterange(null, ${today}::date)
    when upper(held) is null then 'empty'
    else daterange(null, upper(held)) end`;

export async function listMissingDays(context, caller, query) {
    const scope = await resolveScope(context, caller, query);
    const { today } = calendarOf(context, scope);
    const owed = sql`daterange(${scope.from}, ${scope.to}, '[]') * ${owedUntil(today)}`;

    const missing = sql`(
        select subject_type, subject_id, name,
            sum(upper(hole) - lower(hole))::int as days,
            json_agg(json_build_object('from', lower(hole), 'to', upper(hole) - 1)
                order by hole) as periods,
            (count(*) over ())::int as total
        from (${subjectsIn(scope)}) as subjects,
            unnest(multirange(${owed}) - coalesce(held, '{}')) as hole
        group by subject_type, subject_id, name)`;

    const page = await paginate(
        context.database.selectFrom(missing.as('missing')).selectAll(),
        query,
        {
            // A driver and a vehicle can have the same id.
            by: sql`array[days, (subject_type = 'driver')::int]`,
            id: 'subjectId',
            descending: true,
        },
    );
    return { ...page, total: page.items[0]?.total ?? 0 };
}
