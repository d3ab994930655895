import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { TEST_ROOTS, listVehicleBlocks } from '@tachomira/dev/writer/index.js';
import { decodeFile, detectKind } from '../index.js';
import { verifyFile } from '../verify/index.js';
import { GENERATIONS, datesOf, flip, workingDays } from './helpers.js';

const causeOf = (bytes) => verifyFile(bytes, TEST_ROOTS).cause;

for (const generation of GENERATIONS) {
    describe(`a vehicle file of generation ${generation}`, () => {
        const drivers = [{ activities: workingDays(3) }];
        const blocks = listVehicleBlocks({ generation, drivers });
        const whole = Buffer.concat(blocks);

        test('reads the same in any order, repeated or padded', () => {
            for (const pieces of [
                blocks.toReversed(),
                [whole, whole],
                [whole, Buffer.alloc(500)],
            ]) {
                const bytes = Buffer.concat(pieces);
                assert.equal(detectKind(bytes), 'vehicle');
                assert.deepEqual(decodeFile(bytes), decodeFile(whole));
                assert.equal(causeOf(bytes), null);
            }
        });

        test('stays valid with stray bytes between or after its blocks', () => {
            for (const pieces of [
                blocks.flatMap((block) => [block, Buffer.of(0x0e, 0x00)]),
                [whole, Buffer.alloc(127, 0x1a)],
            ]) {
                const bytes = Buffer.concat(pieces);
                assert.deepEqual(decodeFile(bytes), {
                    ...decodeFile(whole),
                    warnings: ['stray_bytes'],
                });
                assert.equal(causeOf(bytes), null);
            }
        });

        test('keeps the days around a broken block', () => {
            const bytes = Buffer.concat(
                blocks.with(-5, flip(blocks.at(-5), 0)),
            );
            const vehicle = decodeFile(bytes);
            assert.deepEqual(vehicle.warnings, ['damaged_blocks']);
            assert.deepEqual(datesOf(vehicle), ['2024-03-04', '2024-03-06']);
            assert.equal(causeOf(bytes), 'broken_block');
        });

        test('keeps the whole blocks of a download that stopped', () => {
            const bytes = Buffer.concat(blocks.slice(0, -3)).subarray(0, -20);
            const vehicle = decodeFile(bytes);
            assert.deepEqual(
                [vehicle.warnings, vehicle.days.length],
                [['cut_short'], 2],
            );
            assert.equal(causeOf(bytes), 'missing_blocks');
        });

        test('is refused without its overview', () => {
            assert.throws(() => decodeFile(whole.subarray(0, 300)), {
                code: 'file_cut_short',
            });
            assert.throws(() => decodeFile(Buffer.concat(blocks.slice(-6))), {
                code: 'no_identity',
            });
        });
    });
}
