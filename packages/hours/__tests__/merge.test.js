import assert from 'node:assert/strict';
import { test } from 'node:test';
import { formatTimeline, parseTimeline } from '../../../dev/timelines/index.js';
import { mergeActivities } from '../index.js';
import { MONDAY } from './helpers.js';

const file = (text, fields) => ({
    activities: parseTimeline(text, MONDAY),
    kind: 'card',
    signature: 'valid',
    downloadedAt: 1,
    ...fields,
});

for (const [title, better, worse] of [
    [
        'a valid file wins, even a vehicle over a card',
        { kind: 'vehicle' },
        { signature: 'invalid' },
    ],
    [
        'a card wins over a later vehicle file',
        {},
        { kind: 'vehicle', downloadedAt: 2 },
    ],
    ['the later download wins', { downloadedAt: 2 }, {}],
    ['the key settles a tie', { key: 'a' }, { key: 'b' }],
]) {
    test(`${title}, in either order, where it knows the minute`, () => {
        const files = [file('D1:00 U1:00 D1:00', better), file('W4:00', worse)];
        for (const order of [files, files.toReversed()]) {
            assert.equal(
                formatTimeline(mergeActivities(order)),
                'D1:00 W1:00 D1:00 W1:00',
            );
        }
    });
}

test('order does not matter even when nothing tells two files apart', () => {
    const files = [file('D1:00'), file('W1:00')];
    assert.deepEqual(
        mergeActivities(files),
        mergeActivities(files.toReversed()),
    );
});

test('each minute keeps the fields of the file that gave it', () => {
    const merged = mergeActivities([
        file('D0:30 D0:30', { fields: { fileId: 'card' } }),
        file('D3:00', { kind: 'vehicle', fields: { fileId: 'unit' } }),
    ]);
    assert.deepEqual(
        merged.map(({ fileId, start, end }) => [fileId, end - start]),
        [
            ['card', 60],
            ['unit', 120],
        ],
    );
});
