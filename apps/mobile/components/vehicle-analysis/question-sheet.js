import { routes, VEHICLE_REASONS } from '@tachomira/contract';
import { HOUR, toIso } from '@tachomira/hours';
import { Form } from '../../lib/form';
import { Note, NoteFields } from '../analysis';
import { FactRow, FormSheet, Rows, Text, joinLines } from '../design-system';
import { RemarkButtons, useRemarkForm } from '../infractions';
import { Timeline, withMargin } from '../timeline';
import { useWords } from './use-words';

/** The cards before and after, whose holders are the first to ask. */
function Neighbours({ question, report }) {
    const { t, format, holder } = useWords(report.timeZone);
    const atWheel = report.stints.filter(({ slot }) => slot === 'driver');
    const before = atWheel.findLast(({ end }) => end <= question.start);
    const after = atWheel.find(({ start }) => start >= question.end);
    const describe = (stint, time) =>
        joinLines(holder(stint), format.dateTime(time));

    return (
        <Rows>
            {before && (
                <FactRow
                    label={t('vehicleAnalysis.cardBefore')}
                    value={describe(before, before.end)}
                />
            )}
            {after && (
                <FactRow
                    label={t('vehicleAnalysis.cardAfter')}
                    value={describe(after, after.start)}
                />
            )}
        </Rows>
    );
}

function Explanation({ question, report }) {
    const { t } = useWords();

    return (
        <>
            <Text>
                {question.out
                    ? t('vehicleAnalysis.outOfScope')
                    : t(`vehicleAnalysis.kinds.${question.kind}.text`)}
            </Text>
            {question.kind === 'card' && (
                <Rows>
                    <FactRow
                        isCode
                        label={t('fleet.form.cardNumber')}
                        value={question.cardNumber}
                    />
                </Rows>
            )}
            {['driving', 'distance'].includes(question.kind) && (
                <Neighbours question={question} report={report} />
            )}
        </>
    );
}

/** What happened, why an inspector would ask, and the manager's answer. */
export function QuestionSheet({ question, vehicleId, report, onClose }) {
    const { timeZone } = report;
    const { t, format, questionTitle } = useWords(timeZone);
    const { kind, start, end, cardNumber } = question;
    const draft = useRemarkForm(routes.createVehicleNote, vehicleId, {
        kind,
        start: toIso(start),
        cardNumber,
        reason: '',
        text: '',
    });
    const nameOf = (reason) => t(`vehicleAnalysis.reasons.${reason}`);
    const isDriving = kind === 'driving';

    return (
        <Form form={draft.form}>
            <FormSheet
                dirty={draft.form.dirty}
                eyebrow={format.period(start, end)}
                footer={
                    <RemarkButtons
                        addLabel={
                            question.notes.length > 0
                                ? t('vehicleAnalysis.note.another')
                                : t('vehicleAnalysis.note.add')
                        }
                        draft={draft}
                        lessonId="card"
                    />
                }
                onClose={onClose}
                open
                title={
                    isDriving
                        ? t('vehicleAnalysis.withoutCardFor', {
                              duration: format.duration(question.minutes),
                          })
                        : questionTitle(question)
                }
            >
                <Timeline
                    activities={report.activities}
                    excess={isDriving && !question.out ? [{ start, end }] : []}
                    timeZone={timeZone}
                    {...withMargin({ start: start - HOUR, end: end + HOUR })}
                />
                {draft.isOpen ? (
                    <NoteFields
                        hint={t('vehicleAnalysis.note.hint')}
                        label={t('vehicleAnalysis.note.reason')}
                        nameOf={nameOf}
                        reasons={VEHICLE_REASONS}
                    />
                ) : (
                    <Explanation question={question} report={report} />
                )}
                {question.notes.map((note) => (
                    <Note
                        deleteMessage={t('vehicleAnalysis.note.deleteMessage')}
                        deleteRoute={routes.deleteVehicleNote}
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
