/** Queue options for a job that must outlast an outage of the mail server. */
export const retryFor = ({ hours, everySeconds }) => ({
    retryDelay: everySeconds,
    retryLimit: (hours * 3600) / everySeconds,
    expireInSeconds: 120,
});

const isRefusedForGood = (error) =>
    error.command === 'RCPT TO' && error.responseCode >= 500;

/** For jobs only: it throws when trying again may help. */
export async function deliverMail({ mailer, log }, mail) {
    try {
        await mailer.send(mail);
    } catch (err) {
        if (!isRefusedForGood(err)) throw err;
        log.warn({ err }, 'The mail server refused a recipient');
    }
}
