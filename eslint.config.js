import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TESTS = ['**/__tests__/**', 'tests/**'];
const REACT = ['apps/mobile/**/*.js', 'dev/app/**/*.js'];

const NO_TESTS = {
    regex: '(^|/)(__tests__|tests)/',
    message: 'Only tests import test files.',
};
const NO_DEV = {
    regex: '^@tachomira/dev|^[./]+/dev/',
    message: 'The product must run with dev/ deleted.',
};
const NO_APPS = {
    regex: '^@tachomira/(mobile|server)|^[./]+/(apps|mobile|server)/',
    message: 'Apps share code through packages, which know no app.',
};
const NO_FRAMEWORKS = {
    regex: '^(react|expo|fastify|kysely|pg|axios|node:(fs|net|http))',
    message: 'Packages hold no React, database or network code.',
};

/** Imports run one way: tests → dev → apps → packages. */
const forbidImports = (folder, patterns) => ({
    files: [`${folder}/**/*.js`],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
});

export default [
    { ignores: ['**/dist/', '**/.expo/', 'dev/output/'] },
    js.configs.recommended,
    {
        plugins: { import: importPlugin },
        languageOptions: { globals: globals['shared-node-browser'] },
        rules: {
            eqeqeq: ['error', 'smart'],
            'import/no-duplicates': 'error',
            'import/order': ['error', { alphabetize: { order: 'asc' } }],
            'no-unused-vars': ['error', { ignoreRestSiblings: true }],
            'object-shorthand': 'error',
            'prefer-const': 'error',
        },
    },
    {
        files: [
            'apps/server/**',
            'dev/**',
            '**/*.config.js',
            '**/*.plugin.js',
            '**/*.cjs',
            ...TESTS,
        ],
        languageOptions: { globals: globals.node },
    },
    {
        files: REACT,
        plugins: { react, 'react-hooks': reactHooks },
        languageOptions: {
            globals: { __DEV__: 'readonly' },
            parserOptions: { ecmaFeatures: { jsx: true } },
        },
        settings: { react: { version: 'detect' } },
        rules: {
            ...react.configs.flat.recommended.rules,
            ...react.configs.flat['jsx-runtime'].rules,
            'react/prop-types': 'off',
            'react-hooks/exhaustive-deps': 'error',
            'react-hooks/rules-of-hooks': 'error',
        },
    },
    {
        files: ['**/*.web.js', 'dev/{bench,browser}/**', 'tests/**'],
        languageOptions: { globals: globals.browser },
    },
    {
        files: ['apps/mobile/**/__tests__/**'],
        languageOptions: { globals: globals.jest },
    },
    forbidImports('dev', [NO_TESTS]),
    forbidImports('apps', [NO_TESTS, NO_DEV, NO_APPS]),
    forbidImports('packages', [NO_TESTS, NO_DEV, NO_APPS, NO_FRAMEWORKS]),
];
