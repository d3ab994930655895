import { Circle, G, Path, Rect } from 'react-native-svg';
import { SignShape } from './mode-sign';
import { Stroke } from './shapes';

const MODES = ['driving', 'work', 'available', 'rest'];

export function DriverCard({ colors }) {
    return (
        <G transform="rotate(-5 160 70)">
            <Rect
                x={98}
                y={32}
                width={136}
                height={86}
                rx={10}
                fill={colors.brand}
                opacity={0.2}
            />
            <Rect
                x={90}
                y={25}
                width={136}
                height={86}
                rx={10}
                fill={colors.card}
                stroke={colors.brand}
                strokeWidth={3}
            />
            <Rect
                x={100}
                y={35}
                width={30}
                height={20}
                rx={3}
                fill={colors.brand}
            />
            <Stroke
                d="M115 39a6 6 0 1 0 0 12a6 6 0 1 0 0-12"
                color={colors.card}
                width={1.8}
                strokeDasharray="0.1 3.04"
            />
            <Circle cx={115} cy={73} r={8} fill={colors.muted} />
            <Path d="M100 99a15 15 0 0 1 30 0z" fill={colors.muted} />
            <Stroke d="M143 41h52" color={colors.brand} width={5} />
            <Stroke
                d="M142 55h70M142 66h48M142 86h28M142 97h20"
                color={colors.muted}
                opacity={0.5}
            />
            <Rect
                x={188}
                y={79}
                width={27}
                height={21}
                rx={4}
                fill={colors.work}
            />
            <Stroke
                d="M197 79v21M206 79v21M188 89.5h9M206 89.5h9"
                color={colors.card}
                width={1.2}
            />
        </G>
    );
}

export function Tachograph({ colors }) {
    return (
        <>
            <Stroke
                d="M40 58h30M34 70h36M40 82h30M250 58h30M250 70h36M250 82h30"
                color={colors.brand}
                opacity={0.25}
            />
            <Rect
                x={86}
                y={27}
                width={148}
                height={86}
                rx={12}
                fill={colors.brand}
            />
            <Rect
                x={94}
                y={35}
                width={132}
                height={42}
                rx={6}
                fill={colors.card}
            />
            {MODES.map((mode, index) => (
                <SignShape
                    key={mode}
                    mode={mode}
                    color={colors[mode]}
                    transform={`translate(${101.5 + index * 31} 44)`}
                />
            ))}
            <Stroke
                d="M101 88h8M211 88h8M153 88h.1M167 88h.1"
                color={colors.card}
                width={7}
                opacity={0.6}
            />
            <Stroke d="M99 102h50M171 102h50" color={colors.card} width={4} />
        </>
    );
}

export function FilledGap({ colors }) {
    return (
        <>
            <Stroke
                d="M36 113h42M242 113h42"
                color={colors.rest}
                width={6}
                opacity={0.35}
            />
            <Rect
                x={88}
                y={62}
                width={28}
                height={54}
                rx={4}
                fill={colors.driving}
            />
            <Rect
                x={208}
                y={84}
                width={24}
                height={32}
                rx={4}
                fill={colors.work}
            />
            <Stroke d="M123 113h34" color={colors.rest} width={6} />
            <Stroke
                d="M170 113h34"
                color={colors.muted}
                width={4}
                strokeDasharray="0.1 10"
            />
            <G transform="translate(160 106) rotate(28)">
                <Path d="M0 0l-9-18h18z" fill={colors.muted} />
                <Rect
                    x={-9}
                    y={-76}
                    width={18}
                    height={56}
                    fill={colors.rest}
                />
                <Stroke
                    d="M0-68v40"
                    color={colors.card}
                    width={2}
                    opacity={0.6}
                />
                <Path
                    d="M-9-78v-7a5 5 0 0 1 5-5h8a5 5 0 0 1 5 5v7z"
                    fill={colors.brand}
                />
            </G>
        </>
    );
}
