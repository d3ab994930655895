import { countedType } from '@tachomira/hours';
import { BAR_HEIGHTS } from '@tachomira/theme';
import { INK } from './paper.js';

const HATCH_STEP = 3;

function hatch(doc, x, y, width, height) {
    doc.save().rect(x, y, width, height).clip();
    for (let left = x - height; left < x + width; left += HATCH_STEP) {
        doc.moveTo(left, y + height).lineTo(left + height, y);
    }
    doc.lineWidth(0.4).stroke(INK.edge).restore();
}

/** One kind of activity: bars of its height and colour at each `{ x, width }`, or hatching. */
export function drawBars(doc, type, bars, { y, height }) {
    if (bars.length === 0) return;
    if (type === 'unknown') {
        bars.forEach(({ x, width }) => hatch(doc, x, y, width, height));
        return;
    }
    const tall = (height * BAR_HEIGHTS[type]) / BAR_HEIGHTS.driving;
    bars.forEach(({ x, width }) => doc.rect(x, y + height - tall, width, tall));
    doc.fill(INK[type]);
}

export const CHART_TYPES = [...Object.keys(BAR_HEIGHTS), 'unknown'];

/** The app's day chart, with a red line at each of `marks`. */
export function drawChart(doc, { start, end, activities, marks }, box) {
    const { x, y, width, height } = box;
    const scale = width / (end - start);
    const place = (minute) => x + (minute - start) * scale;

    for (const quarter of [0, 1, 2, 3, 4]) {
        doc.rect(x + (width * quarter) / 4, y, 0.4, height);
    }
    doc.fill(INK.line);

    for (const type of CHART_TYPES) {
        const bars = activities
            .filter((activity) => countedType(activity) === type)
            .map((activity) => ({
                x: place(activity.start),
                width: (activity.end - activity.start) * scale,
            }));
        drawBars(doc, type, bars, box);
    }

    // The arrowhead keeps a mark visible on a black-and-white printer.
    for (const at of marks.map(place)) {
        doc.rect(at - 0.6, y - 1, 1.2, height + 1).fill(INK.bad);
        doc.polygon([at - 2.5, y - 3], [at + 2.5, y - 3], [at, y]).fill(
            INK.bad,
        );
    }
}
