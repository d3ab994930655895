import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    timeline,
    toMinutes,
    writeCardFile,
} from '@tachomira/dev/writer/index.js';
import { FILE_IDS, decodeFile } from '../index.js';
import {
    MONDAY,
    datesOf,
    toIso,
    view,
    workingDays,
    writeEditedCard,
} from './helpers.js';

const WEEK = ['04', '05', '06', '07', '08'].map((day) => `2024-03-${day}`);
const recordAt = (day) => 4 + day * 20;

/** Monday to Friday noon, decoded after `edit` changed the activity file. */
function decodeEdited(edit, { now, ...options } = {}) {
    const activities = workingDays(5).slice(0, -1);
    const bytes = writeEditedCard({ activities, ...options }, (files) =>
        edit(view(files.get(FILE_IDS.activity))),
    );
    return decodeFile(bytes, { now: now && toMinutes(now) });
}

const setDate = (day, date) => (file) =>
    file.writeUInt32BE(toMinutes(date) * 60, recordAt(day) + 4);

test('a full ring keeps its newest days wherever it wraps', () => {
    for (let extra = 0; extra < 10; extra += 1) {
        const lead = timeline(
            '2024-03-03T00:00Z',
            Array(extra).fill(['work', 1]),
        );
        const activities = [...lead, ...workingDays(700)];
        const card = decodeFile(writeCardFile({ activities }));
        assert.deepEqual(card.warnings, []);
        assert.equal(card.days.length, 689);
        assert.equal(card.recordedUntil, activities.at(-1).end);
    }
});

test('a destroyed record costs only its own day', () => {
    const card = decodeEdited((file) =>
        file.fill(0xff, recordAt(1), recordAt(2)),
    );
    assert.deepEqual(card.warnings, ['damaged_days']);
    assert.deepEqual(datesOf(card), WEEK.toSpliced(1, 1));
});

test('a change past midnight or back in time ends what is known of its day', () => {
    for (const change of [0xffff, 0x0000]) {
        const card = decodeEdited((file) =>
            file.writeUInt16BE(change, recordAt(0) + 18),
        );
        assert.deepEqual(card.warnings, ['damaged_days']);
        assert.deepEqual(
            card.activities.slice(0, 3),
            timeline(MONDAY, [
                ['rest', 360],
                ['driving', 270],
                ['unknown', 810],
                ['rest', 360],
            ]),
        );
    }
});

test('days are found without the ring’s pointers', () => {
    assert.deepEqual(
        datesOf(decodeEdited((file) => file.fill(0xff, 0, 4))),
        WEEK,
    );
});

test('of two changes in one minute the later wins', () => {
    const workAtSix = 0x1000 | 360;
    const card = decodeEdited((file) =>
        file.writeUInt16BE(workAtSix, recordAt(0) + 16),
    );
    assert.deepEqual(
        card.activities.slice(0, 2),
        timeline(MONDAY, [
            ['rest', 360],
            ['work', 360],
        ]),
    );
});

for (const [reason, day, date, options] of [
    ['before tachographs', 0, '1999-01-01'],
    ['far ahead of its neighbours', 3, '2031-01-01'],
    ['far behind its neighbours', 4, '2012-01-01'],
    ['in the future', 4, '2024-03-20', { now: '2024-03-09' }],
    [
        'long after the card expired',
        4,
        '2031-01-01',
        { cardExpiry: '2026-01-01' },
    ],
]) {
    test(`a day ${reason} is dropped`, () => {
        const card = decodeEdited(setDate(day, date), options);
        assert.deepEqual(card.warnings, ['impossible_dates']);
        assert.deepEqual(datesOf(card), WEEK.toSpliced(day, 1));
        assert.match(toIso(card.recordedUntil), /^2024-03-08/);
    });
}

test('an expiry that most days contradict drops none', () => {
    const card = decodeEdited(() => {}, { cardExpiry: '2020-01-01' });
    assert.deepEqual([card.warnings, datesOf(card)], [[], WEEK]);
});

test('a day that is written again keeps the known minutes of both records', () => {
    const activities = timeline(MONDAY, [
        ['work', 120],
        ['unknown', 1320],
        ['rest', 1440],
        ['unknown', 60],
        ['driving', 120],
    ]);
    const wednesdayDateAt = 4 + 16 + 14 + 4;
    const card = decodeEdited(
        (file) => file.writeUInt32BE(toMinutes(MONDAY) * 60, wednesdayDateAt),
        { activities },
    );
    assert.deepEqual(card.warnings, []);
    assert.deepEqual(
        card.activities,
        timeline(MONDAY, [
            ['work', 60],
            ['driving', 120],
            ['unknown', 1260],
            ['rest', 1440],
        ]),
    );
});
