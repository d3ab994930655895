import { useId } from 'react';
import { Defs, Path, Pattern, Rect } from 'react-native-svg';
import { useColors } from '../design-system';

const WHOLE = [{ x: 0, width: '100%' }];

/** The stripes of unknown time, across each of `bands`. It belongs inside an Svg. */
export function Hatch({ bands = WHOLE }) {
    const colors = useColors();
    const id = useId();

    return (
        <>
            <Defs>
                <Pattern
                    height={6}
                    id={id}
                    patternUnits="userSpaceOnUse"
                    width={6}
                >
                    <Path d="M-1 1l2-2M0 6l6-6M5 7l2-2" stroke={colors.edge} />
                </Pattern>
            </Defs>
            {bands.map(({ x, width }) => (
                <Rect
                    fill={`url(#${id})`}
                    height="100%"
                    key={x}
                    width={width}
                    x={x}
                />
            ))}
        </>
    );
}
