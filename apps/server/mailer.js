import { createTransport } from 'nodemailer';

const TIMEOUT_MS = 10_000;

export function createMailer({ smtpUrl, from }) {
    // Beside a URL, Nodemailer reads its options only from that URL's query.
    const url = new URL(smtpUrl);
    for (const name of [
        'connectionTimeout',
        'greetingTimeout',
        'socketTimeout',
    ]) {
        if (!url.searchParams.has(name)) url.searchParams.set(name, TIMEOUT_MS);
    }
    const transport = createTransport(url.href, { from });

    return {
        send: ({ to, subject, text }) =>
            transport.sendMail({ to: { address: to }, subject, text }),
    };
}
