import { View } from 'react-native';
import { Button } from './button';
import { Icon } from './icon';
import { roomFor } from './room';
import { Text } from './text';
import { TONES } from './theme';

/** Beside the text, the button keeps its size. On a line of its own, it fills the line. */
const TAKES_THE_SPARE_ROOM = { flexGrow: 1000 };

export function Banner({
    tone = 'neutral',
    icon,
    title,
    action,
    className = '',
    children,
}) {
    const { color, border } = TONES[tone];

    return (
        <View
            aria-live="polite"
            className={`bg-card flex-row flex-wrap items-center gap-x-2.5 gap-y-2 rounded-lg border px-3.5 py-3 ${border} ${className}`}
            role={tone === 'bad' ? 'alert' : 'status'}
        >
            <View
                className="flex-row items-center gap-2.5"
                style={[roomFor(176), TAKES_THE_SPARE_ROOM]}
            >
                <Icon color={color} name={icon ?? TONES[tone].icon} size={18} />
                <View className="flex-1">
                    {title ? (
                        <Text tone={color} variant="strong">
                            {title}
                        </Text>
                    ) : null}
                    {children ? (
                        <Text tone={title ? 'muted' : color} variant="caption">
                            {children}
                        </Text>
                    ) : null}
                </View>
            </View>
            {action && (
                <Button
                    className="grow"
                    loading={action.loading}
                    onPress={action.onPress}
                    size="sm"
                    variant="secondary"
                >
                    {action.label}
                </Button>
            )}
        </View>
    );
}
