import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { correctEntry, earliestStart, removeEntry } from '../../lib/own-log';
import { Button, ButtonRow, Sheet } from '../design-system';
import { ActivityChoice, TimeStepper } from './entry-fields';
import { useSaveLog } from './use-save-log';

/** Changes what an entry was and when it began, or removes it. Mount it while it is open. */
export function EntrySheet({
    entry,
    timeline,
    outlook: { entries, now },
    onClose,
}) {
    const { t } = useTranslation();
    const save = useSaveLog();
    const [type, setType] = useState(entry.type);
    const [start, setStart] = useState(entry.start);

    function finish(changed) {
        save(changed);
        onClose();
    }

    const buttons = (
        <ButtonRow>
            <Button
                icon="trash-2"
                onPress={() => finish(removeEntry(entries, entry))}
                variant="danger"
            >
                {t('home.log.entry.remove')}
            </Button>
            <Button
                onPress={() =>
                    finish(correctEntry(entries, entry, { type, start }))
                }
            >
                {t('common.save')}
            </Button>
        </ButtonRow>
    );

    return (
        <Sheet
            eyebrow={t('home.log.title')}
            footer={buttons}
            onClose={onClose}
            open
            title={t('home.log.entry.title')}
        >
            <ActivityChoice onChange={setType} value={type} />
            <TimeStepper
                label={t('home.log.entry.start')}
                max={entry.end ? entry.end - 1 : now}
                min={earliestStart(entries, entry, timeline)}
                onChange={setStart}
                value={start}
            />
        </Sheet>
    );
}
