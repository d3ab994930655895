import * as Sentry from '@sentry/react-native';
import { scrubEvent } from './scrub';

/** Starts Sentry for errors only, and returns the function that reports one. */
export function startSentry(options) {
    Sentry.init({
        // The native SDKs send their own reports, which would not pass through `beforeSend`.
        enableNative: false,
        sendDefaultPii: false,
        sendClientReports: false,
        enableAutoSessionTracking: false,
        enableAutoPerformanceTracing: false,
        maxBreadcrumbs: 0,
        beforeSend: scrubEvent,
        ...options,
    });
    return Sentry.captureException;
}
