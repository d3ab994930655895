import { describeDeadline } from '@tachomira/locales';

/** By the phone's own clock, since drivers cross borders. */
const REMINDER_TIME = '08:00:00';

/** One notification a day: it names the most urgent deadline, and counts the others. */
export function describeReminder({ date, count, first }, t, format) {
    const lines = [describeDeadline(first, { t, format })];
    if (count > 1)
        lines.push(t('settings.reminder.more', { count: count - 1 }));

    return {
        at: new Date(`${date}T${REMINDER_TIME}`),
        until: new Date(`${date}T23:59:59`),
        title: first.subjectName,
        body: lines.join('\n'),
    };
}
