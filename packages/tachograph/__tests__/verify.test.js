import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { test } from 'node:test';
import {
    TEST_ROOTS,
    listVehicleBlocks,
    tamper,
    writeCardFile,
    writeVehicleFile,
} from '@tachomira/dev/writer/index.js';
import { CURVES, FILE_IDS, decodeFile, joinCardFiles } from '../index.js';
import { EUROPEAN_ROOTS, verifyFile } from '../verify/index.js';
import { GENERATIONS, cardBlocks, flip, workingDays } from './helpers.js';

const activities = workingDays(2);
const drivers = [{ activities }];

function verdictOf(bytes) {
    const { signature, cause } = verifyFile(bytes, TEST_ROOTS);
    return cause ? `${signature}: ${cause}` : signature;
}

/** A smart card's file, after `change` replaced one block of an application. */
const changeBlock = (application, id, change, options) =>
    joinCardFiles(
        cardBlocks({ generation: '2v1', ...options }).flatMap((block) =>
            block.application === application && block.id === id
                ? change(block)
                : block,
        ),
    );
const leaveOut = () => [];
const corrupt = (block) => ({ ...block, data: flip(block.data, 100) });

test('the European roots are the published ones', () => {
    assert.deepEqual(
        EUROPEAN_ROOTS.map((root) =>
            createHash('sha256').update(root).digest('hex'),
        ),
        [
            '4cc1ed00c6be8f83c0d8f014282165d037427f829734402215fb59a31a622229',
            '9e4a98f7d28cff4535b9b2358d380161a09b627dd78814fa1530411c2699f706',
        ],
    );
});

for (const generation of GENERATIONS) {
    test(`generation ${generation} is valid only under its own root, and only unchanged`, () => {
        for (const bytes of [
            writeCardFile({ generation, activities }),
            writeVehicleFile({ generation, drivers }),
        ]) {
            assert.equal(verdictOf(bytes), 'valid');
            assert.equal(verifyFile(bytes).cause, 'unknown_root');
            assert.equal(verdictOf(tamper(bytes)), 'invalid: bad_signature');
            assert.deepEqual(decodeFile(tamper(bytes)), decodeFile(bytes));
        }
    });

    test(`a generation ${generation} key signs only in its own role`, () => {
        for (const bytes of [
            writeCardFile({ generation, role: 'workshop' }),
            writeCardFile({ generation, role: 'unit' }),
            writeVehicleFile({ generation, drivers, role: 'driver' }),
        ]) {
            assert.equal(verdictOf(bytes), 'invalid: bad_certificate');
        }
    });
}

for (const { name: curve } of CURVES) {
    test(`${curve} verifies, also through a link certificate`, () => {
        const options = { generation: '2v1', curve, linked: true };
        assert.equal(verdictOf(writeCardFile(options)), 'valid');
        assert.equal(
            verdictOf(writeVehicleFile({ ...options, drivers })),
            'valid',
        );

        const edited = changeBlock(2, FILE_IDS.places, corrupt, options);
        assert.deepEqual(verifyFile(edited, TEST_ROOTS).failedBlocks, [
            { tag: '050602', name: 'places' },
        ]);
    });
}

test('a newer root needs a genuine link certificate', () => {
    const withLink = (change) =>
        verdictOf(
            changeBlock(2, FILE_IDS.linkCertificate, change, { linked: true }),
        );
    assert.equal(withLink(leaveOut), 'unverifiable: unknown_root');
    assert.equal(withLink(corrupt), 'invalid: bad_certificate');
});

test('each application must be whole, signed and certified', () => {
    const unsign = (block) => ({ ...block, signature: null });
    for (const [application, ownCertificate] of [
        [1, FILE_IDS.cardCertificate],
        [2, FILE_IDS.signCertificate],
    ]) {
        const after = (id, change) =>
            verdictOf(changeBlock(application, id, change));
        assert.equal(after(FILE_IDS.licence, leaveOut), 'valid');
        assert.equal(
            after(FILE_IDS.events, leaveOut),
            'unverifiable: missing_blocks',
        );
        assert.equal(
            after(FILE_IDS.activity, unsign),
            'unverifiable: missing_signatures',
        );
        assert.equal(
            after(ownCertificate, leaveOut),
            'unverifiable: missing_certificates',
        );
        assert.equal(
            after(ownCertificate, corrupt),
            'invalid: bad_certificate',
        );
        assert.equal(
            after(FILE_IDS.stateCertificate, corrupt),
            'invalid: bad_certificate',
        );
    }
});

test('an unsigned copy of a block is either ignored or reported', () => {
    const { data } = cardBlocks({ activities }).find(
        ({ id }) => id === FILE_IDS.activity,
    );
    const copy = { application: 2, id: FILE_IDS.activity, data };

    const behind = changeBlock(2, FILE_IDS.activity, (block) => [block, copy]);
    assert.deepEqual(decodeFile(behind).activities, []);
    const ahead = changeBlock(2, FILE_IDS.activity, (block) => [copy, block]);
    assert.equal(verdictOf(ahead), 'unverifiable: missing_signatures');
});

test('an application from another card is left out', () => {
    const own = cardBlocks({ generation: '2v1' }).filter(
        ({ application }) => application === 2,
    );
    for (const other of [
        { cardNumber: 'TEST000000000900' },
        { cardType: 'workshop' },
    ]) {
        const bytes = joinCardFiles([
            ...cardBlocks({ ...other, activities }),
            ...own,
        ]);
        const card = decodeFile(bytes);
        assert.deepEqual(
            [card.warnings, card.activities],
            [['mixed_cards'], []],
        );
        assert.equal(verdictOf(bytes), 'unverifiable: missing_blocks');
    }
});

test('a vehicle’s failed day is named by its date', () => {
    const blocks = listVehicleBlocks({ drivers });
    const bytes = Buffer.concat(blocks.with(2, flip(blocks[2], 8)));
    assert.deepEqual(verifyFile(bytes, TEST_ROOTS).failedBlocks, [
        { tag: '7602', name: 'activity', date: '2024-03-05' },
    ]);
});

test('more blocks than a tachograph holds are not checked', () => {
    const [overview, day] = listVehicleBlocks({ generation: '2v1', drivers });
    const bytes = Buffer.concat([overview, ...Array(5000).fill(day)]);
    assert.equal(verdictOf(bytes), 'unverifiable: too_many_blocks');
    assert.throws(() => decodeFile(bytes), { code: 'too_many_records' });
});
