import { reportError, startCrashReports } from '..';

// Sentry starts a timer as it loads, which would outlive the tests.
jest.useFakeTimers({ advanceTimers: true });
const Sentry = jest.requireActual('@sentry/react-native');
const { startSentry } = jest.requireActual('../sentry');

const SECRETS = {
    token: 'Zq3vT8sessiontokenK1',
    name: 'Surnameson',
    cardNumber: 'DF00001234567801',
    contents: 'AAIAABkAAAAFILEBYTES',
};
const EVERYTHING = Object.values(SECRETS).join(' ');

afterAll(() => Sentry.close());

test('without a DSN, Sentry is never started', async () => {
    await startCrashReports();
    reportError(new Error('Nobody hears of this'));
    expect(Sentry.getClient()).toBeUndefined();
});

test('an error is reported, but no file contents, token, name or card number', async () => {
    // A development build would ask Metro to name the frames.
    jest.replaceProperty(globalThis, '__DEV__', false);
    const envelopes = [];
    const report = startSentry({
        dsn: 'https://key@sentry.test/1',
        transport: () => ({
            send: async (envelope) => envelopes.push(envelope),
            flush: async () => true,
        }),
    });

    Sentry.setUser({ username: SECRETS.name });
    Sentry.setTags(SECRETS);
    Sentry.setExtras(SECRETS);
    Sentry.setContext('device', {
        name: `${SECRETS.name}'s phone`,
        model: 'Pixel',
    });
    Sentry.addBreadcrumb({
        category: 'xhr',
        message: EVERYTHING,
        data: SECRETS,
    });
    Sentry.getCurrentScope().addAttachment({
        filename: 'card.ddd',
        data: SECRETS.contents,
    });

    const error = Object.assign(
        new TypeError(EVERYTHING, { cause: new Error(EVERYTHING) }),
        {
            code: 'bad_reply',
            config: { headers: { Authorization: SECRETS.token } },
            stack: `TypeError: Bad\n at ${SECRETS.name} (${SECRETS.cardNumber}:1:1)\n at draw (app:///main.jsbundle:12:34)`,
        },
    );
    report(error);
    report(Object.assign(new Error(), { code: SECRETS.name }));
    report({ [SECRETS.name]: SECRETS });
    report(EVERYTHING);
    Sentry.captureMessage(EVERYTHING);
    await Sentry.flush();

    const items = envelopes.flatMap(([, each]) => each);
    expect(new Set(items.map(([{ type }]) => type))).toEqual(
        new Set(['event']),
    );
    const [, event] = items.find(([, { tags }]) => tags.code === 'bad_reply');
    expect(event.exception.values[0]).toMatchObject({
        type: 'TypeError',
        stacktrace: {
            frames: expect.arrayContaining([
                expect.objectContaining({ lineno: 12 }),
            ]),
        },
    });
    for (const secret of Object.values(SECRETS)) {
        expect(JSON.stringify(envelopes)).not.toContain(secret);
    }
});
