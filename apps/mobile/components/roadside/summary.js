import { describeInfraction } from '@tachomira/locales';
import {
    describeCauses,
    describeDays,
    describeVerdict,
} from './describe-period';

const paragraph = (lines) => lines.filter(Boolean).join('\n');

function infractionLine(infraction, words) {
    const { title, severity, sentence, source } = describeInfraction(
        infraction,
        words,
    );
    const when = words.format.dateTime(infraction.occurredAt);
    // An officer goes by the EU category, which the company's own grade could seem to contradict.
    const grade = infraction.euCategory ? '' : ` (${severity})`;

    return `- ${when} · ${title}${grade}\n  ${sentence} ${source}`;
}

function gapLine({ start, end, minutes }, { t, format }) {
    const title = t('analysis.gaps.title', {
        duration: format.duration(minutes),
    });
    return `- ${format.period(start, end)} · ${title}`;
}

function periodParagraph(name, check, words) {
    const { t, format } = words;
    const period = check[name];

    return paragraph([
        t('roadside.labelled', {
            label: `${t(`roadside.${name}`)} (${format.range(period.from, period.to)})`,
            value: describeVerdict(period, t),
        }),
        period.holdsUntil &&
            t('roadside.holdsUntil', {
                time: format.dateTime(period.holdsUntil),
            }),
        ...period.infractions.map((infraction) =>
            infractionLine(infraction, words),
        ),
        ...describeCauses(period, check, words).map(
            ({ title }) => `- ${title}`,
        ),
        ...period.gaps.map((gap) => gapLine(gap, words)),
        ...describeDays(period.days, words),
    ]);
}

/** The whole check as plain text, which any phone can open. */
export function writeSummary({ driver, check, now }, words) {
    const { t, format } = words;
    const heading = paragraph([
        t('roadside.labelled', {
            label: t('roadside.title'),
            value: driver.holderName ?? driver.fullName,
        }),
        driver.cardNumber &&
            t('roadside.cardNumber', { number: driver.cardNumber }),
        t('roadside.summary.made', { time: format.dateTime(now) }),
        t('roadside.summary.recordedUntil', {
            time: format.dateTime(check.recordedUntil),
        }),
        t('roadside.zone', { zone: format.zoneName() }),
    ]);

    return [
        heading,
        periodParagraph('recent', check, words),
        periodParagraph('earlier', check, words),
        t('roadside.summary.source'),
    ].join('\n\n');
}
