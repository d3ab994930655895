import { useTranslation } from 'react-i18next';
import { ListRow, RowCard, useFormat } from '../design-system';
import { useMoment } from './use-moment';

/** The longest goal reached, and the next that matters. A reduced rest comes with the regular one. */
function goalsInView({ goals, needs }) {
    const reached = goals.filter(({ remaining }) => remaining === 0);
    const needed = goals.find(({ kind }) =>
        [needs, `reduced_${needs}`].includes(kind),
    );
    const ahead = goals.filter(
        ({ remaining }) => remaining >= (needed?.remaining || 1),
    );
    const isReduced = ahead[0]?.kind.startsWith('reduced_');

    return [...reached.slice(-1), ...ahead.slice(0, isReduced ? 2 : 1)];
}

/** During a break or rest: what it counts as so far, and what a longer one would. */
export function PauseCard({ pause }) {
    const { t } = useTranslation();
    const format = useFormat();
    const moment = useMoment();

    return (
        <RowCard
            title={t('home.pause.title', {
                duration: format.duration(pause.minutes),
            })}
        >
            {goalsInView(pause).map(({ kind, minutes, remaining, at }) => (
                <ListRow
                    icon={remaining ? 'timer' : 'circle-check'}
                    key={kind}
                    subtitle={
                        remaining
                            ? t('home.pause.remaining', {
                                  duration: format.duration(remaining),
                                  time: moment(at),
                              })
                            : t('home.pause.done')
                    }
                    title={t(`home.pause.goals.${kind}`, {
                        duration: format.duration(minutes),
                    })}
                    tone={remaining ? 'neutral' : 'ok'}
                />
            ))}
        </RowCard>
    );
}
