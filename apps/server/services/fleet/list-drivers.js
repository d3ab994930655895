import {
    addDays,
    CARD_EXPIRY_NOTICE_DAYS,
    cardExpiryNotice,
} from '@tachomira/hours';
import { sql } from 'kysely';
import { folded, matchesSearch } from '../../database/expressions.js';
import { notFound } from '../../errors.js';
import { visibleDriver } from '../../policies/records.js';
import { OLDEST_OPEN_INFRACTION } from '../analysis/infractions.js';
import { calendarOf } from '../calendar.js';
import { stateConditions, toDeadline } from '../deadlines/deadline-rows.js';
import { filteredList } from './filtered-list.js';

const ORDERS = {
    due: { by: sql`coalesce(last_card_download, 'epoch')`, id: 'drivers.id' },
    name: { by: folded(sql.ref('fullName')), id: 'drivers.id' },
};

export const cardIsExpiring = ({ today }) =>
    sql`card_expiry <= ${addDays(today, CARD_EXPIRY_NOTICE_DAYS)}`;

const selectDrivers = ({ database, clock }, { companyId }) =>
    database
        .selectFrom('drivers')
        .leftJoin('memberships', 'memberships.driverId', 'drivers.id')
        .leftJoin('invites', (join) =>
            join
                .onRef('invites.driverId', '=', 'drivers.id')
                .on('invites.expiresAt', '>', clock.now()),
        )
        .selectAll('drivers')
        .select(['drivers.id as subjectId', 'fullName as subjectName'])
        .select([
            'userId',
            'code as inviteCode',
            'expiresAt as inviteExpiresAt',
            OLDEST_OPEN_INFRACTION.as('oldestOpenInfraction'),
        ])
        .where('drivers.companyId', '=', companyId);

function present(driver, calendar) {
    if (driver.leftAt) {
        return { ...driver, deadlines: [], cardExpiryNotice: null };
    }
    return {
        ...driver,
        deadlines: [toDeadline('card_download', driver, calendar)],
        cardExpiryNotice: cardExpiryNotice(driver.cardExpiry, calendar.today),
    };
}

export function listDrivers(context, caller, query) {
    const calendar = calendarOf(context, caller.company);
    const card = stateConditions('card_download', calendar);
    const filters = {
        all: sql`left_at is null`,
        overdue: sql`left_at is null and ${card.overdue}`,
        due_soon: sql`left_at is null and ${card.due_soon}`,
        infractions: sql`left_at is null and open_infractions > 0`,
        expiring: sql`left_at is null and ${cardIsExpiring(calendar)}`,
        left: sql`left_at is not null`,
    };
    return filteredList(
        selectDrivers(context, caller).where(
            matchesSearch(['fullName', 'cardNumber'], query.q),
        ),
        { filters, orders: ORDERS, present: (row) => present(row, calendar) },
        query,
    );
}

export async function getDriver(context, caller, id) {
    await visibleDriver(context, caller, id);
    const driver = await selectDrivers(context, caller)
        .where('drivers.id', '=', id)
        .executeTakeFirstOrThrow(notFound);
    return present(driver, calendarOf(context, caller.company));
}
