import { Circle, Path, Rect } from 'react-native-svg';
import { Cloud, Ground, Lorry, Stroke } from './shapes';

const PORTHOLES = [122, 142, 162, 182, 202];

export function OpenRoad({ colors }) {
    return (
        <>
            <Cloud colors={colors} transform="translate(30 34)" />
            <Cloud colors={colors} transform="translate(254 52) scale(.8)" />
            <Stroke
                d="M96 50a80 80 0 0 1 128 0"
                color={colors.brand}
                width={7}
                opacity={0.2}
            />
            <Stroke
                d="M96 50a80 80 0 0 1 91-27"
                color={colors.rest}
                width={7}
            />
            <Circle cx={187} cy={23} r={9} fill={colors.work} />
            <Stroke
                d="M56 76h20M44 88h30M60 100h14"
                color={colors.brand}
                opacity={0.4}
            />
            <Ground colors={colors} />
            <Lorry colors={colors} transform="translate(98 59)" />
        </>
    );
}

export function Ferry({ colors }) {
    return (
        <>
            <Cloud colors={colors} transform="translate(34 40)" />
            <Cloud colors={colors} transform="translate(250 26) scale(.8)" />
            <Rect
                x={107}
                y={26}
                width={16}
                height={20}
                rx={3}
                fill={colors.work}
            />
            <Rect
                x={98}
                y={42}
                width={42}
                height={46}
                rx={5}
                fill={colors.muted}
            />
            <Stroke d="M107 54h24M107 67h24" color={colors.card} width={5} />
            <Lorry colors={colors} transform="translate(146 47) scale(.62)" />
            <Path d="M86 84h150l-20 28H98z" fill={colors.brand} />
            {PORTHOLES.map((x) => (
                <Circle key={x} cx={x} cy={96} r={3} fill={colors.card} />
            ))}
            <Stroke
                d="M52 114q9-7 18 0t18 0 18 0 18 0 18 0 18 0 18 0 18 0 18 0 18 0 18 0 18 0"
                color={colors.rest}
                width={5}
            />
        </>
    );
}

export function Checkpoint({ colors }) {
    return (
        <>
            <Cloud colors={colors} transform="translate(36 38)" />
            <Ground colors={colors} />
            <Lorry colors={colors} transform="translate(88 71) scale(.8)" />
            <Stroke d="M208 66v52" color={colors.muted} width={4} />
            <Circle cx={208} cy={46} r={23} fill={colors.rest} />
            <Stroke d="M198 46l7 8 13-15" color={colors.card} width={5} />
            <Path d="M254 92h5l8 25h-21z" fill={colors.work} />
            <Path d="M251 101h11l2 6h-15z" fill={colors.card} />
            <Stroke d="M244 117h25" color={colors.work} />
        </>
    );
}
