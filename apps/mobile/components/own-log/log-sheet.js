import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
    Button,
    ConfirmSheet,
    ListRow,
    Rows,
    Sheet,
    Text,
    useFormat,
} from '../design-system';
import { useMoment } from '../home/use-moment';
import { ACTIVITY_ICONS } from './activities';
import { AnswerSheet } from './answer-sheet';
import { EntrySheet } from './entry-sheet';
import { useSaveLog } from './use-save-log';

/** An entry of the log, or a gap, which has no `type`. */
function PeriodRow({ period: { type, start, end }, now, onPress }) {
    const { t } = useTranslation();
    const format = useFormat();
    const moment = useMoment();

    return (
        <ListRow
            chevron
            icon={ACTIVITY_ICONS[type] ?? 'circle-dashed'}
            onPress={onPress}
            subtitle={
                end
                    ? format.period(start, end)
                    : t('home.log.since', { time: moment(start) })
            }
            title={
                type
                    ? t(`analysis.activity.${type}`)
                    : t('home.log.gap.unrecorded')
            }
            tone={type ? 'neutral' : 'soon'}
            trailing={
                <Text variant="code">
                    {format.hours(Math.max(0, (end ?? now) - start))}
                </Text>
            }
        />
    );
}

/** The whole log and the gaps that it could fill, newest first. Mount it while it is open. */
export function LogSheet({ timeline, outlook, onClose }) {
    const { t } = useTranslation();
    const save = useSaveLog();
    const [chosen, setChosen] = useState(null);
    const [isClearing, setIsClearing] = useState(false);
    const { entries, assumed, longHole, recordGaps, now } = outlook;
    const periods = [...entries, ...assumed, ...recordGaps, longHole]
        .filter(Boolean)
        .sort((a, b) => b.start - a.start);
    const editor = { outlook, onClose: () => setChosen(null) };

    if (chosen?.type) {
        return <EntrySheet entry={chosen} timeline={timeline} {...editor} />;
    }
    if (chosen) return <AnswerSheet gap={chosen} {...editor} />;

    function clear() {
        save([]);
        onClose();
    }

    const clearButton = entries.length > 0 && (
        <Button
            icon="trash-2"
            onPress={() => setIsClearing(true)}
            variant="danger"
        >
            {t('home.log.clear.button')}
        </Button>
    );

    return (
        <Sheet
            footer={clearButton}
            onClose={onClose}
            open
            title={t('home.log.title')}
        >
            <Text variant="caption">{t('home.log.about')}</Text>
            <Rows>
                {periods.map((period) => (
                    <PeriodRow
                        key={period.start}
                        now={now}
                        onPress={() => setChosen(period)}
                        period={period}
                    />
                ))}
            </Rows>
            {periods.length === 0 && <Text>{t('home.log.empty')}</Text>}
            <ConfirmSheet
                confirmLabel={t('common.clear')}
                message={t('home.log.clear.message')}
                onClose={() => setIsClearing(false)}
                onConfirm={clear}
                open={isClearing}
                title={t('home.log.clear.title')}
            />
        </Sheet>
    );
}
