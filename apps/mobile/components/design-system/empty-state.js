import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { TONES } from './theme';

/** Says why there is nothing here. Its children are the buttons that change that. */
export function EmptyState({ icon, tone = 'brand', title, message, children }) {
    const { color, tint } = TONES[tone];

    return (
        <View className="w-full max-w-[380px] grow items-center justify-center gap-2 self-center px-4 py-10">
            {icon && (
                <View
                    className={`mb-2 size-16 items-center justify-center rounded-full ${tint}`}
                >
                    <Icon color={color} name={icon} size={28} />
                </View>
            )}
            <Text className="text-center" level={2} variant="heading">
                {title}
            </Text>
            {message ? (
                <Text className="text-center" tone="muted">
                    {message}
                </Text>
            ) : null}
            {children ? (
                <View className="mt-3 gap-2 self-stretch">{children}</View>
            ) : null}
        </View>
    );
}
