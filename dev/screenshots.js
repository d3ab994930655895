// Redraws the README's pictures from the demo fleet. Run `npm test` first, which exports the app.
import { join } from 'node:path';
import { routes } from '@tachomira/contract';
import { startApp } from './browser/index.js';
import { COMPANY } from './demo/fleet.js';
import { seedDemo } from './demo/index.js';

const FOLDER = join(import.meta.dirname, '../docs/images');
const NOW = '2026-04-10T12:05:00Z';
const SETTLE_MS = 2000;
const SHEET_STYLE = `
    body { display: inline-flex; gap: 24px; margin: 0; padding: 24px; background: #dfe3ec }
    img { border-radius: 20px }`;

const app = await startApp({ now: NOW });

async function capture(options) {
    const page = await app.newPage({
        now: NOW,
        timezoneId: COMPANY.timeZone,
        ...options,
    });
    await page.waitForTimeout(SETTLE_MS);
    return page.screenshot();
}

async function draw(name, screens) {
    const pictures = await Promise.all(screens.map(capture));
    const images = pictures.map(
        (png) => `<img src="data:image/png;base64,${png.toString('base64')}">`,
    );
    const sheet = await app.newPage({ width: 2000, height: 1000 });
    await sheet.goto('about:blank');
    await sheet.setContent(
        `<!doctype html><style>${SHEET_STYLE}</style>${images.join('')}`,
    );
    await sheet.locator('body').screenshot({ path: join(FOLDER, name) });
}

try {
    const { driver, manager } = await seedDemo(app.server);
    const { items } = await manager.call(routes.listDrivers, {
        query: { filter: 'infractions', sort: 'name' },
    });

    await draw('driver.png', [
        { as: driver },
        { as: driver, path: '/analysis' },
        { as: driver, path: '/roadside', colorScheme: 'dark' },
        { as: driver, path: '/learn', colorScheme: 'dark' },
    ]);
    await draw('fleet.png', [
        {
            as: manager,
            path: `/fleet/${items[0].id}`,
            width: 1360,
            height: 820,
        },
    ]);
} finally {
    await app.close();
}
