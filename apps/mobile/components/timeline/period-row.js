import { View } from 'react-native';
import { roomFor, Text } from '../design-system';

/** A line under a chart: when, what and how long. */
export function PeriodRow({ time, dates, title, notes = [], figure }) {
    const note = notes.filter(Boolean).join(' · ');

    return (
        <View accessible className="flex-row flex-wrap gap-x-2.5 px-3.5 py-2.5">
            {time ? (
                <Text className="pt-0.5" variant="mono">
                    {time}
                </Text>
            ) : null}
            <View className="flex-row gap-2.5" style={roomFor(150)}>
                <View className="flex-1">
                    <Text>{title}</Text>
                    {dates ? <Text variant="caption">{dates}</Text> : null}
                    {note ? <Text variant="caption">{note}</Text> : null}
                </View>
                <Text variant="code">{figure}</Text>
            </View>
        </View>
    );
}
