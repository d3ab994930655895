import { LIMITS, toMinutes } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, ProgressBar, roomFor, Text, useFormat } from '../design-system';

function Subtotal({ label, minutes, limit, format }) {
    const { t } = useTranslation();
    const isOver = minutes > limit;

    return (
        <View accessible className="justify-end gap-0.5" style={roomFor(124)}>
            <Text variant="note">{label}</Text>
            <View className="flex-row items-center gap-1">
                {isOver && <Icon color="bad" name="triangle-alert" size={13} />}
                <Text
                    className="shrink"
                    tone={isOver ? 'bad' : 'text'}
                    variant="mono"
                >
                    {t('rules.figures', {
                        measured: format.hours(minutes),
                        limit: format.hours(limit),
                    })}
                </Text>
            </View>
            <ProgressBar
                className="mt-1"
                tone={isOver ? 'bad' : 'brand'}
                value={minutes / limit}
            />
        </View>
    );
}

/** A week's driving against 56 and 90 hours. The law's week runs from Monday to Sunday in UTC. */
export function WeekRow({ week }) {
    const { t } = useTranslation();
    const format = useFormat('UTC');
    const dates = format.range(week.start, toMinutes(week.end) - 1);

    return (
        <View className="border-line bg-page/60 gap-1.5 border-t px-3.5 py-3">
            <Text variant="eyebrow">{t('analysis.week.title', { dates })}</Text>
            <View className="flex-row flex-wrap gap-3">
                <Subtotal
                    format={format}
                    label={t('analysis.week.driving')}
                    limit={LIMITS.weeklyDriving}
                    minutes={week.driving}
                />
                <Subtotal
                    format={format}
                    label={t('analysis.week.fortnight')}
                    limit={LIMITS.fortnightlyDriving}
                    minutes={week.fortnightDriving}
                />
            </View>
        </View>
    );
}
