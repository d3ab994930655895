import {
    CARD_EXPIRY_NOTICE_DAYS,
    addDays,
    cardExpiryNotice,
} from '@tachomira/hours';
import {
    selectDeadlineRows,
    stateConditions,
    toDeadline,
} from '../deadlines/deadline-rows.js';
import { selectSubjects } from '../fleet/subjects.js';
import { firstFew } from './first-few.js';

export const deadlines = (kind, state) => (context, caller, calendar) =>
    firstFew(
        selectDeadlineRows(context, caller, kind).where(
            stateConditions(kind, calendar)[state],
        ),
        (row) => toDeadline(kind, row, calendar),
    );

export const expiringCards = (context, { companyId }, { today }) =>
    firstFew(
        selectSubjects(context, companyId, 'driver')
            .select('cardExpiry')
            .where('cardExpiry', '<=', addDays(today, CARD_EXPIRY_NOTICE_DAYS))
            .orderBy('cardExpiry')
            .orderBy('id'),
        (row) => ({ ...row, ...cardExpiryNotice(row.cardExpiry, today) }),
    );

const withMost =
    (subjectType, column) =>
    (context, { companyId }) =>
        firstFew(
            selectSubjects(context, companyId, subjectType)
                .select(`${column} as count`)
                .where(column, '>', 0)
                .orderBy(column, 'desc')
                .orderBy('id'),
        );

export const openInfractions = withMost('driver', 'openInfractions');

export const missingDays = withMost('vehicle', 'missingDays');
