import { RULES } from '@tachomira/hours';

const ACTS = {
    '561/2006': 'rules.source.regulation',
    '2002/15': 'rules.source.directive',
};

/**
 * An infraction in plain words. `own` addresses the driver. `sentenceParts` is the sentence cut
 * so that every second part is the figure to stress.
 */
export function describeInfraction(infraction, { t, format, own = false }) {
    const { ruleCode, measuredMinutes, limitMinutes, euCategory } = infraction;
    const { act, article } = RULES[ruleCode];

    const sentenceParts = t(`rules.${ruleCode}.${own ? 'you' : 'driver'}`, {
        measured: format.duration(measuredMinutes),
        limit: format.duration(limitMinutes),
        difference: format.duration(Math.abs(measuredMinutes - limitMinutes)),
    }).split(/<\/?b>/);

    const sources = [t(ACTS[act], { article })];
    if (euCategory) {
        const category = t(`rules.euCategory.${euCategory}`);
        sources.push(t('rules.source.category', { category }));
    }

    return {
        title: t(`rules.${ruleCode}.title`),
        figures: t('rules.figures', {
            measured: format.hours(measuredMinutes),
            limit: format.hours(limitMinutes),
        }),
        sentence: sentenceParts.join(''),
        sentenceParts,
        severity: t(`rules.severity.${infraction.severity}`),
        source: sources.join(' '),
    };
}

/** A line must not end between "9" and "h". */
export const bindUnits = (text) => text.replace(/(\d) /g, '$1\u00a0');
