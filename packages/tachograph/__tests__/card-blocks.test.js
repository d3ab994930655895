import assert from 'node:assert/strict';
import { test } from 'node:test';
import { writeCardFile } from '@tachomira/dev/writer/index.js';
import { FILE_IDS, decodeFile, detectKind, joinCardFiles } from '../index.js';
import { cardBlocks, workingDays } from './helpers.js';

const activities = workingDays(3);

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
