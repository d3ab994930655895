// CommonJS, so that the Tailwind and Expo configs can read it as well as the app.

const COLORS = {
    light: {
        page: '#F4F6FA',
        card: '#FFFFFF',
        alt: '#EBEEF5',
        raised: '#FFFFFF',
        line: '#E0E4ED',
        edge: '#828CA0',
        text: '#121826',
        muted: '#535D70',
        inverse: '#FFFFFF',
        brand: '#2447D6',
        ok: '#0A7345',
        soon: '#8F5400',
        bad: '#BE2727',
        driving: '#2447D6',
        work: '#C96F04',
        available: '#8B5CF6',
        rest: '#0E948C',
    },
    dark: {
        page: '#0C1018',
        card: '#161C28',
        alt: '#1E2636',
        raised: '#35405A',
        line: '#283145',
        edge: '#667189',
        text: '#F1F4FA',
        muted: '#A3ADC0',
        inverse: '#0C1018',
        brand: '#8FA6FF',
        ok: '#4FD49A',
        soon: '#FFC061',
        bad: '#FF8585',
        driving: '#7F99FF',
        work: '#F5A742',
        available: '#B79BFF',
        rest: '#3CCFC5',
    },
};

/** Android picks a weight by file, so each weight is a family of its own. */
const FONTS = {
    title: 'Geist_600SemiBold',
    body: 'HankenGrotesk_400Regular',
    strong: 'HankenGrotesk_600SemiBold',
    mono: 'JetBrainsMono_500Medium',
};

/** With the user's text size, type that is large or has little room grows only by `mostGrowth`. */
const TYPE_SIZES = {
    display: { size: 40, line: 46, mostGrowth: 1.3 },
    title: { size: 26, line: 32, mostGrowth: 1.4 },
    heading: { size: 20, line: 26, mostGrowth: 1.6 },
    subheading: { size: 18, line: 24, mostGrowth: 1.6 },
    large: { size: 17, line: 22 },
    input: { size: 16 },
    body: { size: 15, line: 21 },
    caption: { size: 13, line: 18 },
    note: { size: 12, line: 16 },
    eyebrow: { size: 11, line: 15 },
    tab: { size: 11, line: 15, mostGrowth: 1.1 },
    tick: { size: 10, line: 14, mostGrowth: 1.2 },
};

const RADII = { xs: 6, sm: 10, md: 14, lg: 18, xl: 24 };

/** From this width the tabs become a sidebar and a list opens its detail beside it. */
const WIDE_SCREEN = 900;

/** Heights tell the activities apart without colour, as on a tachograph chart. */
const BAR_HEIGHTS = { driving: 34, work: 22, available: 13, rest: 5 };

module.exports = { BAR_HEIGHTS, COLORS, FONTS, RADII, TYPE_SIZES, WIDE_SCREEN };
