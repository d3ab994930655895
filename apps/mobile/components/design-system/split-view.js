import { View } from 'react-native';
import { useIsWide } from './theme';

/** A list with its detail beside it. On a phone the detail covers the list, which keeps its place. */
export function SplitView({ list, detail, placeholder }) {
    const isWide = useIsWide();
    const narrowList = detail ? 'hidden' : 'flex-1';

    return (
        <View className="bg-page flex-1 flex-row">
            <View
                className={`border-line ${isWide ? 'w-[42%] max-w-[450px] border-r' : narrowList}`}
            >
                {list}
            </View>
            {(isWide || detail) && (
                <View className="flex-1">{detail || placeholder}</View>
            )}
        </View>
    );
}
