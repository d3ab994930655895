import { useAllLanguages } from '../lib/i18n/use-all-languages';
import { useDeadlineReminders } from '../lib/notifications/use-deadline-reminders';
import { useOwnLogAlerts } from '../lib/own-log';
import { useKeepDeliveredReads } from '../lib/own-timeline';
import { useKeepAppOffline } from '../lib/releases';
import { useSessionRefresh } from '../lib/session';
import { useUploadQueue } from '../lib/upload-queue';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork() {
    useSessionRefresh();
    useDeadlineReminders();
    useUploadQueue();
    useKeepDeliveredReads();
    useOwnLogAlerts();
    useAllLanguages();
    useKeepAppOffline();
    return null;
}
