import { tzOffset } from '@date-fns/tz';
import { DAY, toDate, toMinutes } from '@tachomira/hours';

const ACTIVITIES = ['driving', 'work', 'available', 'rest', 'unknown'];

/** In a cell's text, `_xHHHH_` stands for a character. It is also the only way to write those that XML forbids. */
const escapeText = (text) =>
    text?.replace(
        /_(?=x[\dA-Fa-f]{4}_)|[\uFFFE\uFFFF]/g,
        (character) =>
            `_x${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}_`,
    );

/** A string always becomes a text cell, so a name that starts with "=" is never a formula. */
const words = (heading, width, valueOf) => ({
    heading,
    width,
    valueOf: (row, driver) => escapeText(valueOf(row, driver)),
});

const figures = (heading, numFmt, valueOf) => ({
    heading,
    width: numFmt.length + 3,
    numFmt,
    valueOf,
});

/** A spreadsheet counts time in days. The brackets let a sum pass 24 hours. */
const duration = (heading, minutesOf) =>
    figures(heading, '[h]:mm', (row) => minutesOf(row) / DAY);

/** The columns of both sheets, each as `{ heading, width, numFmt?, valueOf(row, driver) }`. */
export function describeColumns({ t, format }, timeZone) {
    const heading = (key) =>
        t(`exports.sheet.${key}`, { zone: format.zoneName() });
    const dateFormat = t('exports.sheet.dateFormat');

    /** Cells know no time zone, so they hold what the clock on the wall showed. */
    const onWall = (minute) => minute + tzOffset(timeZone, toDate(minute));

    /** The end of a day is 24:00, so that end minus start is never negative. */
    const timeOfDay = (edge) =>
        figures(
            heading(edge),
            '[hh]:mm',
            (day) =>
                day[edge] && (onWall(day[edge]) - toMinutes(day.date)) / DAY,
        );

    const moment = (title, field) =>
        figures(
            title,
            `${dateFormat} hh:mm`,
            (row) => row[field] && toDate(onWall(toMinutes(row[field]))),
        );

    const driver = [
        words(heading('driver'), 28, (row, { fullName }) => fullName),
        words(heading('cardNumber'), 22, (row, { cardNumber }) => cardNumber),
    ];

    return {
        days: [
            ...driver,
            figures(heading('date'), dateFormat, (day) => new Date(day.date)),
            timeOfDay('start'),
            timeOfDay('end'),
            ...ACTIVITIES.map((type) =>
                duration(
                    t(`analysis.activity.${type}`),
                    (day) => day.totals[type],
                ),
            ),
            figures(heading('distance'), '0', (day) => day.distanceKm),
            words(
                heading('vehicles'),
                24,
                (day) => day.plates.join(', ') || null,
            ),
        ],
        infractions: [
            ...driver,
            moment(heading('time'), 'occurredAt'),
            words(heading('infraction'), 40, (row) =>
                t(`rules.${row.ruleCode}.title`),
            ),
            duration(heading('measured'), (row) => row.measuredMinutes),
            duration(heading('limit'), (row) => row.limitMinutes),
            words(heading('severity'), 20, (row) =>
                t(`rules.severity.${row.severity}`),
            ),
            words(
                heading('euCategory'),
                20,
                (row) =>
                    row.euCategory && t(`rules.euCategory.${row.euCategory}`),
            ),
            moment(t('analysis.review.reviewed'), 'reviewedAt'),
        ],
    };
}
