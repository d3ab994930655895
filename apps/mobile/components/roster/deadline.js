import { useTranslation } from 'react-i18next';
import { useMembership } from '../../lib/session';
import {
    DeadlineBadge,
    inOnePiece,
    joinLines,
    useDeadlineState,
} from '../design-system';
import { useCompanyFormat } from '../files/use-company-format';
import { StatusTile } from './status-tile';

export const DEADLINE_ICONS = {
    card_download: 'id-card',
    card_expiry: 'calendar',
    vu_download: 'truck',
    calibration: 'wrench',
};

/** "Calibration due 8 May". A card's expiry counts as a deadline of the kind `card_expiry`. */
export function dueText({ kind, dueAt, daysLeft }, { t, format }) {
    if (!dueAt) return t(`fleet.due.${kind}.missing`);
    const hasExpired = kind === 'card_expiry' && daysLeft < 0;
    return t(`fleet.due.${kind}.${hasExpired ? 'past' : 'on'}`, {
        date: inOnePiece(format.date(dueAt)),
    });
}

const day90Text = ({ day90 }, { t, format }) =>
    day90 && t('fleet.due.day90', { date: inOnePiece(format.date(day90)) });

/** The due date, and day 90 too when that comes first. */
export const dueFacts = (deadline, words) =>
    joinLines(dueText(deadline, words), day90Text(deadline, words));

export function DueBadge({ deadline }) {
    return (
        <DeadlineBadge
            deadline={deadline}
            timeZone={useMembership().company.timeZone}
        />
    );
}

export function DeadlineTile({ deadline, onPress }) {
    const words = { t: useTranslation().t, format: useCompanyFormat() };
    const { timeZone } = useMembership().company;
    const { text, ...look } = useDeadlineState(deadline, timeZone);

    return (
        <StatusTile
            onPress={onPress}
            text={joinLines(text, day90Text(deadline, words))}
            title={dueText(deadline, words)}
            {...look}
        />
    );
}

/** A new card takes weeks to come, so its notice is a warning from the first day. */
export const expiryDeadline = (notice) => ({
    ...notice,
    kind: 'card_expiry',
    state: notice.daysLeft < 0 ? 'overdue' : 'due_soon',
});
