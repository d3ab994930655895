import { View } from 'react-native';
import { Text } from '../design-system';

/** A titled part of a source's details. It has no frame, which leaves long values the whole width. */
export function Part({ title, children }) {
    return (
        <View className="gap-2.5 py-1">
            <Text level={3} variant="strong">
                {title}
            </Text>
            {children}
        </View>
    );
}
