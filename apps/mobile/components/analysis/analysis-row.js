import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Badge, Divider, Icon, Text, useFormat } from '../design-system';
import { InfractionRow } from '../infractions';
import { DayAxis, DayRow, Hatch, TimelineLegend } from '../timeline';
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

function RuleAbove({ follows }) {
    if (follows === 'legend') return null;
    return <Divider className={follows === 'week' ? '' : 'mx-3.5'} />;
}

function BlankDays({ item: { from, to, follows } }) {
    const { t } = useTranslation();
    const format = useFormat();

    return (
        <>
            <RuleAbove follows={follows} />
            <View accessible className="gap-1.5 px-3.5 pb-3.5 pt-2.5">
                <View className="flex-row flex-wrap items-center justify-between gap-x-2.5">
                    <Text variant="strong">
                        {from === to
                            ? format.shortDay(to)
                            : format.range(from, to)}
                    </Text>
                    <Text variant="mono">{t('analysis.noRecord')}</Text>
                </View>
                <Svg height={12} width="100%">
                    <Hatch />
                </Svg>
            </View>
        </>
    );
}

export function UnverifiedMark() {
    const { t } = useTranslation();

    return (
        <View accessible aria-label={t('analysis.unverified.mark')} role="img">
            <Icon color="soon" name="shield-alert" size={16} />
        </View>
    );
}

function DriverDay({ day, ...row }) {
    const { t } = useTranslation();
    const count = day.infractions.length;
    const fault =
        count === 1
            ? t(`rules.${day.infractions[0].ruleCode}.short`)
            : t('analysis.infractionCount', { count });
    const badge = (
        <>
            {day.unverified && <UnverifiedMark />}
            {count > 0 && (
                <Badge icon="triangle-alert" tone="bad">
                    {fault}
                </Badge>
            )}
        </>
    );

    return <DayRow badge={badge} day={day} marks={day.marks} {...row} />;
}

/** One row of any tab. It is memoised so that opening a sheet redraws no chart. */
export const AnalysisRow = memo(function AnalysisRow({
    item,
    timeZone,
    namesZone,
    onOpen,
    Day = DriverDay,
}) {
    const row = { timeZone, onPress: () => onOpen(item.key) };

    switch (item.kind) {
        case 'legend':
            return <Legend namesZone={namesZone} timeZone={timeZone} />;
        case 'day':
            return (
                <>
                    <RuleAbove follows={item.follows} />
                    <Day day={item.day} {...row} />
                </>
            );
        case 'blank':
            return <BlankDays item={item} />;
        case 'week':
            return <WeekRow week={item.week} />;
        case 'infraction':
            return <InfractionRow infraction={item.infraction} {...row} />;
        case 'gap':
            return <GapRow gap={item.gap} {...row} />;
    }
});
