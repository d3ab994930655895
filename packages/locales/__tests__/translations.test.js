import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, LANGUAGE_NAMES } from '../index.js';
import { PLURAL_ENDING, textsOf } from './flat-texts.js';

// Nothing here is counted in whole millions, for which French and Spanish have one more form.
const COUNTS = [...Array(1000).keys(), 2.5];

function pluralForms(language) {
    const rules = new Intl.PluralRules(language);
    return [...new Set(COUNTS.map((count) => rules.select(count)))];
}

/** Each key that a language needs, with the English text that it translates. */
function wantedTexts(english, language) {
    const wanted = new Map(english);
    for (const [key, text] of english) {
        if (!PLURAL_ENDING.test(key)) continue;
        const formOf = (form) => key.replace(PLURAL_ENDING, `_${form}`);
        for (const form of pluralForms(language).map(formOf)) {
            wanted.set(
                form,
                english.get(form) ?? english.get(formOf('other')) ?? text,
            );
        }
    }
    return wanted;
}

/** The placeholders and tags of a text. A form for none or one may say its count in words. */
function marksOf(key, text) {
    const placeholders = new Set(text.match(/{{.*?}}/g));
    if (/_(zero|one)$/.test(key)) placeholders.delete('{{count}}');
    const tags = text.match(/<\/?\w+>/g) ?? [];
    return [...[...placeholders].sort(), ...tags].join(' ') || 'no marks';
}

function findProblems(english, texts, language) {
    const wanted = wantedTexts(english, language);
    const extra = [...texts.keys()].filter((key) => !wanted.has(key));
    return [
        ...[...wanted].flatMap(([key, original]) => {
            if (!texts.get(key)?.trim()) return `${key}: missing`;
            const found = marksOf(key, texts.get(key));
            const needed = marksOf(key, original);
            return found === needed
                ? []
                : `${key}: has ${found}, needs ${needed}`;
        }),
        ...extra.map((key) => `${key}: extra`),
    ];
}

for (const language of LANGUAGES) {
    test(`${LANGUAGE_NAMES[language]} has every key, placeholder, tag and plural form`, () => {
        const problems = findProblems(
            textsOf('en'),
            textsOf(language),
            language,
        );
        assert.ok(problems.length === 0, `\n${problems.join('\n')}`);
    });
}

test('the comparison finds each kind of fault', () => {
    const texts = (object) => new Map(Object.entries(object));
    const english = texts({
        hello: 'Hello {{name}}',
        drove: 'You drove <b>{{time}}</b>',
        days_one: 'One day',
        days_other: '{{count}} days',
    });
    const polish = texts({
        hello: 'Cześć {{imię}}',
        drove: 'Jazda: {{time}}',
        days_one: '{{count}} dzień',
        days_many: '{{count}} dni',
        days_other: 'dnia',
        goodbye: 'Pa',
    });

    assert.deepEqual(findProblems(english, polish, 'pl'), [
        'hello: has {{imię}}, needs {{name}}',
        'drove: has {{time}}, needs {{time}} <b> </b>',
        'days_other: has no marks, needs {{count}}',
        'days_few: missing',
        'goodbye: extra',
    ]);
});
