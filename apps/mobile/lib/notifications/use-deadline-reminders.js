import { routes } from '@tachomira/contract';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { useFormat } from '../../components/design-system';
import { useApiQuery } from '../api';
import { reportError } from '../crash-reports';
import { useMembership } from '../session';
import { readJson, writeJson } from '../storage';
import { describeReminder } from './describe-reminder';
import { useNotificationPermission } from './use-permission';
import { replaceNotifications } from '.';

const GROUP = 'deadlines';
const ASKED_KEY = 'notifications/asked';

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
            ? days.map((day) => describeReminder(day, t, format))
            : [];
        replaceNotifications(GROUP, notifications).catch(reportError);
    }, [isWanted, days, permission, t, format]);
}
