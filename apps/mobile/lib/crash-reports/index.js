import { APP_VERSION, ENVIRONMENT, SENTRY_DSN } from '../config';

let reporter;

/** Without a DSN, Sentry's code is never loaded. */
export function startCrashReports() {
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
}

export function reportError(error) {
    reporter?.then((report) => report?.(error));
}
