/** A finding is known by its rule and its time; its figures may change. */
const identityOf = ({ ruleCode, occurredAt }) => `${ruleCode} ${occurredAt}`;

export function isAmong(findings) {
    const identities = new Set(findings.map(identityOf));
    return (finding) => identities.has(identityOf(finding));
}
