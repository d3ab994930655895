import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    timeline,
    toMinutes,
    writeCardFile,
} from '@tachomira/dev/writer/index.js';
import { FILE_IDS, decodeFile, isSameCard, joinCardFiles } from '../index.js';
import { GENERATIONS, MONDAY, cardBlocks, writeEditedCard } from './helpers.js';

const START = toMinutes(MONDAY);

test('a card gives its holder and all its records', () => {
    const lorry = { plate: 'ŁÓD 123', nation: 'PL' };
    const written = {
        generation: '2v2',
        cardNumber: '1234567890ABCD01',
        issuingState: 'RO',
        surname: 'ȘTEFĂNESCU',
        firstNames: 'ΝΙΚΟΣ',
        cardExpiry: '2028-05-31',
        vehicleUses: [
            {
                ...lorry,
                vin: 'TESTVEH0000000007',
                start: START,
                end: null,
                odometerStartKm: 500,
                odometerEndKm: null,
            },
        ],
        events: [
            {
                ...lorry,
                type: 'power_cut',
                code: 0x08,
                start: START,
                end: START + 1,
                durationSeconds: 75,
            },
        ],
        faults: [
            {
                ...lorry,
                type: 'unit_fault',
                code: 0x35,
                start: START,
                end: null,
                durationSeconds: null,
            },
        ],
        places: [
            {
                time: START,
                type: 'begin',
                nation: 'ES',
                odometerKm: 500,
                position: { latitude: 40.5, longitude: -3.75 },
            },
            {
                time: START + 600,
                type: 'end',
                nation: 'FR',
                odometerKm: 1100,
                position: null,
            },
        ],
        borderCrossings: [
            {
                time: START + 400,
                from: 'ES',
                to: 'FR',
                odometerKm: 970,
                position: { latitude: 43.25, longitude: -1.75 },
            },
        ],
    };
    const card = decodeFile(writeCardFile(written));
    assert.deepEqual(card, { ...card, ...written, kind: 'card', warnings: [] });
    assert.equal(card.holderName, 'ΝΙΚΟΣ ȘTEFĂNESCU');
});

test('each day has its distance, and the newest ends at its last change', () => {
    const card = decodeFile(
        writeCardFile({
            activities: timeline(START + 360, [['driving', 100]]),
            distances: { '2024-03-04': 123 },
        }),
    );
    assert.deepEqual(card.days, [{ start: START, distanceKm: 123 }]);
    assert.deepEqual(
        [card.periodStart, card.periodEnd, card.recordedUntil],
        [START + 360, START + 460, START + 460],
    );
});

test('an unused card has no period and no warning', () => {
    for (const generation of GENERATIONS) {
        const card = decodeFile(writeCardFile({ generation }));
        assert.deepEqual(
            [
                card.generation,
                card.warnings,
                card.activities,
                card.recordedUntil,
            ],
            [generation, [], [], null],
        );
    }
});

test('text loses its filler and control characters, in any code page', () => {
    const bytes = writeEditedCard({}, (files) => {
        const identity = files.get(FILE_IDS.identity);
        identity.fill(0xff, 65, 101).set([0xd6, 0x00, 0x5a], 66);
        identity.fill(0x00, 101, 137).set([0x41], 102);
    });
    assert.equal(decodeFile(bytes).holderName, 'A Ö Z');
});

test('the first application fills in what the second lacks', () => {
    const application = (number, steps, eventStarts) =>
        cardBlocks({
            generation: '2v1',
            activities: timeline(MONDAY, steps),
            events: eventStarts.map((start) => ({ type: 'power_cut', start })),
        }).filter((block) => block.application === number);
    const card = decodeFile(
        joinCardFiles([
            ...application(1, [['work', 300]], [START, START + 5]),
            ...application(
                2,
                [
                    ['unknown', 100],
                    ['driving', 100],
                ],
                [START + 5],
            ),
        ]),
    );
    assert.deepEqual(
        card.activities,
        timeline(MONDAY, [
            ['work', 100],
            ['driving', 100],
            ['work', 100],
        ]),
    );
    assert.deepEqual(
        card.events.map(({ start }) => start),
        [START, START + 5],
    );
    assert.equal(card.recordedUntil, START + 300);
});

test('a day that differs between the applications in one respect is read from both', () => {
    const smart = {
        steps: [
            ['unknown', 100],
            ['driving', 100],
        ],
        km: 10,
    };
    const application = (number, { steps, km }) =>
        cardBlocks({
            generation: '2v1',
            activities: timeline(MONDAY, steps),
            distances: { '2024-03-04': km },
        }).filter((block) => block.application === number);
    const withOlder = (changes) =>
        decodeFile(
            joinCardFiles([
                ...application(1, { ...smart, ...changes }),
                ...application(2, smart),
            ]),
        );

    assert.equal(withOlder({ km: 25 }).days[0].distanceKm, 25);
    const steps = [
        ['unknown', 40],
        ['driving', 160],
    ];
    assert.equal(withOlder({ steps }).periodStart, START + 40);
});

test('a renewed card is the same card, and another state’s is not', () => {
    const card = { cardNumber: '1234567890ABCD00', issuingState: 'DE' };
    assert.ok(isSameCard(card, { cardNumber: '1234567890ABCD12' }));
    assert.ok(!isSameCard(card, { ...card, issuingState: 'PL' }));
    assert.ok(!isSameCard(card, { cardNumber: '1234567890ABCE00' }));
    assert.ok(!isSameCard({ cardNumber: null }, { cardNumber: null }));
});
