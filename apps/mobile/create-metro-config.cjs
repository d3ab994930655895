const path = require('node:path');
const { getSentryExpoConfig } = require('@sentry/react-native/metro');
const { withNativeWind } = require('nativewind/metro');

/** The bundler's settings for any Expo project that renders this app. */
module.exports = function createMetroConfig(projectRoot) {
    const config = getSentryExpoConfig(projectRoot, {
        includeWebReplay: false,
        enableSourceContextInDevelopment: false,
    });
    // A module runs when it is first used, so the first screen waits for no other's code.
    config.transformer.getTransformOptions = async () => ({
        transform: { experimentalImportSupport: true, inlineRequires: true },
    });
    return withNativeWind(config, {
        input: path.join(__dirname, 'global.css'),
        configPath: path.join(__dirname, 'tailwind.config.js'),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    });
};
