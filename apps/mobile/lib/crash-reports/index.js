import { APP_VERSION, ENVIRONMENT, SENTRY_DSN } from '../config';

let reporter;

/** Without a DSN, Sentry's code is never loaded. */
export async function startCrashReports() {
    if (!SENTRY_DSN) return;

    reporter = import('./sentry')
        .then(({ startSentry }) =>
            startSentry({
                dsn: SENTRY_DSN,
                environment: ENVIRONMENT,
                release: `tachomira@${APP_VERSION}`,
            }),
        )
        // A browser may be offline, or block it.
        .catch(() => null);
    await reporter;
}

export function reportError(error) {
    if (ENVIRONMENT === 'development') console.error(error);
    reporter?.then((report) => report?.(error));
}
