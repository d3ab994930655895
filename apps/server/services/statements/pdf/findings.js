import { bindUnits, describeInfraction } from '@tachomira/locales';
import {
    INK,
    LEFT,
    RIGHT,
    heading,
    makeRoom,
    rule,
    styled,
    write,
} from './paper.js';

const WHEN_WIDTH = 104;
const TEXT_LEFT = LEFT + WHEN_WIDTH + 10;
const ENTRY_HEIGHT = 68;

/** A row with its time on the left. `drawRest(y)` writes the right-hand side. */
function drawEntry(doc, when, drawRest) {
    makeRoom(doc, ENTRY_HEIGHT);
    rule(doc, doc.y);
    const { page } = doc;
    const y = doc.y + 6;

    write(doc, 'caption', when, { y: y + 1.5, width: WHEN_WIDTH });
    const underWhen = doc.y;
    drawRest(y);
    doc.y = Math.max(doc.y, doc.page === page ? underWhen : 0) + 6;
}

/** Draws a badge against the right margin, and gives its left edge. */
function drawBadge(doc, text, color, y) {
    const width = styled(doc, 'label').widthOfString(text) + 14;
    const x = RIGHT - width;
    doc.save().fillOpacity(0.1).roundedRect(x, y, width, 14, 7).fill(color);
    doc.restore();
    write(doc, 'label', text, { x, y: y + 1.4, width, color, align: 'center' });
    return x;
}

export function drawInfractions(doc, { infractions }, { t, format }) {
    const count = infractions.length;
    if (count === 0) {
        heading(doc, t('analysis.empty.unconfirmed'), 0);
        return;
    }

    heading(doc, t('analysis.infractionCount', { count }), ENTRY_HEIGHT);
    for (const infraction of infractions) {
        const { occurredAt } = infraction;
        const words = describeInfraction(infraction, { t, format, own: true });
        const color = infraction.severity === 'minor' ? INK.soon : INK.bad;
        const when = `${format.day(occurredAt)}\n${format.time(occurredAt)}`;

        drawEntry(doc, when, (y) => {
            const badgeLeft = drawBadge(doc, words.severity, color, y);
            const column = { x: TEXT_LEFT, width: badgeLeft - TEXT_LEFT - 8 };
            write(doc, 'strong', words.title, { ...column, y });
            write(doc, 'body', bindUnits(words.sentence), column);
            write(doc, 'caption', words.source, column);
        });
    }
}

function drawNote(doc, note, { t, format }) {
    const reason = t(`analysis.gaps.reasons.${note.reason}`);
    const author = note.authorName ?? t('analysis.formerMember');
    const column = { x: TEXT_LEFT };

    write(doc, 'body', note.text ? `${reason} · ${note.text}` : reason, column);
    write(
        doc,
        'caption',
        `${author} · ${format.dateTime(note.createdAt)}`,
        column,
    );
}

export function drawGaps(doc, { gaps }, wording) {
    const { t, format } = wording;
    if (gaps.length === 0) return;

    heading(doc, t('analysis.tabs.gaps'), ENTRY_HEIGHT);
    for (const { start, end, minutes, ruleCodes, notes } of gaps) {
        const duration = format.duration(minutes);
        const rules = ruleCodes
            .map((code) => t(`rules.${code}.short`))
            .join(', ');
        const when = `${format.dateTime(start)} –\n${format.dateTime(end)}`;

        drawEntry(doc, when, (y) => {
            const title = t('analysis.gaps.title', { duration });
            write(doc, 'strong', title, { x: TEXT_LEFT, y });
            if (rules) {
                write(doc, 'body', t('analysis.gaps.question', { rules }), {
                    x: TEXT_LEFT,
                    color: INK.soon,
                });
            }
            notes.forEach((note) => drawNote(doc, note, wording));
        });
    }
}
