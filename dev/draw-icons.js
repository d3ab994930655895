// Draws the app's icons and splash images: `node dev/draw-icons.js`.
import { fileURLToPath } from 'node:url';
import tokens from '@tachomira/theme';
import { launchChromium } from './browser/chromium.js';

const { light, dark } = tokens.COLORS;
const ASSETS = new URL('../apps/mobile/assets/', import.meta.url);

const ON_BRAND = { scale: 0.72, ink: light.inverse, ground: light.brand };

/** `scale` is the dial's share of the picture. Android may crop an adaptive icon to 61%. */
const PICTURES = {
    icon: { ...ON_BRAND, size: 1024 },
    'adaptive-icon': { size: 1024, scale: 0.5, ink: light.inverse },
    'splash-icon': { size: 512, scale: 0.8, ink: light.brand },
    'splash-icon-dark': { size: 512, scale: 0.8, ink: dark.brand },
    'notification-icon': { size: 96, scale: 1, ink: light.inverse },
    favicon: {
        size: 64,
        scale: 0.8,
        ink: light.inverse,
        ground: light.brand,
        radius: 22,
    },
    '../public/icon-192': { ...ON_BRAND, size: 192, radius: 22 },
    '../public/icon-512': { ...ON_BRAND, size: 512, radius: 22 },
    '../public/icon-maskable': { ...ON_BRAND, size: 512, scale: 0.66 },
};

const onDial = (degrees, radius) => {
    const angle = (degrees * Math.PI) / 180;
    return `${radius * Math.sin(angle)} ${-radius * Math.cos(angle)}`;
};

const arc = (from, to) =>
    `M${onDial(from, 40)} A40 40 0 ${Number(to - from > 180)} 1 ${onDial(to, 40)}`;

/** A dial whose needle parts the time that is used from the time that is left. */
const drawing = ({ scale, ink, ground = 'none', radius = 0 }) => `
    <svg viewBox="-50 -50 100 100" style="position: fixed; inset: 0">
        <rect x="-50" y="-50" width="100" height="100" rx="${radius}" fill="${ground}" />
        <g transform="scale(${scale}) translate(0 6)" fill="none" stroke="${ink}"
            stroke-width="10" stroke-linecap="round">
            <path d="${arc(-128, 128)}" opacity="0.4" />
            <path d="${arc(-128, 45)}" />
            <path d="M0 0 L${onDial(45, 22)}" stroke-width="8" />
            <circle r="4" fill="${ink}" />
        </g>
    </svg>`;

const browser = await launchChromium();
const page = await browser.newPage();
for (const [name, picture] of Object.entries(PICTURES)) {
    await page.setViewportSize({ width: picture.size, height: picture.size });
    await page.setContent(drawing(picture));
    await page.screenshot({
        path: fileURLToPath(new URL(`${name}.png`, ASSETS)),
        omitBackground: true,
    });
}
await browser.close();
