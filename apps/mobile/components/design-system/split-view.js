import { View } from 'react-native';
import { useIsWide } from './theme';

// In a browser, a list with no layout would measure every row as empty and draw them all.
const COVERED = 'native:hidden web:invisible absolute inset-0';

/** A list with its detail beside it. On a phone the detail covers the list, which keeps its place. */
export function SplitView({ list, detail, placeholder }) {
    const isWide = useIsWide();
    const narrowList = detail ? COVERED : 'flex-1';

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
