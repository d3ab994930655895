import { useEffect } from 'react';
import Animated, {
    ReduceMotion,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 350, reduceMotion: ReduceMotion.System };

/** Raises the bars from their baseline when a chart first shows. */
export function Grow({ children }) {
    const scale = useSharedValue(0);
    const growth = useAnimatedStyle(() => ({
        transform: [{ scaleY: scale.get() }],
    }));

    useEffect(() => {
        scale.set(withTiming(1, TIMING));
    }, [scale]);

    return (
        <Animated.View style={[{ transformOrigin: 'bottom' }, growth]}>
            {children}
        </Animated.View>
    );
}
