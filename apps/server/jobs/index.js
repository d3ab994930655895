import deleteExpired from './delete-expired.js';
import finishUploads from './finish-uploads.js';
import mailReminders from './mail-reminders.js';
import rebuildOutdated from './rebuild-outdated.js';
import sendMail from './send-mail.js';
import sendResetCode from './send-reset-code.js';

/** Each is `{ name, run(context, data), cron?, atStart?, queue? }`, with pg-boss's queue options. */
export const jobs = [
    deleteExpired,
    finishUploads,
    mailReminders,
    rebuildOutdated,
    sendMail,
    sendResetCode,
];
