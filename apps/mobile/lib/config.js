import Constants from 'expo-constants';
import { Platform } from 'react-native';

const { version, extra = {} } = Constants.expoConfig ?? {};

export const APP_VERSION = version;
export const ENVIRONMENT = extra.environment;
export const SENTRY_DSN = extra.sentryDsn;

/** The server serves the web app itself. A phone has the address that it was built with, or null. */
export const SERVER_URL =
    Platform.OS === 'web'
        ? ''
        : extra.apiUrl?.replace(/(\/api)?\/*$/, '') || null;
