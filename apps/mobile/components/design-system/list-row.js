import { View } from 'react-native';
import { Icon } from './icon';
import { hasLargeText, roomFor } from './room';
import { Text } from './text';
import { TONES } from './theme';
import { Touchable } from './touchable';

const ROW = 'min-h-[52px] flex-row items-center gap-2.5 px-3.5 py-[11px]';

export function ListRow({
    icon,
    leading,
    title,
    subtitle,
    trailing,
    tone = 'neutral',
    selected = false,
    onPress,
    chevron = Boolean(onPress) && !trailing,
    ...props
}) {
    const { color } = TONES[tone];
    const showsIcon = icon && (tone !== 'neutral' || !hasLargeText());
    const content = (
        <>
            {leading}
            {showsIcon && <Icon color={color} name={icon} />}
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
                <View className="min-w-[45%]" style={roomFor(116)}>
                    <Text
                        tone={tone === 'neutral' ? 'text' : color}
                        variant="strong"
                    >
                        {title}
                    </Text>
                    {subtitle ? (
                        <Text variant="caption">{subtitle}</Text>
                    ) : null}
                </View>
                {trailing}
            </View>
            {chevron && <Icon name="chevron-right" size={18} />}
        </>
    );

    if (!onPress) {
        return (
            <View className={ROW} {...props}>
                {content}
            </View>
        );
    }
    return (
        <Touchable
            aria-current={selected || undefined}
            className={`${ROW} web:!-outline-offset-2 ${selected ? 'bg-brand/[0.08]' : 'hover:bg-alt/50'}`}
            onPress={onPress}
            {...props}
        >
            {content}
        </Touchable>
    );
}
