import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text, Touchable, useFormat } from '../design-system';
import { Chart } from './chart';
import { describeTotals } from './describe-totals';
import { visibleActivities } from './geometry';

const ROW = 'gap-1.5 px-3.5 pb-3.5 pt-2.5';

/** One calendar day. `figure` replaces its driving time, and `note` tells screen readers what `badge` shows. */
export function DayRow({
    day,
    timeZone,
    badge,
    note,
    figure,
    excess,
    marks,
    onPress,
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const label = [
        format.longDay(day.date),
        describeTotals(day.totals, { t, format }),
        note,
    ]
        .filter(Boolean)
        .join('. ');

    const content = (
        <>
            <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
                <Text className="grow" variant="strong">
                    {format.day(day.date)}
                </Text>
                {badge}
                <Text variant="mono">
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
        </>
    );

    return onPress ? (
        <Touchable
            aria-label={label}
            className={`${ROW} hover:bg-alt/50 web:!-outline-offset-2`}
            onPress={onPress}
        >
            {content}
        </Touchable>
    ) : (
        <View accessible aria-label={label} className={ROW} role="img">
            {content}
        </View>
    );
}
