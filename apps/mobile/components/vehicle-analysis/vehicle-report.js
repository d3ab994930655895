import { unpackActivities } from '@tachomira/contract';
import {
    clipActivities,
    fillGaps,
    spanToMinutes,
    sumActivities,
} from '@tachomira/hours';
import { dayItems, recordedDays } from '../analysis/report';

/** A vehicle's analysis from the API, in the form and order in which the screen shows it. */
export function buildVehicleReport(analysis) {
    const activities = fillGaps(unpackActivities(analysis.activities));
    const stints = analysis.stints.map(spanToMinutes);
    const questions = analysis.questions.map((question) => ({
        ...spanToMinutes(question),
        key: `${question.kind} ${question.start} ${question.cardNumber}`,
    }));
    const trips = questions.filter(({ kind }) => kind === 'driving');
    const useByDate = new Map(analysis.days.map((day) => [day.date, day]));

    const days = recordedDays(activities, [], analysis.timeZone).map((day) => {
        const ownTrips = clipActivities(trips, day);
        return {
            ...day,
            ...useByDate.get(day.date),
            stints: clipActivities(stints, day),
            trips: ownTrips,
            excess: ownTrips.filter(({ out }) => !out),
        };
    });

    return {
        ...analysis,
        activities,
        stints,
        questions,
        days,
        dayItems: dayItems({ days, weeks: [] }),
        driverItems: analysis.drivers.map((driver) => ({
            kind: 'driver',
            key: `driver ${driver.cardNumber}`,
            driver,
        })),
        totals: {
            ...analysis.totals,
            driving: sumActivities(activities).driving,
        },
    };
}

const GROUPS = {
    driving: ['driving'],
    card: ['card'],
    distance: ['distance', 'missing_days'],
};

/** The questions as rows under headings. Each group ends with its yard moves, folded unless it is in `unfolded`. */
export function questionItems(questions, unfolded) {
    const toItem = (question) => ({
        kind: 'question',
        key: question.key,
        question,
    });

    return Object.entries(GROUPS).flatMap(([group, kinds]) => {
        const own = questions.filter(({ kind }) => kinds.includes(kind));
        if (own.length === 0) return [];

        const moves = own.filter(({ isYardMove }) => isYardMove);
        const isOpen = Boolean(unfolded[group]);
        return [
            { kind: 'heading', key: group, group },
            ...own.filter(({ isYardMove }) => !isYardMove).map(toItem),
            ...(moves.length > 0
                ? [{ kind: 'fold', key: `${group} fold`, group, moves, isOpen }]
                : []),
            ...(isOpen ? moves.map(toItem) : []),
        ];
    });
}
