import { View } from 'react-native';
import { useIsWide } from './theme';

/** A list with its detail beside it. A phone has room for one of the two. */
export function SplitView({ list, detail, placeholder }) {
    const isWide = useIsWide();

    return (
        <View className="bg-page flex-1 flex-row">
            {(isWide || !detail) && (
                <View
                    className={`border-line ${isWide ? 'w-[42%] min-w-[390px] max-w-[450px] border-r' : 'flex-1'}`}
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
