import { spanToIso, spanToMinutes, toIso, toMinutes } from '@tachomira/hours';

// The packages count in minutes, and the API has ISO instants.

/** The same after every recomputation, so reviews and comments can hold on to it. */
export const infractionId = (driverId, { ruleCode, occurredAt }) =>
    `${driverId}-${ruleCode}-${occurredAt}`;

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
