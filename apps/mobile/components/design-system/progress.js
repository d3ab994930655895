import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TONES, useColors } from './theme';

const RING_WIDTH = 10;

const clamp = (value) => Math.min(1, Math.max(0, value || 0));

/** Without a label it repeats a figure that stands beside it, and screen readers skip it. */
const describe = (label, share) =>
    label
        ? {
              accessible: true,
              role: 'progressbar',
              'aria-label': label,
              'aria-valuemin': 0,
              'aria-valuemax': 100,
              'aria-valuenow': Math.round(share * 100),
          }
        : { 'aria-hidden': true };

export function ProgressBar({ value, label, tone = 'brand', className = '' }) {
    const backgroundColor = useColors()[TONES[tone].color];
    const share = clamp(value);

    return (
        <View
            className={`bg-alt h-1.5 self-stretch overflow-hidden rounded-full ${className}`}
            {...describe(label, share)}
        >
            <View
                className="h-full rounded-full"
                style={{ backgroundColor, width: `${share * 100}%` }}
            />
        </View>
    );
}

export function RingGauge({
    value,
    label,
    tone = 'brand',
    size = 96,
    children,
}) {
    const colors = useColors();
    const share = clamp(value);
    const centre = size / 2;
    const radius = centre - RING_WIDTH / 2;
    const length = 2 * Math.PI * radius;
    const ring = {
        cx: centre,
        cy: centre,
        r: radius,
        fill: 'none',
        strokeWidth: RING_WIDTH,
    };

    return (
        <View {...describe(label, share)}>
            <Svg height={size} width={size}>
                <Circle {...ring} stroke={colors.alt} />
                {share > 0 && (
                    <Circle
                        {...ring}
                        stroke={colors[TONES[tone].color]}
                        strokeDasharray={`${share * length} ${length}`}
                        strokeLinecap="round"
                        transform={`rotate(-90 ${centre} ${centre})`}
                    />
                )}
            </Svg>
            <View className="absolute inset-0 items-center justify-center">
                {children}
            </View>
        </View>
    );
}
