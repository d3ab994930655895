import { chromium } from 'playwright-core';
import which from 'which';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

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
    return chromium.launch({ executablePath });
}
