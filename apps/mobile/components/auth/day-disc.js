import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../design-system';

const SIZE = 232;
const RIM = 114;
const TRACK = 56;
const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const THICKNESS = { driving: 38, work: 24, available: 14, rest: 5 };

/** A lawful day, as `[activity, from hour, to hour]`. */
const DAY = [
    ['rest', 0, 5.5],
    ['work', 5.5, 6],
    ['driving', 6, 10.25],
    ['rest', 10.25, 11],
    ['driving', 11, 13],
    ['available', 13, 13.75],
    ['work', 13.75, 14.5],
    ['driving', 14.5, 17],
    ['rest', 17, 24],
];

function point(hour, radius) {
    const angle = (hour / 12) * Math.PI;
    return `${(radius * Math.sin(angle)).toFixed(2)} ${(-radius * Math.cos(angle)).toFixed(2)}`;
}

const arc = (from, to, radius) =>
    `M${point(from, radius)} A${radius} ${radius} 0 0 1 ${point(to, radius)}`;

const TICKS = HOURS.map(
    (hour) =>
        `M${point(hour, RIM - 4)} L${point(hour, RIM - (hour % 6 ? 9 : 14))}`,
).join(' ');

/** An ornament: a working day drawn as on a paper tachograph chart. It lies `on` a card or the page. */
export function DayDisc({ size = SIZE, on = 'card' }) {
    const colors = useColors();
    const face = on === 'card' ? colors.page : colors.card;

    return (
        <View aria-hidden>
            <Svg
                width={size}
                height={size}
                viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}
            >
                <Circle r={RIM} fill={face} stroke={colors.line} />
                <Circle r={18} fill={colors[on]} stroke={colors.line} />
                <Path
                    d={TICKS}
                    stroke={colors.edge}
                    strokeWidth={1.5}
                    strokeLinecap="round"
                />
                {DAY.map(([type, from, to]) => (
                    <Path
                        key={from}
                        d={arc(from, to, TRACK + THICKNESS[type] / 2)}
                        fill="none"
                        stroke={colors[type]}
                        strokeWidth={THICKNESS[type]}
                    />
                ))}
            </Svg>
        </View>
    );
}
