import { useDeadlineReminders } from '../lib/notifications/use-deadline-reminders';
import { useOwnLogAlerts } from '../lib/own-log';
import { useKeepDeliveredReads } from '../lib/own-timeline';
import { useSessionRefresh } from '../lib/session';
import { useUploadQueue } from '../lib/upload-queue';

/** What runs for as long as someone is signed in, whichever screen is open. */
export function BackgroundWork() {
    useSessionRefresh();
    useDeadlineReminders();
    useUploadQueue();
    useKeepDeliveredReads();
    useOwnLogAlerts();
    return null;
}
