import { mailReminders } from '../services/deadlines/mail-reminders.js';

export default {
    name: 'mail-reminders',
    // Some time zone's morning starts at every quarter of an hour.
    cron: '*/15 * * * *',
    atStart: true,
    run: mailReminders,
};
