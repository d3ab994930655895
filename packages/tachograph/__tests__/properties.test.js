import assert from 'node:assert/strict';
import { test } from 'node:test';
import {
    TEST_ROOTS,
    timeline,
    toMinutes,
    writeCardFile,
    writeVehicleFile,
    listVehicleBlocks,
} from '@tachomira/dev/writer/index.js';
import fc from 'fast-check';
import { DecodeError, ERROR_CODES, decodeFile } from '../index.js';
import { fillGaps } from '../timeline/join.js';
import { verifyFile } from '../verify/index.js';
import { GENERATIONS, MONDAY, flip, workingDays } from './helpers.js';

const SEED = 561;

const check = (numRuns, ...property) =>
    fc.assert(fc.property(...property), { seed: SEED, numRuns });

const generations = fc.constantFrom(...GENERATIONS);
const steps = fc.tuple(
    fc.constantFrom('driving', 'work', 'available', 'rest', 'unknown'),
    fc.integer({ min: 1, max: 2000 }),
    fc.constantFrom({}, { crew: true }, { manual: true }, { out: true }),
);
const CROSSING = [
    ['driving', 5],
    ['rest', 600, { ferry: true }],
    ['driving', 5],
];
const timelines = fc
    .array(fc.oneof(fc.array(steps), fc.constant(CROSSING)))
    .map((groups) => fillGaps(timeline(MONDAY, groups.flat()), []));

test('a card gives back the timeline written to it', () => {
    check(100, generations, timelines, (generation, activities) => {
        const card = decodeFile(
            writeCardFile({ generation, activities, signed: false }),
        );
        assert.deepEqual([card.activities, card.warnings], [activities, []]);
        assert.equal(card.recordedUntil, activities.at(-1)?.end ?? null);
    });
});

test('a vehicle file gives back all but the manual entries', () => {
    check(40, generations, timelines, (generation, activities) => {
        const vehicle = decodeFile(
            writeVehicleFile({ generation, drivers: [{ activities }] }),
        );
        assert.deepEqual(
            vehicle.drivers.flatMap((driver) => driver.activities),
            activities.filter(({ manual }) => !manual),
        );
    });
});

const activities = timeline(MONDAY, [
    ['work', 30, { out: true }],
    ...CROSSING,
    ['rest', 1500],
]);
const events = [{ type: 'power_cut', start: toMinutes(MONDAY) }];
const CARDS = GENERATIONS.flatMap((generation) => [
    writeCardFile({ generation, activities, events }),
    writeCardFile({ generation, activities: workingDays(700) }),
]);
const VEHICLE_BLOCKS = GENERATIONS.map((generation) =>
    listVehicleBlocks({
        generation,
        drivers: [{ activities }],
        events,
        overspeeds: events,
        lastCalibration: '2023-01-01',
    }),
);

const VEHICLES = VEHICLE_BLOCKS.map(
    (blocks) => new Uint8Array(Buffer.concat(blocks)),
);

const offsets = fc.noBias(fc.nat());
const masks = fc.integer({ min: 1, max: 255 });

const DAMAGE = {
    cut: (bytes, at) => bytes.slice(0, at),
    flip: (bytes, at, size) => flip(bytes, at, size),
    inflate: (bytes, at) => bytes.slice().fill(0xff, at, at + 2),
    erase: (bytes, at, size) => bytes.slice().fill(0, at, at + size),
    splice: (bytes, at, size) =>
        new Uint8Array(
            Buffer.concat([
                bytes.subarray(0, at),
                bytes.subarray((at * size) % bytes.length),
            ]),
        ),
};

/** Half of the damage falls in the first kilobyte, where headers are dense. */
const damagedFiles = fc
    .tuple(
        fc.oneof(fc.constantFrom(...CARDS), fc.constantFrom(...VEHICLES)),
        fc.array(
            fc.tuple(
                fc.constantFrom(...Object.keys(DAMAGE)),
                fc.oneof(offsets, fc.nat(1000)),
                masks,
            ),
            { minLength: 1, maxLength: 4 },
        ),
    )
    .map(([file, damage]) =>
        damage.reduce(
            (bytes, [kind, at, size]) =>
                DAMAGE[kind](bytes, at % bytes.length, size),
            file,
        ),
    );

function decodeTimelines(bytes) {
    try {
        const file = decodeFile(bytes);
        if (file.kind === 'card') return [file.activities];
        return [
            ...Object.values(file.slots),
            ...file.drivers.map((driver) => driver.activities),
        ];
    } catch (error) {
        if (!(error instanceof DecodeError)) throw error;
        assert.ok(ERROR_CODES.includes(error.code));
        return [];
    }
}

test('a damaged file gives sound timelines in proportion to it, or a coded error', () => {
    check(1500, damagedFiles, (bytes) => {
        for (const decoded of decodeTimelines(bytes)) {
            assert.ok(decoded.length <= bytes.length / 2);
            let knownUntil = 0;
            for (const { start, end } of decoded) {
                assert.ok(Number.isInteger(start) && Number.isInteger(end));
                assert.ok(knownUntil <= start && start < end);
                knownUntil = end;
            }
        }
    });
});

test('a damaged file gets a verdict, and a cause unless it is valid', () => {
    check(150, damagedFiles, (bytes) => {
        const { signature, cause } = verifyFile(bytes, TEST_ROOTS);
        assert.equal(cause === null, signature === 'valid');
    });
});

test('any change to a vehicle’s signed data makes it invalid', () => {
    const [TAG_SIZE, SHORTEST_SIGNATURE] = [2, 69];
    const afterOverview = fc.integer({ min: -5, max: -1 });
    check(
        200,
        fc.constantFrom(...VEHICLE_BLOCKS),
        afterOverview,
        offsets,
        masks,
        (blocks, index, at, mask) => {
            const block = blocks.at(index);
            const signedSize = block.length - TAG_SIZE - SHORTEST_SIGNATURE;
            const changed = flip(block, TAG_SIZE + (at % signedSize), mask);
            const bytes = Buffer.concat(blocks.with(index, changed));
            assert.equal(verifyFile(bytes, TEST_ROOTS).signature, 'invalid');
        },
    );
});
