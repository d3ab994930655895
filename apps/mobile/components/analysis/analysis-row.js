import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, Divider, Icon, Text, useFormat } from '../design-system';
import { InfractionRow } from '../infractions';
import { DayAxis, DayRow, TimelineLegend } from '../timeline';
import { GapRow } from './gap-row';
import { WeekRow } from './week-row';

function Legend({ timeZone, namesZone }) {
    const format = useFormat(timeZone);

    return (
        <View className="gap-2 px-3.5 pt-3.5">
            <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-1">
                <TimelineLegend />
                {namesZone && <Text variant="note">{format.zoneName()}</Text>}
            </View>
            <DayAxis />
        </View>
    );
}

function Day({ day, follows, ...row }) {
    const { t } = useTranslation();
    const count = day.infractions.length;
    const fault =
        count === 1
            ? t(`rules.${day.infractions[0].ruleCode}.short`)
            : t('analysis.infractionCount', { count });
    const notes = [
        count > 0 && t('analysis.infractionCount', { count }),
        day.unverified && t('analysis.unverified.mark'),
    ];
    const badge = (
        <>
            {day.unverified && (
                <Icon color="soon" name="shield-alert" size={16} />
            )}
            {count > 0 && (
                <Badge icon="triangle-alert" tone="bad">
                    {fault}
                </Badge>
            )}
        </>
    );

    return (
        <>
            {follows !== 'legend' && (
                <Divider className={follows === 'day' ? 'mx-3.5' : ''} />
            )}
            <DayRow
                badge={badge}
                day={day}
                marks={day.marks}
                note={notes.filter(Boolean).join('. ')}
                {...row}
            />
        </>
    );
}

/** One row of any tab. It is memoised so that opening a sheet redraws no chart. */
export const AnalysisRow = memo(function AnalysisRow({
    item,
    timeZone,
    namesZone,
    onOpen,
}) {
    const row = { timeZone, onPress: () => onOpen(item.key) };

    switch (item.kind) {
        case 'legend':
            return <Legend namesZone={namesZone} timeZone={timeZone} />;
        case 'day':
            return <Day day={item.day} follows={item.follows} {...row} />;
        case 'week':
            return <WeekRow week={item.week} />;
        case 'infraction':
            return <InfractionRow infraction={item.infraction} {...row} />;
        case 'gap':
            return <GapRow gap={item.gap} {...row} />;
    }
});
