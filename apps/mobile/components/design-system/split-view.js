import { View } from 'react-native';
import { useIsWide, useRoom } from './room';

/** A list with its detail beside it. A phone has room for one of the two. */
export function SplitView({ list, detail, placeholder }) {
    const isWide = useIsWide();
    const { scale } = useRoom();
    const listWidth = { minWidth: 390 * scale, maxWidth: 450 * scale };

    return (
        <View className="bg-page flex-1 flex-row">
            {(isWide || !detail) && (
                <View
                    className={`border-line ${isWide ? 'w-[42%] border-r' : 'flex-1'}`}
                    style={isWide ? listWidth : undefined}
                >
                    {list}
                </View>
            )}
            {(isWide || Boolean(detail)) && (
                <View className="flex-1">{detail || placeholder}</View>
            )}
        </View>
    );
}
