/** The starts of the names of packages that ship ES modules, JSX or Flow. */
const UNCOMPILED = [
    '@?expo',
    '@?react-native',
    '@exodus',
    '@gorhom',
    '@react-navigation',
    '@sentry',
    '@shopify',
    'lucide',
    'nativewind',
    'standard-navigation',
    'uuid',
];

module.exports = {
    preset: 'jest-expo',
    testMatch: ['**/__tests__/*.test.js'],
    testTimeout: 30_000,
    setupFiles: [
        'react-native-gesture-handler/jestSetup',
        './__tests__/native-modules.js',
    ],
    moduleNameMapper: { '\\.css$': '<rootDir>/__tests__/no-styles.js' },
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
        `/node_modules/(?!${UNCOMPILED.join('|')})`,
        '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
    ],
};
