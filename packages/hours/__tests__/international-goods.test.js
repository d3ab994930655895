// Model-labelled cases from Article 8(6), third subparagraph, and Article 8(6b).
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findInfractions } from '../index.js';
import { weeksWithRests } from './helpers.js';

const abroad = (...restHours) =>
    findInfractions(weeksWithRests(...restHours), {
        internationalGoods: true,
    }).map(({ ruleCode, euCategory }) => `${ruleCode} ${euCategory}`);

const liftedAtHome = (...restHours) =>
    findInfractions(weeksWithRests(...restHours)).map(
        (finding) => finding.liftedByInternationalGoods,
    );

test('two reduced rests in a row are lawful when both are paid before the next', () => {
    assert.deepEqual(abroad(45, 45, 24, 24, 87, 45, 45, 45), []);
});

test('without the setting, that finding points to it', () => {
    assert.deepEqual(liftedAtHome(45, 45, 24, 24, 87, 45, 45, 45), [true]);
});

test('four weeks with one regular rest forfeit the derogation', () => {
    assert.deepEqual(abroad(45, 45, 30, 30, 75, 30, 60, 45), [
        'weekly_rest_two_weeks VSI',
    ]);
    assert.deepEqual(liftedAtHome(45, 45, 30, 30, 75, 30, 60, 45), [false]);
});

test('three reduced rests in a row fail twice', () => {
    assert.deepEqual(abroad(45, 45, 40, 40, 40, 60, 45, 45), [
        'weekly_rest_two_weeks SI',
        'weekly_rest_two_weeks SI',
    ]);
});

test('a next weekly rest that is an hour short leaves one debt unpaid', () => {
    assert.deepEqual(abroad(45, 45, 24, 24, 86, 45, 45, 45), [
        'weekly_rest_compensation VSI',
    ]);
});

test('paying a week later is too late, though within three weeks', () => {
    assert.deepEqual(abroad(45, 45, 24, 24, 45, 87, 45, 45), [
        'weekly_rest_compensation VSI',
        'weekly_rest_compensation VSI',
    ]);
});

test('a single reduced rest keeps its three weeks and has no EU category', () => {
    assert.deepEqual(abroad(45, 24, 45, 45, 66, 45), []);
    assert.deepEqual(abroad(45, 24, 45, 45, 45, 45), [
        'weekly_rest_compensation null',
    ]);
});
