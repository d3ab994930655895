import { spanToIso, spanToMinutes, toIso, toMinutes } from '@tachomira/hours';

// The packages count in minutes, and the API has ISO instants.

const infractionId = (driverId, { ruleCode, occurredAt }) =>
    `${driverId}-${ruleCode}-${occurredAt}`;

/**
 * Gives findings ids that are the same after every recomputation, so reviews and
 * comments can hold on to them. Twins are numbered: a week of over 90 hours can
 * take both of its fortnights past the limit in the same minute.
 */
export function withInfractionIds(driverId, findings) {
    const seen = new Map();
    return findings.map((finding) => {
        const id = infractionId(driverId, finding);
        const number = (seen.get(id) ?? 0) + 1;
        seen.set(id, number);
        return { ...finding, id: number === 1 ? id : `${id}-${number}` };
    });
}

export const findingToApi = (finding) => ({
    ...finding,
    occurredAt: toIso(finding.occurredAt),
    stretch: spanToIso(finding.stretch),
});

export const findingFromApi = (infraction) => ({
    ...infraction,
    occurredAt: toMinutes(infraction.occurredAt),
    stretch: spanToMinutes(infraction.stretch),
});

/** All that `explainInfraction` needs for the infractions of an analysis. */
export const activitiesFromAnalysis = ({ activities, context }) =>
    [...context.before, ...activities, ...context.after].map(spanToMinutes);
