import { DAY, HOUR } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenScreen } from '../../lib/navigation';
import { ListRow, RowCard, useFormat } from '../design-system';
import { Timeline, TimelineLegend } from '../timeline';
import { useMoment } from './use-moment';

/** The record's last 24 hours, up to a full hour so that the axis has round times. */
function LastHours({ timeline: { activities, recordedUntil } }) {
    const end = Math.ceil(recordedUntil / HOUR) * HOUR;

    return (
        <View className="gap-2 px-3.5 pb-3">
            <Timeline activities={activities} end={end} start={end - DAY} />
            <TimelineLegend />
        </View>
    );
}

/** The way to the recorded days, and the driving that the figures come from. */
export function DrivingCard({ timeline, outlook: { left, freshness } }) {
    const { t } = useTranslation();
    const { duration } = useFormat();
    const moment = useMoment();
    const open = useOpenScreen();
    const { driven, untilBreak, dailyLimit, extensionsLeft } = left;
    const isRecent = freshness !== 'stale';

    return (
        <RowCard>
            <>
                <ListRow
                    icon="gauge"
                    onPress={() => open('Analysis')}
                    subtitle={t('home.recordedUntil', {
                        time: moment(timeline.recordedUntil),
                    })}
                    title={t('home.myDays')}
                />
                {isRecent && <LastHours timeline={timeline} />}
            </>
            {isRecent && (
                <ListRow
                    icon="timer"
                    subtitle={t('home.nextBreak.driven', {
                        duration: duration(driven.sinceBreak),
                    })}
                    title={
                        untilBreak > 0
                            ? t('home.nextBreak.title', {
                                  duration: duration(untilBreak),
                              })
                            : t('home.nextBreak.due')
                    }
                />
            )}
            {isRecent && (
                <ListRow
                    icon="truck"
                    subtitle={t('home.dayLimit.extensions', {
                        count: extensionsLeft,
                    })}
                    title={t(
                        left.restInGap.daily_rest
                            ? 'home.dayLimit.sinceRest'
                            : 'home.dayLimit.title',
                        {
                            driven: duration(driven.day),
                            limit: duration(dailyLimit),
                        },
                    )}
                />
            )}
        </RowCard>
    );
}
