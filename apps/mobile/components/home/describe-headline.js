import { LIMITS } from '@tachomira/hours';

const RUNNING_LOW = 30;

export function toneOf(minutesLeft) {
    if (minutesLeft === 0) return 'bad';
    return minutesLeft <= RUNNING_LOW ? 'soon' : 'brand';
}

function waiting({ left: { pause } }, { t, moment }) {
    const { needs, minutes, remaining, resumeAt, goals } = pause;
    const isReduced = goals.some(({ kind }) => kind === `reduced_${needs}`);
    const label = t(`home.headline.needs.${needs}`);

    return {
        label,
        minutes: remaining,
        share: minutes / (minutes + remaining),
        tone: 'ok',
        icon: 'bed',
        note: t(`home.headline.${isReduced ? 'resumeReduced' : 'resume'}`, {
            time: moment(resumeAt),
        }),
        earlierNote: label,
    };
}

function driving(
    { left, allowance: { driving: minutes, limit } },
    { t, format },
) {
    const isReached = minutes === 0;

    return {
        label: t('home.headline.canDrive'),
        minutes,
        share: minutes / LIMITS.continuousDriving,
        tone: toneOf(minutes),
        icon: minutes <= RUNNING_LOW ? 'triangle-alert' : null,
        note: t(`home.headline.${isReached ? 'reached' : 'next'}.${limit}`, {
            duration: format.duration(left.breakNeeded),
        }),
        earlierNote: t(`home.headline.earlier.${limit}`),
    };
}

/** Home's one main figure: the driving that is left, or the pause that must come first. */
export function describeHeadline(outlook, words) {
    const describe = outlook.left.pause?.needs ? waiting : driving;
    const { earlierNote, ...headline } = describe(outlook, words);
    if (outlook.freshness === 'current') return headline;

    return {
        ...headline,
        label: words.t('home.headline.had', {
            time: words.moment(outlook.holdsAt),
        }),
        tone: 'neutral',
        icon: 'clock',
        note: earlierNote,
    };
}
