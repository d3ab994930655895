import { spawn } from 'node:child_process';
import { fileURLToPath } from 'node:url';

const CLI = fileURLToPath(import.meta.resolve('expo/bin/cli'));

/** Keeps the Expo CLI off the internet, and from opening windows or writing files. */
export const QUIET = {
    BROWSER: 'none',
    EXPO_NO_METRO_LAZY: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_TYPESCRIPT_SETUP: '1',
    EXPO_OFFLINE: '1',
    EXPO_UNSTABLE_HEADLESS: '1',
};

/** Runs the Expo CLI on the dev app. Only its errors are shown. */
export function runExpo(...parameters) {
    return spawn(
        process.execPath,
        ['--dns-result-order=ipv4first', CLI, ...parameters],
        {
            cwd: import.meta.dirname,
            env: { ...QUIET, ...process.env },
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    );
}
