const { COLORS } = require('@tachomira/theme');
const { version } = require('./package.json');

/** Each variant has its own name and id, so all three can sit on one phone. */
const VARIANTS = {
    development: { name: 'Tachomira Dev', id: 'com.tachomira.app.dev' },
    staging: { name: 'Tachomira Staging', id: 'com.tachomira.app.staging' },
    production: { name: 'Tachomira', id: 'com.tachomira.app' },
};

const {
    APP_ENV = 'production',
    API_URL,
    SENTRY_DSN,
    SENTRY_ORG,
    SENTRY_PROJECT,
} = process.env;

const variant = VARIANTS[APP_ENV];
if (!variant) {
    throw new Error(
        `APP_ENV must be one of ${Object.keys(VARIANTS).join(', ')}.`,
    );
}

// The plugin uploads source maps, which would fail a build that has no Sentry project.
const sentryPlugin = [
    '@sentry/react-native/expo',
    { organization: SENTRY_ORG, project: SENTRY_PROJECT },
];

module.exports = {
    name: variant.name,
    slug: 'tachomira',
    scheme: 'tachomira',
    description: 'Tachograph downloads, driving time and deadlines.',
    version,
    platforms: ['android', 'ios', 'web'],
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    android: {
        package: variant.id,
        // Card files and the offline cache are personal data, and stay out of cloud backups.
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon.png',
            monochromeImage: './assets/adaptive-icon.png',
            backgroundColor: COLORS.light.brand,
        },
        // A break alert must come on the minute.
        permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    },
    ios: {
        bundleIdentifier: variant.id,
        supportsTablet: true,
        config: { usesNonExemptEncryption: false },
    },
    web: { output: 'single', favicon: './assets/favicon.png' },
    plugins: [
        'expo-font',
        [
            'expo-localization',
            { supportedLocales: ['en', 'es', 'de', 'fr', 'pl'] },
        ],
        [
            'expo-notifications',
            {
                icon: './assets/notification-icon.png',
                color: COLORS.light.brand,
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        [
            'expo-splash-screen',
            {
                image: './assets/splash-icon.png',
                imageWidth: 160,
                backgroundColor: COLORS.light.page,
                dark: {
                    image: './assets/splash-icon-dark.png',
                    backgroundColor: COLORS.dark.page,
                },
            },
        ],
        '@react-native-community/datetimepicker',
        './modules/card-reader/app.plugin.js',
        ...(SENTRY_DSN ? [sentryPlugin] : []),
    ],
    extra: { environment: APP_ENV, apiUrl: API_URL, sentryDsn: SENTRY_DSN },
};
