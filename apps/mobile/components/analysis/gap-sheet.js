import { GAP_REASONS, routes } from '@tachomira/contract';
import { HOUR, spanToMinutes } from '@tachomira/hours';
import { useTranslation } from 'react-i18next';
import { Form } from '../../lib/form';
import { Banner, FormSheet, Text, useFormat } from '../design-system';
import { RemarkButtons, useRemarkForm } from '../infractions';
import { GAP_LESSON } from '../learn/lesson-links';
import { Timeline, withMargin } from '../timeline';
import { rulesAtStake } from './gap-row';
import { Note, NoteFields } from './notes';

/** The gap between its neighbours. It is drawn whole even where the range cuts it. */
function GapPicture({ gap, activities, timeZone }) {
    const { start, end } = spanToMinutes(gap);
    const margin = Math.max(HOUR, Math.round(gap.minutes / 4));
    const around = [
        ...activities.filter((activity) => activity.end <= start),
        { type: 'unknown', start, end },
        ...activities.filter((activity) => activity.start >= end),
    ];

    return (
        <Timeline
            activities={around}
            timeZone={timeZone}
            {...withMargin({ start: start - margin, end: end + margin })}
        />
    );
}

function Question({ ruleCodes }) {
    const { t } = useTranslation();
    const rules = rulesAtStake(ruleCodes, t);

    return (
        <>
            {rules ? (
                <Banner
                    icon="circle-question-mark"
                    title={t('analysis.gaps.wasRest')}
                    tone="soon"
                >
                    {t('analysis.gaps.atStake', { rules })}
                </Banner>
            ) : (
                <Text>{t('analysis.gaps.nothingAtStake')}</Text>
            )}
            <Text variant="caption">{t('analysis.gaps.advice')}</Text>
        </>
    );
}

/** Notes need a `driverId`: a file that belongs to nobody has no record to keep them on. */
export function GapSheet({ gap, driverId, activities, timeZone, onClose }) {
    const { t } = useTranslation();
    const format = useFormat(timeZone);
    const draft = useRemarkForm(routes.createGapNote, driverId, {
        start: gap.start,
        end: gap.end,
        reason: '',
        text: '',
    });
    const nameOf = (reason) => t(`analysis.gaps.reasons.${reason}`);

    return (
        <Form form={draft.form}>
            <FormSheet
                dirty={draft.form.dirty}
                eyebrow={format.period(gap.start, gap.end)}
                footer={
                    <RemarkButtons
                        addLabel={driverId && t('analysis.gaps.addNote')}
                        draft={draft}
                        lessonId={GAP_LESSON}
                    />
                }
                onClose={onClose}
                open
                title={t('analysis.gaps.title', {
                    duration: format.duration(gap.minutes),
                })}
            >
                <GapPicture
                    activities={activities}
                    gap={gap}
                    timeZone={timeZone}
                />
                {draft.isOpen ? (
                    <NoteFields
                        hint={t('analysis.gaps.noteHint')}
                        label={t('analysis.gaps.reason')}
                        nameOf={nameOf}
                        reasons={GAP_REASONS}
                    />
                ) : (
                    <Question ruleCodes={gap.ruleCodes} />
                )}
                {gap.notes.map((note) => (
                    <Note
                        deleteMessage={t('analysis.gaps.deleteMessage')}
                        deleteRoute={routes.deleteGapNote}
                        key={note.id}
                        note={note}
                        timeZone={timeZone}
                        title={nameOf(note.reason)}
                    />
                ))}
            </FormSheet>
        </Form>
    );
}
