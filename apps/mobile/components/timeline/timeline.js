import { View } from 'react-native';
import { useDeviceTimeZone, useFormat } from '../design-system';
import { Axis, DatesAxis } from './axis';
import { Chart } from './chart';
import { visibleActivities } from './geometry';
import { midnightsOf, quartersOf, spansDays } from './ticks';

/** Any stretch of time. `excess` spans turn red, and each of `marks` is a red line. */
export function Timeline({ activities, start, end, excess, marks, timeZone }) {
    const format = useFormat(timeZone);
    const deviceZone = useDeviceTimeZone();
    const span = { start, end };
    const isDated = spansDays(span);
    const ticks = isDated
        ? midnightsOf(span, timeZone ?? deviceZone)
        : quartersOf(span);

    return (
        <View className="gap-1">
            <Chart
                activities={visibleActivities(activities, span)}
                excess={excess}
                marks={marks}
                ticks={ticks}
                {...span}
            />
            {isDated ? (
                <DatesAxis
                    label={format.shortDate}
                    midnights={ticks}
                    {...span}
                />
            ) : (
                <Axis labels={[...ticks, end].map(format.time)} />
            )}
        </View>
    );
}
