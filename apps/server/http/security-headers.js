const SELF = "'self'";
const NONE = "'none'";

/** Helmet's options. The page may run only its own scripts, and call only us and Sentry. */
export function securityHeaders({
    publicUrl,
    sentryDsn,
    contentSecurityPolicy,
}) {
    const crashReports = sentryDsn ? [new URL(sentryDsn).origin] : [];
    const isHttps = publicUrl.startsWith('https:');
    return {
        // Over plain HTTP a browser ignores these three, and complains of the last two.
        strictTransportSecurity: isHttps,
        crossOriginOpenerPolicy: isHttps,
        originAgentCluster: isHttps,
        xFrameOptions: { action: 'deny' },
        contentSecurityPolicy: contentSecurityPolicy ?? {
            useDefaults: false,
            directives: {
                defaultSrc: [SELF],
                scriptSrc: [SELF],
                // react-native-web and expo-font write style elements as the app runs.
                styleSrc: [SELF, "'unsafe-inline'"],
                imgSrc: [SELF, 'data:'],
                connectSrc: [SELF, ...crashReports],
                objectSrc: [NONE],
                baseUri: [NONE],
                formAction: [SELF],
                frameAncestors: [NONE],
            },
        },
    };
}
