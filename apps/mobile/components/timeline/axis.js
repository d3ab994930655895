import { View } from 'react-native';
import { Text } from '../design-system';

const MIDDLE = 'flex-[2] text-center';
const PLACES = ['flex-1', MIDDLE, MIDDLE, MIDDLE, 'flex-1 text-right'];

/** Five labels: the chart's ends and its quarters. */
export function Axis({ labels }) {
    return (
        <View aria-hidden className="flex-row">
            {PLACES.map((place, index) => (
                <Text className={place} key={index} variant="tick">
                    {labels[index]}
                </Text>
            ))}
        </View>
    );
}

export function DayAxis() {
    return <Axis labels={['00', '06', '12', '18', '24']} />;
}

/** Each date stands where its day begins. */
export function DatesAxis({ midnights, label, start, end }) {
    return (
        <View aria-hidden className="flex-row">
            <View style={{ flex: midnights[0] - start }} />
            {midnights.map((midnight, index) => (
                <Text
                    key={midnight}
                    style={{ flex: (midnights[index + 1] ?? end) - midnight }}
                    variant="tick"
                >
                    {label(midnight)}
                </Text>
            ))}
        </View>
    );
}
