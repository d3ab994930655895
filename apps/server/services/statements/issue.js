import { createHash } from 'node:crypto';
import {
    activitiesFromAnalysis,
    MAX_STATEMENT_DAYS,
    packActivities,
    routes,
} from '@tachomira/contract';
import {
    daysBetween,
    joinActivities,
    spanToMinutes,
    sumActivities,
} from '@tachomira/hours';
import { ApiError, fieldError } from '../../errors.js';
import { analyseDriver } from '../analysis/driver-analysis.js';
import { resolveScope } from '../exports/scope.js';
import { unstatedInfractions } from './counts.js';
import { nameOf } from './list.js';

/** A large fleet takes several requests, so that each ends well within the app's timeout. */
const REQUEST_BUDGET_MS = 2000;

/** A copy of what Analysis shows. The schema drops what a statement leaves out, such as reviews. */
function contentOf(analysis, company, driver) {
    const known = activitiesFromAnalysis(analysis).filter(
        ({ type }) => type !== 'unknown',
    );
    return routes.getStatement.reply.shape.content.parse({
        ...analysis,
        companyName: company.name,
        cardNumber: driver.cardNumber,
        totals: sumActivities(analysis.activities.map(spanToMinutes)),
        infractions: analysis.infractions.filter(({ confirmed }) => confirmed),
        activities: packActivities(
            joinActivities(
                known.map(({ fileId, vehicleId, plate, ...rest }) => rest),
            ),
        ),
        unverified: analysis.unverifiedFiles.length > 0,
    });
}

/** Resolves to the statement's id. Issuing the very same one again gives the first. */
async function issueTo(context, caller, driver, { from, to }) {
    const { company } = caller;
    const analysis = await analyseDriver(context, company, driver, {
        from,
        to,
    });
    const content = contentOf(analysis, company, driver);
    if (content.days.length + content.infractions.length === 0) {
        throw new ApiError(400, 'nothing_recorded');
    }

    const shown = {
        driverName: driver.fullName,
        fromDate: from,
        toDate: to,
        content,
    };
    const digest = createHash('sha256').update(JSON.stringify(shown)).digest();
    const { id } = await context.database
        .insertInto('statements')
        .values({
            ...shown,
            digest,
            companyId: company.id,
            driverId: driver.id,
            infractionIds: content.infractions.map(({ id }) => id),
            issuedAt: context.clock.now(),
            issuerName: nameOf(caller),
        })
        .onConflict((same) =>
            same.columns(['driverId', 'digest']).doUpdateSet({ digest }),
        )
        .returning('id')
        .executeTakeFirstOrThrow();
    return id;
}

const driversToTell = (context, scope) =>
    unstatedInfractions(context, scope)
        .distinctOn('drivers.id')
        .selectAll('drivers')
        .execute();

export async function issueStatements(context, caller, input) {
    const scope = await resolveScope(context, caller, input);
    if (daysBetween(scope.from, scope.to) >= MAX_STATEMENT_DAYS) {
        throw fieldError(400, 'to', 'statement_too_long');
    }
    const drivers = scope.driver
        ? [scope.driver]
        : await driversToTell(context, scope);

    const stopAt = performance.now() + REQUEST_BUDGET_MS;
    const ids = [];
    for (const driver of drivers) {
        ids.push(await issueTo(context, caller, driver, scope));
        if (performance.now() > stopAt) break;
    }
    return { ids, remaining: drivers.length - ids.length };
}
