import { sql } from 'kysely';
import { countRows } from '../../database/expressions.js';
import { calendarOf } from '../calendar.js';
import { selectSubjects } from '../fleet/subjects.js';
import {
    failedFiles,
    filesDeletedByDrivers,
    notValidFiles,
    silentRemoteSources,
    unassignedFiles,
} from './file-checks.js';
import {
    deadlines,
    expiredCards,
    expiringCards,
    missingDays,
    openInfractions,
} from './fleet-checks.js';

/** By tone and kind, most urgent first. A check is `(context, caller, calendar) => firstFew(…)`. */
const CHECKS = {
    bad: {
        card_download_overdue: deadlines('card_download', 'overdue'),
        vu_download_overdue: deadlines('vu_download', 'overdue'),
        calibration_overdue: deadlines('calibration', 'overdue'),
        card_expiry: expiredCards,
        open_infractions: openInfractions,
        files_not_valid: notValidFiles,
        files_deleted: filesDeletedByDrivers,
    },
    soon: {
        card_download_due_soon: deadlines('card_download', 'due_soon'),
        vu_download_due_soon: deadlines('vu_download', 'due_soon'),
        calibration_due_soon: deadlines('calibration', 'due_soon'),
        card_expiry: expiringCards,
        missing_days: missingDays,
        remote_silent: silentRemoteSources,
        files_failed: failedFiles,
        files_unassigned: unassignedFiles,
    },
};

export async function getAttention(context, caller) {
    const calendar = calendarOf(context, caller.company);
    const [totals, ...groups] = await Promise.all([
        getTotals(context, caller),
        ...Object.entries(CHECKS).flatMap(([tone, checks]) =>
            Object.entries(checks).map(async ([kind, check]) => ({
                kind,
                tone,
                ...(await check(context, caller, calendar)),
            })),
        ),
    ]);
    return { totals, groups: groups.filter(({ count }) => count > 0) };
}

function getTotals(context, { companyId }) {
    const total = (subjectType, figure) =>
        selectSubjects(context, companyId, subjectType)
            .clearSelect()
            .select(figure.as('total'));
    const infractions = sql`coalesce(sum(open_infractions), 0)::int`;
    const hasFiles = sql`exists (select from files where company_id = ${companyId})`;

    return context.database
        .selectNoFrom([
            total('driver', countRows).as('drivers'),
            total('vehicle', countRows).as('vehicles'),
            total('driver', infractions).as('openInfractions'),
            hasFiles.as('hasFiles'),
        ])
        .executeTakeFirst();
}
