import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, test } from 'node:test';
import { indexApplications } from '../card/applications.js';
import { readCardBlocks } from '../card/blocks.js';
import { readApplication } from '../card/read-application.js';
import { decodeFile, detectKind, isSameCard } from '../index.js';
import { fillGaps } from '../timeline/join.js';
import { DAY, startOfDay, toDate } from '../types/time.js';
import { readVehicleBlocks } from '../vehicle/blocks.js';
import { PART, findPart } from '../vehicle/parts.js';
import { ECC } from '../verify/ecc.js';
import { EUROPEAN_ROOTS, verifyFile } from '../verify/index.js';
import { RSA } from '../verify/rsa.js';
import { flip } from './helpers.js';

const FOLDER = process.env.TACHOMIRA_SAMPLES;
const TYPES = ['driving', 'work', 'available', 'rest'];

const read = (name) => new Uint8Array(readFileSync(join(FOLDER, name)));

const toInstant = (seconds) =>
    new Date(seconds * 1000).toISOString().replace('.000', '');

/** Minutes of each of TYPES, by UTC date. */
function totalsByDate(activities) {
    const days = {};
    for (const { type, start, end } of activities) {
        for (let day = startOfDay(start); day < end; day += DAY) {
            const totals = (days[toDate(day)] ??= [0, 0, 0, 0]);
            totals[TYPES.indexOf(type)] +=
                Math.min(end, day + DAY) - Math.max(start, day);
        }
    }
    return days;
}

const mapValues = (object, change) =>
    Object.fromEntries(
        Object.entries(object).map(([key, value]) => [key, change(value)]),
    );

function summariseCard(card, bytes) {
    const [newest] = indexApplications(readCardBlocks(bytes).blocks);
    const { days, events, faults, vehicleUses, places, borderCrossings } =
        readApplication(newest, {
            latest: Infinity,
            warnings: new Set(),
            seenDays: new Map(),
        });
    return {
        dayRecords: days.length,
        recoverableDayRecords: days.length,
        firstDay: toDate(card.days[0].start),
        lastDay: toDate(card.days.at(-1).start),
        recordedUntil: toInstant(card.recordedUntil * 60),
        newestApplication: mapValues(
            { events, faults, vehicleUses, places, borderCrossings },
            (records) => records.length,
        ),
        days: totalsByDate(card.activities),
    };
}

function summariseVehicle(vehicle, bytes) {
    const block = readVehicleBlocks(bytes).blocks.find(
        ({ name }) => name === 'events',
    );
    const withoutCard = vehicle.slots.driver.filter(
        ({ type, cardNumber }) => type === 'driving' && cardNumber === null,
    );
    return {
        downloadedAt: toInstant(vehicle.downloadedAtSeconds),
        lastOdometerKm: vehicle.days.at(-1).odometerKm,
        cardInsertions: vehicle.insertions.length,
        drivingWithoutCardMinutes: mapValues(
            totalsByDate(withoutCard),
            ([driving]) => driving,
        ),
        // These three are counted as stored, repeats included.
        events: findPart(block, PART.events).count,
        faults: findPart(block, PART.faults).count,
        overspeeds: findPart(block, PART.overspeeds).count,
        drivers: Object.fromEntries(
            vehicle.drivers.map(({ cardNumber, activities }) => [
                cardNumber,
                totalsByDate(activities),
            ]),
        ),
    };
}

/** One offset in each signed block: its middle, last or first byte in turn. */
function signedOffsets(bytes) {
    const spans =
        detectKind(bytes) === 'vehicle'
            ? readVehicleBlocks(bytes).blocks
            : readCardBlocks(bytes)
                  .blocks.filter(({ signature }) => signature)
                  .map(({ data }) => ({
                      start: data.byteOffset,
                      end: data.byteOffset + data.length,
                  }));
    return spans.map(
        ({ start, end }, index) =>
            [(start + end) >> 1, end - 1, start][index % 3],
    );
}

