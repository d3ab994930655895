import { DAY } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { answerGap } from '../../lib/own-log';
import { Button, Sheet, Text, useFormat } from '../design-system';
import { useMoment } from '../home/use-moment';
import { ActivityChoice, TimeStepper } from './entry-fields';
import { useSaveLog } from './use-save-log';

export function useGapQuestion({ now }) {
    const { t } = useTranslation();
    const moment = useMoment();
    const { dateTime } = useFormat();

    return ({ start, end }) => {
        if (end >= now) return t('home.log.gap.since', { time: moment(start) });
        // Beside a date, a bare time would read as the same night.
        const write = end - start > DAY ? dateTime : moment;
        return t('home.log.gap.between', {
            from: write(start),
            to: write(end),
        });
    };
}

/** Asks what a gap was, one activity after another, until it is filled. Mount it while it is open. */
export function AnswerSheet({ gap, outlook, onClose }) {
    const { t } = useTranslation();
    const format = useFormat();
    const save = useSaveLog();
    const questionAbout = useGapQuestion(outlook);
    const { entries, now, running } = outlook;

    // A gap that nothing follows keeps growing while the sheet is open.
    const [isGrowing] = useState(gap.end >= now && !running);
    const gapEnd = isGrowing ? now : gap.end;
    const [draft, setDraft] = useState({ start: gap.start });
    const { type, start, end = gapEnd } = draft;

    function submit() {
        save(answerGap(entries, { type, start, end }, now));
        if (end < gapEnd) setDraft({ start: end });
        else onClose();
    }

    return (
        <Sheet
            eyebrow={t('analysis.gaps.title', {
                duration: format.duration(gapEnd - start),
            })}
            footer={
                <Button disabled={!type} onPress={submit}>
                    {t('common.save')}
                </Button>
            }
            onClose={onClose}
            open
            title={questionAbout({ start, end: gapEnd })}
        >
            <ActivityChoice
                onChange={(chosen) => setDraft({ ...draft, type: chosen })}
                value={type}
            />
            <TimeStepper
                label={t('home.log.gap.until')}
                max={gapEnd}
                min={start + 1}
                onChange={(time) => setDraft({ ...draft, end: time })}
                value={end}
            />
            <Text variant="caption">{t('home.log.gap.hint')}</Text>
        </Sheet>
    );
}
