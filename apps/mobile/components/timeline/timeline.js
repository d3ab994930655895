import { DAY, sumActivities } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../design-system';
import { Axis } from './axis';
import { Chart } from './chart';
import { describeTotals } from './describe-totals';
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
export function Timeline({
    activities,
    start,
    end,
    excess,
    marks,
    timeZone,
    axis = true,
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const visible = visibleActivities(activities, { start, end });
    const totals = describeTotals(sumActivities(visible), { t, format });

    return (
        <View
            accessible
            aria-label={t('analysis.timeline', { totals })}
            className="gap-1"
            role="img"
        >
            <Chart
                activities={visible}
                end={end}
                excess={excess}
                marks={marks}
                start={start}
            />
            {axis && <Axis labels={tickLabels({ start, end }, format)} />}
        </View>
    );
}
