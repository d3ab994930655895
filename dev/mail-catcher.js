import { EventEmitter, once } from 'node:events';
import { SMTPServer } from 'smtp-server';

const HOST = '127.0.0.1';
const WAIT_MS = 20_000;

/** A real SMTP server on loopback that keeps its mail, as `{ to, subject, text }`. */
export async function startMailCatcher({ port = 0, onMail } = {}) {
    const messages = [];
    const taken = new Set();
    const arrivals = new EventEmitter();
    let smtp;

    async function receive(stream, { envelope }) {
        // Slow to load, and most tests get no mail.
        const { simpleParser } = await import('mailparser');
        const { subject, text } = await simpleParser(stream);
        const to = envelope.rcptTo.map(({ address }) => address).join(', ');
        messages.push({ to, subject, text });
        onMail?.({ to, subject, text });
        arrivals.emit('mail');
    }

    async function start() {
        smtp = new SMTPServer({
            disabledCommands: ['AUTH', 'STARTTLS'],
            disableReverseLookup: true,
            closeTimeout: 100,
            onData: (stream, session, done) =>
                receive(stream, session).then(done, done),
        });
        // A sender that is killed halfway is no fault of the catcher's.
        smtp.on('error', () => {});
        const listener = smtp.listen(port, HOST);
        await once(listener, 'listening');
        port = listener.address().port;
    }

    /** The next mail to that address that has not been taken yet. */
    async function waitFor(to) {
        const signal = AbortSignal.timeout(WAIT_MS);
        const next = () =>
            messages.find((mail) => mail.to === to && !taken.has(mail));
        while (!next()) await once(arrivals, 'mail', { signal });
        const mail = next();
        taken.add(mail);
        return mail;
    }

    await start();
    return {
        url: `smtp://${HOST}:${port}`,
        messages,
        waitFor,
        start,
        stop: () => new Promise((resolve) => smtp.close(resolve)),
    };
}
