import { describeAcknowledgement } from '@tachomira/locales';
import { INK, LEFT, WIDTH, heading, makeRoom, rule, write } from './paper.js';

const LINE_HEIGHT = 20;
const SIGNING_SPACE = 42;
const SIGNATURES_HEIGHT = SIGNING_SPACE + 32;
const COLUMN_GAP = 28;
const COLUMN_WIDTH = (WIDTH - COLUMN_GAP) / 2;

/** What the driver wrote in the app, or lines to write on. */
function drawComment(doc, { comment, acknowledgedAt }, { t }) {
    if (acknowledgedAt && !comment) return;

    write(doc, 'caption', t('statements.comment'), { y: doc.y + 8 });
    if (comment) {
        write(doc, 'body', comment);
        return;
    }
    rule(doc, doc.y + LINE_HEIGHT - 6);
    rule(doc, doc.y + 2 * LINE_HEIGHT - 6);
    doc.y += 2 * LINE_HEIGHT - 6;
}

export function drawSignatures(doc, statement, wording) {
    const { t } = wording;
    heading(doc, t('statements.pdf.acknowledgement'), SIGNATURES_HEIGHT + 80);
    write(doc, 'body', t('statements.declaration'));
    drawComment(doc, statement, wording);

    if (statement.acknowledgedAt) {
        write(doc, 'strong', describeAcknowledgement(statement, wording), {
            y: doc.y + 8,
            color: INK.ok,
        });
    }

    makeRoom(doc, SIGNATURES_HEIGHT);
    const y = doc.y + SIGNING_SPACE;
    const signers = [
        [t('statements.pdf.driverSignature'), statement.driverName],
        [t('statements.pdf.companySignature'), statement.issuerName],
    ];
    const bottoms = signers.map(([role, name], index) => {
        const x = LEFT + index * (COLUMN_WIDTH + COLUMN_GAP);
        const column = { x, width: COLUMN_WIDTH };
        rule(doc, y, { ...column, color: INK.text });
        write(doc, 'caption', role, { ...column, y: y + 4 });
        write(doc, 'label', name, column);
        return doc.y;
    });
    doc.y = Math.max(...bottoms);
}
