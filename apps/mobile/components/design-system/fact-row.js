import { View } from 'react-native';
import { Text } from './text';

/** A named value in a RowCard. `isCode` is for one that is read character by character. */
export function FactRow({ label, value, isCode = false, action }) {
    return (
        <View className="min-h-11 flex-row items-center gap-x-3 px-3.5">
            <Text className="w-1/3 py-2" variant="caption">
                {label}
            </Text>
            <Text
                className="flex-1 py-2"
                selectable
                variant={isCode ? 'code' : 'body'}
            >
                {value}
            </Text>
            {action}
        </View>
    );
}
