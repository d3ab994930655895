import { findingFromApi, unpackActivities } from '@tachomira/contract';
import { explainInfraction } from '@tachomira/hours';
import { bindUnits, describeInfraction } from '@tachomira/locales';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GapRow } from '../analysis/gap-row';
import { Banner, roomFor, RowCard, Text, useFormat } from '../design-system';
import { Remark, SeverityBadge } from '../infractions';
import { Timeline, withMargin } from '../timeline';

/** Written out in full, since a driver acknowledges only what they were shown. */
function Infraction({ infraction, activities, timeZone }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const { title, sentence, source } = describeInfraction(infraction, {
        t,
        format,
        own: true,
    });
    const { stretch, excess } = useMemo(
        () => explainInfraction(findingFromApi(infraction), activities),
        [infraction, activities],
    );

    return (
        <View className="gap-2 p-3.5">
            <View className="flex-row flex-wrap items-start gap-x-2.5 gap-y-1">
                <View style={roomFor(140)}>
                    <Text variant="strong">{title}</Text>
                    <Text variant="caption">
                        {format.dayTime(infraction.occurredAt)}
                    </Text>
                </View>
                <SeverityBadge severity={infraction.severity} />
            </View>
            <Text>{bindUnits(sentence)}</Text>
            <Timeline
                activities={activities}
                excess={excess}
                timeZone={timeZone}
                {...withMargin(stretch)}
            />
            <Text variant="caption">{source}</Text>
        </View>
    );
}

export function Infractions({ content }) {
    const { t } = useTranslation();
    const { infractions, timeZone } = content;
    const activities = useMemo(
        () => unpackActivities(content.activities),
        [content.activities],
    );
    if (infractions.length === 0)
        return <Banner title={t('analysis.empty.unconfirmed')} tone="ok" />;

    return (
        <RowCard
            title={t('analysis.infractionCount', { count: infractions.length })}
        >
            {infractions.map((infraction) => (
                <Infraction
                    activities={activities}
                    infraction={infraction}
                    key={infraction.id}
                    timeZone={timeZone}
                />
            ))}
        </RowCard>
    );
}

export function Gaps({ content: { gaps, timeZone } }) {
    const { t } = useTranslation();
    if (gaps.length === 0) return null;

    return (
        <RowCard title={t('analysis.tabs.gaps')}>
            {gaps.map(({ notes, ...gap }) => (
                <View key={gap.start}>
                    <GapRow gap={gap} timeZone={timeZone} />
                    {notes.map((note) => (
                        <View className="px-3.5 pb-3" key={note.id}>
                            <Remark
                                remark={note}
                                timeZone={timeZone}
                                title={t(
                                    `analysis.gaps.reasons.${note.reason}`,
                                )}
                            />
                        </View>
                    ))}
                </View>
            ))}
        </RowCard>
    );
}
