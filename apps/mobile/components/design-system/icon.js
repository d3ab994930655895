import { memo } from 'react';
import { View } from 'react-native';
import { ICONS } from './icons';
import { textScale } from './text-scale';
import { useColors } from './theme';

/** An icon keeps in step with larger text, but not so far that it takes the words' room. */
const MOST_GROWTH = 1.2;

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
                size={size * Math.min(textScale(), MOST_GROWTH)}
                strokeWidth={strokeWidth}
            />
        </View>
    );
});
