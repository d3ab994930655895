import { LIMITS } from '@tachomira/hours';

const RUNNING_LOW = 30;

export function toneOf(minutesLeft) {
    if (minutesLeft === 0) return 'bad';
    return minutesLeft <= RUNNING_LOW ? 'soon' : 'brand';
}

function pauseNeeded({ left: { pause } }, { t, moment }) {
    const { needs, minutes, remaining, resumeAt, goals } = pause;
    const isReduced = goals.some(({ kind }) => kind === `reduced_${needs}`);

    return {
        label: t(`home.headline.needs.${needs}`),
        minutes: remaining,
        share: minutes / (minutes + remaining),
        tone: 'ok',
        icon: 'bed',
        note: t(`home.headline.${isReduced ? 'resumeReduced' : 'resume'}`, {
            time: moment(resumeAt),
        }),
    };
}

function whatComesNext({ left, allowance: { driving, limit } }, { t, format }) {
    const breakLeft = left.pause?.goals[0].remaining;
    if (limit === 'break' && breakLeft) {
        return t('home.headline.finishBreak', {
            duration: format.duration(breakLeft),
        });
    }

    return t(`home.headline.${driving === 0 ? 'reached' : 'next'}.${limit}`, {
        duration: format.duration(left.breakNeeded),
        dailyLimit: format.duration(left.dailyLimit),
    });
}

function drivingLeft(outlook, words) {
    const minutes = outlook.allowance.driving;

    return {
        label: words.t('home.headline.canDrive'),
        minutes,
        share: minutes / LIMITS.continuousDriving,
        tone: toneOf(minutes),
        icon: minutes <= RUNNING_LOW ? 'triangle-alert' : null,
        note: whatComesNext(outlook, words),
    };
}

function whenItHeld({ holdsAt, now }, { t, format }) {
    const time = format.time(holdsAt);

    return format.isoDate(holdsAt) === format.isoDate(now)
        ? t('home.headline.had', { time })
        : t('home.headline.hadOn', { date: format.date(holdsAt), time });
}

/**
 * Home's one main figure: the driving that is left, or the pause that must come first. An older
 * figure is always the driving, since "you had 8 h" of rest to take would read as time to drive.
 */
export function describeHeadline(outlook, words) {
    if (outlook.freshness === 'current') {
        const describe = outlook.left.pause?.needs ? pauseNeeded : drivingLeft;
        return describe(outlook, words);
    }

    return {
        ...drivingLeft(outlook, words),
        label: whenItHeld(outlook, words),
        tone: 'neutral',
        icon: 'clock',
        note: words.t(`home.headline.earlier.${outlook.allowance.limit}`),
    };
}
