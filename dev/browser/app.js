import assert from 'node:assert/strict';
import { after } from 'node:test';
import { startTestServer } from '../testing/index.js';
import { devWebApp } from '../web-app.js';
import { enlargeText, signIn } from './actions.js';
import { launchChromium } from './chromium.js';

const PATIENCE_MS = 45_000;

/** Chromium logs each refused or offline request, however well the app handles it. */
const BROWSER_NOISE = /^Failed to load resource/;

/** Other tabs and covered screens stay in the page, so a flow finds only what a user can see. */
function ignoreHidden(page) {
    for (const finder of ['getByText', 'getByLabel']) {
        const find = page[finder].bind(page);
        page[finder] = (...query) => find(...query).filter({ visible: true });
    }
}

/** The dev app in Chromium, on a real server with a database of its own. */
export async function startApp(serverOptions) {
    const [server, browser] = await Promise.all([
        startTestServer({
            ...devWebApp(process.env.METRO_URL),
            ...serverOptions,
        }),
        launchChromium(),
    ]);
    const errors = [];

    async function newPage({
        as,
        path = '/',
        width = 390,
        height = 844,
        now,
        textScale,
        ...device
    } = {}) {
        const context = await browser.newContext({
            baseURL: server.url,
            viewport: { width, height },
            locale: 'en-GB',
            timezoneId: 'UTC',
            reducedMotion: 'reduce',
            serviceWorkers: 'block',
            ...device,
        });
        const page = await context.newPage();
        ignoreHidden(page);
        page.setDefaultTimeout(PATIENCE_MS);
        page.on('pageerror', (error) => errors.push(error.stack));
        page.on('console', (message) => {
            if (
                message.type() === 'error' &&
                !BROWSER_NOISE.test(message.text())
            ) {
                errors.push(message.text());
            }
        });

        // Metro's hot reloading would restart a page in the middle of a flow.
        await page.routeWebSocket(/./, () => {});

        if (textScale) await enlargeText(page, textScale);

        // The page's clock stands still until the test sets it again. Timers run as usual.
        if (now) await page.clock.setFixedTime(now);

        if (as) {
            await page.goto('/');
            await signIn(page, as);
        }
        if (!as || path !== '/') await page.goto(path);
        return page;
    }

    async function close() {
        await browser.close();
        await server.stop();
    }

    return { server, errors, newPage, close };
}

/** One app for a test file. A page closes with its test, which fails if the page logged an error. */
export async function setUpApp(serverOptions) {
    const { server, errors, newPage, close } = await startApp(serverOptions);
    after(close);

    async function open(test, options) {
        const page = await newPage(options);
        test.after(async () => {
            await page.context().close();
            assert.deepEqual(errors.splice(0), []);
        });
        return page;
    }

    return { server, open };
}
