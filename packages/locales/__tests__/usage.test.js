import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { glob } from 'tinyglobby';
import { PLURAL_ENDING, textsOf } from './flat-texts.js';

/** Looked up by what a device or a user says, so the source never names them. */
const NAMED_BY_DATA = /^format\.(cities|countries)\./;

async function readSource(pattern) {
    const paths = await glob(pattern, {
        cwd: join(import.meta.dirname, '../../..'),
        absolute: true,
        ignore: ['**/{node_modules,dist,__tests__}', 'packages/locales/??/*'],
    });
    const files = await Promise.all(paths.map((path) => readFile(path)));
    return files.join('\n');
}

const app = await readSource('{apps/mobile,packages}/**/*.js');
const server = await readSource('apps/server/**/*.js');
const words = new Set(`${app} ${server}`.match(/[\w-]+/g));

const keys = [...textsOf('en').keys()].map((key) =>
    key.replace(PLURAL_ENDING, ''),
);
const areas = [...new Set(keys.map((key) => key.split('.')[0]))].join('|');

// A quoted key, such as 'home.title' or `rules.${code}.short`. A star stands for each variable.
const VARIABLE = String.raw`\$\{[^{}]+\}`;
const SEGMENTS = String.raw`(?:\.(?:[\w-]|${VARIABLE})+)+`;
const quoted = (source, key, before = '') =>
    Array.from(
        source.matchAll(new RegExp(`${before}['"\`](${key})['"\`]`, 'g')),
        ([, found]) => found.replace(new RegExp(VARIABLE, 'g'), '*'),
    );
const WHOLE_KEY = `(?:${areas})${SEGMENTS}`;

const toPattern = (mention) =>
    mention.replaceAll('.', '\\.').replaceAll('*', '([^.]+)');

/** A variable can only hold a word from the source, or one built like `reduced_${kind}`. */
const isSpelledOut = (word) =>
    words.has(word) ||
    word.split(/(?<=^[a-z]+_)/).every((part) => words.has(part));

test('every key in the source has an English text', () => {
    const mentions = [
        ...quoted(app, WHOLE_KEY),
        // A column, such as 'files.id', looks like a key.
        ...quoted(server, WHOLE_KEY, String.raw`\bt\(\s*`),
    ];
    const unknown = mentions.filter((mention) => {
        const pattern = new RegExp(`^${toPattern(mention)}($|\\.)`);
        return !keys.some((key) => pattern.test(key));
    });

    assert.ok(mentions.includes('common.back'));
    assert.deepEqual(unknown, []);
});

test('every English text is used', () => {
    const source = `${app} ${server}`;
    const starts = [...new Set(quoted(source, WHOLE_KEY))];
    // What follows a variable start, as in `${area}.empty.title`.
    const endings = [...new Set(quoted(source, VARIABLE + SEGMENTS))].map(
        (mention) => mention.slice(1),
    );
    const fixedEndings = endings.filter((ending) => ending !== '.*');
    const patterns = [
        ...starts,
        ...starts.flatMap((start) => endings.map((end) => start + end)),
        ...fixedEndings.map((end) => `(?:${areas})${end}`),
    ].map((mention) => new RegExp(`^${toPattern(mention)}$`));
    const isUsed = (key) =>
        patterns.some((pattern) =>
            key.match(pattern)?.slice(1).every(isSpelledOut),
        );

    assert.ok(!isUsed('errors.never_raised'));
    assert.deepEqual(
        keys.filter((key) => !NAMED_BY_DATA.test(key) && !isUsed(key)),
        [],
    );
});
