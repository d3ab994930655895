import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../design-system';

/** The signs of Regulation 165/2014, Article 34(5), on a grid of 24. */
const SIGNS = {
    driving:
        'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18M12 11a1 1 0 1 0 0 2a1 1 0 1 0 0-2',
    work: 'M4 21L18 7M14.5 3.5l7 7M20 21L6 7M9.5 3.5l-7 7',
    available: 'M4 4h16v16H4zM4 20L20 4',
    rest: 'M4 4v16M4 12h16v8',
};

/** A sign inside a larger drawing. */
export function SignShape({ mode, color, transform }) {
    return (
        <Path
            d={SIGNS[mode]}
            transform={transform}
            fill="none"
            stroke={color}
            strokeWidth={2.4}
            strokeLinecap="round"
            strokeLinejoin="round"
        />
    );
}

/** A mode's sign as the tachograph shows it, in the timeline's colour. */
export function ModeSign({ mode }) {
    const colors = useColors();

    return (
        <Svg width={24} height={24} viewBox="0 0 24 24" aria-hidden>
            <SignShape mode={mode} color={colors[mode]} />
        </Svg>
    );
}
