import {
    describeRange,
    findingFromApi,
    packActivities,
} from '@tachomira/contract';
import {
    clipActivities,
    DAY,
    explanationSpan,
    rangeBounds,
    toMinutes,
    WEEK,
    weekStart,
} from '@tachomira/hours';
import { isOnlyDriver } from '../files/matching.js';
import { dayOf } from './day-content.js';
import { withGapNotes } from './gap-notes.js';
import { loadInfractions } from './infractions.js';
import { driverRange } from './range.js';
import { ruleOptions } from './rule-options.js';
import { loadTimeline, loadVehicleUses } from './timeline.js';
import { withVehicles } from './vehicles-used.js';

const OFFLINE_DAYS = 120;

/** Those of the files behind these activities that are not `valid`. */
async function findUnverifiedFiles({ database }, activities) {
    const ids = [...new Set(activities.map(({ fileId }) => fileId))].filter(
        Boolean,
    );
    if (ids.length === 0) return [];
    return database
        .selectFrom('files')
        .select(['id', 'name', 'signature'])
        .where('id', 'in', ids)
        .where('signature', '<>', 'valid')
        .orderBy('id')
        .execute();
}

/** The range, with its whole weeks, the week before them, and what explains its infractions. */
function spanToLoad(bounds, findings) {
    const spans = [
        {
            start: weekStart(bounds.start) - WEEK,
            end: weekStart(bounds.end - 1) + WEEK,
        },
        ...findings.map(explanationSpan),
    ];
    return {
        start: Math.min(...spans.map(({ start }) => start)),
        end: Math.max(...spans.map(({ end }) => end)),
    };
}

/** Reads what is stored: it decodes no original and runs no rule. */
export async function analyseDriver(context, company, driver, query) {
    const range = driverRange(context, company, query);
    const bounds = rangeBounds(range.from, range.to, range.timeZone);

    const infractions = await loadInfractions(context, driver.id, bounds);
    const findings = infractions.map(findingFromApi);
    const record = {
        activities: await loadTimeline(
            context,
            driver.id,
            spanToLoad(bounds, findings),
        ),
        vehicleUses: await loadVehicleUses(context, driver.id, bounds),
    };
    const { activities, vehicles } = await withVehicles(
        context,
        company.id,
        record,
        bounds,
    );
    const described = describeRange(activities, findings, range);

    return {
        ...described,
        driverId: driver.id,
        name: driver.fullName,
        options: ruleOptions(company, driver),
        recordedFrom: driver.recordedFrom,
        recordedUntil: driver.recordedUntil,
        vehicles,
        gaps: await withGapNotes(context, driver.id, described.gaps),
        unverifiedFiles: await findUnverifiedFiles(
            context,
            described.activities,
        ),
    };
}

async function loadLastDays(context, driver) {
    if (!driver.recordedUntil) return [];
    const end = toMinutes(driver.recordedUntil);
    const span = { start: (dayOf(end) - OFFLINE_DAYS) * DAY, end };
    return clipActivities(await loadTimeline(context, driver.id, span), span);
}

const findNameOnCard = ({ database }, { id, cardNumber }) =>
    database
        .selectFrom('files')
        .select('holderName')
        .where('driverId', '=', id)
        .where('cardNumber', '=', cardNumber)
        .orderBy('downloadedAt', 'desc')
        .limit(1)
        .executeTakeFirst();

/** What the phone keeps, to work out Home and the roadside check by itself. */
export async function describeTimeline(context, company, driver) {
    const activities = await loadLastDays(context, driver);
    const unverifiedFiles = await findUnverifiedFiles(context, activities);
    const unverifiedIds = new Set(unverifiedFiles.map(({ id }) => id));

    return {
        driver: { ...driver, ...(await findNameOnCard(context, driver)) },
        isOnlyDriver: await isOnlyDriver(context, {
            companyId: company.id,
            driverId: driver.id,
        }),
        lastCardDownload: driver.lastCardDownload,
        recordedUntil: driver.recordedUntil,
        options: ruleOptions(company, driver),
        activities: packActivities(
            activities.map((activity) => ({
                ...activity,
                unverified: unverifiedIds.has(activity.fileId),
            })),
        ),
    };
}
