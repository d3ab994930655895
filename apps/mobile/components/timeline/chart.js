import { clipActivities, countedType, sumActivities } from '@tachomira/hours';
import { BAR_HEIGHTS } from '@tachomira/theme';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { useColors, useFormat } from '../design-system';
import { CHART_HEIGHT, barsPath } from './geometry';
import { Grow } from './grow';
import { Hatch } from './hatch';
import { quartersOf } from './ticks';

/** The chart in words, for screen readers: "Driving: 8 h 43 min, Rest: 15 h 17 min". */
function useDescription(activities) {
    const { t } = useTranslation();
    const format = useFormat();

    const totals = Object.entries(sumActivities(activities))
        .filter(([, minutes]) => minutes > 0)
        .map(
            ([type, minutes]) =>
                `${t(`analysis.activity.${type}`)}: ${format.duration(minutes)}`,
        )
        .join(', ');
    return t('analysis.timeline', { totals });
}

export function Chart({
    activities,
    start,
    end,
    excess = [],
    marks = [],
    ticks = quartersOf({ start, end }),
}) {
    const colors = useColors();
    const description = useDescription(activities);
    const share = (minutes) => `${(100 * minutes) / (end - start)}%`;
    const band = (span) => ({
        x: share(span.start - start),
        width: share(span.end - span.start),
    });
    const ofType = (type) =>
        activities.filter((activity) => countedType(activity) === type);

    const unknown = ofType('unknown');
    const layers = [
        ...Object.keys(BAR_HEIGHTS).map((type) => [type, ofType(type)]),
        ['bad', excess.flatMap((span) => clipActivities(activities, span))],
    ].filter(([, bars]) => bars.length > 0);

    return (
        <View accessible aria-label={description} role="img">
            <View className="absolute inset-0">
                <Svg height={CHART_HEIGHT} width="100%">
                    {ticks.map((minute) => (
                        <Rect
                            fill={colors.line}
                            height="100%"
                            key={minute}
                            width={1}
                            x={share(minute - start)}
                        />
                    ))}
                    {excess.map((span) => (
                        <Rect
                            fill={colors.bad}
                            height="100%"
                            key={span.start}
                            opacity={0.18}
                            {...band(span)}
                        />
                    ))}
                    {unknown.length > 0 && <Hatch bands={unknown.map(band)} />}
                </Svg>
            </View>
            <Grow>
                <Svg
                    height={CHART_HEIGHT}
                    preserveAspectRatio="none"
                    viewBox={`0 0 ${end - start} ${CHART_HEIGHT}`}
                    width="100%"
                >
                    {layers.map(([color, bars]) => (
                        <Path
                            d={barsPath(bars, start)}
                            fill={colors[color]}
                            key={color}
                        />
                    ))}
                </Svg>
            </Grow>
            {[...new Set(marks)].map((minute) => (
                <View
                    className="bg-bad absolute -top-1 bottom-0 -ml-px w-0.5"
                    key={minute}
                    style={{ left: share(minute - start) }}
                />
            ))}
        </View>
    );
}
