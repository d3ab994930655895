import { View } from 'react-native';

/** Raises the bars from their baseline when a chart first shows. A browser needs only CSS. */
export function Grow({ children }) {
    return (
        <View className="motion-safe:animate-grow origin-bottom">
            {children}
        </View>
    );
}