describe(
    'real files',
    { skip: !FOLDER && 'TACHOMIRA_SAMPLES is unset' },
    () => {
        const expectations = JSON.parse(
            readFileSync(join(FOLDER, 'expected.json')),
        );
        const roots = [1, 2].map((n) => read(`keys/test-root-gen${n}.bin`));

        for (const [title, expected] of Object.entries(expectations)) {
            const [bytes, second] = title.split(' + ').map(read);
            if (second) {
                test(`${title} merge to the expected days`, () => {
                    const [card, vehicle] = [
                        decodeFile(bytes),
                        decodeFile(second),
                    ];
                    const driver = vehicle.drivers.find((each) =>
                        isSameCard(each, card),
                    );
                    const days = Object.entries(
                        totalsByDate(
                            fillGaps(card.activities, driver.activities),
                        ),
                    ).filter(([date]) => date >= toDate(vehicle.periodStart));
                    assert.deepEqual(Object.fromEntries(days), expected.days);
                });
                continue;
            }

            test(`${title} gives every expected value`, () => {
                const file = decodeFile(bytes);
                const summarise =
                    file.kind === 'card' ? summariseCard : summariseVehicle;
                const actual = { ...file, ...summarise(file, bytes) };
                for (const [key, value] of Object.entries(expected)) {
                    assert.deepEqual({ [key]: actual[key] }, { [key]: value });
                }
            });

            test(`${title} is valid only under its roots, and only unchanged`, () => {
                assert.equal(verifyFile(bytes, roots).signature, 'valid');
                assert.equal(verifyFile(bytes).cause, 'unknown_root');
                for (const at of signedOffsets(bytes)) {
                    assert.equal(
                        verifyFile(flip(bytes, at), roots).signature,
                        'invalid',
                        `byte ${at}`,
                    );
                }
            });
        }

        test('the damaged card gives 541 days of activity and a warning', () => {
            const card = decodeFile(read('card-gen1-damaged.ddd'));
            assert.equal(
                Object.keys(totalsByDate(card.activities)).length,
                541,
            );
            assert.deepEqual(card.warnings, ['damaged_days']);
        });

        test('applications are merged, and repeated events shown once', () => {
            assert.equal(decodeFile(read('card-gen2v1.ddd')).faults.length, 29);
            assert.equal(
                decodeFile(read('vehicle-gen2v2.tgd')).events.length,
                4,
            );
        });

        test('Spain’s certificates verify under the European roots', () => {
            [RSA, ECC].forEach((scheme, index) => {
                const key = (name) => read(`keys/${name}-gen${index + 1}.bin`);
                assert.deepEqual(EUROPEAN_ROOTS[index], key('european-root'));

                const root = scheme.readRoot(EUROPEAN_ROOTS[index]);
                const spain = key('spain-member-state');
                assert.equal(
                    scheme.roles[scheme.open(spain, root).role],
                    'state',
                );
                assert.equal(scheme.open(flip(spain, 100), root), null);
            });
        });

        for (const [name, differences, signature = 'valid'] of [
            ['prefix-7606.ddd'],
            ['unknown-block.esm'],
            ['trailing-padding.DDD'],
            ['signature-tag-81.ddd'],
            [
                'code-page-0.ddd',
                {
                    surname: 'SAMPLE',
                    firstNames: 'THREE',
                    holderName: 'THREE SAMPLE',
                },
            ],
            ['renewed-card.ddd', { cardNumber: 'SAMPLE0000001701' }],
            ['no-signatures.ddd', {}, 'unverifiable'],
        ]) {
            test(`odd/${name} reads like the card it derives from`, () => {
                const bytes = read(`odd/${name}`);
                const original = decodeFile(read('card-gen1-gaps.c1b'));
                assert.deepEqual(decodeFile(bytes), {
                    ...original,
                    ...differences,
                });
                assert.equal(verifyFile(bytes, roots).signature, signature);
            });
        }

        test('odd/edited-activity.ddd is read, and invalid in its activities only', () => {
            const bytes = read('odd/edited-activity.ddd');
            const days = totalsByDate(decodeFile(bytes).activities);
            assert.deepEqual(days['2015-04-07'], [342, 234, 0, 1]);
            assert.deepEqual(verifyFile(bytes, roots).failedBlocks, [
                { tag: '050400', name: 'activity' },
            ]);
        });

        for (const [name, code] of [
            ['cut-short.ddd', 'file_cut_short'],
            ['company-card.ddd', 'company_card'],
            ['web-page.ddd', 'not_a_tachograph_file'],
        ]) {
            test(`odd/${name} is refused as ${code}`, () => {
                assert.throws(() => decodeFile(read(`odd/${name}`)), { code });
            });
        }
    },
);
