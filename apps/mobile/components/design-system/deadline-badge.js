import { daysBetween } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { Badge } from './badge';
import { useFormat } from './use-format';

const STATES = {
    ok: { tone: 'ok', icon: 'check' },
    due_soon: { tone: 'soon', icon: 'clock' },
    overdue: { tone: 'bad', icon: 'circle-alert' },
};

function wording(dueAt, today, t) {
    if (!dueAt) return t('common.due.overdue');
    const days = daysBetween(today, dueAt);
    if (days < 0) return t('common.due.daysOverdue', { count: -days });
    if (days === 0) return t('common.due.today');
    return t('common.due.daysLeft', { count: days });
}

/** The days to a due date as `text`, counted in the company's `timeZone`, with their `tone` and `icon`. */
export function useDeadlineState({ dueAt, state }, timeZone) {
    const { t } = useTranslation();
    const today = useFormat(timeZone).isoDate(new Date());
    return { ...STATES[state], text: wording(dueAt, today, t) };
}

export function DeadlineBadge({ deadline, timeZone }) {
    const { text, ...look } = useDeadlineState(deadline, timeZone);
    return <Badge {...look}>{text}</Badge>;
}
