import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { roomFor, Text, Touchable, useFormat } from '../design-system';
import { Chart } from './chart';
import { visibleActivities } from './geometry';

const ROW = 'gap-1.5 px-3.5 pb-3.5 pt-2';

/** One calendar day. `figure` replaces its driving time, and `caption` goes under the chart. */
export function DayRow({
    day,
    timeZone,
    badge,
    caption,
    figure,
    excess,
    marks,
    onPress,
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);

    const content = (
        <>
            <View className="flex-row flex-wrap items-start gap-x-2.5">
                <View
                    className="flex-row flex-wrap items-center gap-x-2 gap-y-1"
                    style={roomFor(120)}
                >
                    <Text className="grow py-px" variant="strong">
                        {format.shortDay(day.date)}
                    </Text>
                    {badge}
                </View>
                <Text className="py-[3px]" variant="mono">
                    {figure ??
                        t('analysis.driven', {
                            time: format.hours(day.totals.driving),
                        })}
                </Text>
            </View>
            <Chart
                activities={visibleActivities(day.activities, day)}
                end={day.end}
                excess={excess}
                marks={marks}
                start={day.start}
            />
            {caption ? <Text variant="caption">{caption}</Text> : null}
        </>
    );

    return onPress ? (
        <Touchable
            className={`${ROW} hover:bg-alt/50 web:!-outline-offset-2`}
            onPress={onPress}
        >
            {content}
        </Touchable>
    ) : (
        <View accessible className={ROW}>
            {content}
        </View>
    );
}
