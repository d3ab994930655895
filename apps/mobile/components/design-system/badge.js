import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './theme';

/** The tint lies on its own ground, so the words keep their contrast on a selected row too. */
export function Badge({ tone = 'neutral', icon, className = '', children }) {
    const { color, tint } = TONES[tone];

    return (
        <View className={`bg-card max-w-full rounded-full ${className}`}>
            <View
                className={`flex-row items-center gap-1.5 rounded-full px-2.5 py-1 ${tint}`}
            >
                {icon && <Icon color={color} name={icon} size={13} />}
                <Text className="shrink" tone={color} variant="badge">
                    {children}
                </Text>
            </View>
        </View>
    );
}
