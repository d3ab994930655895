import { View } from 'react-native';
import { Text } from '../design-system';

const MIDDLE = 'flex-[2] text-center';
const PLACES = ['flex-1', MIDDLE, MIDDLE, MIDDLE, 'flex-1 text-right'];

/** Five labels: the chart's ends and its quarters. */
export function Axis({ labels }) {
    return (
        <View aria-hidden className="flex-row">
            {PLACES.map((place, index) => (
                <Text
                    className={place}
                    key={index}

                    variant="tick"
                >
                    {labels[index]}
                </Text>
            ))}
        </View>
    );
}

export function DayAxis() {
    return <Axis labels={['00', '06', '12', '18', '24']} />;
}
