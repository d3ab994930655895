import { LIMITS } from '@tachomira/hours';

const HOURS_RULES = '561/2006';
const TACHOGRAPH_RULES = '165/2014';
const DOWNLOAD_RULES = '581/2010';

/** Every question offers these three answers. */
export const ANSWERS = ['a', 'b', 'c'];

/**
 * The lessons in reading order. Their words are under `learn.lessons.<id>`.
 * `figures` are minutes, a section lists its worked examples, and `questions`
 * holds the right answers.
 */
export const LESSONS = [
    {
        id: 'driving-limits',
        figures: {
            day: LIMITS.dailyDriving,
            week: LIMITS.weeklyDriving,
            fortnight: LIMITS.fortnightlyDriving,
        },
        sections: [
            { id: 'scope' },
            { id: 'day', examples: ['extendedDay', 'thirdExtension'] },
            { id: 'week' },
            { id: 'work' },
        ],
        questions: { fortnight: 'c' },
        sources: { [HOURS_RULES]: '2, 4, 6' },
    },
    {
        id: 'breaks',
        figures: { driving: LIMITS.continuousDriving, whole: LIMITS.fullBreak },
        sections: [
            { id: 'whole', examples: ['wholeBreak'] },
            { id: 'split', examples: ['splitBreak', 'splitReversed'] },
            { id: 'work' },
        ],
        questions: { second: 'b' },
        sources: { [HOURS_RULES]: '4, 7' },
    },
    {
        id: 'rest',
        figures: { daily: LIMITS.dailyRest, weekly: LIMITS.weeklyRest },
        sections: [
            { id: 'daily', examples: ['fullRest', 'lateRest'] },
            { id: 'weekly' },
            { id: 'reduced' },
        ],
        questions: { latest: 'a', owed: 'c' },
        sources: { [HOURS_RULES]: '4, 8' },
    },
    {
        id: 'card',
        sections: [
            { id: 'use' },
            { id: 'download' },
            { id: 'renew' },
            { id: 'lost' },
        ],
        questions: { lost: 'b' },
        sources: {
            [TACHOGRAPH_RULES]: '26–29, 34, 35',
            [DOWNLOAD_RULES]: '1',
            [HOURS_RULES]: '10',
        },
    },
    {
        id: 'modes',
        sections: [
            { id: 'driving', mode: 'driving' },
            { id: 'work', mode: 'work' },
            { id: 'available', mode: 'available' },
            {
                id: 'rest',
                mode: 'rest',
                examples: ['stopOnRest', 'stopOnWork'],
            },
        ],
        questions: { loading: 'a' },
        sources: { [TACHOGRAPH_RULES]: '34', [HOURS_RULES]: '4, 6' },
    },
    {
        id: 'manual-entries',
        sections: [
            { id: 'gap', examples: ['nightUnknown'] },
            { id: 'enter', examples: ['nightEntered'] },
            { id: 'missed' },
        ],
        questions: { holiday: 'c' },
        sources: { [TACHOGRAPH_RULES]: '34, 36' },
    },
    {
        id: 'ferry-and-crew',
        sections: [
            { id: 'ferry', examples: ['ferryRest'] },
            { id: 'crew', examples: ['crewDay'] },
        ],
        questions: { moves: 'b' },
        sources: { [HOURS_RULES]: '4, 7–9', [TACHOGRAPH_RULES]: '34' },
    },
    {
        id: 'roadside',
        sections: [
            { id: 'show' },
            { id: 'explain', examples: ['blockedRoad'] },
            { id: 'app' },
        ],
        questions: { note: 'a' },
        sources: { [TACHOGRAPH_RULES]: '33, 36', [HOURS_RULES]: '12' },
    },
];

export const findLesson = (id) => LESSONS.find((lesson) => lesson.id === id);
