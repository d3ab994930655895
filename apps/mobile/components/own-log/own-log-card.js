import { DAY } from '@tachomira/hours';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportError } from '../../lib/crash-reports';
import { useOpenScreen } from '../../lib/navigation';
import { useNotificationPermission } from '../../lib/notifications/use-permission';
import { switchActivity } from '../../lib/own-log';
import { useMembership } from '../../lib/session';
import { ListRow, RowCard } from '../design-system';
import { useMoment } from '../home/use-moment';
import { ActivitySwitch } from './activity-switch';
import { AnswerSheet, useGapQuestion } from './answer-sheet';
import { LogSheet } from './log-sheet';
import { useSaveLog } from './use-save-log';

/** The row that opens the whole log says what is most worth knowing of it. */
function describeLog({ running, entries, recordGaps }, { t, moment }) {
    const correct = entries.length > 0 && t('home.log.correct');

    if (running) {
        const time = moment(running.start);
        return {
            title: t(`home.log.running.${running.type}`, { time }),
            subtitle: correct,
        };
    }
    if (recordGaps.length > 0) {
        return {
            title: t('home.log.gap.count', { count: recordGaps.length }),
            subtitle: correct,
        };
    }
    return correct && { title: correct };
}

export function OwnLogCard({ timeline, outlook }) {
    const { t } = useTranslation();
    const moment = useMoment();
    const open = useOpenScreen();
    const save = useSaveLog();
    const questionAbout = useGapQuestion(outlook);
    const wantsAlerts = useMembership().user?.notifications.breaks;
    const { permission, ask } = useNotificationPermission();
    const [asked, setAsked] = useState(null);
    const [isLogOpen, setIsLogOpen] = useState(false);
    const { entries, running, assumed, longHole, now } = outlook;
    const lateTaps = assumed.filter(({ end }) => end > now - DAY);
    const logRow = describeLog(outlook, { t, moment });

    function tap(type) {
        // The tachograph's clock may be ahead of the phone's.
        save(
            switchActivity(
                entries,
                type,
                Math.max(now, timeline.recordedUntil),
            ),
        );
        if (longHole) setAsked(longHole);
        if (wantsAlerts && permission === 'undetermined' && !running)
            ask().catch(reportError);
    }

    return (
        <>
            <RowCard title={t(running ? 'home.log.title' : 'home.log.start')}>
                <ActivitySwitch onChange={tap} value={running?.type} />
                {logRow && (
                    <ListRow
                        icon="pencil"
                        onPress={() => setIsLogOpen(true)}
                        {...logRow}
                    />
                )}
                {lateTaps.map((hole) => (
                    <ListRow
                        icon="circle-question-mark"
                        key={hole.start}
                        onPress={() => setAsked(hole)}
                        subtitle={t('home.log.gap.assumed')}
                        title={questionAbout(hole)}
                    />
                ))}
                {running && !(wantsAlerts && permission === 'granted') && (
                    <ListRow
                        icon="bell"
                        onPress={() =>
                            open('SettingsSection', {
                                section: 'notifications',
                            })
                        }
                        title={t('home.log.alertsOff')}
                    />
                )}
            </RowCard>
            {asked && (
                <AnswerSheet
                    gap={asked}
                    onClose={() => setAsked(null)}
                    outlook={outlook}
                />
            )}
            {isLogOpen && (
                <LogSheet
                    onClose={() => setIsLogOpen(false)}
                    outlook={outlook}
                    timeline={timeline}
                />
            )}
        </>
    );
}
