import { toDate } from '@tachomira/hours';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../components/design-system';
import { reportError } from '../crash-reports';
import { replaceNotifications } from '../notifications';
import { useNotificationPermission } from '../notifications/use-permission';
import { useOwnTimeline } from '../own-timeline';
import { useMembership } from '../session';
import { planAlerts } from './alerts';
import { useOutlook } from './use-outlook';

const GROUP = 'own-log';

const describeAlert = ({ limit, dueAt, at }, t, format) => ({
    at: toDate(at),
    title: t(`home.alerts.${limit}`, { duration: format.duration(dueAt - at) }),
    body: t('home.alerts.body', { time: format.time(dueAt) }),
});

/** Keeps the phone's break and rest alerts in step with the log, whichever screen is open. */
export function useOwnLogAlerts() {
    const { t } = useTranslation();
    const format = useFormat();
    const { permission } = useNotificationPermission();
    const isWanted = useMembership().user?.notifications.breaks;
    const timeline = useOwnTimeline().data;
    const outlook = useOutlook(timeline);

    // Until the record and the log are at hand, what is scheduled is still the best there is.
    const isKnown = Boolean(outlook) || timeline?.recordedUntil === null;
    // As text, so that the passing minutes replace nothing.
    const plan = JSON.stringify(isWanted && outlook ? planAlerts(outlook) : []);

    useEffect(() => {
        if (isWanted && !isKnown) return;
        replaceNotifications(
            GROUP,
            JSON.parse(plan).map((alert) => describeAlert(alert, t, format)),
        ).catch(reportError);
    }, [isWanted, isKnown, plan, permission, t, format]);
}
