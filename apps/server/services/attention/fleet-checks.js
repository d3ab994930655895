import { cardExpiryNotice } from '@tachomira/hours';
import { OLDEST_OPEN_INFRACTION } from '../analysis/infractions.js';
import {
    selectDeadlineRows,
    stateConditions,
    toDeadline,
} from '../deadlines/deadline-rows.js';
import { cardIsExpiring } from '../fleet/list-drivers.js';
import { selectSubjects } from '../fleet/subjects.js';
import { firstFew } from './first-few.js';

export const deadlines = (kind, state) => (context, caller, calendar) =>
    firstFew(
        selectDeadlineRows(context, caller, kind).where(
            stateConditions(kind, calendar)[state],
        ),
        (row) => toDeadline(kind, row, calendar),
    );

const cardsValidUntil =
    (comparison) =>
    (context, { companyId }, { today }) =>
        firstFew(
            selectSubjects(context, companyId, 'driver')
                .select('cardExpiry')
                .where(cardIsExpiring({ today }))
                .where('cardExpiry', comparison, today)
                .orderBy('cardExpiry')
                .orderBy('id'),
            (row) => ({ ...row, ...cardExpiryNotice(row.cardExpiry, today) }),
        );

export const expiredCards = cardsValidUntil('<');

export const expiringCards = cardsValidUntil('>=');

const withMost =
    (subjectType, column, ...selections) =>
    (context, { companyId }) =>
        firstFew(
            selectSubjects(context, companyId, subjectType)
                .select([`${column} as count`, ...selections])
                .where(column, '>', 0)
                .orderBy(column, 'desc')
                .orderBy('id'),
        );

export const openInfractions = withMost(
    'driver',
    'openInfractions',
    OLDEST_OPEN_INFRACTION.as('at'),
);

export const missingDays = withMost('vehicle', 'missingDays');
