import { useTranslation } from 'react-i18next';
import { Badge, ListRow, Text, useFormat } from '../design-system';

export const rulesAtStake = (ruleCodes, t) =>
    ruleCodes.map((code) => t(`rules.${code}.short`)).join(', ');

/** Time with no record. Where a rule hangs on it, the row asks the question that would settle it. */
export function GapRow({ gap, timeZone, onPress }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const note = gap.notes?.at(-1);
    const rules = rulesAtStake(gap.ruleCodes, t);

    return (
        <ListRow
            icon="circle-dashed"
            onPress={onPress}
            subtitle={
                <>
                    {format.period(gap.start, gap.end)}
                    {rules ? (
                        <Text tone="soon">{`\n${t('analysis.gaps.question', { rules })}`}</Text>
                    ) : null}
                </>
            }
            title={t('analysis.gaps.title', {
                duration: format.duration(gap.minutes),
            })}
            trailing={
                note && (
                    <Badge icon="message-square">
                        {t(`analysis.gaps.reasons.${note.reason}`)}
                    </Badge>
                )
            }
        />
    );
}
