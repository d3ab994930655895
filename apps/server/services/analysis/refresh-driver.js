import { findingToApi, withInfractionIds } from '@tachomira/contract';
import { RULES_VERSION } from '@tachomira/hours';
import { sql } from 'kysely';
import { onThreads } from '../../threads.js';
import { instantOrNull } from '../files/file-columns.js';
import { findReplacedFileIds } from '../files/replaced-files.js';
import { OPEN_INFRACTION_COUNT } from './infractions.js';
import { ruleOptions } from './rule-options.js';
import { packedDays } from './timeline.js';

const applyRules = onThreads(new URL('rules-worker.js', import.meta.url), {
    threads: 1,
    scratchMb: 24,
});

const FIGURES = [
    'file_id',
    'severity',
    'eu_category',
    'measured_minutes',
    'limit_minutes',
    'confirmed',
    'stretch_start',
    'stretch_end',
    'lifted_by_international_goods',
];

const figuresOf = (table = '') =>
    sql.raw(FIGURES.map((column) => table + column).join());

/** Makes these the driver's infractions, writing only the rows that differ. */
async function saveInfractions({ database }, driver, findings) {
    const infractions = withInfractionIds(driver.id, findings)
        .map(findingToApi)
        .map(({ stretch, ...fields }) => ({ ...fields, ...stretch }));
    await sql`
        with found as (
            select * from json_to_recordset(${JSON.stringify(infractions)}) as found (
                id text, "ruleCode" text, "occurredAt" timestamptz, "fileId" bigint,
                severity text, "euCategory" text, "measuredMinutes" integer,
                "limitMinutes" integer, confirmed boolean, start timestamptz,
                "end" timestamptz, "liftedByInternationalGoods" boolean)
        ), gone as (
            delete from infractions
            where driver_id = ${driver.id} and id not in (select id from found)
        )
        insert into infractions
            (company_id, driver_id, id, rule_code, occurred_at, ${figuresOf()})
        select ${driver.companyId}, ${driver.id}, * from found
        on conflict (id) do update set (${figuresOf()}) = (${figuresOf('excluded.')})
        where (${figuresOf('infractions.')}) is distinct from (${figuresOf('excluded.')})
    `.execute(database);
}

const newestOfFiles = (column) =>
    sql`(select max(${sql.ref(column)}) from files where files.driver_id = drivers.id)`;

/** Runs the rules on a locked driver's timeline, and updates what lists show of them. */
export async function refreshDriver(context, driverId) {
    const { timeZone, ruleSettings, days, ...driver } = await context.database
        .selectFrom('drivers')
        .innerJoin('companies', 'companies.id', 'drivers.companyId')
        .select(['drivers.id', 'companyId', 'internationalGoods'])
        .select(['timeZone', 'ruleSettings'])
        .select(packedDays(driverId).as('days'))
        .where('drivers.id', '=', driverId)
        .executeTakeFirstOrThrow();
    const options = ruleOptions({ timeZone, ruleSettings }, driver);
    const { findings, start, end } = await applyRules({ days, options });

    await saveInfractions(context, driver, findings);
    await context.database
        .updateTable('drivers')
        .set({
            recordedFrom: instantOrNull(start),
            recordedUntil: instantOrNull(end),
            lastCardDownload: newestOfFiles('files.downloadedAt'),
            cardExpiry: newestOfFiles('files.cardExpiry'),
            replacedFileIds: findReplacedFileIds('driverId', driverId),
            openInfractions: OPEN_INFRACTION_COUNT,
            rulesVersion: RULES_VERSION,
        })
        .where('id', '=', driverId)
        .execute();
}
