import { RULES } from '@tachomira/hours';
import { describeInfraction } from '@tachomira/locales';
import { useTranslation } from 'react-i18next';
import { ListRow, useFormat } from '../design-system';
import { SeverityBadge } from './severity-badge';

const TOPIC_ICONS = {
    breaks: 'timer',
    driving: 'truck',
    daily_rest: 'moon',
    weekly_rest: 'calendar-days',
    working_time: 'hammer',
};

/** `as` draws it as another kind of row, such as a CheckRow. */
export function InfractionRow({
    infraction,
    timeZone,
    as: Row = ListRow,
    ...row
}) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const { title, figures } = describeInfraction(infraction, { t, format });
    const { commentCount } = infraction;
    const facts = [
        format.date(infraction.occurredAt),
        figures,
        infraction.unverified && t('analysis.unverified.mark'),
        infraction.reviewedAt && t('analysis.review.reviewed'),
        commentCount > 0 &&
            t('analysis.comments.count', { count: commentCount }),
    ];

    return (
        <Row
            icon={
                Row === ListRow
                    ? TOPIC_ICONS[RULES[infraction.ruleCode].topic]
                    : null
            }
            subtitle={facts.filter(Boolean).join(' · ')}
            title={title}
            trailing={<SeverityBadge severity={infraction.severity} />}
            {...row}
        />
    );
}
