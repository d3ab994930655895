import { ACTIVITY_TYPES } from '@tachomira/hours';

/** Every example starts at 06:00 UTC on a Monday, after a weekly rest. */
const START = Date.UTC(2024, 0, 1, 6) / 60_000;

const TEN_HOUR_DAY = [
    'driving 4:30',
    'rest 0:45',
    'driving 4:30',
    'rest 0:45',
    'driving 1:00',
];
const TEN_HOURS_AND_NIGHT = [...TEN_HOUR_DAY, 'rest 12:30'];
const NINE_HOUR_SHIFT = ['driving 4:00', 'rest 1:00', 'driving 4:00'];
const CREW_TURNS = ['driving 4:30 crew', 'available 4:30 crew'];

/**
 * Worked examples. A step is "activity h:mm", with an optional flag. `before`
 * counts but is not drawn, and `finding` is what the rules must say.
 */
export const EXAMPLES = {
    extendedDay: { verdict: 'lawful', steps: [...TEN_HOUR_DAY, 'rest 0:30'] },
    thirdExtension: {
        verdict: 'infraction',
        before: [...TEN_HOURS_AND_NIGHT, ...TEN_HOURS_AND_NIGHT],
        steps: [...TEN_HOUR_DAY, 'rest 0:30'],
        finding: { ruleCode: 'daily_driving', measuredMinutes: 600 },
    },
    wholeBreak: {
        verdict: 'lawful',
        steps: ['driving 4:30', 'rest 0:45', 'driving 2:45'],
    },
    splitBreak: {
        verdict: 'lawful',
        steps: [
            'driving 2:00',
            'rest 0:15',
            'driving 2:30',
            'rest 0:30',
            'driving 2:45',
        ],
    },
    splitReversed: {
        verdict: 'infraction',
        steps: [
            'driving 2:00',
            'rest 0:30',
            'driving 2:30',
            'rest 0:15',
            'driving 2:45',
        ],
        finding: { ruleCode: 'continuous_driving', measuredMinutes: 435 },
    },
    fullRest: {
        verdict: 'lawful',
        steps: [
            'work 2:00',
            ...NINE_HOUR_SHIFT,
            'work 2:00',
            'rest 11:00',
            'driving 4:00',
        ],
    },
    lateRest: {
        verdict: 'infraction',
        steps: [
            'work 2:00',
            ...NINE_HOUR_SHIFT,
            'rest 1:00',
            'work 4:00',
            'rest 11:00',
            'driving 1:00',
        ],
        finding: { ruleCode: 'daily_rest', measuredMinutes: 480 },
    },
    stopOnRest: {
        verdict: 'lawful',
        steps: ['driving 3:00', 'rest 0:45', 'driving 2:15'],
    },
    stopOnWork: {
        verdict: 'infraction',
        steps: ['driving 3:00', 'work 0:45', 'driving 2:15'],
        finding: { ruleCode: 'continuous_driving', measuredMinutes: 315 },
    },
    nightUnknown: {
        verdict: 'gap',
        steps: [...NINE_HOUR_SHIFT, 'unknown 15:00', 'driving 4:00'],
    },
    nightEntered: {
        verdict: 'lawful',
        steps: [...NINE_HOUR_SHIFT, 'rest 15:00 manual', 'driving 4:00'],
    },
    ferryRest: {
        verdict: 'lawful',
        before: ['work 2:00', 'driving 4:00', 'rest 1:00', 'driving 2:00'],
        steps: [
            'driving 2:00',
            'rest 2:00',
            'driving 0:20',
            'rest 7:00 ferry',
            'driving 0:20',
            'rest 2:00',
            'driving 2:20',
        ],
    },
    crewDay: {
        verdict: 'lawful',
        steps: [...CREW_TURNS, ...CREW_TURNS, 'rest 9:00', 'driving 1:00 crew'],
    },
    blockedRoad: {
        verdict: 'infraction',
        steps: ['driving 4:50', 'rest 0:45', 'driving 2:25'],
        finding: { ruleCode: 'continuous_driving', measuredMinutes: 290 },
    },
};

function toActivity(step, start) {
    const [type, length, flag] = step.split(' ');
    const [hours, minutes] = length.split(':').map(Number);

    return {
        type,
        start,
        end: start + hours * 60 + minutes,
        manual: flag === 'manual',
        crew: flag === 'crew',
        ferry: flag === 'ferry',
        out: false,
    };
}

/** An example's activities, and the span of them that is drawn. */
export function layOutExample({ before = [], steps }) {
    const activities = [];
    for (const step of [...before, ...steps]) {
        activities.push(toActivity(step, activities.at(-1)?.end ?? START));
    }

    return {
        activities,
        start: activities[before.length].start,
        end: activities.at(-1).end,
    };
}

/** The activities that these examples draw, for their legend. */
export function typesShownIn(ids) {
    const steps = ids.flatMap((id) => EXAMPLES[id].steps);

    return ACTIVITY_TYPES.filter((type) =>
        steps.some((step) => step.startsWith(type)),
    );
}
