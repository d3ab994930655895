import { LIMITS } from '@tachomira/hours';

const citing = (kind, act) => (parts) => ({ kind, act, parts });

const hoursRules = citing('regulation', '561/2006');
const tachographRules = citing('regulation', '165/2014');
const downloadRules = citing('regulation', '581/2010');
const workingTimeRules = citing('directive', '2002/15');
const equipmentRules = citing('annex', '2016/799');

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
        sources: [hoursRules('2–4, 6'), workingTimeRules('4, 7')],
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
        sources: [hoursRules('4, 7'), workingTimeRules('5')],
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
        sources: [hoursRules('4, 8')],
    },
    {
        id: 'card',
        sections: [
            { id: 'use' },
            { id: 'country' },
            { id: 'download' },
            { id: 'renew' },
            { id: 'lost' },
            { id: 'without' },
        ],
        questions: { lost: 'b' },
        sources: [
            tachographRules('8, 26–29, 34, 35'),
            downloadRules('1'),
            hoursRules('10'),
        ],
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
        sources: [
            tachographRules('34'),
            hoursRules('4, 6'),
            workingTimeRules('3'),
            equipmentRules('3.4'),
        ],
    },
    {
        id: 'manual-entries',
        sections: [
            { id: 'gap', examples: ['nightUnknown'] },
            { id: 'enter', examples: ['nightEntered'] },
            { id: 'missed' },
        ],
        questions: { holiday: 'c' },
        sources: [
            tachographRules('34, 36'),
            hoursRules('6'),
            equipmentRules('3.6.2'),
        ],
    },
    {
        id: 'ferry-and-crew',
        sections: [
            { id: 'ferry', examples: ['ferryRest'] },
            { id: 'crew', examples: ['crewDay'] },
        ],
        questions: { moves: 'b' },
        sources: [hoursRules('4, 7–9'), tachographRules('34')],
    },
    {
        id: 'roadside',
        sections: [
            { id: 'show' },
            { id: 'explain', examples: ['blockedRoad'] },
            { id: 'app' },
        ],
        questions: { note: 'a' },
        sources: [tachographRules('33, 36'), hoursRules('12')],
    },
];

export const findLesson = (id) => LESSONS.find((lesson) => lesson.id === id);
