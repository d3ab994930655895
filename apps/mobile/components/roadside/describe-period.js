// A period of `roadsideCheck` in words, for the screen and for the shared summary.

/** Those that a card read can settle come first. */
const CAUSES = ['stale', 'unverified', 'missing_days', 'unconfirmed'];

const DAY_STATES = ['ok', 'infraction', 'gap', 'no_record'];

export const describeVerdict = ({ verdict, infractions }, t) =>
    verdict === 'infractions'
        ? t('roadside.verdict.infractions', { count: infractions.length })
        : t(`roadside.verdict.${verdict}`);

/** Why the period may hold more than it shows, and what to do about each reason. */
export function describeCauses(period, check, { t, format }) {
    const missing = period.days.filter(({ state }) => state === 'no_record');
    const facts = {
        stale: { time: format.dateTime(check.recordedUntil) },
        missing_days: { count: missing.length },
    };

    // A stale record is said once, unless the earlier period has no other reason to give.
    const isSaid = (cause) =>
        cause === 'stale' &&
        period === check.earlier &&
        period.causes.length > 1;

    return CAUSES.filter(
        (cause) => period.causes.includes(cause) && !isSaid(cause),
    ).map((cause) => ({
        cause,
        title: t(`roadside.causes.${cause}.title`, facts[cause]),
        advice: t(`roadside.causes.${cause}.advice`),
    }));
}

export const statesIn = (days) =>
    DAY_STATES.filter((state) => days.some((day) => day.state === state));

function runsOf(days) {
    const runs = [];
    for (const { date, state } of days) {
        if (runs.at(-1)?.state === state) runs.at(-1).to = date;
        else runs.push({ state, from: date, to: date });
    }
    return runs;
}

/** The day grid as text, a line for each state: "No record: 2 Apr – 4 Apr, 9 Apr". */
export const describeDays = (days, { t, format }) =>
    statesIn(days).map((state) =>
        t('roadside.labelled', {
            label: t(`roadside.days.${state}`),
            value: runsOf(days)
                .filter((run) => run.state === state)
                .map(({ from, to }) => format.range(from, to))
                .join(', '),
        }),
    );
