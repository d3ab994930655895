import { countedType } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Banner,
    RowCard,
    Rows,
    Sheet,
    Text,
    useFormat,
} from '../design-system';
import { InfractionRow, InfractionSheet } from '../infractions';
import { PeriodRow, Timeline } from '../timeline';
import { Totals } from './totals';

const FLAGS = ['manual', 'crew', 'ferry', 'out'];

function Activities({ activities, format }) {
    const { t } = useTranslation();
    const plates = [...new Set(activities.map(({ plate }) => plate))].filter(
        Boolean,
    );

    return (
        <>
            {plates.length === 1 && (
                <Text variant="eyebrow">
                    {t('analysis.vehicle', { plate: plates[0] })}
                </Text>
            )}
            <Rows>
                {activities.map((activity) => (
                    <PeriodRow
                        figure={format.hours(activity.end - activity.start)}
                        key={activity.start}
                        notes={[
                            plates.length > 1 && activity.plate,
                            ...FLAGS.map(
                                (flag) =>
                                    activity[flag] &&
                                    t(`analysis.flags.${flag}`),
                            ),
                        ]}
                        time={format.timeRange(activity.start, activity.end)}
                        title={t(`analysis.activity.${countedType(activity)}`)}
                    />
                ))}
            </Rows>
        </>
    );
}

export function DaySheet({
    day,
    activities,
    timeZone,
    own,
    onClose,
    children,
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const [openId, setOpenId] = useState(null);

    return (
        <Sheet
            eyebrow={format.zoneName()}
            onClose={onClose}
            open
            title={format.longDay(day.date)}
        >
            <Timeline
                activities={day.activities}
                end={day.end}
                excess={day.excess}
                marks={day.marks}
                start={day.start}
                timeZone={timeZone}
            />
            <Totals totals={day.totals} />
            {day.unverified && (
                <Banner icon="shield-alert" tone="soon">
                    {t('analysis.unverified.source')}
                </Banner>
            )}
            {day.infractions.length > 0 && (
                <RowCard>
                    {day.infractions.map((infraction) => (
                        <InfractionRow
                            infraction={infraction}
                            key={infraction.id}
                            onPress={() => setOpenId(infraction.id)}
                            timeZone={timeZone}
                        />
                    ))}
                </RowCard>
            )}
            {children}
            <Activities activities={day.activities} format={format} />
            <InfractionSheet
                activities={activities}
                infraction={day.infractions.find(({ id }) => id === openId)}
                onClose={() => setOpenId(null)}
                own={own}
                timeZone={timeZone}
            />
        </Sheet>
    );
}
