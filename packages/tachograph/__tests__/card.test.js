import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    timeline,
    toMinutes,
    writeCardFile,
} from '@tachomira/dev/writer/index.js';
import {
    FILE_IDS,
    decodeFile,
    detectKind,
    isSameCard,
    joinCardFiles,
} from '../index.js';
import {
    GENERATIONS,
    MONDAY,
    cardBlocks,
    workingDays,
    writeEditedCard,
} from './helpers.js';

const START = toMinutes(MONDAY);
const activities = workingDays(3);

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

test('the habits of download tools change nothing', () => {
    const blocks = cardBlocks({ generation: '2v2', activities });
    const plain = joinCardFiles(blocks);
    const unknown = { application: 1, id: 0xc200, data: Buffer.from('tool') };
    for (const bytes of [
        joinCardFiles(blocks.toReversed()),
        joinCardFiles([unknown, ...blocks, ...blocks]),
        Buffer.concat([Buffer.of(0x76, 0x06), plain]),
        Buffer.concat([plain, Buffer.alloc(999)]),
        Buffer.concat([plain, Buffer.alloc(999, 0xff)]),
    ]) {
        assert.equal(detectKind(bytes), 'card');
        assert.deepEqual(decodeFile(bytes), decodeFile(plain));
    }

    const withTrailer = Buffer.concat([
        plain,
        Buffer.alloc(999),
        Buffer.from('\r\n'),
    ]);
    assert.deepEqual(decodeFile(withTrailer), {
        ...decodeFile(plain),
        warnings: ['stray_bytes'],
    });
});

test('a smart card cut short in its second application keeps the first', () => {
    const bytes = writeCardFile({ generation: '2v1', activities });
    const card = decodeFile(bytes.subarray(0, 35000));
    assert.deepEqual(card.warnings, ['cut_short', 'missing_blocks']);
    assert.deepEqual(card.activities, decodeFile(bytes).activities);
});

test('a file that gives no result says why', () => {
    const without = (missing) =>
        joinCardFiles(cardBlocks().filter(({ id }) => id !== missing));
    const refusals = {
        empty_file: new Uint8Array(0),
        not_a_tachograph_file: Buffer.from('%PDF-1.7 a report'),
        file_cut_short: writeCardFile().subarray(0, 6000),
        no_identity: without(FILE_IDS.identity),
        no_activity_data: without(FILE_IDS.activity),
        company_card: writeCardFile({ cardType: 'company' }),
        workshop_card: writeCardFile({
            cardType: 'workshop',
            generation: '2v2',
        }),
        control_card: writeCardFile({ cardType: 'control' }),
        too_many_records: joinCardFiles(Array(9).fill(cardBlocks()).flat()),
    };
    for (const [code, bytes] of Object.entries(refusals)) {
        assert.throws(() => decodeFile(bytes), { name: 'DecodeError', code });
    }
    assert.throws(
        () => decodeFile(refusals.file_cut_short),
        ({ file }) => file.holderName === 'TEST DRIVER',
    );
});

test('a renewed card is the same card, and another state’s is not', () => {
    const card = { cardNumber: '1234567890ABCD00', issuingState: 'DE' };
    assert.ok(isSameCard(card, { cardNumber: '1234567890ABCD12' }));
    assert.ok(!isSameCard(card, { ...card, issuingState: 'PL' }));
    assert.ok(!isSameCard(card, { cardNumber: '1234567890ABCE00' }));
    assert.ok(!isSameCard({ cardNumber: null }, { cardNumber: null }));
});
