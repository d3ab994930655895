import { memo } from 'react';
import { View } from 'react-native';
import { ICONS } from './icons';
import { useColors } from './theme';

/** Always decoration: the word beside it, or its button's label, carries the meaning. */
export const Icon = memo(function Icon({
    name,
    size = 20,
    color = 'muted',
    strokeWidth = 2,
}) {
    const colors = useColors();
    const Drawing = ICONS[name];

    return (
        <View aria-hidden>
            <Drawing
                color={colors[color]}
                size={size}
                strokeWidth={strokeWidth}
            />
        </View>
    );
});
