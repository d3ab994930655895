const MINUTE_MS = 60_000;
const HALF_YEAR_MS = 183 * 24 * 60 * MINUTE_MS;
const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;

// Plain "en" would put the month first.
const LOCALES = { en: 'en-GB' };

const DATE = { day: 'numeric', month: 'short' };
const PATTERNS = {
    date: DATE,
    day: { ...DATE, weekday: 'short' },
    longDay: { day: 'numeric', month: 'long', weekday: 'long' },
    weekday: { weekday: 'short' },
    time: { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' },
    digits: { day: '2-digit', month: '2-digit' },
};

/** What Intl and the texts get wrong in a date or a zone: "1er mai", "d’Oslo", "3 maja". */
const SPELLING = {
    fr: (text) =>
        text.replace(/\b1 /, '1er ').replace(/ de (?=[AEIOU])/, ' d’'),
    pl: (text) => text.replace(/ maj\b/, ' maja'),
};

const formatters = new Map();

/** Making a formatter costs far more than using one, so each is made once. */
function formatter(locale, timeZone, pattern, withYear) {
    const key = `${locale} ${timeZone} ${pattern} ${withYear}`;
    if (!formatters.has(key)) {
        const options = { ...PATTERNS[pattern], timeZone };
        if (withYear) options.year = 'numeric';
        formatters.set(key, new Intl.DateTimeFormat(locale, options));
    }
    return formatters.get(key);
}

const isCalendarDate = (value) =>
    typeof value === 'string' && CALENDAR_DATE.test(value);

const toDate = (value) =>
    new Date(typeof value === 'number' ? value * MINUTE_MS : value);

/**
 * Dates, durations and names as people read them. A moment is a Date, an ISO instant, minutes
 * since 1970, or 'YYYY-MM-DD', which is the same day in every zone. Dates in the year of `now`
 * leave their year out. Hermes has no DisplayNames or formatRange, so those come from the texts.
 */
export function createFormat({ language, timeZone = 'UTC', t, now }) {
    const locale = LOCALES[language] ?? language;
    const spell = SPELLING[language] ?? ((text) => text);

    function write(value, pattern, withYear = false, inLocale = locale) {
        const zone = isCalendarDate(value) ? 'UTC' : timeZone;
        return spell(
            formatter(inLocale, zone, pattern, withYear).format(toDate(value)),
        );
    }

    const isoDate = (value) =>
        write(value, 'digits', true, 'en-GB').split('/').reverse().join('-');
    const yearOf = (value) => isoDate(value).slice(0, 4);
    const needsYear = (value) => now == null || yearOf(value) !== yearOf(now);
    const dated = (pattern) => (value) =>
        write(value, pattern, needsYear(value));

    const date = dated('date');
    const shortDate = (value) => write(value, 'date');
    const day = dated('day');
    const time = (value) => write(value, 'time');
    const dateTime = (value) => `${date(value)}, ${time(value)}`;
    // French groups thousands with a narrow space, which our typefaces lack.
    const number = (value, maximumFractionDigits = 0) =>
        value
            .toLocaleString(locale, { maximumFractionDigits })
            .replaceAll('\u202f', '\u00a0');

    function timeRange(start, end) {
        const endsDay =
            time(end) === '00:00' && isoDate(end) !== isoDate(start);
        return `${time(start)}–${endsDay ? '24:00' : time(end)}`;
    }

    /** The first of two dates names its year only where the second does not imply it. */
    function firstDate(from, to, secondHasYear = needsYear(to)) {
        const isFar = toDate(to) - toDate(from) > HALF_YEAR_MS;
        const yearsDiffer = yearOf(from) !== yearOf(to);
        return write(from, 'date', yearsDiffer && (isFar || secondHasYear));
    }

    return {
        date,
        dateTime,
        day,
        isoDate,
        number,
        time,
        timeRange,
        longDay: dated('longDay'),
        fullDate: (value) => write(value, 'date', true),
        dayTime: (value) => `${day(value)}, ${time(value)}`,
        weekdayTime: (value) => `${write(value, 'weekday')} ${time(value)}`,
        shortDate,
        shortDay: (value) => write(value, 'day'),

        range(from, to) {
            if (isoDate(from) === isoDate(to)) return date(to);
            return `${firstDate(from, to)} – ${date(to)}`;
        },

        period(start, end, { withYear = true } = {}) {
            const last = withYear ? date(end) : shortDate(end);
            if (isoDate(start) === isoDate(end)) {
                return `${last}, ${timeRange(start, end)}`;
            }
            const first = firstDate(start, end, withYear && needsYear(end));
            return `${first}, ${time(start)} – ${last}, ${time(end)}`;
        },

        duration(total) {
            const hours = Math.floor(total / 60);
            const minutes = total % 60;
            if (hours === 0) return t('format.minutes', { minutes });
            if (minutes === 0) return t('format.hours', { hours });
            return t('format.hoursAndMinutes', { hours, minutes });
        },

        hours: (total) =>
            `${Math.floor(total / 60)}:${String(total % 60).padStart(2, '0')}`,

        fileSize: (bytes) =>
            bytes < 1024 ** 2
                ? t('format.kilobytes', {
                      size: number(Math.ceil(bytes / 1024)),
                  })
                : t('format.megabytes', { size: number(bytes / 1024 ** 2, 1) }),

        zoneName(zone = timeZone) {
            const place = zone.split('/').pop();
            if (place === zone || zone.startsWith('Etc/')) {
                return place === 'UTC' ? place : zone;
            }
            const city = t(`format.cities.${place}`, {
                defaultValue: place.replaceAll('_', ' '),
            });
            return spell(t('format.zone', { city }));
        },

        country: (code) =>
            t(`format.countries.${code}`, { defaultValue: code }),

        countries: () =>
            Object.entries(t('format.countries', { returnObjects: true }))
                .map(([value, label]) => ({ value, label }))
                .sort((a, b) => a.label.localeCompare(b.label, locale)),
    };
}
