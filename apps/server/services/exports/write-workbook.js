import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { COLORS } from '@tachomira/theme';
import Excel from 'exceljs';
import { wordingIn } from '../wording.js';
import { describeColumns } from './workbook-columns.js';

/** Room for the filter's button beside a heading. */
const HEADING_MARGIN = 7;

const opaque = (color) => ({ argb: color.replace('#', 'FF') });

const FONT = { name: 'Arial', size: 10 };

const HEADING = {
    font: { ...FONT, bold: true, color: opaque(COLORS.light.inverse) },
    fill: {
        type: 'pattern',
        pattern: 'solid',
        fgColor: opaque(COLORS.light.brand),
    },
};

/** Adds a sheet with its headings, and gives a function that adds a driver's row to it. */
function addSheet(workbook, title, columns) {
    const sheet = workbook.addWorksheet(title, {
        views: [{ state: 'frozen', ySplit: 1 }],
        pageSetup: {
            orientation: 'landscape',
            fitToPage: true,
            fitToHeight: 0,
        },
    });
    sheet.columns = columns.map(({ heading, width }) => ({
        width: Math.max(width, heading.length + HEADING_MARGIN),
    }));

    /** A committed row leaves memory. Cells share their style, which is then worked out once. */
    function addRow(values, styles) {
        const row = sheet.addRow(values);
        row.eachCell((cell, column) => (cell.style = styles[column - 1]));
        row.commit();
        sheet.autoFilter = {
            from: 'A1',
            to: { row: row.number, column: columns.length },
        };
    }

    const styles = columns.map(({ numFmt }) => ({
        numFmt,
        font: FONT,
        alignment: { horizontal: numFmt ? 'center' : 'left' },
    }));
    addRow(
        columns.map(({ heading }) => heading),
        styles.map(({ alignment }) => ({ ...HEADING, alignment })),
    );
    return (row, driver) =>
        addRow(
            columns.map(({ valueOf }) => valueOf(row, driver)),
            styles,
        );
}

/** Yields the bytes of an .xlsx file. `records` are `{ driver, days, infractions }`. */
export default async function* writeWorkbook(records, { language, timeZone }) {
    const wording = wordingIn(language, timeZone);
    const { t } = wording;
    const columns = describeColumns(wording, timeZone);

    const stream = new PassThrough();
    const bytes = buffer(stream);
    const workbook = new Excel.stream.xlsx.WorkbookWriter({
        stream,
        useStyles: true,
        useSharedStrings: true,
    });
    workbook.creator = workbook.lastModifiedBy = 'Tachomira';

    const addDay = addSheet(workbook, t('exports.sheet.hours'), columns.days);
    const addInfraction = addSheet(
        workbook,
        t('analysis.tabs.infractions'),
        columns.infractions,
    );
    for await (const { driver, days, infractions } of records) {
        for (const day of days) addDay(day, driver);
        for (const infraction of infractions) addInfraction(infraction, driver);
    }
    await workbook.commit();
    yield bytes;
}
