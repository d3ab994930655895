import { routes } from '@tachomira/contract';
import { bindUnits, describeInfraction } from '@tachomira/locales';
import { useTranslation } from 'react-i18next';
import { Form } from '../../lib/form';
import { useMembership } from '../../lib/session';
import {
    Banner,
    FormSheet,
    Text,
    TextField,
    useFormat,
} from '../design-system';
import { RULE_LESSONS } from '../learn/lesson-links';
import { Comments } from './comments';
import { Explanation } from './explanation';
import { InternationalLink } from './international-link';
import { LessonButton } from './lesson-button';
import { RemarkButtons } from './remark-buttons';
import { ReviewButtons } from './review-buttons';
import { ReviewStatus } from './review-status';
import { SeverityBadge } from './severity-badge';
import { useRemarkForm } from './use-remark-form';

function OpenSheet({ infraction, onClose, activities, timeZone, own }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const draft = useRemarkForm(routes.createComment, infraction.id, {
        text: '',
    });
    const { title, sentenceParts, source } = describeInfraction(infraction, {
        t,
        format,
        own,
    });
    const { onRecord } = infraction;
    const mayReview = useMembership().isManager && onRecord;
    const lessonId = RULE_LESSONS[infraction.ruleCode];

    const footer = (
        <>
            {draft.isOpen && (
                <TextField
                    autoFocus
                    label={t('analysis.comments.label')}
                    multiline
                    name="text"
                />
            )}
            {!draft.isOpen && (
                <ReviewStatus infraction={infraction} timeZone={timeZone} />
            )}
            {mayReview && !draft.isOpen ? (
                <ReviewButtons infraction={infraction} onComment={draft.open} />
            ) : (
                <RemarkButtons
                    addLabel={onRecord && t('analysis.comments.add')}
                    draft={draft}
                    lessonId={lessonId}
                />
            )}
        </>
    );

    return (
        <Form form={draft.form}>
            <FormSheet
                action={<SeverityBadge severity={infraction.severity} />}
                dirty={draft.form.dirty}
                eyebrow={format.dayTime(infraction.occurredAt)}
                footer={footer}
                onClose={onClose}
                open
                title={title}
            >
                <Text>
                    {sentenceParts.map(bindUnits).map((part, index) =>
                        index % 2 ? (
                            <Text key={index} variant="strong">
                                {part}
                            </Text>
                        ) : (
                            part
                        ),
                    )}
                </Text>
                <Explanation
                    activities={activities}
                    infraction={infraction}
                    timeZone={timeZone}
                />
                {!draft.isOpen && (
                    <InternationalLink
                        infraction={infraction}
                        onLeave={onClose}
                    />
                )}
                <Text variant="caption">{source}</Text>
                {mayReview && !draft.isOpen && (
                    <LessonButton
                        className="self-start"
                        lessonId={lessonId}
                        size="sm"
                    />
                )}
                {infraction.unverified && (
                    <Banner icon="shield-alert" tone="soon">
                        {t('analysis.unverified.source')}
                    </Banner>
                )}
                {onRecord && (
                    <Comments infraction={infraction} timeZone={timeZone} />
                )}
            </FormSheet>
        </Form>
    );
}

/**
 * Explains an infraction from the API or a finding of the engine; null closes it. Only one that
 * is on a driver's record can be commented on and reviewed.
 */
export function InfractionSheet({ infraction, ...props }) {
    if (!infraction) return null;
    return (
        <OpenSheet
            infraction={infraction}
            key={`${infraction.ruleCode} ${infraction.occurredAt}`}
            {...props}
        />
    );
}
