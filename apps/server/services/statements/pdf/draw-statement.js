import { BAR_HEIGHTS } from '@tachomira/theme';
import { drawDays } from './days.js';
import { drawGaps, drawInfractions } from './findings.js';
import { INK, LEFT, RIGHT, styled, WIDTH, write } from './paper.js';
import { drawSignatures } from './signatures.js';

const BRAND = 'Tachomira';
const BRAND_WIDTH = 100;
const TILE = { height: 44, gap: 8, radius: 9, padding: 10 };

function drawLogo(doc, y) {
    const x = RIGHT - styled(doc, 'heading').widthOfString(BRAND);
    const [centre, middle] = [x - 12, y + 9];

    doc.save().lineWidth(1.4).lineCap('round');
    doc.arc(centre, middle, 7, (5 * Math.PI) / 6, Math.PI / 6);
    doc.moveTo(centre, middle).lineTo(centre + 3, middle - 3);
    doc.stroke(INK.brand).restore();
    write(doc, 'heading', BRAND, { y, align: 'right' });
}

function drawHeader(doc, statement, { t, format }) {
    const { driverName, from, to, issuedAt, issuerName, content } = statement;
    const { companyName, cardNumber } = content;
    const { y } = doc;
    const facts = [
        cardNumber && t('statements.card', { cardNumber }),
        format.zoneName(),
        t('statements.issued', {
            date: format.date(issuedAt),
            name: issuerName,
        }),
    ];

    drawLogo(doc, y);
    write(doc, 'label', companyName, {
        y: y + 3,
        width: WIDTH - BRAND_WIDTH,
        color: INK.muted,
    });
    write(doc, 'title', t('statements.title'));
    write(doc, 'heading', `${driverName} · ${format.range(from, to)}`, {
        y: doc.y + 4,
    });
    write(doc, 'caption', facts.filter(Boolean).join(' · '), { y: doc.y + 1 });
    if (content.unverified) {
        write(doc, 'label', t('statements.unverified'), {
            y: doc.y + 4,
            color: INK.soon,
        });
    }
}

function drawTotals(doc, { totals }, { t, format }) {
    const types = Object.keys(BAR_HEIGHTS);
    const width = (WIDTH + TILE.gap) / types.length - TILE.gap;
    const y = doc.y + 12;

    types.forEach((type, index) => {
        const left = LEFT + index * (width + TILE.gap);
        const x = left + TILE.padding;
        doc.roundedRect(left, y, width, TILE.height, TILE.radius);
        doc.lineWidth(0.75).stroke(INK.line);
        write(doc, 'caption', t(`analysis.activity.${type}`), { x, y: y + 7 });
        write(doc, 'figure', format.hours(totals[type]), { x });
    });
    doc.y = y + TILE.height;
}

/** Each statement counts its own pages, since a fleet's printout is handed out driver by driver. */
function drawFooters(doc, { driverName, from, to }, { t, format }) {
    const { start, count } = doc.bufferedPageRange();
    for (let page = 1; page <= count; page++) {
        doc.switchToPage(start + page - 1);
        const line = { y: doc.page.height - 40, height: 12, ellipsis: true };
        write(doc, 'caption', `${driverName} · ${format.range(from, to)}`, {
            ...line,
            width: WIDTH - BRAND_WIDTH,
        });
        write(
            doc,
            'caption',
            t('statements.pdf.page', { page, pages: count }),
            {
                ...line,
                align: 'right',
            },
        );
    }
    doc.flushPages();
}

/** Adds a statement's pages. The signatures follow the findings, and the days come after as evidence. */
export function drawStatement(doc, statement, wording) {
    doc.addPage();
    drawHeader(doc, statement, wording);
    drawTotals(doc, statement.content, wording);
    drawInfractions(doc, statement.content, wording);
    drawGaps(doc, statement.content, wording);
    drawSignatures(doc, statement, wording);
    drawDays(doc, statement, wording);
    drawFooters(doc, statement, wording);
}
