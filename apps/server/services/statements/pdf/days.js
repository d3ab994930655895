import { statementDays } from '@tachomira/contract';
import { BAR_HEIGHTS } from '@tachomira/theme';
import { CHART_TYPES, drawBars, drawChart } from './chart.js';
import {
    heading,
    INK,
    LEFT,
    makeRoom,
    RIGHT,
    rule,
    styled,
    write,
} from './paper.js';

const TYPES = Object.keys(BAR_HEIGHTS);
const HOURS = ['00', '06', '12', '18', '24'];

const ROW_HEIGHT = 19;
const FIGURE_WIDTH = 50;
const FIGURES_LEFT = RIGHT - TYPES.length * FIGURE_WIDTH;
const CHART_LEFT = LEFT + 66;
const CHART = {
    x: CHART_LEFT,
    width: FIGURES_LEFT - CHART_LEFT - 6,
    height: 12,
};

function drawLegend(doc, { t }) {
    const { y } = doc;
    let x = LEFT;
    for (const type of CHART_TYPES) {
        const name = t(`analysis.activity.${type}`);
        drawBars(doc, type, [{ x, width: 8 }], { y: y + 1, height: 8 });
        write(doc, 'caption', name, { x: x + 12, y });
        x += 24 + styled(doc, 'caption').widthOfString(name);
    }
    doc.y += 6;
}

function drawFigures(doc, style, y, textOf) {
    TYPES.forEach((type, column) => {
        const x = FIGURES_LEFT + column * FIGURE_WIDTH;
        write(doc, style, textOf(type), {
            x,
            y,
            width: FIGURE_WIDTH,
            height: 12,
            align: 'right',
            ellipsis: true,
        });
    });
}

function drawColumnHeads(doc, { t }) {
    const { y } = doc;
    HOURS.forEach((hour, quarter) => {
        const x = CHART.x + (CHART.width * quarter) / 4 - 10;
        write(doc, 'tick', hour, { x, y, width: 20, align: 'center' });
    });
    drawFigures(doc, 'tick', y, (type) => t(`analysis.activity.${type}`));
    doc.y = y + 12;
}

function drawDay(doc, day, { format }) {
    const { y } = doc;
    const isMarked = day.marks.length > 0;

    rule(doc, y);
    write(doc, isMarked ? 'label' : 'cell', format.shortDay(day.date), {
        y: y + 4.5,
        color: isMarked ? INK.bad : INK.text,
    });
    drawChart(doc, day, { ...CHART, y: y + 4.5 });
    drawFigures(doc, 'cell', y + 4.5, (type) =>
        day.totals[type] > 0 ? format.hours(day.totals[type]) : '–',
    );
    doc.y = y + ROW_HEIGHT;
}

export function drawDays(doc, statement, wording) {
    heading(doc, wording.t('analysis.tabs.days'), 5 * ROW_HEIGHT);
    drawLegend(doc, wording);
    drawColumnHeads(doc, wording);

    for (const day of statementDays(statement)) {
        if (makeRoom(doc, ROW_HEIGHT)) drawColumnHeads(doc, wording);
        drawDay(doc, day, wording);
    }
    rule(doc, doc.y);
}
