import { RULE_CODES, findInfractions } from '@tachomira/hours';
import { createI18n } from '@tachomira/locales';
import { EXAMPLES, layOutExample } from '../examples';
import { GAP_LESSON, RULE_LESSONS } from '../lesson-links';
import { ANSWERS, LESSONS, findLesson } from '../lessons';

function verdictOf(findings) {
    if (findings.length === 0) return 'lawful';
    return findings.some(({ confirmed }) => confirmed) ? 'infraction' : 'gap';
}

function textKeys({ id, figures = {}, sections, questions }) {
    return [
        'title',
        'summary',
        ...Object.keys(figures).map((figure) => `figures.${figure}`),
        ...sections.flatMap((section) =>
            ['title', 'text'].map((part) => `sections.${section.id}.${part}`),
        ),
        ...Object.keys(questions).flatMap((question) =>
            ['text', 'why', ...ANSWERS].map(
                (part) => `questions.${question}.${part}`,
            ),
        ),
    ].map((key) => `learn.lessons.${id}.${key}`);
}

test.each(Object.entries(EXAMPLES))(
    'the rules agree with the example %s',
    (_, example) => {
        const findings = findInfractions(layOutExample(example).activities);

        expect(verdictOf(findings)).toBe(example.verdict);
        expect(findings.filter(({ confirmed }) => confirmed)).toMatchObject(
            example.finding ? [example.finding] : [],
        );
    },
);

test('the lessons show every example once', () => {
    const shown = LESSONS.flatMap(({ sections }) =>
        sections.flatMap(({ examples = [] }) => examples),
    );

    expect(shown.sort()).toEqual(Object.keys(EXAMPLES).sort());
});

test('every rule and gap links to a lesson, and every text exists', async () => {
    const i18n = await createI18n('en');
    const linked = [
        GAP_LESSON,
        ...RULE_CODES.map((code) => RULE_LESSONS[code]),
    ];
    const keys = [
        ...LESSONS.flatMap(textKeys),
        ...Object.keys(EXAMPLES).map((id) => `learn.examples.${id}`),
        ...linked.map((id) => `learn.about.${id}`),
    ];

    expect(linked.filter((id) => !findLesson(id))).toEqual([]);
    expect(keys.filter((key) => !i18n.exists(key))).toEqual([]);
});
