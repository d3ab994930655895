const path = require('node:path');
const tokens = require('@tachomira/theme');
const { spacing } = require('tailwindcss/defaultTheme');

const REM = 16;
const SCREEN_WIDTHS = {
    xs: 360,
    sm: 640,
    wide: tokens.WIDE_SCREEN,
};
const SYSTEM_FONTS = ['system-ui', 'sans-serif'];

const mapEntries = (object, change) =>
    Object.fromEntries(Object.entries(object).map(change));

const channels = (hex) =>
    hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16))
        .join(' ');

const variables = (palette) => ({
    ':root': mapEntries(palette, ([name, hex]) => [
        `--color-${name}`,
        channels(hex),
    ]),
});

const isWeb = (process.env.NATIVEWIND_OS ?? 'web') === 'web';

/** A phone scales all text by its user's setting. A browser scales only what is given in rem. */
function typeLength(pixels, mostGrowth) {
    if (!isWeb) return `${pixels}px`;
    const scaled = `${pixels / REM}rem`;
    return mostGrowth ? `min(${scaled}, ${pixels * mostGrowth}px)` : scaled;
}

const typeSize = ({ size, line, mostGrowth }) =>
    [size, line]
        .filter(Boolean)
        .map((pixels) => typeLength(pixels, mostGrowth));

module.exports = {
    content: [path.join(__dirname, '{app,components,lib}/**/*.js')],
    presets: [require('nativewind/preset')],
    // No class uses `dark:`, and with 'media' NativeWind throws at start-up in a browser.
    darkMode: 'class',
    theme: {
        // Each colour is a variable that follows the system's theme, so no class needs `dark:`.
        colors: {
            transparent: 'transparent',
            black: '#000000',
            ...mapEntries(tokens.COLORS.light, ([name]) => [
                name,
                `rgb(var(--color-${name}) / <alpha-value>)`,
            ]),
        },
        fontFamily: {
            system: SYSTEM_FONTS,
            ...mapEntries(tokens.FONTS, ([name, family]) => [
                name,
                [family, ...SYSTEM_FONTS],
            ]),
        },
        fontSize: mapEntries(tokens.TYPE_SIZES, ([name, sizes]) => [
            name,
            typeSize(sizes),
        ]),
        // In pixels, so that larger text does not lose its room to larger margins.
        spacing: mapEntries(spacing, ([name, length]) => [
            name,
            length.endsWith('rem') ? `${parseFloat(length) * REM}px` : length,
        ]),
        screens: mapEntries(SCREEN_WIDTHS, ([name, width]) => [
            name,
            typeLength(width),
        ]),
        borderRadius: {
            none: '0px',
            full: '9999px',
            ...mapEntries(tokens.RADII, ([name, size]) => [name, `${size}px`]),
        },
        extend: {
            keyframes: {
                fade: { from: { opacity: 0 } },
                rise: { from: { transform: 'translateY(24px)' } },
                grow: { from: { transform: 'scaleY(0)' } },
            },
            animation: {
                fade: 'fade 160ms ease-out',
                rise: 'rise 160ms ease-out',
                grow: 'grow 350ms ease-out',
            },
        },
    },
    plugins: [
        ({ addBase }) =>
            addBase({
                ...variables(tokens.COLORS.light),
                '@media (prefers-color-scheme: dark)': variables(
                    tokens.COLORS.dark,
                ),
            }),
    ],
};
