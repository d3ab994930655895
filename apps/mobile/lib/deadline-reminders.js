import { routes } from '@tachomira/contract';
import { daysBetween } from '@tachomira/hours';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../components/design-system';
import { useApiQuery } from './api';
import { reportError } from './crash-reports';
import { replaceNotifications } from './notifications';
import { useNotificationPermission } from './notifications/use-permission';
import { useMembership } from './session';
import { readJson, writeJson } from './storage';

const GROUP = 'deadlines';
const ASKED_KEY = 'notifications/asked';

/** By the phone's own clock, since drivers cross borders. */
const REMINDER_TIME = '08:00:00';

function describeDue({ date, first: { dueAt, subjectName: name } }, t) {
    if (!dueAt || dueAt < date) return t('settings.reminder.overdue', { name });
    if (dueAt === date) return t('settings.reminder.today', { name });
    return t('settings.reminder.ahead', {
        name,
        count: daysBetween(date, dueAt),
    });
}

/** One notification a day: it names the most urgent deadline, and counts them all. */
export const toNotification = (day, t, format) => ({
    at: new Date(`${day.date}T${REMINDER_TIME}`),
    title: t(`settings.notifications.kinds.${day.first.kind}`),
    body: [
        describeDue(day, t),
        day.first.day90 &&
            t('settings.reminder.day90', {
                date: format.date(day.first.day90),
            }),
        day.count > 1 && t('settings.reminder.more', { count: day.count - 1 }),
    ]
        .filter(Boolean)
        .join('\n'),
});

async function askOnce(ask) {
    if (await readJson(ASKED_KEY)) return;
    await writeJson(ASKED_KEY, true);
    await ask();
}

/** Schedules the coming reminder days on the device, and replaces them at each sync. */
export function useDeadlineReminders() {
    const { t } = useTranslation();
    const format = useFormat();
    const { user, company } = useMembership();
    const { permission, ask } = useNotificationPermission();
    const isWanted = Boolean(company && user?.notifications.device);
    // A phone asks when there is first something to remind of. A browser may ask only after a click.
    const mayAsk = permission === 'undetermined' && Platform.OS !== 'web';

    const { data } = useApiQuery(routes.listReminders, undefined, {
        enabled: isWanted && (permission === 'granted' || mayAsk),
    });
    const days = data?.days;

    useEffect(() => {
        if (mayAsk && days?.length) askOnce(ask).catch(reportError);
    }, [mayAsk, days, ask]);

    useEffect(() => {
        // With no reply yet, what is scheduled is still the best there is.
        if (isWanted && !days) return;
        const notifications = isWanted
            ? days.map((day) => toNotification(day, t, format))
            : [];
        replaceNotifications(GROUP, notifications).catch(reportError);
    }, [isWanted, days, permission, t, format]);
}
