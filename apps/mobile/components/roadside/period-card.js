import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useOpenScreen } from '../../lib/navigation';
import { GapRow } from '../analysis/gap-row';
import { ListRow, RowCard, Text, useFormat } from '../design-system';
import { InfractionRow } from '../infractions';
import { GAP_LESSON } from '../learn/lesson-links';
import { DayGrid } from './day-grid';
import { describeCauses } from './describe-period';

/** Gaps that no rule hangs on can come daily, and would bury the rest. */
const LATEST_GAPS_SHOWN = 2;

const ABOUT_GAPS = ['Lesson', { lessonId: GAP_LESSON }];
const REMEDIES = {
    stale: { icon: 'clock', target: ['ReadCard'] },
    unverified: { icon: 'shield-alert', target: ['ReadCard'] },
    missing_days: { icon: 'calendar', target: ABOUT_GAPS },
    unconfirmed: { icon: 'circle-question-mark', target: ABOUT_GAPS },
};

/** A period's days, then its infractions, what leaves its verdict in doubt, and its gaps. */
export function PeriodCard({ period, check, note, onExplain, ...heading }) {
    const { t } = useTranslation();
    const format = useFormat();
    const open = useOpenScreen();
    const [showsAllGaps, setShowsAllGaps] = useState(false);
    const gaps = period.gaps.filter(
        ({ ruleCodes }, index, all) =>
            showsAllGaps ||
            ruleCodes.length > 0 ||
            index >= all.length - LATEST_GAPS_SHOWN,
    );
    const hiddenGaps = period.gaps.length - gaps.length;

    return (
        <RowCard {...heading}>
            <View className="gap-2 px-3.5 pb-3 pt-2.5">
                <DayGrid days={period.days} />
                {note && <Text variant="caption">{note}</Text>}
            </View>
            {period.infractions.map((infraction) => (
                <InfractionRow
                    infraction={infraction}
                    key={`${infraction.ruleCode} ${infraction.occurredAt}`}
                    onPress={() => onExplain(infraction)}
                />
            ))}
            {describeCauses(period, check, { t, format }).map(
                ({ cause, title, advice }) => (
                    <ListRow
                        icon={REMEDIES[cause].icon}
                        key={cause}
                        onPress={() => open(...REMEDIES[cause].target)}
                        subtitle={advice}
                        title={title}
                        tone="soon"
                    />
                ),
            )}
            {gaps.map((gap) => (
                <GapRow gap={gap} key={gap.start} />
            ))}
            {hiddenGaps > 0 && (
                <ListRow
                    chevron={false}
                    icon="chevron-down"
                    onPress={() => setShowsAllGaps(true)}
                    title={t('roadside.moreGaps', { count: hiddenGaps })}
                    tone="brand"
                />
            )}
        </RowCard>
    );
}
