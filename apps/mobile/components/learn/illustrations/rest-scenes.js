import { Circle, Path, Rect } from 'react-native-svg';
import { Cloud, Ground, Stroke } from './shapes';

const STARS = ['52 50', '124 30', '158 42', '262 34', '278 72'];

export function CoffeeStop({ colors }) {
    return (
        <>
            <Cloud colors={colors} transform="translate(34 44)" />
            <Cloud colors={colors} transform="translate(254 30) scale(.8)" />
            <Ground colors={colors} />
            <Stroke d="M120 30h16M128 30v10" color={colors.brand} width={5} />
            <Circle
                cx={128}
                cy={79}
                r={37}
                fill={colors.card}
                stroke={colors.brand}
                strokeWidth={5}
            />
            <Path d="M128 79V51a28 28 0 1 1-28 28z" fill={colors.rest} />
            <Stroke
                d="M216 88h6a9 9 0 0 1 0 18h-8"
                color={colors.work}
                width={5}
            />
            <Path
                d="M176 80h42v24a14 14 0 0 1-14 14h-14a14 14 0 0 1-14-14z"
                fill={colors.work}
            />
            <Stroke
                d="M190 70q-5-6 0-11t0-11M204 70q-5-6 0-11t0-11"
                color={colors.muted}
            />
        </>
    );
}

export function NightInBed({ colors }) {
    return (
        <>
            {STARS.map((position) => (
                <Path
                    key={position}
                    d="M0-6q1 5 6 6q-5 1-6 6q-1-5-6-6q5-1 6-6"
                    transform={`translate(${position})`}
                    fill={colors.brand}
                    opacity={0.45}
                />
            ))}
            <Path
                d="M202 18a19 19 0 1 0 20 25a16 16 0 0 1-20-25"
                fill={colors.work}
            />
            <Ground colors={colors} />
            <Rect
                x={104}
                y={86}
                width={34}
                height={12}
                rx={6}
                fill={colors.brand}
                opacity={0.35}
            />
            <Circle cx={121} cy={77} r={10} fill={colors.muted} />
            <Path
                d="M146 72h56a18 18 0 0 1 18 18v8h-82V80a8 8 0 0 1 8-8"
                fill={colors.rest}
            />
            <Stroke
                d="M98 58v58M98 103h126v13"
                color={colors.brand}
                width={6}
            />
        </>
    );
}
