import { tzOffset } from '@date-fns/tz';
import { DAY, toDate, toMinutes } from '@tachomira/hours';
import { COLORS } from '@tachomira/theme';
import writeExcelFile from 'write-excel-file/node';
import { wordingIn } from './wording.js';

const ACTIVITIES = ['driving', 'work', 'available', 'rest', 'unknown'];

const HEADER = {
    fontWeight: 'bold',
    textColor: COLORS.light.inverse,
    backgroundColor: COLORS.light.brand,
};

/** Room for the filter's button beside a heading. */
const HEADER_MARGIN = 5;

// A string always becomes a text cell, so a name that starts with "=" is never a formula.

/** A spreadsheet counts time in days. The brackets let a sum pass 24 hours. */
const duration = (minutes) => ({ value: minutes / DAY, format: '[h]:mm' });

/** Cells know no time zone, so they hold what the clock on the wall showed. */
function timeCells({ t, format }, timeZone) {
    const wall = (minute) => minute + tzOffset(timeZone, toDate(minute));
    const dateFormat = t('exports.sheet.dateFormat');

    return {
        zone: format.zoneName(),
        date: (date) => ({ value: new Date(date), format: dateFormat }),
        moment: (minute) => ({
            value: toDate(wall(minute)),
            format: `${dateFormat} hh:mm`,
        }),
        /** The end of a day is 24:00, so that end minus start is never negative. */
        timeOn: (date, minute) => ({
            value: (wall(minute) - toMinutes(date)) / DAY,
            format: '[hh]:mm',
        }),
    };
}

// A column is its heading, its least width, and its cell for a row.

const dayColumns = (t, { zone, date, timeOn }) => [
    [t('exports.sheet.date'), 12, (day) => date(day.date)],
    [
        t('exports.sheet.start', { zone }),
        8,
        (day) => day.start && timeOn(day.date, day.start),
    ],
    [t('exports.sheet.end'), 8, (day) => day.end && timeOn(day.date, day.end)],
    ...ACTIVITIES.map((type) => [
        t(`analysis.activity.${type}`),
        10,
        (day) => duration(day.totals[type]),
    ]),
    [t('exports.sheet.distance'), 8, (day) => day.distanceKm],
    [t('exports.sheet.vehicles'), 24, (day) => day.plates.join(', ')],
];

const infractionColumns = (t, { zone, moment }) => [
    [t('exports.sheet.time', { zone }), 18, (row) => moment(row.occurredAt)],
    [
        t('exports.sheet.infraction'),
        40,
        (row) => t(`rules.${row.ruleCode}.title`),
    ],
    [t('exports.sheet.measured'), 10, (row) => duration(row.measuredMinutes)],
    [t('exports.sheet.limit'), 10, (row) => duration(row.limitMinutes)],
    [
        t('exports.sheet.severity'),
        16,
        (row) => t(`rules.severity.${row.severity}`),
    ],
    [
        t('exports.sheet.euCategory'),
        16,
        (row) => row.euCategory && t(`rules.euCategory.${row.euCategory}`),
    ],
    [
        t('analysis.review.reviewed'),
        18,
        (row) => row.reviewedAt && moment(toMinutes(row.reviewedAt)),
    ],
];

const driverColumns = (t) => [
    [t('exports.sheet.driver'), 28, (row, driver) => driver.fullName],
    [t('exports.sheet.cardNumber'), 22, (row, driver) => driver.cardNumber],
];

/** Gives the bytes of an .xlsx file. `records` are `{ driver, days, infractions }`. */
export default function writeWorkbook({ records, language, timeZone }) {
    const wording = wordingIn(language, timeZone);
    const { t } = wording;
    const cells = timeCells(wording, timeZone);

    function sheet(title, part, ownColumns) {
        const columns = [...driverColumns(t), ...ownColumns];
        const rows = records.flatMap((record) =>
            record[part].map((row) =>
                columns.map(([, , cell]) => cell(row, record.driver)),
            ),
        );
        return {
            sheet: title,
            data: [columns.map(([value]) => ({ value, ...HEADER })), ...rows],
            columns: columns.map(([heading, width]) => ({
                width: Math.max(width, heading.length + HEADER_MARGIN),
            })),
            stickyRowsCount: 1,
            autoFilter: {
                from: { row: 1, column: 1 },
                to: { row: rows.length + 1, column: columns.length },
            },
            orientation: 'landscape',
        };
    }

    return writeExcelFile([
        sheet(t('exports.sheet.hours'), 'days', dayColumns(t, cells)),
        sheet(
            t('analysis.tabs.infractions'),
            'infractions',
            infractionColumns(t, cells),
        ),
    ]).toBuffer();
}
