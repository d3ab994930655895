import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatRow, StatTile, useFormat, useIsWide } from '../design-system';

/** A phone fits three tiles on a line, so it shows availability only when there is some. */
function tileRows(totals, isWide) {
    if (isWide) return [['driving', 'work', 'available', 'rest']];
    if (totals.available === 0) return [['driving', 'work', 'rest']];
    return [
        ['driving', 'work'],
        ['available', 'rest'],
    ];
}

export function Totals({ totals }) {
    const { t } = useTranslation();
    const format = useFormat();
    const isWide = useIsWide();

    return (
        <View className="gap-2">
            {tileRows(totals, isWide).map((types) => (
                <StatRow key={types[0]}>
                    {types.map((type) => (
                        <StatTile
                            key={type}
                            label={t(`analysis.activity.${type}`)}
                            value={format.hours(totals[type])}
                        />
                    ))}
                </StatRow>
            ))}
        </View>
    );
}
