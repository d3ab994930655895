import { View } from 'react-native';
import { Icon, TONES, Text, Touchable, roomFor } from '../design-system';

/** One fact above an analysis, which opens its sheet. Several share a StatRow. */
export function StatusTile({ icon, tone = 'neutral', title, text, onPress }) {
    const { color, border } = TONES[tone];

    return (
        <Touchable
            className={`bg-card hover:bg-alt/50 min-h-11 flex-row items-center gap-2 rounded-lg border py-2 pl-3 pr-2 ${tone === 'ok' ? 'border-line' : border}`}
            onPress={onPress}
            style={roomFor(168)}
        >
            <Icon color={color} name={icon} size={16} />
            <View className="flex-1">
                <Text variant="label">{title}</Text>
                <Text tone={color} variant="note">
                    {text}
                </Text>
            </View>
        </Touchable>
    );
}
