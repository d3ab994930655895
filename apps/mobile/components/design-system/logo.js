import { View } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';

export function Logo({ size = 'md', markOnly = false }) {
    const isLarge = size === 'lg';

    return (
        <View className="flex-row items-center gap-2.5">
            <Icon color="brand" name="gauge" size={isLarge ? 36 : 26} />
            {!markOnly && (
                <Text variant={isLarge ? 'title' : 'heading'}>Tachomira</Text>
            )}
        </View>
    );
}
