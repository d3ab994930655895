import { View } from 'react-native';
import { roomFor } from './room';
import { Text } from './text';

/** A named value in a RowCard. `isCode` is for one that is read character by character. */
export function FactRow({ label, value, isCode = false, action }) {
    return (
        <View className="min-h-11 flex-row items-center gap-x-3 px-3.5">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2 py-2">
                <Text
                    style={{ ...roomFor(96), flexGrow: 0 }}
                    className="sm:min-w-40"
                    variant="caption"
                >
                    {label}
                </Text>
                <Text
                    className="min-w-0"
                    style={roomFor(104)}
                    selectable
                    variant={isCode ? 'code' : 'body'}
                >
                    {value}
                </Text>
            </View>
            {action}
        </View>
    );
}
