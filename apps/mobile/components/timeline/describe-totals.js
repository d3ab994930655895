/** A chart in words, for screen readers: "Driving: 8 h 43 min, Rest: 15 h 17 min". */
export function describeTotals(totals, { t, format }) {
    return Object.entries(totals)
        .filter(([, minutes]) => minutes > 0)
        .map(
            ([type, minutes]) =>
                `${t(`analysis.activity.${type}`)}: ${format.duration(minutes)}`,
        )
        .join(', ');
}
