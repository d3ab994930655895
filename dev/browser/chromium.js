import { chromium } from 'playwright-core';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/** Another name for this machine. Unlike localhost, it gives a page no secure context. */
export const PLAIN_HTTP_HOST = 'tachomira.test';

/** Starts the system's Chromium: the one that CHROMIUM names, or else the one on the PATH. */
export function launchChromium() {
    const executablePath =
        process.env.CHROMIUM ??
        COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(
            Boolean,
        );
    if (!executablePath) {
        throw new Error(
            'Chromium is not on the PATH. Set CHROMIUM to its executable.',
        );
    }
    return chromium.launch({
        executablePath,
        args: [
            '--no-proxy-server',
            `--host-resolver-rules=MAP ${PLAIN_HTTP_HOST} 127.0.0.1`,
        ],
    });
}
