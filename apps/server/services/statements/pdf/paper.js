import { createRequire } from 'node:module';
import { COLORS } from '@tachomira/theme';
import PDFDocument from 'pdfkit';

// The page and its type, in points.

export const INK = COLORS.light;
export const LEFT = 44;
export const WIDTH = 595 - 2 * LEFT;
export const RIGHT = LEFT + WIDTH;

const MARGINS = { top: 44, right: LEFT, bottom: 56, left: LEFT };

/** The app's own typefaces have no Greek, and Noto Sans has every script that a card can hold. */
const { resolve } = createRequire(import.meta.url);
const notoSans = (weight) =>
    resolve(`@expo-google-fonts/noto-sans/${weight}/NotoSans_${weight}.ttf`);

const STYLES = {
    title: { font: 'strong', size: 21 },
    figure: { font: 'strong', size: 14 },
    heading: { font: 'strong', size: 11.5 },
    strong: { font: 'strong', size: 9.5 },
    body: { font: 'body', size: 9.5 },
    label: { font: 'strong', size: 8 },
    cell: { font: 'body', size: 8 },
    caption: { font: 'body', size: 8, color: INK.muted },
    tick: { font: 'body', size: 6.5, color: INK.muted },
};

export function createDocument({ title, createdAt }) {
    return new PDFDocument({
        size: 'A4',
        margins: MARGINS,
        autoFirstPage: false,
        bufferPages: true,
        info: { Title: title, Creator: 'Tachomira', CreationDate: createdAt },
    })
        .registerFont('body', notoSans('400Regular'))
        .registerFont('strong', notoSans('600SemiBold'));
}

export function styled(doc, style, color = STYLES[style].color ?? INK.text) {
    const { font, size } = STYLES[style];
    return doc.font(font).fontSize(size).fillColor(color);
}

/** Writes at the left margin under the last text, unless told where. It leaves `doc.y` under it. */
export function write(doc, style, text, options = {}) {
    const { x = LEFT, y = doc.y, width = RIGHT - x, color, ...rest } = options;
    // The font has no glyph for a tab.
    const printable = text.replaceAll('\t', ' ');
    styled(doc, style, color).text(printable, x, y, { width, ...rest });
}

/** Starts a new page unless `height` fits on this one, and tells whether it did. */
export function makeRoom(doc, height) {
    const isFull = doc.y + height > doc.page.maxY();
    if (isFull) doc.addPage();
    return isFull;
}

export function rule(
    doc,
    y,
    { x = LEFT, width = WIDTH, color = INK.line } = {},
) {
    doc.rect(x, y, width, 0.5).fill(color);
}

/** A section's title, which stays with the first `keep` points of what follows. */
export function heading(doc, text, keep) {
    doc.y += 16;
    makeRoom(doc, 22 + keep);
    write(doc, 'heading', text);
    doc.y += 4;
}
