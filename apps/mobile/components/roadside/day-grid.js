import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg from 'react-native-svg';
import { Text, useFormat, useIsWide } from '../design-system';
import { Hatch } from '../timeline';
import { describeDays, statesIn } from './describe-period';

const COLUMNS = 15;

const FILLS = {
    ok: 'bg-ok/20',
    infraction: 'bg-bad',
    gap: '',
    no_record: 'border-edge border border-dashed',
};

function DayCell({ state, number, className }) {
    const isInfraction = state === 'infraction';

    return (
        <View
            className={`items-center justify-center overflow-hidden ${FILLS[state]} ${className}`}
        >
            {state === 'gap' && (
                <View className="absolute inset-0">
                    <Svg height="100%" width="100%">
                        <Hatch />
                    </Svg>
                </View>
            )}
            <Text tone={isInfraction ? 'inverse' : 'text'} variant="tab">
                {number}
                {isInfraction && '!'}
            </Text>
        </View>
    );
}

function GridRow({ days }) {
    const hasRoomForDates = useIsWide();
    const slots = Array.from({ length: COLUMNS }, (_, column) => days[column]);

    return (
        <View className="flex-row gap-1">
            {slots.map((day, column) => (
                <View className="flex-1" key={column}>
                    {day && (
                        <DayCell
                            className={
                                hasRoomForDates
                                    ? 'rounded-xs min-h-8'
                                    : 'aspect-square rounded-[5px]'
                            }
                            number={
                                hasRoomForDates && Number(day.date.slice(-2))
                            }
                            state={day.state}
                        />
                    )}
                </View>
            ))}
        </View>
    );
}

function Legend({ states }) {
    const { t } = useTranslation();

    return (
        <View className="mt-1.5 flex-row flex-wrap gap-x-3 gap-y-1">
            {states.map((state) => (
                <View className="flex-row items-center gap-1.5" key={state}>
                    <DayCell className="size-3.5 rounded-[4px]" state={state} />
                    <Text variant="note">{t(`roadside.days.${state}`)}</Text>
                </View>
            ))}
        </View>
    );
}

/** A square for each day, oldest first. */
export function DayGrid({ days }) {
    const { t } = useTranslation();
    const format = useFormat();

    return (
        <View
            accessible
            aria-label={describeDays(days, { t, format }).join('. ')}
            className="gap-1"
            role="img"
        >
            <GridRow days={days.slice(0, COLUMNS)} />
            <GridRow days={days.slice(COLUMNS)} />
            {days.some(({ state }) => state !== 'ok') && (
                <Legend states={statesIn(days)} />
            )}
        </View>
    );
}
