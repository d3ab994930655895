import { DAY } from '@tachomira/hours';
import { View } from 'react-native';
import { useFormat } from '../design-system';
import { Axis } from './axis';
import { Chart } from './chart';
import { visibleActivities } from './geometry';

function tickLabels({ start, end }, format) {
    const length = end - start;
    const dayLabel =
        length > 4 * DAY
            ? format.shortDate
            : (minute) => format.weekdayTime(minute).replace(' ', '\n');
    const label = length > 2 * DAY ? dayLabel : format.time;
    return [0, 1, 2, 3, 4].map((quarter) =>
        label(start + Math.round((length * quarter) / 4)),
    );
}

/** Any stretch of time. `excess` spans turn red, and each of `marks` is a red line. */
export function Timeline({ activities, start, end, excess, marks, timeZone }) {
    const format = useFormat(timeZone);
    const visible = visibleActivities(activities, { start, end });

    return (
        <View className="gap-1">
            <Chart
                activities={visible}
                end={end}
                excess={excess}
                marks={marks}
                start={start}
            />
            <Axis labels={tickLabels({ start, end }, format)} />
        </View>
    );
}
