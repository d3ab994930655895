import { dateOf, LIMITS } from '@tachomira/hours';
import { bindUnits } from '@tachomira/locales';
import { useTranslation } from 'react-i18next';
import { joinLines, ListRow, useFormat } from '../design-system';
import { useMoment } from './use-moment';

function stageOf(kind, startBy, { now, holdsAt, freshness, left }) {
    const { current, pause } = left;
    const isNeeded = pause?.needs === kind || startBy <= holdsAt;
    const isCurrent = freshness === 'current';

    if (isCurrent && isNeeded && current.type === 'rest') {
        return { stage: 'underWay', time: current.start };
    }
    if (startBy >= now) return { stage: 'startBy', time: startBy };
    const dueAtBest = left.restInGap[kind]?.startBy;
    if (dueAtBest > holdsAt) return { stage: 'unrecorded', tone: 'soon' };
    // Older figures cannot say whether it has been taken since.
    return {
        stage: 'wasDue',
        time: dueAtBest ?? startBy,
        tone: isCurrent ? 'bad' : 'neutral',
    };
}

function RestRow({ kind, icon, startBy, facts, advice, outlook }) {
    const { t } = useTranslation();
    const moment = useMoment(outlook.timeZone);
    const { stage, time, tone } = stageOf(kind, startBy, outlook);

    if (stage === 'unrecorded') {
        return (
            <ListRow
                icon={icon}
                subtitle={t('home.restInGap')}
                title={t(`home.${kind}.unrecorded`)}
                tone={tone}
            />
        );
    }
    return (
        <ListRow
            icon={icon}
            subtitle={joinLines(
                stage === 'startBy' && advice,
                facts.map(bindUnits).join(' · '),
            )}
            title={t(`home.${kind}.${stage}`, { time: moment(time) })}
            tone={tone}
        />
    );
}

/** The latest start counts on a reduction where one is left, so the driver is told how to keep it. */
function useFullRestAdvice({
    left: { dailyRest, current },
    now,
    timeZone,
    freshness,
}) {
    const { t } = useTranslation();
    const moment = useMoment(timeZone);
    const { startBy, minutes, split, crew } = dailyRest;
    if (split || crew || minutes === LIMITS.dailyRest) return null;

    const fullBy = startBy + minutes - LIMITS.dailyRest;
    if (fullBy >= now)
        return t('home.daily_rest.fullBy', { time: moment(fullBy) });
    const mayHaveBegun = freshness !== 'current' || current.type === 'rest';
    return !mayHaveBegun && t('home.daily_rest.onlyReduced');
}

export function DailyRestRow({ outlook }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { dailyRest, lastDailyRest, reductionsLeft, restInGap } =
        outlook.left;
    const advice = useFullRestAdvice(outlook);
    const last = lastDailyRest
        ? t('home.daily_rest.last', {
              duration: format.duration(lastDailyRest.minutes),
          })
        : t('home.daily_rest.none');
    const facts = [
        restInGap.daily_rest ? t('home.daily_rest.unrecorded') : last,
        t('home.daily_rest.reductions', { count: reductionsLeft }),
    ];

    return (
        <RestRow
            advice={advice}
            facts={facts}
            icon="moon"
            kind="daily_rest"
            outlook={outlook}
            startBy={dailyRest.startBy}
        />
    );
}

export function WeeklyRestRow({ outlook }) {
    const { t } = useTranslation();
    const format = useFormat();
    const { weeklyRest, compensation } = outlook.left;
    // Due at the end of a Sunday in UTC, which further east would read as Monday.
    const debts = compensation.map(({ minutes, dueAt }) =>
        t('home.weekly_rest.owed', {
            duration: format.duration(minutes),
            date: format.day(dateOf(dueAt, 'UTC')),
        }),
    );
    const facts = [
        t('home.weekly_rest.atLeast', {
            duration: format.duration(weeklyRest.minutes),
        }),
        ...(debts.length > 0 ? debts : [t('home.weekly_rest.nothingOwed')]),
    ];

    return (
        <RestRow
            facts={facts}
            icon="calendar-days"
            kind="weekly_rest"
            outlook={outlook}
            startBy={weeklyRest.startBy}
        />
    );
}
