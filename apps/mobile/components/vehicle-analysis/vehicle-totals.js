import { StatRow, StatTile, useIsRoomy } from '../design-system';
import { useWords } from './use-words';

export function VehicleTotals({ totals: { km, driving, withoutCard } }) {
    const { t, format, distance } = useWords();
    const compact = !useIsRoomy();

    return (
        <StatRow>
            <StatTile
                compact={compact}
                label={t('vehicleAnalysis.distance')}
                value={distance(km) ?? '–'}
            />
            <StatTile
                compact={compact}
                label={t('analysis.activity.driving')}
                value={format.hours(driving)}
            />
            <StatTile
                compact={compact}
                label={t('vehicleAnalysis.withoutCard')}
                value={
                    distance(withoutCard.km) ??
                    format.hours(withoutCard.minutes)
                }
            />
        </StatRow>
    );
}
