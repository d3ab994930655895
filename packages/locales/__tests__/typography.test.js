import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES, LANGUAGE_NAMES } from '../index.js';
import { textsOf } from './flat-texts.js';

const RULES = [
    {
        advice: 'use ’ and the language’s quotes',
        fault: /['"]/,
        example: "l'agent",
    },
    { advice: 'use …', fault: /\.\.\./, example: 'Sending...' },
    { advice: 'use one space', fault: / {2}|^ | $/, example: 'Due:  today' },
    {
        advice: 'put \\u00a0 before : ; ? ! » and after «',
        only: ['fr'],
        fault: /[^\u00a0]([;?!»]|:(?![\d/]))|«[^\u00a0]/,
        example: 'Langue : {{name}}',
    },
    {
        advice: 'open a question with ¿',
        only: ['es'],
        fault: /^[^¿]*\?/,
        example: 'Eliminar?',
    },
    {
        advice: 'keep {{date}} from the full stop, since "Apr." has its own',
        only: ['de', 'fr'],
        fault: /{{date}}\./,
        example: 'Bis {{date}}.',
    },
];

for (const language of LANGUAGES) {
    test(`${LANGUAGE_NAMES[language]} keeps to its typography`, () => {
        const rules = RULES.filter(({ only = LANGUAGES }) =>
            only.includes(language),
        );
        const problems = [...textsOf(language)].flatMap(([key, text]) =>
            rules
                .filter(({ fault }) => fault.test(text))
                .map(({ advice }) => `${key}: ${advice}`),
        );
        assert.ok(problems.length === 0, `\n${problems.join('\n')}`);
    });
}

test('each rule finds its fault', () => {
    for (const { fault, example } of RULES) assert.match(example, fault);
});
