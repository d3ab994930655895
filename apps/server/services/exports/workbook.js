import { tzOffset } from '@date-fns/tz';
import { DAY, toDate, toMinutes } from '@tachomira/hours';
import { COLORS } from '@tachomira/theme';
import writeExcelFile from 'write-excel-file/node';
import { wordingIn } from './wording.js';

const ACTIVITIES = ['driving', 'work', 'available', 'rest', 'unknown'];

const FONT = { fontFamily: 'Arial', fontSize: 10 };

const HEADER = {
    fontWeight: 'bold',
    textColor: COLORS.light.inverse,
    backgroundColor: COLORS.light.brand,
};

/** Room for the filter's button beside a heading. */
const HEADER_MARGIN = 7;

const figure = (value, format) => ({ value, format, align: 'center' });

/** A spreadsheet counts time in days. The brackets let a sum pass 24 hours. */
const duration = (minutes) => figure(minutes / DAY, '[h]:mm');

/** Cells know no time zone, so they hold what the clock on the wall showed. */
function timeCells({ t, format }, timeZone) {
    const wall = (minute) => minute + tzOffset(timeZone, toDate(minute));
    const dateFormat = t('exports.sheet.dateFormat');

    return {
        zone: format.zoneName(),
        date: (date) => figure(new Date(date), dateFormat),
        moment: (minute) => figure(toDate(wall(minute)), `${dateFormat} hh:mm`),
        /** The end of a day is 24:00, so that end minus start is never negative. */
        timeOn: (date, minute) =>
            figure((wall(minute) - toMinutes(date)) / DAY, '[hh]:mm'),
    };
}

const column =
    (align) =>
    (heading, cell, width = 0) => ({
        header: { ...HEADER, value: heading, align },
        width: Math.max(width, heading.length + HEADER_MARGIN),
        cell,
    });

/** A string always becomes a text cell, so a name that starts with "=" is never a formula. */
const words = column('left');
const figures = column('center');

const driverColumns = (t) => [
    words(t('exports.sheet.driver'), (row, driver) => driver.fullName, 28),
    words(
        t('exports.sheet.cardNumber'),
        (row, driver) => driver.cardNumber,
        22,
    ),
];

const dayColumns = (t, { zone, date, timeOn }) => [
    figures(t('exports.sheet.date'), (day) => date(day.date), 13),
    figures(
        t('exports.sheet.start', { zone }),
        (day) => day.start && timeOn(day.date, day.start),
    ),
    figures(
        t('exports.sheet.end'),
        (day) => day.end && timeOn(day.date, day.end),
    ),
    ...ACTIVITIES.map((type) =>
        figures(t(`analysis.activity.${type}`), (day) =>
            duration(day.totals[type]),
        ),
    ),
    figures(t('exports.sheet.distance'), ({ distanceKm }) =>
        distanceKm === null ? null : figure(distanceKm, '0'),
    ),
    words(t('exports.sheet.vehicles'), (day) => day.plates.join(', '), 24),
];

const infractionColumns = (t, { zone, moment }) => [
    figures(
        t('exports.sheet.time', { zone }),
        (row) => moment(row.occurredAt),
        19,
    ),
    words(
        t('exports.sheet.infraction'),
        (row) => t(`rules.${row.ruleCode}.title`),
        40,
    ),
    figures(t('exports.sheet.measured'), (row) =>
        duration(row.measuredMinutes),
    ),
    figures(t('exports.sheet.limit'), (row) => duration(row.limitMinutes)),
    words(
        t('exports.sheet.severity'),
        (row) => t(`rules.severity.${row.severity}`),
        20,
    ),
    words(
        t('exports.sheet.euCategory'),
        (row) => row.euCategory && t(`rules.euCategory.${row.euCategory}`),
        20,
    ),
    figures(
        t('analysis.review.reviewed'),
        (row) => row.reviewedAt && moment(toMinutes(row.reviewedAt)),
        19,
    ),
];

/** Gives the bytes of an .xlsx file. `records` are `{ driver, days, infractions }`. */
export function writeWorkbook({ records, language, timeZone }) {
    const wording = wordingIn(language, timeZone);
    const { t } = wording;
    const cells = timeCells(wording, timeZone);

    function sheet(title, part, ownColumns) {
        const columns = [...driverColumns(t), ...ownColumns];
        const rows = records.flatMap((record) =>
            record[part].map((row) =>
                columns.map(({ cell }) => cell(row, record.driver)),
            ),
        );
        return {
            sheet: title,
            data: [columns.map(({ header }) => header), ...rows],
            columns: columns.map(({ width }) => ({ width })),
            stickyRowsCount: 1,
            autoFilter: {
                from: { row: 1, column: 1 },
                to: { row: rows.length + 1, column: columns.length },
            },
            orientation: 'landscape',
        };
    }

    return writeExcelFile(
        [
            sheet(t('exports.sheet.hours'), 'days', dayColumns(t, cells)),
            sheet(
                t('analysis.tabs.infractions'),
                'infractions',
                infractionColumns(t, cells),
            ),
        ],
        FONT,
    ).toBuffer();
}
