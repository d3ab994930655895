import { Circle, G, Path, Rect } from 'react-native-svg';

const WHEELS = [18, 38, 106];

/** A line with round ends. */
export function Stroke({ d, color, width = 3, ...props }) {
    return (
        <Path
            d={d}
            fill="none"
            stroke={color}
            strokeWidth={width}
            strokeLinecap="round"
            strokeLinejoin="round"
            {...props}
        />
    );
}

export function Ground({ colors }) {
    return (
        <Stroke
            d="M34 120h10M54 120h212M276 120h10"
            color={colors.brand}
            opacity={0.3}
        />
    );
}

export function Cloud({ colors, transform }) {
    return (
        <Path
            d="M8 20a7 7 0 0 1 1-14a11 11 0 0 1 20 2a6 6 0 0 1 2 12z"
            transform={transform}
            fill={colors.brand}
            opacity={0.16}
        />
    );
}

/** 124 wide and 60 high, facing right. */
export function Lorry({ colors, transform }) {
    return (
        <G transform={transform}>
            <Rect width={86} height={42} rx={5} fill={colors.brand} />
            <Stroke d="M10 32h26" color={colors.card} opacity={0.6} />
            <Rect
                x={2}
                y={44}
                width={100}
                height={5}
                rx={2}
                fill={colors.muted}
            />
            <Path
                d="M94 10h17a6 6 0 0 1 5.5 4l7.5 17v14a4 4 0 0 1-4 4H90V14a4 4 0 0 1 4-4"
                fill={colors.work}
            />
            <Path d="M101 16h10l6 14h-16z" fill={colors.card} />
            {WHEELS.map((x) => (
                <Circle
                    key={x}
                    cx={x}
                    cy={51}
                    r={6}
                    fill={colors.card}
                    stroke={colors.text}
                    strokeWidth={5}
                />
            ))}
        </G>
    );
}
