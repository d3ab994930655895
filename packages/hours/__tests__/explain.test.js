import assert from 'node:assert/strict';
import { test } from 'node:test';
import { explainInfraction, findInfractions } from '../index.js';
import {
    afterWeekend,
    FIRST_SHIFT,
    REDUCED_REST_DAY,
    TEN_HOUR_DAY,
    times,
} from './helpers.js';

function explain(ruleCode, text) {
    const activities = afterWeekend(text);
    const finding = findInfractions(activities).find(
        (one) => one.ruleCode === ruleCode,
    );
    const { periods, excess, notes, article } = explainInfraction(
        finding,
        activities,
    );
    return {
        article,
        notes,
        rows: periods.map(
            ({ type, counted, reason }) => `${type} ${reason ?? counted}`,
        ),
        excess: excess.map(({ start, end }) => [
            start - FIRST_SHIFT,
            end - FIRST_SHIFT,
        ]),
    };
}

test('availability is shown not to be a break, and the excess is marked', () => {
    assert.deepEqual(explain('continuous_driving', 'D2:00 A1:00 D2:45'), {
        article: '7',
        notes: [],
        rows: ['driving 120', 'available available_not_break', 'driving 165'],
        excess: [[330, 345]],
    });
});

test('each pause says why it did not restart the count', () => {
    const { rows } = explain(
        'continuous_driving',
        'D1:00 R0:14 D1:00 R0:30 D1:00 R0:29 D1:00 W0:50+manual D1:00',
    );
    assert.deepEqual(
        rows.filter((row) => !row.startsWith('driving')),
        [
            'rest break_too_short',
            'rest first_part_only',
            'rest second_part_too_short',
            'work manual_entry',
        ],
    );
});

test('stops in traffic stay inside the row for the drive', () => {
    assert.deepEqual(
        explain('continuous_driving', 'D2:00 W0:02 D2:00 R0:03 D1:00').rows,
        ['driving 300'],
    );
});

test('rest after the 24 hours is set apart, and the late start is marked', () => {
    const { rows, excess } = explain('daily_rest', 'D4:00 W12:00 R11:00 D1:00');
    assert.deepEqual(rows, ['duty 0', 'rest 480', 'rest outside_window']);
    assert.deepEqual(excess, [[900, 960]]);
});

test('a short move in the night is named as the interruption', () => {
    assert.deepEqual(
        explain('daily_rest', 'D4:00 W8:00 R5:00 D0:02 R6:58 D1:00').rows,
        ['duty 0', 'rest not_longest_rest', 'duty interrupts_rest', 'rest 418'],
    );
});

test('unrecorded time that was counted as rest says so', () => {
    const { rows, notes } = explain(
        'daily_rest',
        'D4:00 W12:00 R1:00 U7:00 D1:00',
    );
    assert.deepEqual(rows, ['duty 0', 'rest 60', 'unknown assumed_rest']);
    assert.deepEqual(notes, ['gaps_assumed_rest']);
});

test('a stricter limit comes with its cause', () => {
    assert.deepEqual(explain('daily_driving', times(3, TEN_HOUR_DAY)).notes, [
        'no_extension_left',
    ]);
    assert.deepEqual(explain('daily_rest', times(4, REDUCED_REST_DAY)).notes, [
        'no_reduction_left',
    ]);
});
