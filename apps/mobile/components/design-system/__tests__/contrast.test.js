import { COLORS } from '@tachomira/theme';

function luminance(hex) {
    const [red, green, blue] = hex
        .match(/\w\w/g)
        .map((pair) => parseInt(pair, 16) / 255)
        .map((share) =>
            share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4,
        );
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function tooFaint(palette, inks, grounds, ratio) {
    return inks
        .flatMap((ink) => grounds.map((ground) => [ink, ground]))
        .filter((pair) => {
            const lights = pair.map((name) => luminance(palette[name]) + 0.05);
            return Math.max(...lights) / Math.min(...lights) < ratio;
        });
}

test.each(Object.entries(COLORS))(
    'the %s theme meets WCAG AA',
    (_name, palette) => {
        const words = ['text', 'muted', 'brand', 'ok', 'soon', 'bad'];
        const drawings = ['driving', 'work', 'available', 'rest', 'edge'];

        expect(tooFaint(palette, words, ['page', 'card', 'alt'], 4.5)).toEqual(
            [],
        );
        expect(
            tooFaint(palette, ['inverse'], ['brand', 'bad', 'text'], 4.5),
        ).toEqual([]);
        expect(tooFaint(palette, drawings, ['page', 'card'], 3)).toEqual([]);
    },
);
