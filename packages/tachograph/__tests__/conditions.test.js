import assert from 'node:assert/strict';
import { test } from 'node:test';
import { timeline } from '@tachomira/dev/writer/index.js';
import { applyConditions } from '../timeline/conditions.js';
import {
    FERRY_BEGIN,
    FERRY_END,
    OUT_OF_SCOPE_BEGIN,
    OUT_OF_SCOPE_END,
} from '../types/condition.js';

const TRIP = timeline(0, [
    ['driving', 100],
    ['rest', 200],
    ['work', 20],
    ['driving', 80],
    ['rest', 100],
]);

/** The "start-end" of each activity with a flag, given `[minute, type]` marks. */
function flagged(flag, marks, options) {
    const conditions = marks.map(([minute, type]) => ({
        seconds: minute * 60,
        type,
    }));
    return applyConditions(TRIP, {
        conditions,
        insertions: [],
        withdrawals: [],
        isSmart: true,
        ...options,
    })
        .filter((activity) => activity[flag])
        .map(({ start, end }) => `${start}-${end}`)
        .join(' ');
}

test('out of scope lasts until its end mark or a card is moved', () => {
    const begin = [10.5, OUT_OF_SCOPE_BEGIN];
    assert.equal(flagged('out', [begin, [50, OUT_OF_SCOPE_END]]), '10-50');
    assert.equal(flagged('out', [begin], { insertions: [60 * 60] }), '10-60');
    assert.equal(
        flagged('out', [begin], { withdrawals: [10.25 * 60, 70 * 60] }),
        '10-70',
    );
    assert.equal(flagged('out', [[450, OUT_OF_SCOPE_BEGIN]]), '450-500');
});

test('a first-generation ferry mark flags its rest, or one within the hour', () => {
    const ferry = (minute) =>
        flagged('ferry', [[minute, FERRY_BEGIN]], { isSmart: false });
    assert.equal(ferry(150), '100-300');
    assert.equal(ferry(40), '100-300');
    assert.equal(ferry(39), '');
});

test('a second-generation crossing ends in the first of four ways', () => {
    const begin = [100, FERRY_BEGIN];
    assert.equal(flagged('ferry', [begin, [250, FERRY_END]]), '100-250');
    assert.equal(
        flagged('ferry', [begin, [240, OUT_OF_SCOPE_BEGIN]]),
        '100-240',
    );
    assert.equal(
        flagged('ferry', [begin], { withdrawals: [230 * 60] }),
        '100-230',
    );
    assert.equal(
        flagged('ferry', [begin, [450, FERRY_END]]),
        '100-300 300-320',
    );
});

test('a crossing marked in the last minute of driving starts after it', () => {
    assert.equal(
        flagged('ferry', [
            [99.8, FERRY_BEGIN],
            [300, FERRY_END],
        ]),
        '100-300',
    );
    assert.equal(flagged('ferry', [[90, FERRY_BEGIN]]), '');
});
